import { MARKET_INPUTS } from '@/domain/market/callables';
import { type Listing, type StoredListing, withoutKeys } from '@/domain/market/listing';
import type { Cursor, Page } from '@/domain/page';

import { type Calls, callsTo, type Connection } from './connection';
import { readOne, readPage } from './reading';

export interface MarketApi extends Calls<keyof typeof MARKET_INPUTS> {
  listing(id: string): Promise<Listing | null>;
  own(after: Cursor | null): Promise<Page<Listing>>;
}

export function createMarketApi(connection: Connection): MarketApi {
  const { riderId: sellerId } = connection;
  return {
    ...callsTo(connection, MARKET_INPUTS),
    async listing(id) {
      const stored = await readOne<StoredListing>(connection, 'listings', id);
      return stored && withoutKeys(stored);
    },
    async own(after) {
      const { rows, next }: Page<StoredListing> = await readPage(
        connection,
        'listingsOfSeller',
        { sellerId },
        after,
      );
      return { rows: rows.map(withoutKeys), next };
    },
  };
}
