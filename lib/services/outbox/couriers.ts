import { mediaIn } from '@/domain/media/media';
import type { RiderApi } from '@/lib/api';

import { chatCouriers } from '../chat/parcels';
import { feedCouriers } from '../feed/parcels';
import type { MediaShelf } from '../media/shelf';
import type { Journals } from '../recorder/journal';
import { worldCouriers, worldSharingFirst } from '../world/parcels';
import { type Couriers, SUBJECT, tieSubject } from './parcel';

export function createCouriers(api: RiderApi, journals: Journals, shelf: MediaShelf): Couriers {
  return {
    area: {
      urgent: true,
      first: true,
      send: ({ id, area }) => (area ? api.privateAreas.save(area) : api.privateAreas.remove(id)),
    },
    hiddenEnds: { first: true, send: ({ circles }) => api.privateAreas.hideEnds(circles) },
    preferences: {
      urgent: true,
      thread: () => 'preferences',
      send: (change) => api.preferences.update(change),
    },
    profile: {
      thread: () => 'profile',
      media: ({ avatar }) => mediaIn(avatar),
      async send(change, sending) {
        const [avatar] = await shelf.upload(mediaIn(change.avatar), sending);
        return api.riders.update(avatar ? { ...change, avatar } : change);
      },
    },
    ride: {
      needs: worldSharingFirst,
      send: async ({ ride: { id }, legs, ...scooter }) =>
        api.rides.submit({
          id,
          legs: [...legs],
          fixes: (await journals.open(id)).stored,
          ...scooter,
        }),
      release: ({ ride }) => journals.erase((id) => id === ride.id),
    },
    rideRemoval: { send: ({ id }) => api.rides.remove(id) },
    tie: {
      urgent: true,
      thread: tieSubject,
      needs: ({ change, riderId }) => (change === 'follow' ? [SUBJECT.block(riderId)] : []),
      send: (change) => api.social.changeTie(change),
    },
    ...chatCouriers(api, shelf),
    ...worldCouriers(api),
    ...feedCouriers(api, shelf),
  };
}
