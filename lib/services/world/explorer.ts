import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '@/domain/time';
import { idUnderWay } from '@/lib/stores/currentRide';
import { reportError } from '@/lib/utils/reportError';

import { type RideSensors, startRideSensors } from '../recorder/rideSensors';
import type { SessionParts } from '../riderSession';
import { openOutings } from './outings';

const CHOICE_NAME = 'exploring';

export interface Exploring {
  /** The rider's choice, for this phone. */
  readonly isOn: boolean;
  /** The system gives precise location, always. */
  readonly isAllowed: boolean;
  /** The phone can keep no more until some is sent, or room is made. */
  readonly isFull: boolean;
}

/** Explores between rides. Its fixes reach no ride, and so nothing that publishes a position. */
export interface Explorer {
  readonly state: StoreApi<Exploring>;
  readonly sensors: RideSensors;
  /** False, and still off, if the system will not deliver fixes in the background. */
  switchOn(): Promise<boolean>;
  switchOff(): Promise<void>;
}

export async function openExplorer(parts: SessionParts): Promise<Explorer> {
  const { storage, outbox, recorder, device } = parts;
  const { location, clock } = device;
  const readAllowed = (): Promise<boolean> =>
    location.readPermissions().then(
      ({ access, always }) => always && access === 'precise',
      () => false,
    );

  // Known before the sensors start: a wake in the background could stop location, but not restart it.
  const wasOn = (await storage.read<boolean>(CHOICE_NAME)) === true;
  const atLaunch = { isOn: wasOn, isAllowed: wasOn && (await readAllowed()), isFull: false };
  const state = createStore<Exploring>(() => atLaunch);
  const outings = await openOutings(storage, outbox, clock, (isFull) => {
    if (isFull !== state.getState().isFull) state.setState({ isFull });
  });
  let ticking: ReturnType<typeof setInterval> | undefined;

  const isExploring = (): boolean => state.getState().isOn && state.getState().isAllowed;
  const isRiding = (): boolean => idUnderWay(recorder.ride.getState()) !== null;
  const sensors = startRideSensors(recorder, device, isExploring);

  /** A phone at rest gives no fixes, so only the clock can tell that an outing is over. */
  function watchClock(): void {
    clearInterval(ticking);
    if (isExploring()) ticking = setInterval(() => void outings.receive([]), MINUTE_MS);
  }

  async function change(next: Partial<Exploring>): Promise<void> {
    const wasExploring = isExploring();
    state.setState(next);
    if (isExploring() === wasExploring) return outings.receive([]);
    watchClock();
    await Promise.all([outings.cut(), sensors.align()]);
  }

  async function recheck(): Promise<void> {
    if (state.getState().isOn) await change({ isAllowed: await readAllowed() });
  }

  async function switchOff(): Promise<void> {
    await Promise.all([change({ isOn: false }).catch(reportError), storage.remove([CHOICE_NAME])]);
  }

  watchClock();
  await (isExploring() && !isRiding() ? outings.receive([]) : outings.cut());
  const subscriptions = [
    location.onPermissionsStale(() => void recheck().catch(reportError)),
    recorder.ride.subscribe((ride, before) => {
      if (idUnderWay(ride) !== idUnderWay(before)) void outings.cut();
    }),
  ];

  return {
    state,
    switchOff,
    async switchOn() {
      if (!(await readAllowed())) return false;
      await storage.write(CHOICE_NAME, true);
      await change({ isOn: true, isAllowed: true }).catch((error: unknown) => {
        reportError(error);
        return switchOff();
      });
      return isExploring();
    },
    sensors: {
      align: sensors.align,
      async receive(fixes) {
        if (isExploring() && !isRiding()) await outings.receive(fixes);
        await sensors.receive(fixes);
      },
      async stop() {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        // The stored choice stays, for when this rider signs in again.
        await Promise.all([sensors.stop(), change({ isOn: false }).catch(reportError)]);
      },
    },
  };
}
