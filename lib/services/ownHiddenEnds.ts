import { circlesToAdd, type HiddenEnd } from '@/domain/privacy/hiddenEnds';
import type { Track } from '@/domain/routes/track';
import type { PrivateAreasApi } from '@/lib/api/privateAreas';
import type { Randomness } from '@/lib/ports/Randomness';

import { type Mirror, openMirror } from './outbox/mirror';
import type { Outbox } from './outbox/outbox';
import type { RiderStorage } from './storage/riderStorage';

export interface OwnHiddenEnds extends Mirror<readonly HiddenEnd[]> {
  /** Puts a circle over each end that has none, so that a preview shows what others will get. */
  cover(track: Track): Promise<void>;
}

export async function openOwnHiddenEnds(
  storage: RiderStorage,
  outbox: Outbox,
  api: PrivateAreasApi,
  random: Randomness,
): Promise<OwnHiddenEnds> {
  const mirror = await openMirror<readonly HiddenEnd[], 'hiddenEnds'>(storage, outbox, {
    kind: 'hiddenEnds',
    empty: [],
    fetch: api.hiddenEnds,
    apply: (known, { circles }) => [...new Set([...known, ...circles])],
  });
  return {
    ...mirror,
    async cover({ line, cutFor }) {
      const missing = (): HiddenEnd[] =>
        cutFor ? [] : circlesToAdd(line, mirror.state.getState().value, random.fraction);
      if (missing().length === 0) return;
      // Another phone may have hidden this end already, and a second circle would narrow the search.
      await mirror.refresh();
      const circles = missing();
      if (circles.length > 0)
        await outbox.post(`hiddenEnds/${random.id()}`, 'hiddenEnds', { circles });
    },
  };
}
