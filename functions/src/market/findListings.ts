import { isForSale, type Listing, withoutKeys } from '@/domain/market/listing';
import { passes, searchFor } from '@/domain/market/search';
import { PAGE_SIZE } from '@/domain/page';

import type { Handler } from '../core/callable';
import { readerOf } from '../core/filledPage';
import { viewerOf } from '../core/viewer';
import { hasNoBlockWith } from '../social/blockers';

/** Featured ones first, then the newest. It makes one query, so a page may come out short. */
export const findListings: Handler<'findListings'> = async (
  { db, clock },
  { filter, after },
  caller,
) => {
  const viewer = await viewerOf(db, caller);
  const { query, prefix, cells } = searchFor(filter);
  const narrower = { category: filter.category, district: cells, region: cells };
  const read = readerOf(db, query, { prefixes: prefix, hidden: false, ...narrower });
  // Map cells reach beyond the distance, so much of what they hold is left out.
  const page = await read(after, filter.within ? 2 * PAGE_SIZE : PAGE_SIZE);
  const rows: Listing[] = [];
  for (const listing of page.rows) {
    if (!isForSale(listing, clock.now()) || !passes(listing, filter)) continue;
    if (await hasNoBlockWith(db, viewer, listing.sellerId)) rows.push(withoutKeys(listing));
  }
  return { rows, next: page.next };
};
