import { useStore } from 'zustand';

import type { CurrentRide } from '@/lib/stores/currentRide';
import { useSession } from '@/providers/contexts';

import { useIsOnScreen } from './useIsOnScreen';

/** Renders again every second of a ride. */
export function useCurrentRide(): CurrentRide | null {
  return useStore(useSession().recorder.ride);
}

export function useRideStatus(): CurrentRide['status'] | null {
  return useStore(useSession().recorder.ride, (ride) => ride?.status ?? null);
}

export function useTrail(): CurrentRide['trail'] | undefined {
  const onScreen = useIsOnScreen();
  return useStore(useSession().recorder.ride, (ride) => (onScreen ? ride?.trail : undefined));
}
