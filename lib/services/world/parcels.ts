import type { RiderApi } from '@/lib/api';

import type { Couriers } from '../outbox/parcel';

export type WorldKinds = object;

export function worldCouriers(_api: RiderApi): Pick<Couriers, keyof WorldKinds> {
  return {};
}
