import { Mutex } from 'async-mutex';

import { createRestDetector } from '@/domain/recording/rest';
import type { Fix } from '@/domain/ride/fix';
import { SECOND_MS } from '@/domain/time';
import { i18n } from '@/lib/i18n';
import { idUnderWay } from '@/lib/stores/currentRide';
import { reportError } from '@/lib/utils/reportError';

import type { Device } from '../Services';
import type { Recorder } from './recorder';

export interface RideSensors {
  /** Passes fixes to the recorder, with what the accelerometer felt. */
  receive(fixes: readonly Fix[]): Promise<void>;
  /** Switches location on or off as the ride and exploring need, and rejects if the system refuses. */
  align(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Keeps location, motion and the ride's clock running while a ride is under way. That includes
 * pauses, since Android would not let the app start location again from the background.
 * Between rides, location alone stays on while `isExploring`.
 */
export function startRideSensors(
  recorder: Recorder,
  device: Device,
  isExploring: () => boolean,
): RideSensors {
  const { location, motion, clock } = device;
  const rest = createRestDetector();
  const switching = new Mutex();
  let stopSensing: (() => void) | null = null;
  let stopped = false;

  const isUnderWay = (): boolean => !stopped && idUnderWay(recorder.ride.getState()) !== null;
  const needsLocation = (): boolean => isUnderWay() || (!stopped && isExploring());

  function sense(): () => void {
    const unwatch = motion.watch((g) => rest.feel(clock.now(), g));
    const timer = setInterval(() => void recorder.receive([]), SECOND_MS);
    return () => {
      unwatch();
      clearInterval(timer);
    };
  }

  const align = (): Promise<void> =>
    switching.runExclusive(() => {
      if (isUnderWay()) {
        stopSensing ??= sense();
        return location.startRecording(i18n.t('ride:notices.recording', { returnObjects: true }));
      }
      stopSensing?.();
      stopSensing = null;
      if (!needsLocation()) return location.stopRecording();
      const notice = i18n.t('world:exploring.notice', { returnObjects: true });
      return location.startRecording(notice, 'exploring');
    });
  const alignQuietly = (): void => void align().catch(reportError);

  alignQuietly();
  const subscriptions = [
    recorder.ride.subscribe(() => isUnderWay() !== (stopSensing !== null) && alignQuietly()),
    // The system may have ended the task, or given a permission back, while the app was away.
    location.onPermissionsStale(() => needsLocation() && alignQuietly()),
  ];

  return {
    align,
    async receive(fixes) {
      await recorder.receive(fixes.map((fix) => ({ ...fix, atRest: rest.wasAtRest(fix.at) })));
      // Location must be off before a background task ends, even if an earlier try failed.
      if (!needsLocation()) await align().catch(reportError);
    },
    stop() {
      stopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return align().catch(reportError);
    },
  };
}
