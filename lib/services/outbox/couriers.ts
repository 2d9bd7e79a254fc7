import type { RiderApi } from '@/lib/api';

import type { Journals } from '../recorder/journal';
import type { Couriers } from './parcel';

export function createCouriers(api: RiderApi, journals: Journals): Couriers {
  return {
    area: {
      urgent: true,
      send: ({ id, area }) => (area ? api.privateAreas.save(area) : api.privateAreas.remove(id)),
    },
    preferences: { urgent: true, send: (change) => api.preferences.update(change) },
    ride: {
      send: async ({ ride: { id }, legs }) =>
        api.rides.submit({ id, legs: [...legs], fixes: (await journals.open(id)).stored }),
      release: ({ ride }) => journals.erase((id) => id === ride.id),
    },
    rideRemoval: { send: ({ id }) => api.rides.remove(id) },
    tie: { urgent: true, send: (change) => api.social.changeTie(change) },
  };
}
