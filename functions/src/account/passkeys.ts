import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';

import { PASSKEY_LIMITS } from '@/domain/account/passkey';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { requireSignedIn } from '../core/caller';
import { collection, PATIENT } from '../core/documents';
import { refusal } from '../core/refusal';
import { actorOf, viewerIn, viewerOf } from '../core/viewer';
import { isAtLimit, takeTurn } from '../riders/limits';
import { keepChallenge, redeemChallenge, refuseAnswer } from './challenges';
import { asCredential, KEEPERS, passkeyRef } from './credentials';

const { mostPasskeys, challengeLifeMs } = PASSKEY_LIMITS;

export const beginPasskey: Handler<'beginPasskey'> = async (server, _, caller) => {
  const { uid: userId, profile } = await actorOf(server.db, caller);
  const { docs } = await buildQuery(server.db, 'ownPasskeys', { userId }).get();
  // Said now, before the phone makes a passkey that could not be added.
  if (docs.length >= mostPasskeys) throw refusal('too_many_passkeys');

  const { extensions, hints, ...prompt } = await generateRegistrationOptions({
    rpName: 'Voltflock',
    rpID: server.relyingParty().domain,
    userID: new TextEncoder().encode(userId),
    userName: `@${profile.handle}`,
    userDisplayName: profile.displayName,
    timeout: challengeLifeMs,
    excludeCredentials: docs.map((passkey) => ({ id: passkey.data().credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await keepChallenge(server, prompt.challenge, userId);
  return prompt;
};

/** None is asked for, and checking a certificate would fetch the addresses that it names. */
async function requireNoCertificate(attestationObject: string): Promise<void> {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const isPlain = ['none', 'packed'].includes(attestation.get('fmt'));
  if (!isPlain || attestation.get('attStmt').get('x5c')) throw new Error('It has a certificate');
}

export const addPasskey: Handler<'addPasskey'> = async (server, made, caller) => {
  const { db, clock } = server;
  const { challenge, credentialId, ...response } = made;
  const { uid: userId } = await viewerOf(db, caller);
  const expected = await redeemChallenge(server, challenge, userId);
  const { registrationInfo } = await requireNoCertificate(response.attestationObject)
    .then(() =>
      verifyRegistrationResponse({ response: asCredential(credentialId, response), ...expected }),
    )
    .catch(refuseAnswer);
  if (!registrationInfo) throw refusal('passkey_failed');

  const { credential, aaguid } = registrationInfo;
  const ref = passkeyRef(db, credential.id);
  await db.runTransaction(async (transaction) => {
    const viewer = await viewerIn(db, transaction, caller);
    // An authenticator chooses its own id, so this one may be another rider's.
    if ((await transaction.get(ref)).exists) throw refusal('passkey_failed');
    if (await isAtLimit(buildQuery(db, 'ownPasskeys', { userId }), mostPasskeys)) {
      throw refusal('too_many_passkeys');
    }
    transaction.create(ref, {
      id: ref.id,
      userId,
      credentialId: credential.id,
      publicKey: isoBase64URL.fromBuffer(credential.publicKey),
      counter: credential.counter,
      keeper: KEEPERS[aaguid] ?? null,
      createdAt: clock.now(),
      usedAt: null,
    });
    takeTurn(db, transaction, viewer);
  }, PATIENT);
  return null;
};

/** A hidden rider too may shut a lost phone out. */
export const removePasskey: Handler<'removePasskey'> = async ({ db }, { id }, caller) => {
  const userId = requireSignedIn(caller);
  const found = await collection(db, 'passkeys').doc(id).get();
  if (found.data()?.userId === userId) await found.ref.delete();
  return null;
};
