import { z } from 'zod';

import { cellsToQuery, DISTRICT, placeSchema, REGION } from '../geo/district';
import { geohashOf } from '../geo/geohash';
import { metresBetween } from '../geo/point';
import { matches, prefixesOf, prefixToSeek, soughtSchema } from '../search';
import { BLUR_RADIUS_M, CATEGORIES, type Listing } from './listing';

export const DISTANCES_KM = [10, 25, 100] as const;
const DISTRICTS_UP_TO_KM = 25;

export const marketFilterSchema = z.strictObject({
  sought: soughtSchema,
  category: z.enum(CATEGORIES).nullable(),
  /** Null for anywhere. */
  within: z.strictObject({ km: z.literal(DISTANCES_KM), of: placeSchema }).nullable(),
});

export type MarketFilter = z.output<typeof marketFilterSchema>;

/** Both places are blurred, which must not hide a listing that is truly within the distance. */
const reachOf = (km: number): number => km * 1000 + 2 * BLUR_RADIUS_M;

const keyOf = (cell: string, category: string | null, prefix: string): string =>
  `${cell}|${category ?? ''}|${prefix}`;

/** A query can look in one list only, so the list has every mix of place, category and word. */
export function keysOf({
  title,
  category,
  place,
}: Pick<Listing, 'title' | 'category' | 'place'>): string[] {
  const cells = ['', geohashOf(place, REGION), geohashOf(place, DISTRICT)];
  return prefixesOf(title).flatMap((prefix) =>
    cells.flatMap((cell) => [keyOf(cell, null, prefix), keyOf(cell, category, prefix)]),
  );
}

export function keysToSeek({ sought, category, within }: MarketFilter): string[] {
  const cells = within
    ? cellsToQuery(
        within.of,
        reachOf(within.km),
        within.km <= DISTRICTS_UP_TO_KM ? DISTRICT : REGION,
      )
    : [''];
  return cells.map((cell) => keyOf(cell, category, prefixToSeek(sought)));
}

/** What the keys cannot say: the other words, and the exact distance. */
export function passes(
  { title, place }: Pick<Listing, 'title' | 'place'>,
  { sought, within }: MarketFilter,
): boolean {
  return (
    matches(title, sought) && (!within || metresBetween(within.of, place) <= reachOf(within.km))
  );
}
