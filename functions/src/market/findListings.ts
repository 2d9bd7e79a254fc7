import { isForSale, withoutKeys } from '@/domain/market/listing';
import { keysToSeek, passes } from '@/domain/market/search';

import type { Handler } from '../core/callable';
import { filledPage, readerOf } from '../core/filledPage';
import { viewerOf } from '../core/viewer';
import { hasNoBlockWith } from '../social/blockers';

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
      isForSale(listing, clock.now()) &&
      passes(listing, filter) &&
      hasNoBlockWith(db, viewer, listing.sellerId),
  );
  return { rows: rows.map(withoutKeys), next };
};
