import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Viewpoint } from '@/lib/services/nearby/attention';
import type { RidersOnMap } from '@/lib/stores/ridersOnMap';
import { useSession } from '@/providers/contexts';

import { useIsOnScreen } from './useIsOnScreen';
import { useOnline } from './useOnline';
import { useTies } from './useTies';

/** Watches for riders within range of `origin`, for as long as the screen is in view. */
export function useLookout(
  origin: Viewpoint['origin'] | null,
  view: Viewpoint['view'],
  selectedId: Viewpoint['selectedId'],
): void {
  const { nearby } = useSession();
  const onScreen = useIsOnScreen();
  useEffect(() => {
    if (origin && onScreen) return nearby.lookFrom({ origin, view, selectedId });
  }, [nearby, onScreen, origin, selectedId, view]);
}

export function useRidersOnMap(): RidersOnMap {
  const { status, riders } = useStore(useSession().nearby.state);
  // The rules stop new positions of a blocked rider; this takes away the last one.
  const blocked = new Set(useTies().blocking);
  return {
    status: useOnline() ? status : 'failed',
    riders: riders.filter((rider) => !blocked.has(rider.riderId)),
  };
}
