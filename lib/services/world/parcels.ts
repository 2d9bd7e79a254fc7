import type { RiderApi } from '@/lib/api';

import type { Carrying, Couriers } from '../outbox/parcel';

export interface WorldKinds {
  exploration: Carrying<'submitExploration'>;
}

export function worldCouriers(api: RiderApi): Pick<Couriers, keyof WorldKinds> {
  return {
    // In order, since the server takes whatever ends before the last one for a repeat.
    exploration: {
      thread: () => 'exploration',
      send: (outing) => api.world.submitExploration(outing),
    },
  };
}
