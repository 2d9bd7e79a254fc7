import type { Listing } from '@/domain/market/listing';
import { keysToSeek, passes } from '@/domain/market/search';

import type { Handler } from '../core/callable';
import type { Documents } from '../core/documents';
import { filledPage, readerOf } from '../core/filledPage';
import { viewerOf } from '../core/viewer';
import { hasNoBlockWith } from '../social/blockers';

export const withoutKeys = ({ keys, ...listing }: Documents['listings']): Listing => listing;

/** Featured ones first, then the newest. */
export const findListings: Handler<'findListings'> = async (
  { db, clock },
  { filter, after },
  caller,
) => {
  const viewer = await viewerOf(db, caller);
  const { rows, next } = await filledPage(
    readerOf(db, 'listingsByKey', { keys: keysToSeek(filter), hidden: false }),
    after,
    async (listing) =>
      (listing.expiresAt ?? 0) > clock.now() &&
      passes(listing, filter) &&
      hasNoBlockWith(db, viewer, listing.sellerId),
  );
  return { rows: rows.map(withoutKeys), next };
};
