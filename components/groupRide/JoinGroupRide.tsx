import type { ReactElement } from 'react';

import type { Meetup } from '@/domain/meetups/meetup';

export function JoinGroupRide(_: { readonly meetup: Meetup }): ReactElement | null {
  return null;
}
