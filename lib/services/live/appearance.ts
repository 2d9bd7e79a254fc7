import { beaconCellOf } from '@/domain/live/grid';
import { LIVE_LIMITS } from '@/domain/live/limits';
import type { LivePosition } from '@/domain/live/position';
import { isQuiet } from '@/domain/live/sighting';
import type { PresenceApi } from '@/lib/api/presence';
import type { Randomness } from '@/lib/ports/Randomness';

import type { RiderStorage } from '../storage/riderStorage';

const NAME = 'appearance';

/** What the server may be showing of this rider. It is remembered across a kill, to take down. */
export interface Appearance {
  /** What it was opened for, or null if it is closed. */
  occasion(): string | null;
  /** A write without an answer counts, since it may have arrived. */
  mayBeVisible(): boolean;
  /** Gets a live id, unless one is at hand. */
  open(occasion: string): Promise<void>;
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
  let opened = await storage.read<{ id: string; occasion: string }>(NAME);
  let writtenAt = opened ? Date.now() : -Infinity;
  let live: { id: string; geohash: string | null; beaconAt: number } | null = null;
  let lastFixAt = -Infinity;
  let arrivedAt = -Infinity;

  return {
    occasion: () => opened?.occasion ?? null,
    mayBeVisible: () => Date.now() - writtenAt < LIVE_LIMITS.goneAfterMs + LIVE_LIMITS.oldestFixMs,
    async open(occasion) {
      if (live) return;
      opened ??= { id: random.id(), occasion };
      await storage.write(NAME, opened);
      live = { id: await api.open(opened.id), geohash: null, beaconAt: -Infinity };
      arrivedAt = -Infinity;
    },
    async publish(position) {
      if (!live) return;
      // After a slow write the next is due at once, and the rules would refuse it.
      if (Math.abs(Date.now() - arrivedAt) < LIVE_LIMITS.soonestRewriteMs) return;
      const geohash = beaconCellOf(position);
      // Viewers who have given up on a silent rider learn from the beacon that they are back.
      const wasSilent = isQuiet(position.fixAt - lastFixAt, true);
      const beaconDue =
        wasSilent ||
        geohash !== live.geohash ||
        position.fixAt - live.beaconAt >= LIVE_LIMITS.beaconEveryMs;
      writtenAt = Date.now();
      await api.publish(live.id, position, beaconDue ? geohash : null);
      arrivedAt = Date.now();
      lastFixAt = position.fixAt;
      // It may have been doubted during the write.
      if (beaconDue) live &&= { ...live, geohash, beaconAt: position.fixAt };
    },
    doubt() {
      live = null;
    },
    async close() {
      if (!opened) return;
      live = null;
      await api.close(opened.id);
      opened = null;
      writtenAt = -Infinity;
      await storage.remove([NAME]);
    },
  };
}
