import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type LatLng, metresBetween } from '@/domain/geo/point';
import { blurPlace } from '@/domain/market/listing';

import { useLocationAccess, useOwnPlace } from './useLocation';
import { useOwnRider } from './useRiders';

const KEY = ['vicinity'] as const;
const MOVES_AFTER_M = 1500;

/**
 * Roughly where to look for routes, meetups and listings: the rider's last known place or, without
 * location, their home city. It seldom changes, so it can be part of a query's key.
 */
export function useVicinity(): LatLng | null {
  const client = useQueryClient();
  const place = useOwnPlace();
  const isLocated = useLocationAccess() === 'precise';
  const city = useOwnRider().data?.homeCity;
  const known = useQuery<LatLng>({ queryKey: KEY, queryFn: skipToken, meta: { own: true } }).data;

  useEffect(() => {
    if (place && (!known || metresBetween(known, place) > MOVES_AFTER_M))
      client.setQueryData(KEY, blurPlace(place));
  }, [client, known, place]);

  if (isLocated && known) return known;
  return city ? { lat: city.lat, lng: city.lng } : null;
}
