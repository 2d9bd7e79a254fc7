import { GROUP_RIDE_INPUTS } from '@/domain/groupRide/callables';
import { SECOND_MS } from '@/domain/time';

import { type Calls, callsTo, type Connection } from './connection';

/** Android gives a background job 15 s, and the rider's own position goes first. */
const READ_DEADLINE_MS = 5 * SECOND_MS;

export type GroupRideApi = Calls<keyof typeof GROUP_RIDE_INPUTS>;

export function createGroupRideApi(connection: Connection): GroupRideApi {
  return {
    ...callsTo(connection, GROUP_RIDE_INPUTS),
    readGroupRide: (input) => connection.call('readGroupRide', input, READ_DEADLINE_MS),
  };
}
