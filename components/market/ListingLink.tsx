import type { ReactElement } from 'react';

export function ListingLink(_: { readonly id: string }): ReactElement | null {
  return null;
}
