import { LIVE_LIMITS } from '@/domain/live/limits';
import type { Sighting } from '@/domain/live/sighting';
import { SECOND_MS } from '@/domain/time';
import type { SightingsApi } from '@/lib/api/sightings';

/** A beacon that changes cell leaves one range a moment before it enters the next. */
const GRACE_MS = 2 * SECOND_MS;
const RETRY_MS = 5 * SECOND_MS;
/** A beacon older than this can have no readable position behind it. */
const DEAD_BEACON_MS =
  LIVE_LIMITS.goneAfterMs + LIVE_LIMITS.beaconEveryMs + LIVE_LIMITS.oldestFixMs;

export interface Spotted {
  readonly liveId: string;
  readonly sighting: Sighting;
  /** A listener has answered, so silence since then is the rider's own. */
  readonly heard: boolean;
}

/** The positions behind beacons: each is read once per beacon change, and a few are listened to. */
export interface PositionWatch {
  /** While `complete` is false, a missing beacon may just not have loaded, and is kept. */
  match(beacons: ReadonlyMap<string, number>, complete: boolean, now: number): void;
  listenTo(liveIds: ReadonlySet<string>): void;
  spotted(): Spotted[];
  isReading(): boolean;
}

interface Entry {
  sighting: Sighting | null;
  /** The time of the beacon for which the position was last read. */
  readFor: number | null;
  reading: boolean;
  notBefore: number;
  listedAt: number;
  listener: { heard: boolean; stop(): void } | null;
}

export function createPositionWatch(api: SightingsApi, onChange: () => void): PositionWatch {
  const entries = new Map<string, Entry>();

  function hangUp(entry: Entry): void {
    entry.listener?.stop();
    entry.listener = null;
  }

  function take(entry: Entry, sighting: Sighting | null): void {
    // A denied listener stays dead, so the next change of the beacon must read afresh.
    if (!sighting) hangUp(entry);
    if (!sighting || sighting.seenAt > (entry.sighting?.seenAt ?? 0)) entry.sighting = sighting;
    onChange();
  }

  async function read(liveId: string, entry: Entry, beaconAt: number, now: number): Promise<void> {
    entry.reading = true;
    try {
      const sighting = await api.get(liveId);
      entry.readFor = beaconAt;
      take(entry, sighting);
    } catch {
      entry.notBefore = now + RETRY_MS;
    } finally {
      entry.reading = false;
    }
  }

  function listen(liveId: string, entry: Entry): void {
    const stop = api.watch(liveId, (sighting) => {
      if (entry.listener) entry.listener.heard = true;
      take(entry, sighting);
    });
    entry.listener = { heard: false, stop };
  }

  return {
    match(beacons, complete, now) {
      for (const [liveId, beaconAt] of beacons) {
        if (now - beaconAt > DEAD_BEACON_MS) continue;
        const entry = entries.get(liveId) ?? {
          sighting: null,
          readFor: null,
          reading: false,
          notBefore: 0,
          listedAt: now,
          listener: null,
        };
        entries.set(liveId, entry);
        entry.listedAt = now;
        if (entry.listener) entry.readFor = beaconAt;
        const due = entry.readFor !== beaconAt && !entry.reading && now >= entry.notBefore;
        if (due) void read(liveId, entry, beaconAt, now);
      }
      for (const [liveId, entry] of entries) {
        if (!complete || now - entry.listedAt <= GRACE_MS) continue;
        hangUp(entry);
        entries.delete(liveId);
      }
    },
    listenTo(liveIds) {
      for (const [liveId, entry] of entries) {
        if (!liveIds.has(liveId)) hangUp(entry);
        else if (!entry.listener) listen(liveId, entry);
      }
    },
    spotted: () =>
      [...entries].flatMap(([liveId, { sighting, listener }]) =>
        sighting ? { liveId, sighting, heard: listener?.heard ?? false } : [],
      ),
    isReading: () => [...entries.values()].some((entry) => entry.readFor === null),
  };
}
