import { z } from 'zod';

import { cellsToQuery, DISTRICT, placeSchema, REGION } from '../geo/district';
import { geohashOf } from '../geo/geohash';
import { metresBetween } from '../geo/point';
import { matches, prefixesOf, prefixToSeek, soughtSchema } from '../search';
import { BLUR_RADIUS_M, CATEGORIES, type Listing, type StoredListing } from './listing';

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

/** Only an active listing has prefixes, so no other is found. */
export function withKeys<Found extends Pick<Listing, 'status' | 'title' | 'place'>>(
  listing: Found,
): Found & Omit<StoredListing, keyof Listing> {
  const { status, title, place } = listing;
  const prefixes = status === 'active' ? prefixesOf(title) : [];
  return {
    ...listing,
    prefixes,
    district: geohashOf(place, DISTRICT),
    region: geohashOf(place, REGION),
  };
}

interface Search {
  readonly query: `${'listings' | 'category'}${'Anywhere' | 'InDistricts' | 'InRegions'}`;
  readonly prefix: string;
  readonly cells: readonly string[];
}

export function searchFor({ sought, category, within }: MarketFilter): Search {
  const [what, prefix] = [category ? 'category' : 'listings', prefixToSeek(sought)] as const;
  if (!within) return { query: `${what}Anywhere`, prefix, cells: [] };
  const isNear = within.km <= DISTRICTS_UP_TO_KM;
  const cells = cellsToQuery(within.of, reachOf(within.km), isNear ? DISTRICT : REGION);
  return { query: `${what}In${isNear ? 'Districts' : 'Regions'}`, prefix, cells };
}

/** What the query cannot say: the other words, and the exact distance. */
export function passes(
  { title, place }: Pick<Listing, 'title' | 'place'>,
  { sought, within }: MarketFilter,
): boolean {
  return (
    matches(title, sought) && (!within || metresBetween(within.of, place) <= reachOf(within.km))
  );
}
