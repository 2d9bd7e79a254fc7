import { spend } from '../core/allowances';
import type { Handler } from '../core/callable';
import { accountFor } from './accountFor';
import { redeemCode } from './codes';

export const verifySignInCode: Handler<'verifySignInCode'> = async (server, input, caller) => {
  await spend(server, [{ limit: 'triesPerNetwork', holder: caller.network }]);
  await redeemCode(server, input.email, input.code);

  const { uid } = await accountFor(server.auth, input.email);
  return { token: await server.auth.createCustomToken(uid) };
};
