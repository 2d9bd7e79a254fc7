import { geohashOf } from '@/domain/geo/geohash';
import { fromGrid } from '@/domain/live/grid';
import { LIVE_LIMITS } from '@/domain/live/limits';
import type { LivePosition } from '@/domain/live/position';
import type { PresenceApi } from '@/lib/api/presence';
import type { Randomness } from '@/lib/ports/Randomness';

import type { RiderStorage } from '../storage/riderStorage';

const NAME = 'appearance';

/** What the server may be showing of this rider. It is remembered across a kill, to take down. */
export interface Appearance {
  isOpen(): boolean;
  /** A write without an answer counts, since it may have arrived. */
  mayBeVisible(): boolean;
  /** Gets a live id, unless one is at hand. */
  open(): Promise<void>;
  publish(position: LivePosition): Promise<void>;
  /** Makes the next `open` ask the server which live id is current. */
  doubt(): void;
  close(): Promise<void>;
}

export async function restoreAppearance(
  storage: RiderStorage,
  api: PresenceApi,
  random: Randomness,
): Promise<Appearance> {
  let id = await storage.read<string>(NAME);
  let writtenAt = id ? Date.now() : -Infinity;
  let live: { id: string; geohash: string | null; beaconAt: number } | null = null;

  return {
    isOpen: () => id !== null,
    mayBeVisible: () => Date.now() - writtenAt < LIVE_LIMITS.goneAfterMs + LIVE_LIMITS.oldestFixMs,
    async open() {
      if (live) return;
      id ??= random.id();
      await storage.write(NAME, id);
      live = { id: await api.open(id), geohash: null, beaconAt: -Infinity };
    },
    async publish(position) {
      if (!live) return;
      const geohash = geohashOf(fromGrid(position), LIVE_LIMITS.beaconGeohashLength);
      const beaconDue =
        geohash !== live.geohash || position.fixAt - live.beaconAt >= LIVE_LIMITS.beaconEveryMs;
      writtenAt = Date.now();
      await api.publish(live.id, position, beaconDue ? geohash : null);
      if (beaconDue) live = { ...live, geohash, beaconAt: position.fixAt };
    },
    doubt() {
      live = null;
    },
    async close() {
      if (!id) return;
      live = null;
      await api.close(id);
      id = null;
      writtenAt = -Infinity;
      await storage.remove([NAME]);
    },
  };
}
