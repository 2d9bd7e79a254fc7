import { GARAGE_INPUTS } from '@/domain/garage/scooter';

import { type Calls, callsTo, type Connection } from './connection';

export type GarageApi = Calls<keyof typeof GARAGE_INPUTS>;

export function createGarageApi(connection: Connection): GarageApi {
  return callsTo(connection, GARAGE_INPUTS);
}
