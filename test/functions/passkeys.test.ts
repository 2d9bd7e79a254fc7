import { PASSKEY_LIMITS } from '@/domain/account/passkey';
import { RATE_LIMITS } from '@/domain/signIn/rateLimits';
import { keyedHash } from '@/functions/src/core/keyedHash';
import { sweepExpired } from '@/functions/src/jobs/sweepExpired';

import { signInWithToken } from '../support/backend';
import { type Authenticator, newAuthenticator, type Quirks } from './authenticator';
import { answerTo, atOnce, inTurn, newCaller, type Onboarded, setUpServer } from './harness';

jest.mock('firebase-functions/logger');

const { server, db, onboard, callsBy, find, pass, hide } = setUpServer();
const { mostPasskeys, challengeLifeMs } = PASSKEY_LIMITS;

const call = callsBy({ ...newCaller(), uid: null });
const begin = () => call('beginPasskeySignIn', {});
const passkeysOf = ({ uid }: Onboarded) => find('passkeys', 'userId', uid);

async function add(rider: Onboarded, quirks?: Quirks, key = newAuthenticator()) {
  await rider.call('addPasskey', key.create(await rider.call('beginPasskey', {}), quirks));
  return key;
}

const signIn = async (key: Authenticator, quirks?: Quirks) =>
  call('verifyPasskey', key.prove(await begin(), quirks));

test('a passkey signs its rider in from each origin, until that rider removes it', async () => {
  const [ann, bob] = [await onboard(), await onboard()];
  const key = await add(ann, { aaguid: 'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4' });
  const [added] = await passkeysOf(ann);
  expect(added).toMatchObject({ keeper: 'Google Password Manager', usedAt: null });
  expect(await ann.call('beginPasskey', {})).toMatchObject({
    rp: { id: 'voltflock.test' },
    user: { name: `@${ann.handle}` },
    excludeCredentials: [{ id: key.credentialId }],
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });

  await bob.call('removePasskey', { id: added!.id });
  for (const origin of server.relyingParty().origins) {
    const { token } = await signIn(key, { origin });
    expect((await signInWithToken(token)).uid).toBe(ann.uid);
  }
  expect(await passkeysOf(ann)).toMatchObject([{ usedAt: server.clock.now() }]);

  await inTurn(2, () => ann.call('removePasskey', { id: added!.id }));
  expect(await answerTo(signIn(key))).toBe('passkey_failed');
});

test.each<Quirks>([
  { origin: 'https://elsewhere.test' },
  { domain: 'elsewhere.test' },
  { unlocked: false },
])('an answer with %j neither adds nor signs in', async (quirks) => {
  const ann = await onboard();
  const key = await add(ann);
  expect(await answerTo(add(ann, quirks))).toBe('passkey_failed');
  expect(await answerTo(signIn(key, quirks))).toBe('passkey_failed');
  expect(await passkeysOf(ann)).toMatchObject([{ usedAt: null }]);
});

test('a new passkey that is garbled, or certified, is refused', async () => {
  const ann = await onboard();
  const made = newAuthenticator().create(await ann.call('beginPasskey', {}));
  const garbled = ann.call('addPasskey', { ...made, attestationObject: 'AAAA' });
  expect(await answerTo(garbled)).toBe('passkey_failed');
  expect(await answerTo(add(ann, { format: 'android-key' }))).toBe('passkey_failed');
  expect(jest.requireMock('firebase-functions/logger').warn).toHaveBeenLastCalledWith(
    expect.any(String),
    { reason: 'Error: It has a certificate' },
  );
});

test("another key under a passkey's id neither signs in nor takes its place", async () => {
  const key = await add(await onboard());
  const other = newAuthenticator(key.credentialId);
  expect(await answerTo(signIn(other))).toBe('passkey_failed');
  expect(await answerTo(add(await onboard(), {}, other))).toBe('passkey_failed');
  expect(await answerTo(signIn(key))).toBe('ok');
});

test('a key that counts its uses must count up', async () => {
  const key = await add(await onboard(), { counter: 1 });
  expect(await answerTo(signIn(key, { counter: 2 }))).toBe('ok');
  expect(await answerTo(signIn(key, { counter: 2 }))).toBe('passkey_failed');
});

describe('a challenge', () => {
  let ann: Onboarded;
  let key: Authenticator;
  beforeAll(async () => {
    ann = await onboard();
    key = await add(ann);
  });
  const prove = (prompt: { challenge: string }, quirks?: Quirks) =>
    answerTo(call('verifyPasskey', key.prove(prompt, quirks)));

  test('works once, also when it is answered twice at once, or wrongly first', async () => {
    const [raced, missed] = [await begin(), await begin()];
    expect((await atOnce(2, () => prove(raced))).sort()).toEqual(['ok', 'passkey_failed']);
    await prove(missed, { unlocked: false });
    expect(await prove(missed)).toBe('passkey_failed');
  });

  test('takes no answer that was signed for another', async () => {
    const proof = { ...key.prove(await begin()), challenge: (await begin()).challenge };
    expect(await answerTo(call('verifyPasskey', proof))).toBe('passkey_failed');
  });

  test('holds only for its purpose and its rider', async () => {
    const bob = await onboard();
    const forAnn = await ann.call('beginPasskey', {});
    expect(await prove(forAnn)).toBe('passkey_failed');
    for (const prompt of [forAnn, await begin()]) {
      const made = newAuthenticator().create(prompt);
      expect(await answerTo(bob.call('addPasskey', made))).toBe('passkey_failed');
    }
  });

  test('expires, and is then swept', async () => {
    const [early, late] = [await begin(), await begin()];
    pass(challengeLifeMs - 1);
    await sweepExpired(db, server.clock.now());
    expect(await prove(early)).toBe('ok');
    pass(1);
    expect(await prove(late)).toBe('passkey_failed');
    await sweepExpired(db, server.clock.now());
    expect((await db.collection('passkeyChallenges').get()).size).toBe(0);
  });

  test('is rationed for each network', async () => {
    const { network } = newCaller();
    const { most, windowMs } = RATE_LIMITS.challengesPerNetwork;
    const ask = () => answerTo(callsBy({ network, uid: null })('beginPasskeySignIn', {}));
    await ask();
    const counter = db.doc(`rateLimits/${keyedHash(server, 'challengesPerNetwork', network)}`);
    await counter.update({ used: most - 1 });
    expect(await inTurn(2, ask)).toEqual(['ok', 'rate_limited']);
    expect(await answerTo(begin())).toBe('ok');
    pass(windowMs);
    expect(await ask()).toBe('ok');
  });
});

test('of two passkeys racing for the last place, one gets it', async () => {
  const ann = await onboard();
  await inTurn(mostPasskeys - 1, () => add(ann));
  const prompts = await inTurn(2, () => ann.call('beginPasskey', {}));
  const answers = await Promise.all(
    prompts.map((prompt) => answerTo(ann.call('addPasskey', newAuthenticator().create(prompt)))),
  );
  expect(answers.sort()).toEqual(['ok', 'too_many_passkeys']);
  expect(await answerTo(ann.call('beginPasskey', {}))).toBe('too_many_passkeys');
});

test('a hidden rider can sign in, as with a code, and a deleted one cannot', async () => {
  const ann = await onboard();
  const key = await add(ann);
  await hide(ann);
  expect(await answerTo(signIn(key))).toBe('ok');
  await db.doc(`access/${ann.uid}`).update({ status: 'deleted' });
  expect(await answerTo(signIn(key))).toBe('passkey_failed');
});
