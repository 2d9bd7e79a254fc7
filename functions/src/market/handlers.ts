import type { MARKET_INPUTS } from '@/domain/market/callables';

import type { Handlers } from '../core/callable';
import { findListings } from './findListings';
import { changeListing, deleteListing, saveListing } from './listings';

export const MARKET_HANDLERS: Pick<Handlers, keyof typeof MARKET_INPUTS> = {
  findListings: [findListings, 'unpaced'],
  saveListing: [saveListing, 'seldom'],
  changeListing: [changeListing, 'seldom'],
  deleteListing: [deleteListing, 'often'],
};
