import { GROUP_RIDE_INPUTS } from '@/domain/groupRide/callables';

import { type Calls, callsTo, type Connection } from './connection';

export type GroupRideApi = Calls<keyof typeof GROUP_RIDE_INPUTS>;

export function createGroupRideApi(connection: Connection): GroupRideApi {
  return callsTo(connection, GROUP_RIDE_INPUTS);
}
