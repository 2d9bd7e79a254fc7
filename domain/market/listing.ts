import { z } from 'zod';

import { placeSchema } from '../geo/district';
import { type LatLng, METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLng } from '../geo/point';
import { idSchema } from '../id';
import { photoSchema } from '../media/media';
import { filled, lineOf, proseOf } from '../text';
import { DAY_MS } from '../time';
import { isCurrency } from './currency';

export const MARKET_LIMITS = {
  shortestTitle: 3,
  longestTitle: 80,
  longestListingText: 2000,
  mostListingPhotos: 8,
  mostPriceMinor: 1e12,
  longestTypedPrice: 40,
  blurM: 1000,
  listedMs: 60 * DAY_MS,
  /** How long a listing is featured, and so how often a subscriber can feature one. */
  featuredMs: 7 * DAY_MS,
} as const;

/** The farthest that blurring moves a place: from a corner of its square to the middle. */
export const BLUR_RADIUS_M = MARKET_LIMITS.blurM * Math.SQRT1_2;

export const CATEGORIES = ['scooter', 'part', 'accessory'] as const;
export const CONDITIONS = ['new', 'used', 'for_parts'] as const;

const TITLE_PROBLEM = 'market:problems.title';

export const offerSchema = z.strictObject({
  id: idSchema,
  title: filled(lineOf(MARKET_LIMITS.longestTitle, TITLE_PROBLEM), TITLE_PROBLEM).refine(
    (title) => title.length >= MARKET_LIMITS.shortestTitle,
    TITLE_PROBLEM,
  ),
  description: proseOf(MARKET_LIMITS.longestListingText),
  category: z.enum(CATEGORIES),
  condition: z.enum(CONDITIONS),
  priceMinor: z.int().min(0).max(MARKET_LIMITS.mostPriceMinor),
  currency: z.string().refine(isCurrency, 'Must be the ISO 4217 code of a currency'),
  photos: z.array(photoSchema).min(1).max(MARKET_LIMITS.mostListingPhotos),
  place: placeSchema,
});

export type Offer = Readonly<z.output<typeof offerSchema>>;
export type Price = Pick<Offer, 'priceMinor' | 'currency'>;

/** `listings/{id}`. Its place is blurred. */
export interface Listing extends Offer {
  readonly sellerId: string;
  readonly city: string;
  readonly status: 'active' | 'sold' | 'expired';
  readonly featuredUntil: number | null;
  /** What searches sort by: when it was listed or, putting it first, until when it is featured. */
  readonly rankAt: number;
  /** Null unless it is active. */
  readonly expiresAt: number | null;
  readonly hidden: boolean;
  readonly createdAt: number;
}

/** With what searches find it by, which only the database needs. */
export interface StoredListing extends Listing {
  readonly prefixes: readonly string[];
  readonly district: string;
  readonly region: string;
}

export const withoutKeys = ({ prefixes, district, region, ...listing }: StoredListing): Listing =>
  listing;

/** A listing is over when its time is up, whether or not the job has marked it yet. */
export const statusAt = ({ status, expiresAt }: Listing, now: number): Listing['status'] =>
  expiresAt !== null && expiresAt <= now ? 'expired' : status;

export const isForSale = (listing: Listing, now: number): boolean =>
  !listing.hidden && statusAt(listing, now) === 'active';

export const isFeatured = ({ featuredUntil }: Listing, now: number): boolean =>
  featuredUntil !== null && featuredUntil > now;

/** The middle of a fixed square. A random shift could be averaged away over a seller's listings. */
export function blurPlace({ lat, lng }: LatLng): LatLng {
  const middleOf = (degrees: number, whole: number, parts: number): number =>
    ((Math.min(parts - 1, Math.floor((degrees / whole + 0.5) * parts)) + 0.5) / parts - 0.5) *
    whole;
  const rows = Math.round((180 * METRES_PER_DEGREE) / MARKET_LIMITS.blurM);
  const middleLat = middleOf(lat, 180, rows);
  const cols = Math.ceil(2 * rows * Math.cos(middleLat * RADIANS_PER_DEGREE));
  return { lat: middleLat, lng: middleOf(wrapLng(lng), 360, cols) };
}
