import type { PrivateArea } from '@/domain/privacy/privateArea';
import type { PrivateAreasApi } from '@/lib/api/privateAreas';

import { type Mirror, openMirror } from './outbox/mirror';
import type { Outbox } from './outbox/outbox';
import type { RiderStorage } from './storage/riderStorage';

export interface OwnAreas extends Mirror<readonly PrivateArea[]> {
  save(area: PrivateArea): Promise<void>;
  remove(id: string): Promise<void>;
}

export async function openOwnAreas(
  storage: RiderStorage,
  outbox: Outbox,
  api: PrivateAreasApi,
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
    save: (area) => change(area.id, area),
    remove: (id) => change(id, null),
  };
}
