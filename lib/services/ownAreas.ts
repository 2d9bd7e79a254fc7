import type { PrivateArea } from '@/domain/privacy/privateArea';
import type { PrivateAreasApi } from '@/lib/api/privateAreas';
import type { Randomness } from '@/lib/ports/Randomness';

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
  random: Randomness,
): Promise<OwnAreas> {
  const mirror = await openMirror<readonly PrivateArea[], 'area'>(storage, outbox, {
    kind: 'area',
    empty: [],
    fetch: api.list,
    apply: (areas, { id, area }) => areas.filter((other) => other.id !== id).concat(area ?? []),
  });
  const put = (area: PrivateArea): Promise<void> =>
    outbox.post(`area/${area.id}`, 'area', { id: area.id, area });

  // An unsent line was previewed with the area as it is, so the server must get and keep that until
  // the line has arrived. Meanwhile a removal replaces no parcel, and a new outline is a new area.
  const remove = (id: string): Promise<void> =>
    outbox.post(`area/${id}${outbox.hasUnsentLines() ? '/removal' : ''}`, 'area', {
      id,
      area: null,
    });

  async function save(area: PrivateArea): Promise<void> {
    const before = mirror.state.getState().value.find(({ id }) => id === area.id);
    if (!before || before.outline === area.outline || !outbox.hasUnsentLines()) return put(area);
    await put({ ...area, id: random.id() });
    await remove(area.id);
  }

  return { ...mirror, save, remove };
}
