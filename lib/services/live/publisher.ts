import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { LIVE_LIMITS } from '@/domain/live/limits';
import { SECOND_MS } from '@/domain/time';
import { failureOf } from '@/lib/api/errors';
import type { Clock } from '@/lib/ports/Clock';
import type { CurrentRideStore } from '@/lib/stores/currentRide';
import type { OnlineStore } from '@/lib/stores/online';

import type { OwnAreas } from '../ownAreas';
import type { OwnPreferences } from '../ownPreferences';
import type { Appearance } from './appearance';
import type { ServerClock } from './serverClock';
import { decideSharing, type HiddenReason, type SharingDecision } from './sharingDecision';

/** `lingering`: the rider should be hidden, but the server has not confirmed it. */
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
  readonly areas: OwnAreas;
  readonly appearance: Appearance;
  readonly serverClock: ServerClock;
  readonly clock: Clock;
  readonly online: OnlineStore;
}

/** Fixes come about once a second, so a strict five seconds would often turn into six. */
const PACE_MS = LIVE_LIMITS.publishEveryMs - SECOND_MS / 10;

export function startPublisher(parts: PublisherParts): Publisher {
  const { riderId, ride, preferences, areas, appearance, serverClock, clock, online } = parts;
  const visibility = createStore<Visibility>(() => 'off');
  const turn = new Mutex();
  let tried: { action: SharingDecision['action']; at: number } | null = null;
  let lastWrite: 'connecting' | 'visible' | 'offline' = 'connecting';
  let stopped = false;

  const decide = (): SharingDecision =>
    decideSharing({
      sharing: !stopped && preferences.state.getState().value?.shareLive === true,
      ride: ride.getState(),
      areas: areas.state.getState().value,
      now: clock.now(),
    });

  function describe(decision: SharingDecision): Visibility {
    if (decision.action === 'hide')
      return appearance.mayBeVisible() ? 'lingering' : decision.reason;
    if (!online.getState()) return 'offline';
    return decision.action === 'hold' ? decision.reason : lastWrite;
  }

  async function show(): Promise<void> {
    // An area or a choice made on another phone must hold before the first position goes out.
    const checks = appearance.isOpen() && areas.state.getState().fresh ? [] : [areas, preferences];
    await Promise.all([serverClock.sync(), ...checks.map((mirror) => mirror.refresh())]);
    if (checks.some((mirror) => mirror.state.getState().refreshFailed)) {
      lastWrite = 'offline';
      return;
    }
    await appearance.open();

    // The rider may have crossed into an area, or switched off, during those requests.
    const decision = decide();
    if (decision.action !== 'show') return;
    await appearance.publish({
      ...decision.whereabouts,
      userId: riderId,
      audience: 'everyone',
      audienceId: null,
      fixAt: serverClock.now() - decision.ageMs,
    });
    lastWrite = 'visible';
  }

  async function act(): Promise<void> {
    const { action } = decide();
    if (action === 'hide') lastWrite = 'connecting';
    const needed = action === 'show' || (action === 'hide' && appearance.isOpen());
    const tooSoon = tried?.action === action && Math.abs(Date.now() - tried.at) < PACE_MS;
    if (!needed || tooSoon || !online.getState()) return;
    tried = { action, at: Date.now() };
    try {
      await (action === 'show' ? show() : appearance.close());
    } catch (error) {
      lastWrite = failureOf(error) === 'unreachable' ? 'offline' : 'connecting';
      if (failureOf(error) !== 'denied') return;
      appearance.doubt();
      serverClock.doubt();
    }
  }

  async function sync(): Promise<void> {
    visibility.setState(describe(decide()));
    await turn.runExclusive(act);
    visibility.setState(describe(decide()));
  }

  const wake = (): void => void sync();
  const timer = setInterval(wake, LIVE_LIMITS.publishEveryMs);
  const subscriptions = [ride, preferences.state, areas.state, online].map((store) =>
    store.subscribe(wake),
  );
  wake();

  return {
    visibility,
    sync,
    stop() {
      stopped = true;
      tried = null;
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return sync();
    },
  };
}
