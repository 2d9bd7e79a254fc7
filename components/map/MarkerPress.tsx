import type { ComponentProps, ReactElement } from 'react';

import { Press } from '@/components/ui/Press';

const ANY_SCREEN = 2000;

/** On iOS, React does not know where Mapbox put a marker, and would cancel a press that moves at all. */
export function MarkerPress(props: ComponentProps<typeof Press>): ReactElement {
  return <Press pressRetentionOffset={ANY_SCREEN} {...props} />;
}
