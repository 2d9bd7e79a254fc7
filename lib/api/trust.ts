import { TRUST_INPUTS } from '@/domain/trust/callables';

import { type Calls, callsTo, type Connection } from './connection';

export type TrustApi = Calls<keyof typeof TRUST_INPUTS>;

export function createTrustApi(connection: Connection): TrustApi {
  return callsTo(connection, TRUST_INPUTS);
}
