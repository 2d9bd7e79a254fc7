import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';

import { PASSKEY_LIMITS } from '@/domain/account/passkey';

import { spend } from '../core/allowances';
import type { Handler } from '../core/callable';
import { collection } from '../core/documents';
import { refusal } from '../core/refusal';
import { unlessChanged } from '../core/unchanged';
import { keepChallenge, redeemChallenge, refuseAnswer } from './challenges';
import { asCredential, passkeyRef } from './credentials';

/** Names no account: the phone offers the passkeys that it holds. */
export const beginPasskeySignIn: Handler<'beginPasskeySignIn'> = async (server, _, caller) => {
  await spend(server, [{ limit: 'challengesPerNetwork', holder: caller.network }]);
  const rpId = server.relyingParty().domain;
  const { challenge } = await generateAuthenticationOptions({ rpID: rpId });
  await keepChallenge(server, challenge, null);
  return { challenge, rpId, timeout: PASSKEY_LIMITS.challengeLifeMs, userVerification: 'required' };
};

export const verifyPasskey: Handler<'verifyPasskey'> = async (server, proof, caller) => {
  const { db, auth, clock } = server;
  const { challenge, credentialId, ...response } = proof;
  await spend(server, [{ limit: 'triesPerNetwork', holder: caller.network }]);
  const expected = await redeemChallenge(server, challenge, null);

  const found = await passkeyRef(db, credentialId).get();
  const passkey = found.data();
  if (!passkey) throw refusal('passkey_failed');
  const { userId, publicKey, counter } = passkey;
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: asCredential(credentialId, response),
    credential: { id: credentialId, publicKey: isoBase64URL.toBuffer(publicKey), counter },
    ...expected,
  }).catch(refuseAnswer);
  if (!verified) throw refusal('passkey_failed');

  // A token for a deleted rider would make their Auth user again.
  const access = (await collection(db, 'access').doc(userId).get()).data();
  if (!access || access.status === 'deleted') throw refusal('passkey_failed');

  const use = { counter: authenticationInfo.newCounter, usedAt: clock.now() };
  const isNoted = await unlessChanged(found.ref.update(use, { lastUpdateTime: found.updateTime }));
  if (!isNoted) throw refusal('passkey_failed');
  return { token: await auth.createCustomToken(userId) };
};
