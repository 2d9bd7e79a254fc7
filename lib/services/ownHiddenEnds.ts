import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';

import type { LatLng } from '@/domain/geo/point';
import { decodePath, encodePath } from '@/domain/geo/polyline';
import { circleOf, circleToHide, cornersOf, drawShift } from '@/domain/privacy/circle';
import { circlesToAdd, type HiddenEnd, knownCentres } from '@/domain/privacy/hiddenEnds';
import { QUICK_RADIUS_M } from '@/domain/privacy/limits';
import type { Secrets } from '@/domain/privacy/zones';
import type { Track } from '@/domain/routes/track';
import { SECOND_MS } from '@/domain/time';
import type { PrivateAreasApi } from '@/lib/api/privateAreas';
import type { Randomness } from '@/lib/ports/Randomness';

import { type Mirror, openMirror } from './outbox/mirror';
import type { Outbox } from './outbox/outbox';
import type { OwnAreas } from './ownAreas';
import type { RiderStorage } from './storage/riderStorage';

/** After this, a slow connection counts as none, and the phone goes by the circles that it has. */
const PATIENCE_MS = 3 * SECOND_MS;

export interface OwnHiddenEnds extends Mirror<readonly HiddenEnd[]> {
  /** Puts a circle over each end that has none, so that a preview shows what others will get. */
  cover(track: Track): Promise<void>;
  /** Drops a private area over a place, unless one hides it already. It shares their centres. */
  hideAround(place: LatLng, name: string): Promise<void>;
}

export async function openOwnHiddenEnds(
  storage: RiderStorage,
  outbox: Outbox,
  api: PrivateAreasApi,
  areas: OwnAreas,
  random: Randomness,
): Promise<OwnHiddenEnds> {
  const mirror = await openMirror<readonly HiddenEnd[], 'hiddenEnds'>(storage, outbox, {
    kind: 'hiddenEnds',
    empty: [],
    fetch: api.hiddenEnds,
    apply: (known, { circles }) => [...new Set([...known, ...circles])],
  });
  const secrets = (): Secrets => ({
    areas: areas.state.getState().value,
    circles: mirror.state.getState().value,
  });
  // Two at once, as from a double tap, would each draw a circle over the same door.
  const covering = new Mutex();

  async function cover({ line, cutFor }: Track): Promise<void> {
    const missing = (): HiddenEnd[] =>
      cutFor ? [] : circlesToAdd(line, secrets(), random.fraction);
    if (missing().length === 0) return;
    // Another phone may have hidden this end already, and a second circle would narrow the search.
    await new Promise<void>((goOn) => {
      const timer = setTimeout(goOn, PATIENCE_MS);
      void Promise.all([mirror.refresh(), areas.refresh()])
        .then(() => goOn())
        .finally(() => clearTimeout(timer));
    });
    const circles = missing();
    if (circles.length > 0)
      await outbox.post(`hiddenEnds/${random.id()}`, 'hiddenEnds', { circles });
  }

  async function hideAround(place: LatLng, name: string): Promise<void> {
    const known = knownCentres(secrets());
    const circle = circleToHide(place, QUICK_RADIUS_M, drawShift(random.fraction), known);
    const isThere = secrets().areas.some(({ outline }) => {
      const other = circleOf(decodePath(outline));
      return other && other.radiusM >= circle.radiusM && shallow(other.centre, circle.centre);
    });
    if (!isThere)
      await areas.save({ id: random.id(), name, outline: encodePath(cornersOf(circle)) });
  }

  return {
    ...mirror,
    cover: (track) => covering.runExclusive(() => cover(track)),
    hideAround: (place, name) => covering.runExclusive(() => hideAround(place, name)),
  };
}
