import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { type LatLng, metresBetween } from '@/domain/geo/point';
import { signalOf } from '@/domain/recording/signal';
import type { LocationAccess } from '@/lib/ports/LocationSource';
import { useRuntime, useServices } from '@/providers/contexts';

import { useIsOnScreen } from './useIsOnScreen';

/** Smaller steps are GPS noise, and not worth redrawing the map for. */
const LEAST_STEP_M = 3;

/** Null until the system has answered. */
export function useLocationAccess(): LocationAccess | null {
  return useStore(useRuntime().permissions, (permissions) => permissions?.access ?? null);
}

/**
 * Where the rider is. It uses GPS only while the screen is in view. `exact` waits for a fresh and
 * accurate fix: the first one may be from where the phone was an hour ago.
 */
export function useOwnPlace({ exact = false }: { exact?: boolean } = {}): LatLng | null {
  const { location, clock } = useServices();
  const allowed = useLocationAccess() === 'precise';
  const onScreen = useIsOnScreen();
  const [place, setPlace] = useState<LatLng | null>(null);

  useEffect(() => {
    if (!allowed || !onScreen) return;
    return location.watch((fix) => {
      if (exact && signalOf(fix, clock.now()) !== 'good') return;
      setPlace((last) => (last && metresBetween(last, fix) < LEAST_STEP_M ? last : fix));
    });
  }, [allowed, clock, exact, location, onScreen]);

  return allowed ? place : null;
}
