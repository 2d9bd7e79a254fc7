import { coverCircle, type GeohashRange } from '@/domain/geo/cover';
import { type LatLng, metresBetween } from '@/domain/geo/point';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { SECOND_MS } from '@/domain/time';
import type { SightingsApi } from '@/lib/api/sightings';

/** The cover reaches this much further than needed, so that it holds while the viewer moves. */
const LEEWAY_M = 250;
const RETRY_MS = 5 * SECOND_MS;
/** The SDK retries a lost connection in silence, so a long wait is the only sign of one. */
const PATIENCE_MS = 15 * SECOND_MS;

/** The beacons in the cells around a moving viewer. */
export interface BeaconWatch {
  /** Also reopens what has failed, so call it regularly. */
  follow(centre: LatLng): void;
  status(): 'loading' | 'ready' | 'failed';
  /** When each beacon was last written, by live id. */
  beacons(): Map<string, number>;
  stop(): void;
}

interface RangeWatch {
  readonly beacons: Map<string, number>;
  readonly openedAt: number;
  status: 'loading' | 'ready' | 'failed';
  stop(): void;
}

export function createBeaconWatch(api: SightingsApi, onChange: () => void): BeaconWatch {
  const watches = new Map<string, RangeWatch>();
  let cover: { centre: LatLng; ranges: Map<string, GeohashRange> } | null = null;

  function open(range: GeohashRange): RangeWatch {
    const watch: RangeWatch = {
      beacons: new Map(),
      openedAt: Date.now(),
      status: 'loading',
      stop: api.watchBeacons(
        range,
        (changes) => {
          for (const { liveId, updatedAt } of changes) {
            if (updatedAt === null) watch.beacons.delete(liveId);
            else watch.beacons.set(liveId, updatedAt);
          }
          watch.status = 'ready';
          onChange();
        },
        () => {
          watch.status = 'failed';
          onChange();
        },
      ),
    };
    return watch;
  }

  return {
    follow(centre) {
      if (!cover || metresBetween(cover.centre, centre) > LEEWAY_M) {
        const { rangeM, beaconGeohashLength } = LIVE_LIMITS;
        const ranges = coverCircle(centre, rangeM + LEEWAY_M, beaconGeohashLength);
        cover = {
          centre,
          ranges: new Map(ranges.map((range) => [range.first + range.last, range])),
        };
      }
      for (const [key, watch] of watches) {
        const retry = watch.status === 'failed' && Date.now() - watch.openedAt > RETRY_MS;
        if (cover.ranges.has(key) && !retry) continue;
        watch.stop();
        watches.delete(key);
      }
      for (const [key, range] of cover.ranges) {
        if (!watches.has(key)) watches.set(key, open(range));
      }
    },
    status() {
      const waiting = [...watches.values()].filter((watch) => watch.status !== 'ready');
      if (waiting.length === 0) return 'ready';
      const stuck = waiting.some(
        (watch) => watch.status === 'failed' || Date.now() - watch.openedAt > PATIENCE_MS,
      );
      return stuck ? 'failed' : 'loading';
    },
    beacons: () => new Map([...watches.values()].flatMap((watch) => [...watch.beacons])),
    stop() {
      watches.forEach((watch) => watch.stop());
      watches.clear();
    },
  };
}
