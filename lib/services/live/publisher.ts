import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { LIVE_LIMITS } from '@/domain/live/limits';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { failureOf } from '@/lib/api/errors';
import type { Clock } from '@/lib/ports/Clock';
import type { CurrentRideStore } from '@/lib/stores/currentRide';
import type { OnlineStore } from '@/lib/stores/online';

import type { GroupRide } from '../groupRide/groupRide';
import type { Outbox } from '../outbox/outbox';
import { ofKind } from '../outbox/parcel';
import type { OwnAreas } from '../ownAreas';
import type { OwnPreferences } from '../ownPreferences';
import type { OwnTies } from '../ownTies';
import type { Appearance } from './appearance';
import type { ServerClock } from './serverClock';
import { choiceFor, isLost, type RideSharing, type SharingChoice } from './sharingChoice';
import { decideSharing, type HiddenReason, type SharingDecision } from './sharingDecision';
import type { StartGuard } from './startGuard';

/** `lingering`: some or all viewers should no longer see the rider, and the server has not confirmed it. */
export type Visibility =
  HiddenReason | 'visible' | 'connecting' | 'no_signal' | 'offline' | 'lingering';

export interface Publisher {
  readonly visibility: StoreApi<Visibility>;
  /** Does whatever is due. In the background, where timers stop, each batch of fixes awaits it. */
  sync(): Promise<void>;
  /** Takes the position down, if the server can be reached, and does nothing more. */
  stop(): Promise<void>;
}

interface PublisherParts {
  readonly riderId: string;
  readonly ride: CurrentRideStore;
  readonly preferences: OwnPreferences;
  readonly rideSharing: StoreApi<RideSharing>;
  readonly ties: OwnTies;
  readonly areas: OwnAreas;
  readonly outbox: Outbox;
  readonly startGuard: StartGuard;
  readonly appearance: Appearance;
  readonly serverClock: ServerClock;
  readonly clock: Clock;
  readonly online: OnlineStore;
  readonly isWaiting: GroupRide['isWaiting'];
}

/** Fixes come about once a second, so a strict five seconds would often turn into six. */
const PACE_MS = LIVE_LIMITS.publishEveryMs - SECOND_MS / 10;

export function startPublisher(parts: PublisherParts): Publisher {
  const { ride, preferences, areas, outbox, startGuard, appearance, serverClock, online } = parts;
  const { rideSharing, ties, isWaiting } = parts;
  const visibility = createStore<Visibility>(() => 'off');
  const turn = new Mutex();
  const triedAt = new Map<() => Promise<void>, number>();
  let lastWrite: 'connecting' | 'visible' | 'offline' = 'connecting';
  let checkedAt = -Infinity;
  let stopped = false;

  const choice = (): SharingChoice =>
    choiceFor(ride.getState(), preferences.state.getState().value, rideSharing.getState());

  function decide(): SharingDecision {
    const current = ride.getState();
    const { isOn, audience } = choice();
    const sharing = !stopped && isOn;
    const isAudienceLost = isLost(audience, ties.state.getState().value);
    const { value: own } = areas.state.getState();
    const place =
      sharing && !isAudienceLost && current?.status === 'recording' && current.progress.position;
    const asking = place ? startGuard.check(current.id, place, own) : false;
    const where = { ride: current, areas: own, now: parts.clock.now() };
    return decideSharing({ sharing, isAudienceLost, asking, isWaiting, ...where });
  }

  /** Another ride or audience gets another live id, so that old viewers keep no thread to pull. */
  function occasionNow(): string {
    const { audience } = choice();
    return [ride.getState()?.id, audience.kind, audience.id].join();
  }

  const mustClose = (decision: SharingDecision): boolean =>
    appearance.occasion() !== null &&
    (decision.action === 'hide' || appearance.occasion() !== occasionNow());

  /** Someone has been shut out of the audience, and the server does not know it yet. */
  function isPartingUnsent(): boolean {
    const friendsOnly = choice().audience.kind === 'friends';
    return ofKind(outbox.parcels.getState(), 'tie').some(
      ({ content: { change }, failure }) =>
        !failure && (change === 'block' || (change === 'unfollow' && friendsOnly)),
    );
  }

  /** The server would show the rider to someone who should no longer see them. */
  const isServerBehind = (decision: SharingDecision): boolean =>
    mustClose(decision) || isPartingUnsent();

  function describe(): Visibility {
    const decision = decide();
    if (isServerBehind(decision) && appearance.mayBeVisible()) return 'lingering';
    if (decision.action === 'hide') return decision.reason;
    if (!online.getState() || isPartingUnsent()) return 'offline';
    return decision.action === 'hold' ? decision.reason : lastWrite;
  }

  async function show(): Promise<void> {
    // An area or a choice made on another phone holds from the first position, or within a minute.
    const known = appearance.occasion() !== null && Math.abs(Date.now() - checkedAt) < MINUTE_MS;
    const checks = known ? [] : [areas, preferences];
    await Promise.all([serverClock.sync(), ...checks.map((mirror) => mirror.refresh())]);
    if (checks.some((mirror) => mirror.state.getState().refreshFailed)) {
      lastWrite = 'offline';
      return;
    }
    if (!known) checkedAt = Date.now();
    await appearance.open(occasionNow());

    // The rider may have crossed into an area, or changed their mind, during those requests.
    const decision = decide();
    const { audience } = choice();
    if (decision.action !== 'show' || isServerBehind(decision)) return;
    await appearance.publish({
      ...decision.whereabouts,
      userId: parts.riderId,
      audience: audience.kind,
      audienceId: audience.id,
      fixAt: serverClock.now() - decision.ageMs,
    });
    lastWrite = 'visible';
  }

  async function close(): Promise<void> {
    await appearance.close();
    // Only a failed try may delay the next time that the rider must be hidden.
    triedAt.delete(close);
    // With a new audience, those who are still in it should see no gap.
    if (decide().action === 'show') triedAt.delete(show);
    lastWrite = 'connecting';
  }

  async function attempt(step: () => Promise<void>): Promise<void> {
    const tooSoon = Math.abs(Date.now() - (triedAt.get(step) ?? 0)) < PACE_MS;
    if (tooSoon || !online.getState()) return;
    triedAt.set(step, Date.now());
    try {
      await step();
    } catch (error) {
      lastWrite = failureOf(error) === 'unreachable' ? 'offline' : 'connecting';
      if (failureOf(error) !== 'denied') return;
      appearance.doubt();
      serverClock.doubt();
      // In the background nothing listens to the ties, so this is the first sign of a removal.
      if (choice().audience.id !== null) await ties.refresh();
    }
  }

  async function sync(): Promise<void> {
    visibility.setState(describe());
    await turn.runExclusive(async () => {
      if (mustClose(decide())) await attempt(close);
      const decision = decide();
      if (decision.action === 'show' && !isServerBehind(decision)) await attempt(show);
    });
    visibility.setState(describe());
  }

  const wake = (): void => void sync();
  const timer = setInterval(wake, LIVE_LIMITS.publishEveryMs);
  const subscriptions = [
    ...[
      ride,
      preferences.state,
      rideSharing,
      ties.state,
      areas.state,
      startGuard.state,
      online,
    ].map((store) => store.subscribe(wake)),
    // The server answers a block by replacing the live id.
    outbox.onArrival({
      tie({ change }) {
        if (change !== 'block') return;
        appearance.doubt();
        triedAt.delete(show);
      },
    }),
  ];
  wake();

  return {
    visibility,
    sync,
    stop() {
      stopped = true;
      triedAt.clear();
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return sync();
    },
  };
}
