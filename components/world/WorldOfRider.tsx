import type { ReactElement } from 'react';

export function WorldOfRider(_: { readonly riderId: string }): ReactElement | null {
  return null;
}
