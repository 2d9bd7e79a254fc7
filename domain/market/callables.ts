import { z } from 'zod';

import { idSchema } from '../id';
import { cursorSchema, type Page } from '../page';
import { NEWEST_FIRST, type QueryShape, type QueryShapes } from '../queryShape';
import { type Listing, offerSchema } from './listing';
import { marketFilterSchema } from './search';

export const MARKET_INPUTS = {
  findListings: z.strictObject({ filter: marketFilterSchema, after: cursorSchema }),
  /** An edit must not bring back what was deleted meanwhile. */
  saveListing: offerSchema.extend({ isEdit: z.boolean().optional() }),
  changeListing: z.strictObject({ id: idSchema, change: z.enum(['sold', 'relist', 'feature']) }),
  deleteListing: z.strictObject({ id: idSchema }),
} as const;

export interface MarketOutputs {
  findListings: Page<Listing>;
  saveListing: { listing: Listing };
  changeListing: { listing: Listing };
  deleteListing: null;
}

const search = <const Narrower extends QueryShape['where']>(narrower: Narrower) =>
  ({
    collection: 'listings',
    where: { prefixes: 'array-contains', hidden: '==', ...narrower },
    orderBy: { rankAt: 'desc', __name__: 'desc' },
  }) as const;

export const MARKET_QUERIES = {
  listingsAnywhere: search({}),
  listingsInDistricts: search({ district: 'in' }),
  listingsInRegions: search({ region: 'in' }),
  categoryAnywhere: search({ category: '==' }),
  categoryInDistricts: search({ category: '==', district: 'in' }),
  categoryInRegions: search({ category: '==', region: 'in' }),
  listingsOfSeller: { collection: 'listings', where: { sellerId: '==' }, orderBy: NEWEST_FIRST },
  expiredListings: {
    collection: 'listings',
    where: { expiresAt: '<=' },
    orderBy: { expiresAt: 'asc' },
  },
} as const satisfies QueryShapes;
