import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { bearingBetween, type LatLng, metresBetween } from '@/domain/geo/point';
import { signalOf } from '@/domain/recording/signal';
import type { Fix } from '@/domain/ride/fix';
import { SECOND_MS } from '@/domain/time';
import type { LocationAccess } from '@/lib/ports/LocationSource';
import { useRuntime, useServices } from '@/providers/contexts';

import { useIsOnScreen } from './useIsOnScreen';

/** Smaller steps are GPS noise, and not worth redrawing the map for. */
const LEAST_STEP_M = 3;

/** Below this speed, the direction between two fixes is noise too. */
const LEAST_SPEED_MPS = 1.5;

export interface OwnPlace extends LatLng {
  /** The last direction of travel. */
  readonly heading: number | null;
}

function stepTo(fix: Fix, last: (OwnPlace & Fix) | null): OwnPlace & Fix {
  if (!last) return { ...fix, heading: null };
  const metres = metresBetween(last, fix);
  if (metres < LEAST_STEP_M) return last;
  const moving = (fix.speedMps ?? (metres * SECOND_MS) / (fix.at - last.at)) >= LEAST_SPEED_MPS;
  return { ...fix, heading: moving ? bearingBetween(last, fix) : last.heading };
}

/** Null until the system has answered. */
export function useLocationAccess(): LocationAccess | null {
  return useStore(useRuntime().permissions, (permissions) => permissions?.access ?? null);
}

/**
 * Where the rider is. It uses GPS only while the screen is in view. `exact` waits for a fresh and
 * accurate fix: the first one may be from where the phone was an hour ago.
 */
export function useOwnPlace({ exact = false }: { exact?: boolean } = {}): OwnPlace | null {
  const { location, clock } = useServices();
  const allowed = useLocationAccess() === 'precise';
  const onScreen = useIsOnScreen();
  const [place, setPlace] = useState<(OwnPlace & Fix) | null>(null);

  useEffect(() => {
    if (!allowed || !onScreen) return;
    return location.watch((fix) => {
      if (exact && signalOf(fix, clock.now()) !== 'good') return;
      setPlace((last) => stepTo(fix, last));
    });
  }, [allowed, clock, exact, location, onScreen]);

  return allowed ? place : null;
}
