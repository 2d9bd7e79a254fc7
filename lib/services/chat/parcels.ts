import type { RiderApi } from '@/lib/api';

import type { MediaShelf } from '../media/shelf';
import type { Couriers } from '../outbox/parcel';

export type ChatKinds = object;

export function chatCouriers(_api: RiderApi, _shelf: MediaShelf): Pick<Couriers, keyof ChatKinds> {
  return {};
}
