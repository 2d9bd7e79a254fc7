import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { metresBetween } from '@/domain/geo/point';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { isQuiet } from '@/domain/live/sighting';
import { SECOND_MS } from '@/domain/time';
import type { SightingsApi } from '@/lib/api/sightings';
import type { OnlineStore } from '@/lib/stores/online';
import {
  createRidersOnMapStore,
  type NearbyRider,
  type RidersOnMap,
} from '@/lib/stores/ridersOnMap';

import type { ServerClock } from '../live/serverClock';
import { type Viewpoint, worthListeningTo } from './attention';
import { createBeaconWatch } from './beaconWatch';
import { createPositionWatch, type Spotted } from './positionWatch';

/** Reopening the query bills every beacon again, so it outlasts a hop between two maps. */
const LINGER_MS = 3 * SECOND_MS;
const CLOCK_RETRY_MS = 5 * SECOND_MS;

export interface NearbyRiders {
  readonly state: StoreApi<RidersOnMap>;
  /** Watches from here until the returned function is called or a newer viewpoint is given. */
  lookFrom(viewpoint: Viewpoint): () => void;
  /** Closes all listeners at once. */
  stop(): void;
}

interface NearbyParts {
  readonly riderId: string;
  readonly api: SightingsApi;
  readonly serverClock: ServerClock;
  readonly online: OnlineStore;
}

type InRange = Spotted & { readonly distanceM: number };

export function createNearbyRiders({
  riderId,
  api,
  serverClock,
  online,
}: NearbyParts): NearbyRiders {
  const state = createRidersOnMapStore();
  const beacons = createBeaconWatch(api, updateSoon);
  const positions = createPositionWatch(api, updateSoon);
  let viewpoint: Viewpoint | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let updateIsDue = false;
  let clock: { status: RidersOnMap['status']; askedAt: number } = { status: 'loading', askedAt: 0 };

  function schedule(act: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(act, delayMs);
    updateIsDue = delayMs === 0;
  }

  /** Answers that come together are handled together. */
  function updateSoon(): void {
    if (viewpoint && !updateIsDue) schedule(update, 0);
  }

  async function syncClock(): Promise<void> {
    if (!online.getState() || Math.abs(Date.now() - clock.askedAt) < CLOCK_RETRY_MS) return;
    clock.askedAt = Date.now();
    const wasReady = clock.status === 'ready';
    const status = await serverClock.sync().then(
      () => 'ready' as const,
      () => 'failed' as const,
    );
    if (wasReady) return;
    clock = { ...clock, status };
    updateSoon();
  }

  function inRange({ origin }: Viewpoint, now: number): InRange[] {
    const newest = new Map<string, InRange>();
    for (const spotted of positions.spotted()) {
      const { riderId: id, at, seenAt } = spotted.sighting;
      if (id === riderId || now - seenAt >= LIVE_LIMITS.goneAfterMs) continue;
      // For a moment, a rider whose live id was replaced is there twice.
      if (seenAt < (newest.get(id)?.sighting.seenAt ?? 0)) continue;
      newest.set(id, { ...spotted, distanceM: metresBetween(origin, at) });
    }
    return [...newest.values()]
      .filter(({ distanceM }) => distanceM <= LIVE_LIMITS.rangeM)
      .sort((a, b) => a.distanceM - b.distanceM);
  }

  function statusNow(): RidersOnMap['status'] {
    const parts = [clock.status, beacons.status(), positions.isReading() ? 'loading' : 'ready'];
    if (parts.includes('failed')) return 'failed';
    return parts.includes('loading') && state.getState().status !== 'ready' ? 'loading' : 'ready';
  }

  function show(found: readonly InRange[], now: number): void {
    const before = state.getState();
    const known = new Map(before.riders.map((rider) => [rider.riderId, rider]));
    const riders = found.map(({ sighting, heard, distanceM }): NearbyRider => {
      const ageMs = now - sighting.seenAt;
      const quietForS = isQuiet(ageMs, heard) ? Math.floor(ageMs / SECOND_MS) : null;
      const rider = { ...sighting, distanceM, quietForS };
      const same = known.get(rider.riderId);
      return same && shallow(same, rider) ? same : rider;
    });
    const status = statusNow();
    if (status !== before.status || !shallow(riders, before.riders))
      state.setState({ status, riders });
  }

  function update(): void {
    if (!viewpoint) return;
    schedule(update, SECOND_MS);
    void syncClock();
    beacons.follow(viewpoint.origin);
    const now = serverClock.now();
    if (clock.status === 'ready' && online.getState()) {
      positions.match(beacons.beacons(), beacons.status() === 'ready', now);
    }
    const found = inRange(viewpoint, now);
    positions.listenTo(new Set(worthListeningTo(found, viewpoint).map(({ liveId }) => liveId)));
    show(found, now);
  }

  function stop(): void {
    viewpoint = null;
    updateIsDue = false;
    clearTimeout(timer);
    beacons.stop();
    positions.listenTo(new Set());
    state.setState({ status: 'loading' });
  }

  return {
    state,
    stop,
    lookFrom(next) {
      viewpoint = next;
      updateSoon();
      return () => {
        if (viewpoint !== next) return;
        viewpoint = null;
        schedule(stop, LINGER_MS);
      };
    },
  };
}
