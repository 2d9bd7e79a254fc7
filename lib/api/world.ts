import { WORLD_INPUTS } from '@/domain/world/callables';

import { type Calls, callsTo, type Connection } from './connection';

export type WorldApi = Calls<keyof typeof WORLD_INPUTS>;

export function createWorldApi(connection: Connection): WorldApi {
  return callsTo(connection, WORLD_INPUTS);
}
