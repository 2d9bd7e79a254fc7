import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { type Signal, signalOf } from '@/domain/recording/signal';
import type { Fix } from '@/domain/ride/fix';
import { SECOND_MS } from '@/domain/time';
import type { PowerLimits } from '@/lib/ports/PowerState';
import {
  hasRoomForRide,
  judgeTracking,
  type Remedy,
  type TrackingHealth,
} from '@/lib/services/trackingHealth';
import { reportError } from '@/lib/utils/reportError';
import { useRuntime, useServices, useSession } from '@/providers/contexts';

import { useAlertAccess, useAskForAlerts } from './useAlertAccess';
import { useIsOnScreen } from './useIsOnScreen';

function useSignal(watching: boolean): Signal {
  const { location, clock } = useServices();
  const [signal, setSignal] = useState<Signal>('searching');
  useEffect(() => {
    if (!watching) return;
    let last: Fix | null = null;
    const unwatch = location.watch((fix) => {
      last = fix;
    });
    // A lost signal sends no event.
    const timer = setInterval(() => setSignal(signalOf(last, clock.now())), SECOND_MS);
    return () => {
      unwatch();
      clearInterval(timer);
    };
  }, [clock, location, watching]);
  return signal;
}

const NO_LIMITS: PowerLimits = { saver: false, optimised: null };

/** Null until the phone has answered. It asks again whenever the rider returns. */
export function useTrackingHealth(): TrackingHealth | null {
  const { power } = useServices();
  const { storage } = useSession();
  const permissions = useStore(useRuntime().permissions);
  const signal = useSignal(useIsOnScreen() && permissions?.access === 'precise');
  const alerts = useAlertAccess();
  const [rest, setRest] = useState<(PowerLimits & { hasRoom: boolean }) | null>(null);

  useEffect(() => {
    async function read(): Promise<void> {
      const hasRoom = await hasRoomForRide(storage);
      setRest({ ...NO_LIMITS, ...(await power.read().catch(reportError)), hasRoom });
    }
    void read();
    return power.onStale(read);
  }, [power, storage]);

  return permissions && rest && judgeTracking({ ...permissions, ...rest, signal, alerts });
}

export function useRemedy(): (remedy: Remedy) => void {
  const { location, power } = useServices();
  const { permissions } = useRuntime();
  const askAlerts = useAskForAlerts();
  const [askedAlways, setAskedAlways] = useState(false);

  const steps: Record<Remedy, () => Promise<void>> = {
    askWhileUsing: () => location.askWhileUsing(),
    // The system may refuse without a prompt, which looks like the rider's own no. So Settings
    // opens only if they press again.
    askAlways() {
      setAskedAlways(true);
      return askedAlways ? location.openSystemSettings() : location.askAlways();
    },
    askAlerts,
    openSettings: () => location.openSystemSettings(),
    saver: () => power.openSettings('saver'),
    optimised: () => power.openSettings('optimised'),
  };
  return (remedy) => void steps[remedy]().then(permissions.reread).catch(reportError);
}
