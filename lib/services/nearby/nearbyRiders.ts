import type { StoreApi } from 'zustand/vanilla';

import { type LatLng, metresBetween } from '@/domain/geo/point';
import type { Sighting } from '@/domain/live/sighting';
import { SECOND_MS } from '@/domain/time';
import type { SightingsApi } from '@/lib/api/sightings';
import type { OnlineStore } from '@/lib/stores/online';
import { createRidersOnMapStore, type RidersOnMap } from '@/lib/stores/ridersOnMap';

import type { ServerClock } from '../live/serverClock';
import { mostListeners, type Viewpoint, worthListeningTo } from './attention';
import { createBeaconWatch } from './beaconWatch';
import { createPositionListeners } from './positionListeners';
import { createPositionReader } from './positionReader';
import { createRoster } from './roster';
import { RETRY_MS, type Status, worstOf } from './status';
import { matchBeacons, record, type Trace } from './trace';

/** Reopening the query bills every beacon again, so it outlasts a hop between two maps. */
const LINGER_MS = 3 * SECOND_MS;
/** After a leap this long, as from the home city to the first fix, what was found says nothing. */
const ELSEWHERE_M = 1000;

export interface NearbyRiders {
  readonly state: StoreApi<RidersOnMap>;
  /** Watches from here until the returned function is called or a newer viewpoint is given. */
  lookFrom(viewpoint: Viewpoint): () => void;
  /** Asks again for the positions that were denied, as a new friend's may have been. */
  retryDenied(): void;
  /** Asks again for every position, as the viewer may have lost the right to some. */
  recheck(): void;
  /** Takes newer positions of shown riders that came another way, which saves reading them. */
  adopt(sightings: readonly Sighting[]): void;
  /** Closes all listeners at once. */
  stop(): void;
}

interface NearbyParts {
  readonly riderId: string;
  readonly api: SightingsApi;
  readonly serverClock: ServerClock;
  readonly online: OnlineStore;
}

/** Only what a listener hears is shown at once. All else waits for a review, once a second. */
export function createNearbyRiders(parts: NearbyParts): NearbyRiders {
  const { riderId, api, serverClock, online } = parts;
  const state = createRidersOnMapStore();
  const traces = new Map<string, Trace>();
  const beacons = createBeaconWatch(api, reviewSoon);
  const reader = createPositionReader(traces, api, serverClock, reviewSoon);
  const listeners = createPositionListeners(api, serverClock, showMove);
  const roster = createRoster(traces, riderId);
  const clock: { status: Status; askedAt: number } = { status: 'loading', askedAt: 0 };
  let viewpoint: Viewpoint | null = null;
  let readyAround: LatLng | null = null;
  let listenedTo = new Set<string>();
  let adopted = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reviewIsDue = false;

  function schedule(act: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(act, delayMs);
    reviewIsDue = delayMs === 0;
  }

  function reviewSoon(): void {
    if (viewpoint && !reviewIsDue) schedule(review, 0);
  }

  async function syncClock(): Promise<void> {
    if (!online.getState() || Math.abs(Date.now() - clock.askedAt) < RETRY_MS) return;
    clock.askedAt = Date.now();
    const status = await serverClock.sync().then(
      () => 'ready' as const,
      () => 'failed' as const,
    );
    if (clock.status === 'ready') return;
    clock.status = status;
    reviewSoon();
  }

  function show(status: Status): void {
    const before = state.getState();
    const riders = roster.riders();
    if (status !== before.status || riders !== before.riders) state.setState({ status, riders });
  }

  function showMove(trace: Trace): void {
    if (!viewpoint) return;
    roster.move(trace, viewpoint.origin, serverClock.now());
    show(state.getState().status);
  }

  /** Riding on brings new cells and new beacons all the time, and that is not "loading" again. */
  function settle(status: Status, origin: LatLng): Status {
    const isNearby = readyAround !== null && metresBetween(readyAround, origin) < ELSEWHERE_M;
    const settled = status === 'loading' && isNearby ? 'ready' : status;
    readyAround = settled === 'ready' ? origin : null;
    return settled;
  }

  function review(): void {
    if (!viewpoint) return;
    const { origin } = viewpoint;
    schedule(review, SECOND_MS);
    void syncClock();
    beacons.follow(origin);
    const now = serverClock.now();
    const query = online.getState() ? beacons.status() : 'failed';
    if (clock.status === 'ready' && online.getState()) {
      matchBeacons(traces, beacons.byRange(), query === 'ready', now);
      reader.readWhatIsDue();
    }
    const reading = reader.status();
    roster.review(origin, reading === 'loading', now);
    const most = mostListeners(roster.riders().length - adopted);
    listenedTo = worthListeningTo(roster.riders(), viewpoint, listenedTo, now, most);
    listeners.listenTo([...listenedTo].flatMap((id) => roster.traceOf(id) ?? []));
    show(settle(worstOf([clock.status, query, reading]), origin));
  }

  function stop(): void {
    viewpoint = readyAround = null;
    reviewIsDue = false;
    clearTimeout(timer);
    beacons.stop();
    listeners.listenTo([]);
    show('loading');
  }

  return {
    state,
    stop,
    retryDenied() {
      for (const trace of traces.values()) if (trace.lostAt !== null) trace.readFor = null;
    },
    recheck: () => traces.forEach((trace) => (trace.readFor = null)),
    adopt(sightings) {
      adopted = sightings.length;
      for (const sighting of sightings) {
        const trace = roster.traceOf(sighting.riderId);
        if (trace?.lostAt === null) record(trace, sighting, serverClock.now());
      }
    },
    lookFrom(next) {
      viewpoint = next;
      reviewSoon();
      return () => {
        if (viewpoint !== next) return;
        viewpoint = null;
        schedule(stop, LINGER_MS);
      };
    },
  };
}
