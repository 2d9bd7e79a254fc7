import { MEETUP_INPUTS } from '@/domain/meetups/callables';

import { type Calls, callsTo, type Connection } from './connection';

export type MeetupsApi = Calls<keyof typeof MEETUP_INPUTS>;

export function createMeetupsApi(connection: Connection): MeetupsApi {
  return callsTo(connection, MEETUP_INPUTS);
}
