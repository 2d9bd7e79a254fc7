import { ACCOUNT_INPUTS } from '@/domain/account/callables';
import { type Passkey, PASSKEY_LIMITS } from '@/domain/account/passkey';

import { type Calls, callsTo, type Connection } from './connection';
import { readPage } from './reading';

export interface AccountApi extends Calls<keyof typeof ACCOUNT_INPUTS> {
  /** Oldest first. */
  passkeys(): Promise<Passkey[]>;
}

export function createAccountApi(connection: Connection): AccountApi {
  return {
    ...callsTo(connection, ACCOUNT_INPUTS),
    async passkeys() {
      const { rows } = await readPage<Passkey, 'ownPasskeys'>(
        connection,
        'ownPasskeys',
        { userId: connection.riderId },
        null,
        PASSKEY_LIMITS.mostPasskeys,
      );
      return [...rows].sort((a, b) => a.createdAt - b.createdAt);
    },
  };
}
