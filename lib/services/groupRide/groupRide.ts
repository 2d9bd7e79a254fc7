import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLng } from '@/domain/geo/point';
import { GROUP_LIMITS } from '@/domain/groupRide/limits';
import { newsIn, NOTHING_TOLD, type Told } from '@/domain/groupRide/news';
import type { SignalKind, Summary } from '@/domain/groupRide/summary';
import { isWaiting } from '@/domain/groupRide/waiting';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { type Failure, failureOf } from '@/lib/api/errors';
import { idUnderWay } from '@/lib/stores/currentRide';

import { isLost, type RideSharing } from '../live/sharingChoice';
import type { NearbyRiders } from '../nearby/nearbyRiders';
import type { SessionParts } from '../riderSession';
import { openKeptStore } from '../storage/keptStore';
import { createGroupAlerts } from './groupAlerts';

interface Joined {
  readonly rideId: string | null;
  /** Null once the group ride has ended for this rider, though their ride goes on. */
  readonly meetupId: string | null;
  /** The route that the guide shows. */
  readonly routeId: string | null;
  readonly told: Told;
}

interface Heard {
  readonly summary: Summary | null;
  readonly failed: boolean;
}

export interface GroupRide {
  readonly joined: StoreApi<Joined>;
  readonly heard: StoreApi<Heard>;
  /** Makes the ride under way a group ride. The rider is hidden until they answer the offer to share. */
  join(meetupId: string): void;
  /** Rejects if it was not sent. A signal is never queued, since a late one would mislead. */
  signal(kind: SignalKind | null): Promise<void>;
  /** Follows each batch of fixes, once the position is published. */
  sync(): Promise<void>;
  isWaiting(at: LatLng, stillMs: number): boolean;
  /** The ride goes on, hidden from everyone. */
  leave(): void;
  stop(): void;
}

interface GroupParts extends SessionParts {
  readonly rideSharing: StoreApi<RideSharing>;
  readonly nearby: NearbyRiders;
}

const ALONE: Joined = { rideId: null, meetupId: null, routeId: null, told: NOTHING_TOLD };
const UNHEARD: Heard = { summary: null, failed: false };
const ENDINGS: (Failure | null)[] = ['gone', 'meetup_closed', 'meetup_time', 'not_active'];

export async function openGroupRide(parts: GroupParts): Promise<GroupRide> {
  const { api, guide, nearby, online, rideSharing, ties } = parts;
  const { ride } = parts.recorder;
  const joined = await openKeptStore(parts.storage, 'groupRide', ALONE);
  const heard = createStore(() => UNHEARD);
  const alerts = createGroupAlerts(parts);
  let [askedAt, heardAt] = [-Infinity, -Infinity];
  /** Only the answer to the latest question counts. */
  let question = 0;

  function become(next: Joined): void {
    question++;
    joined.setState(next);
    heard.setState(UNHEARD);
    nearby.adopt([]);
  }

  function leave(next = ALONE): void {
    become(next);
    rideSharing.setState({ answer: 'off' });
  }

  function end(): Promise<void> {
    leave({ ...ALONE, rideId: joined.getState().rideId });
    return alerts.raiseEnd();
  }

  async function follow(routeId: string | null): Promise<void> {
    const { rideId, meetupId, routeId: followed } = joined.getState();
    if (routeId === followed) return;
    // After a failure, the next summary tries again.
    const route = routeId === null ? null : await api.routes.shared(routeId).catch(() => undefined);
    if (route === undefined || joined.getState().meetupId !== meetupId) return;
    guide.setState({ rideId, line: route?.track.line ?? [] });
    joined.setState({ routeId });
  }

  async function take(whole: Summary): Promise<void> {
    // A block holds on this phone before the server knows of it.
    const { blocking } = ties.state.getState().value;
    const riders = whole.riders.filter(({ riderId }) => !blocking.includes(riderId));
    const summary = { ...whole, riders };
    const news = newsIn(summary, parts.riderId, joined.getState().told);
    heardAt = Date.now();
    joined.setState({ told: news.told });
    heard.setState({ summary, failed: false });
    nearby.adopt(riders.flatMap(({ sighting }) => sighting ?? []));
    // Not awaited: reading a route may take longer than a background job has left.
    void follow(summary.routeId);
    await alerts.raise(news);
  }

  async function miss(error: unknown): Promise<void> {
    if (ENDINGS.includes(failureOf(error))) return end();
    const isOutdated = Math.abs(Date.now() - heardAt) >= LIVE_LIMITS.goneAfterMs / 2;
    heard.setState({ failed: true, ...(isOutdated && { summary: null }) });
  }

  async function ask(): Promise<void> {
    const { meetupId } = joined.getState();
    if (meetupId === null) return;
    if (!online.getState()) return miss(null);
    const asked = ++question;
    askedAt = Date.now();
    await api.groupRide.readGroupRide({ meetupId }).then(
      (summary) => (asked === question ? take(summary) : undefined),
      (error: unknown) => (asked === question ? miss(error) : undefined),
    );
  }

  let syncing: Promise<void> | null = null;
  async function sync(): Promise<void> {
    if (syncing || Math.abs(Date.now() - askedAt) < GROUP_LIMITS.askEveryMs) return;
    await (syncing = ask().finally(() => (syncing = null)));
  }

  function endWithRide(): void {
    const { rideId } = joined.getState();
    if (rideId !== null && rideId !== idUnderWay(ride.getState())) become(ALONE);
  }

  endWithRide();
  // No fixes arrive while the ride is paused.
  const timer = setInterval(() => void sync(), LIVE_LIMITS.publishEveryMs);
  const subscriptions = [
    ride.subscribe(endWithRide),
    ties.state.subscribe((now, before) => {
      const meetup = { kind: 'meetup', id: joined.getState().meetupId } as const;
      if (isLost(meetup, now.value) && !isLost(meetup, before.value)) void end();
    }),
  ];

  return {
    joined,
    heard,
    sync,
    leave: () => leave(),
    isWaiting(at, stillMs) {
      const { summary } = heard.getState();
      return summary !== null && isWaiting(summary, parts.riderId, at, stillMs);
    },
    join(meetupId) {
      const rideId = idUnderWay(ride.getState());
      if (rideId === null || joined.getState().meetupId === meetupId) return;
      rideSharing.setState({ rideId, meetupId, answer: 'unasked' });
      become({ ...ALONE, rideId, meetupId, routeId: joined.getState().routeId });
      void ask();
    },
    async signal(kind) {
      const { meetupId } = joined.getState();
      if (meetupId === null) return;
      await api.groupRide.signalGroup({ meetupId, kind });
      await ask();
    },
    stop() {
      question++;
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
