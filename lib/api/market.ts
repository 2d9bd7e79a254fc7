import { MARKET_INPUTS } from '@/domain/market/callables';

import { type Calls, callsTo, type Connection } from './connection';

export type MarketApi = Calls<keyof typeof MARKET_INPUTS>;

export function createMarketApi(connection: Connection): MarketApi {
  return callsTo(connection, MARKET_INPUTS);
}
