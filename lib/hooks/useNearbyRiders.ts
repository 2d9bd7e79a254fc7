import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Viewpoint } from '@/lib/services/nearby/attention';
import type { RidersOnMap } from '@/lib/stores/ridersOnMap';
import { useSession } from '@/providers/contexts';

import { useIsOnScreen } from './useIsOnScreen';

/** The riders within range of `origin`, for as long as the screen is in view. */
export function useNearbyRiders(
  origin: Viewpoint['origin'] | null,
  view: Viewpoint['view'],
  selectedId: Viewpoint['selectedId'],
): RidersOnMap {
  const { nearby } = useSession();
  const onScreen = useIsOnScreen();

  useEffect(() => {
    if (origin && onScreen) return nearby.lookFrom({ origin, view, selectedId });
  }, [nearby, onScreen, origin, selectedId, view]);

  return useStore(nearby.state);
}
