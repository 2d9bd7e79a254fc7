import { coverCircle, type GeohashRange } from '@/domain/geo/cover';
import { type LatLng, metresBetween } from '@/domain/geo/point';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { SECOND_MS } from '@/domain/time';
import type { SightingsApi } from '@/lib/api/sightings';

import { RETRY_MS, type Status, worstOf } from './status';

/** The cover reaches this much further than needed, so that it holds while the viewer moves. */
const LEEWAY_M = 250;
/** The SDK retries a lost connection in silence, so a long wait is the only sign of one. */
const PATIENCE_MS = 15 * SECOND_MS;

/** When each beacon was last written, by live id. */
export type Beacons = ReadonlyMap<string, number>;

/** The beacons in the cells around a moving viewer. */
interface BeaconWatch {
  /** Also reopens what has failed, so call it regularly. */
  follow(centre: LatLng): void;
  status(): Status;
  byRange(): Beacons[];
  stop(): void;
}

interface RangeWatch {
  readonly beacons: Map<string, number>;
  status: Status;
  statusSince: number;
  /** Null once the listener has died. */
  stop: (() => void) | null;
}

export function createBeaconWatch(api: SightingsApi, onStatus: () => void): BeaconWatch {
  const watches = new Map<string, RangeWatch>();
  let cover: { centre: LatLng; ranges: Map<string, GeohashRange> } | null = null;

  function open(range: GeohashRange, status: Status): RangeWatch {
    const watch: RangeWatch = { beacons: new Map(), status, statusSince: Date.now(), stop: null };
    const become = (next: Status): void => {
      if (watch.status === next) return;
      watch.status = next;
      watch.statusSince = Date.now();
      onStatus();
    };
    watch.stop = api.watchBeacons(range, {
      onChanges(changes) {
        for (const { liveId, updatedAt } of changes) {
          if (updatedAt === null) watch.beacons.delete(liveId);
          else watch.beacons.set(liveId, updatedAt);
        }
        become('ready');
      },
      onUnconfirmed: () => watch.status === 'ready' && become('loading'),
      onFailure() {
        watch.stop = null;
        watch.statusSince = Date.now();
        become('failed');
      },
    });
    return watch;
  }

  const waited = ({ statusSince }: RangeWatch): number => Math.abs(Date.now() - statusSince);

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
      for (const [key, range] of cover.ranges) {
        const watch = watches.get(key);
        if (!watch) watches.set(key, open(range, 'loading'));
        else if (!watch.stop && waited(watch) >= RETRY_MS) watches.set(key, open(range, 'failed'));
      }
      for (const [key, watch] of watches) {
        if (cover.ranges.has(key)) continue;
        watch.stop?.();
        watches.delete(key);
      }
    },
    status: () =>
      worstOf(
        [...watches.values()].map((watch) =>
          watch.status === 'loading' && waited(watch) > PATIENCE_MS ? 'failed' : watch.status,
        ),
      ),
    byRange: () => [...watches.values()].map(({ beacons }) => beacons),
    stop() {
      watches.forEach((watch) => watch.stop?.());
      watches.clear();
    },
  };
}
