import { RANKING_INPUTS } from '@/domain/ranking/callables';

import { type Calls, callsTo, type Connection } from './connection';

export type RankingApi = Calls<keyof typeof RANKING_INPUTS>;

export function createRankingApi(connection: Connection): RankingApi {
  return callsTo(connection, RANKING_INPUTS);
}
