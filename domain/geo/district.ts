import { z } from 'zod';

import { cellsInCircle } from './cover';
import { geohashOf } from './geohash';
import type { LatLng } from './point';

/** Firestore compares a field with at most this many values. */
export const MOST_IN_QUERY = 30;

/** The geohash lengths that nearby things are found by: about 30 km across, and about 150 km. */
export const DISTRICT = 4;
export const REGION = 3;

export const placeSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const districtOf = (place: LatLng): string => geohashOf(place, DISTRICT);

/** Near a pole, where cells are slivers, the circle shrinks until they fit in a query. */
export function cellsToQuery(centre: LatLng, radiusM: number, length: number = DISTRICT): string[] {
  if (radiusM < 1) return [geohashOf(centre, length)];
  const cells = cellsInCircle(centre, radiusM, length);
  return cells.length <= MOST_IN_QUERY ? cells : cellsToQuery(centre, radiusM / 2, length);
}
