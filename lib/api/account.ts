import { ACCOUNT_INPUTS } from '@/domain/account/callables';

import { type Calls, callsTo, type Connection } from './connection';

export type AccountApi = Calls<keyof typeof ACCOUNT_INPUTS>;

export function createAccountApi(connection: Connection): AccountApi {
  return callsTo(connection, ACCOUNT_INPUTS);
}
