import { useMemo, useState } from 'react';

import { frame, type Size, unproject } from '@/domain/geo/mercator';
import type { LatLng } from '@/domain/geo/point';
import { placesToFrame } from '@/domain/groupRide/lineUp';
import type { MapCamera } from '@/lib/ports/MapSurface';
import type { NearbyRider, RidersOnMap } from '@/lib/stores/ridersOnMap';

import { type FollowingCamera, useFollowingCamera, ZOOM } from './useFollowingCamera';
import { useGroupSummary } from './useGroupRide';
import type { OwnPlace } from './useLocation';
import { useMapLook } from './useMapLook';
import { useLookout, useRidersOnMap } from './useNearbyRiders';
import { useOwnRider } from './useRiders';

/** The rider whose profile is open, or whom the camera keeps in view. */
interface Focus {
  readonly riderId: string;
  readonly kind: 'profile' | 'kept';
}

export interface LiveMapState extends RidersOnMap {
  readonly place: OwnPlace | null;
  readonly riding: boolean;
  readonly camera: FollowingCamera;
  readonly focus: Focus | null;
  /** Missing once that rider has left the map. */
  readonly focused: NearbyRider | undefined;
  focusOn(focus: Focus | null): void;
  /** Whether the camera keeps the whole group in view. Null when there is no group. */
  readonly keepsGroup: boolean | null;
  keepGroup(keep: boolean): void;
}

/** The part of the map that no control or sheet covers, as shares of its size. */
const CLEAR = { width: 0.55, height: 0.35 } as const;
/** How far above the middle a rider is shown while their profile covers the lower half. */
const ABOVE_PROFILE = 0.28;

function holding(places: readonly LatLng[], own: MapCamera, size: Size): MapCamera {
  const room = { width: size.width * CLEAR.width, height: size.height * CLEAR.height };
  return { ...own, ...frame([own.centre, ...places], room, ZOOM.riding), bearing: 0 };
}

function aimAt(rider: NearbyRider, focus: Focus, own: MapCamera, size: Size): MapCamera {
  if (focus.kind === 'kept') return holding([rider.at], own, size);
  const onRider = { centre: rider.at, zoom: ZOOM.streets };
  return {
    ...onRider,
    centre: unproject({ x: 0, y: size.height * ABOVE_PROFILE }, onRider),
    bearing: 0,
  };
}

/** The riders around `place`, or around the home city without one, and a camera to see them with. */
export function useLiveMap(place: OwnPlace | null, riding: boolean): LiveMapState {
  const homeCity = useOwnRider().data?.homeCity ?? null;
  const [{ headingUp }] = useMapLook();
  const origin = place ?? homeCity;
  const { status, riders } = useRidersOnMap(origin);
  const summary = useGroupSummary();
  const [wantsGroup, setWantsGroup] = useState(false);
  const kept = wantsGroup ? summary : null;
  const [focus, setFocus] = useState<Focus | null>(null);
  const focused = riders.find((rider) => rider.riderId === focus?.riderId);

  const closeUp = riding ? ZOOM.riding : ZOOM.streets;
  const zoom = place ? closeUp : ZOOM.city;
  const bearing = headingUp ? (place?.heading ?? 0) : 0;
  const aim = useMemo(() => {
    if (!origin) return null;
    const own = { centre: origin, zoom, bearing };
    return (size: Size) => {
      if (focus && focused) return aimAt(focused, focus, own, size);
      return kept ? holding(placesToFrame(kept), own, size) : own;
    };
  }, [bearing, focus, focused, kept, origin, zoom]);

  const camera = useFollowingCamera(aim);
  useLookout(origin, camera.view, focus?.riderId ?? null);

  function focusOn(next: Focus | null): void {
    setFocus(next);
    if (next) camera.follow();
  }

  function keepGroup(keep: boolean): void {
    setWantsGroup(keep);
    setFocus(null);
    camera.follow();
  }

  const keepsGroup = summary && wantsGroup;
  return { status, riders, place, riding, camera, focus, focused, focusOn, keepsGroup, keepGroup };
}
