import { z } from 'zod';

import { idSchema } from '../id';
import { cursorSchema, type Page } from '../page';
import { NEWEST_FIRST, type QueryShapes } from '../queryShape';
import { type Listing, offerSchema } from './listing';
import { marketFilterSchema } from './search';

export const MARKET_INPUTS = {
  findListings: z.strictObject({ filter: marketFilterSchema, after: cursorSchema }),
  saveListing: offerSchema,
  changeListing: z.strictObject({ id: idSchema, change: z.enum(['sold', 'relist', 'feature']) }),
  deleteListing: z.strictObject({ id: idSchema }),
} as const;

export interface MarketOutputs {
  findListings: Page<Listing>;
  saveListing: { listing: Listing };
  changeListing: { listing: Listing };
  deleteListing: null;
}

export const MARKET_QUERIES = {
  listingsByKey: {
    collection: 'listings',
    where: { keys: 'array-contains-any', hidden: '==' },
    orderBy: { rankAt: 'desc', __name__: 'desc' },
  },
  listingsOfSeller: { collection: 'listings', where: { sellerId: '==' }, orderBy: NEWEST_FIRST },
  expiredListings: {
    collection: 'listings',
    where: { expiresAt: '<=' },
    orderBy: { expiresAt: 'asc' },
  },
} as const satisfies QueryShapes;
