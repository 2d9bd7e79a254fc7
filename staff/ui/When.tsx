import type { ReactElement } from 'react';

const FORMAT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export function When({ at }: { readonly at: number }): ReactElement {
  return <time dateTime={new Date(at).toISOString()}>{FORMAT.format(at)}</time>;
}
