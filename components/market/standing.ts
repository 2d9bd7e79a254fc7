import { isFeatured, type Listing, statusAt } from '@/domain/market/listing';

export type Standing = 'featured' | 'sold' | 'expired' | 'hidden';

/** Null for a listing that is simply for sale. */
export function standingOf(listing: Listing, now: number): Standing | null {
  if (listing.hidden) return 'hidden';
  const status = statusAt(listing, now);
  if (status !== 'active') return status;
  return isFeatured(listing, now) ? 'featured' : null;
}
