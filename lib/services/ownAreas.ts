import type { LatLng } from '@/domain/geo/point';
import { encodePath } from '@/domain/geo/polyline';
import { AREA_LIMITS } from '@/domain/privacy/limits';
import { circleAround, type PrivateArea } from '@/domain/privacy/privateArea';
import type { PrivateAreasApi } from '@/lib/api/privateAreas';
import type { Randomness } from '@/lib/ports/Randomness';

import { type Mirror, openMirror } from './outbox/mirror';
import type { Outbox } from './outbox/outbox';
import type { RiderStorage } from './storage/riderStorage';

export interface OwnAreas extends Mirror<readonly PrivateArea[]> {
  hideAround(place: LatLng, name: string): Promise<void>;
  remove(id: string): Promise<void>;
}

export async function openOwnAreas(
  storage: RiderStorage,
  outbox: Outbox,
  api: PrivateAreasApi,
  random: Randomness,
): Promise<OwnAreas> {
  const mirror = await openMirror<readonly PrivateArea[], 'area'>(storage, outbox, {
    kind: 'area',
    empty: [],
    fetch: api.list,
    apply: (areas, { id, area }) => areas.filter((other) => other.id !== id).concat(area ?? []),
  });
  const change = (id: string, area: PrivateArea | null): Promise<void> =>
    outbox.post(`area/${id}`, 'area', { id, area });

  return {
    ...mirror,
    hideAround(place, name) {
      const id = random.id();
      const outline = encodePath(circleAround(place, AREA_LIMITS.homeRadiusM, random.fraction));
      return change(id, { id, name, outline });
    },
    remove: (id) => change(id, null),
  };
}
