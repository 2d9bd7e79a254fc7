import type { ReactElement } from 'react';

export function ClanOfRider(_: { readonly riderId: string }): ReactElement | null {
  return null;
}
