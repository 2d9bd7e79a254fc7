import { type Auth, FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';

import type { Handler } from '../core/callable';
import { spend } from '../core/allowances';
import { redeemCode } from './codes';

async function accountFor(auth: Auth, email: string): Promise<UserRecord> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.hasCode('user-not-found'))) throw error;
    return auth.createUser({ email, emailVerified: true });
  }
}

export const verifySignInCode: Handler<'verifySignInCode'> = async (server, input, caller) => {
  await spend(server, [{ limit: 'triesPerNetwork', holder: caller.network }]);
  await redeemCode(server, input.email, input.code);

  const { uid } = await accountFor(server.auth, input.email);
  return { token: await server.auth.createCustomToken(uid) };
};
