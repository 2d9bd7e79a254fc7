import { useEffect } from 'react';
import { useStore } from 'zustand';

import { type LatLng, metresBetween } from '@/domain/geo/point';
import type { Viewpoint } from '@/lib/services/nearby/attention';
import type { RidersOnMap } from '@/lib/stores/ridersOnMap';
import { useSession } from '@/providers/contexts';

import { useGroupSummary } from './useGroupRide';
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

/** Those in range, and the riders of the group however far they are from `origin`. */
export function useRidersOnMap(origin: LatLng | null = null): RidersOnMap {
  const { nearby, riderId: ownId } = useSession();
  const { status, riders } = useStore(nearby.state);
  const listed = new Set(riders.map(({ riderId }) => riderId));
  const further = (useGroupSummary()?.riders ?? []).flatMap(({ riderId, sighting }) =>
    sighting && origin && riderId !== ownId && !listed.has(riderId)
      ? { ...sighting, distanceM: metresBetween(origin, sighting.at), quietForS: null }
      : [],
  );
  const all =
    further.length > 0 ? [...riders, ...further].sort((a, b) => a.distanceM - b.distanceM) : riders;
  // The rules stop new positions of a blocked rider; this takes away the last one.
  const blocked = new Set(useTies().blocking);
  return {
    status: useOnline() ? status : 'failed',
    riders: all.filter((rider) => !blocked.has(rider.riderId)),
  };
}
