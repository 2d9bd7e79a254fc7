import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type LatLng, metresBetween } from '@/domain/geo/point';
import { blurPlace } from '@/domain/market/listing';
import { useServices } from '@/providers/contexts';

import { useIsOnScreen } from './useIsOnScreen';
import { useLocationAccess } from './useLocation';
import { useOwnRider } from './useRiders';

const KEY = ['vicinity'] as const;
const MOVES_AFTER_M = 1500;

function note(client: QueryClient, place: LatLng | null): void {
  const known = client.getQueryData<LatLng>(KEY);
  if (place && (!known || metresBetween(known, place) > MOVES_AFTER_M))
    client.setQueryData(KEY, blurPlace(place));
}

/** For a map, which follows the rider anyway: takes the vicinity along. */
export function useMovingVicinity(place: LatLng | null): void {
  const client = useQueryClient();
  useEffect(() => note(client, place), [client, place]);
}

/**
 * Roughly where to look for routes, meetups and listings: the rider's last known place or, without
 * location, their home city. It seldom changes, so it can be part of a query's key. It takes one
 * fix each time that the screen comes into view.
 */
export function useVicinity(): LatLng | null {
  const client = useQueryClient();
  const { location } = useServices();
  const access = useLocationAccess();
  const isLocated = access === 'precise' || access === 'approximate';
  const onScreen = useIsOnScreen();
  const city = useOwnRider().data?.homeCity;
  const known = useQuery<LatLng>({ queryKey: KEY, queryFn: skipToken, meta: { own: true } }).data;

  useEffect(() => {
    if (isLocated && onScreen) void location.findRoughly().then((place) => note(client, place));
  }, [client, isLocated, location, onScreen]);

  if (isLocated && known) return known;
  return city ? { lat: city.lat, lng: city.lng } : null;
}
