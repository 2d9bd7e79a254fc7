import type { RiderApi } from '@/lib/api';

import { type Carrying, type Couriers, SUBJECT } from '../outbox/parcel';

export interface WorldKinds {
  exploration: Carrying<'submitExploration'>;
}

/** New cells must not show to riders whom an unsent choice shuts out. */
export const worldSharingFirst = (): string[] => [SUBJECT.preference('worldSharing')];

export function worldCouriers(api: RiderApi): Pick<Couriers, keyof WorldKinds> {
  return {
    // In order, since the server takes whatever ends before the last one for a repeat.
    exploration: {
      thread: () => 'exploration',
      needs: worldSharingFirst,
      send: (outing) => api.world.submitExploration(outing),
    },
  };
}
