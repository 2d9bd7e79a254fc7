import { CLAN_INPUTS } from '@/domain/clans/callables';

import { type Calls, callsTo, type Connection } from './connection';

export type ClansApi = Calls<keyof typeof CLAN_INPUTS>;

export function createClansApi(connection: Connection): ClansApi {
  return callsTo(connection, CLAN_INPUTS);
}
