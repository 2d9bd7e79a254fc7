import { RATE_LIMITS, type RateLimitName } from '@/domain/signIn/rateLimits';
import { SIGN_IN_LIMITS } from '@/domain/signIn/signIn';
import { keyedHash } from '@/functions/src/core/keyedHash';
import { smtpMailer } from '@/functions/src/mail/smtpMailer';
import { requestSignInCode } from '@/functions/src/signIn/requestSignInCode';
import { verifySignInCode } from '@/functions/src/signIn/verifySignInCode';
import { setModerator } from '@/functions/src/trust/moderation/role';

import { adminAuth, signInWithToken, uniqueEmail } from '../support/backend';
import { answerTo, atOnce, inTurn, newCaller, setUpServer, type SignedIn, times } from './harness';

jest.mock('firebase-functions/logger');

const { server, db, smtp, mailsTo, pass } = setUpServer();
const { triesPerCode, codeLifeMs } = SIGN_IN_LIMITS;

let email: string;
let caller: SignedIn;

beforeEach(() => {
  email = uniqueEmail();
  caller = newCaller();
});

const ask = (address = email, from = caller) =>
  answerTo(requestSignInCode(server, { email: address }, from));
const enter = (code: string, from = caller) =>
  answerTo(verifySignInCode(server, { email, code }, from));
const mistype = (code: string) => code.replace(/^./, (digit) => (digit === '0' ? '1' : '0'));
const hasAccount = async () => (await adminAuth.getUsers([{ email }])).users.length > 0;

async function newCode(address = email): Promise<string> {
  await requestSignInCode(server, { email: address }, caller);
  return mailsTo(address)[0]!.code!;
}

describe('a code', () => {
  test('is mailed as text and as HTML', async () => {
    const code = await newCode();
    const [mail] = mailsTo(email);
    expect(mail?.subject).toBe(`${code} is your Voltflock code`);
    expect(mail?.text).toContain('within 10 minutes');
    expect(mail?.html).toContain(`>${code}</p>`);
  });

  test('is not the same each time', async () => {
    expect(new Set(await inTurn(4, newCode)).size).toBeGreaterThan(2);
  });

  test('is stored with neither itself, the address nor the network readable', async () => {
    const code = await newCode();
    const found = await Promise.all(
      ['signInCodes', 'rateLimits'].map((name) => db.collection(name).get()),
    );
    const stored = JSON.stringify(
      found.flatMap(({ docs }) => docs.map((one) => [one.id, one.data()])),
    );

    expect(stored).toContain('codeHash');
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|example|${caller.network}`));
    const otherKey = { ...server, secrets: { signInKey: () => 'another key' } };
    expect(await answerTo(verifySignInCode(otherKey, { email, code }, caller))).toBe(
      'code_expired',
    );
  });

  test('makes the account only when right, and finds the same account next time', async () => {
    const signIn = async (code: string) =>
      signInWithToken((await verifySignInCode(server, { email, code }, caller)).token);
    const code = await newCode();
    expect(await enter(mistype(code))).toBe('code_wrong');
    expect(await hasAccount()).toBe(false);

    const { uid } = await signIn(code);
    expect(await adminAuth.getUser(uid)).toMatchObject({ email, emailVerified: true });
    expect((await signIn(await newCode())).uid).toBe(uid);
  });

  test('works for its own address alone', async () => {
    expect(await enter(await newCode(uniqueEmail()))).toBe('code_expired');
  });

  test('is replaced by the next one', async () => {
    const [first, second] = [await newCode(), await newCode()];
    expect(await enter(first === second ? mistype(first) : first)).toBe('code_wrong');
    expect(await enter(second)).toBe('ok');
  });

  test.each([
    [codeLifeMs - 1, 'ok'],
    [codeLifeMs, 'code_expired'],
  ])('is answered after %d ms with %s', async (ageMs, answer) => {
    const code = await newCode();
    pass(ageMs);
    expect(await enter(code)).toBe(answer);
  });

  test('works once, also when entered several times at once', async () => {
    const code = await newCode();
    const answers = await atOnce(4, () => enter(code, newCaller()));
    expect(answers.sort()).toEqual([...times(3, 'code_expired'), 'ok']);
  });

  test('still works on the last try', async () => {
    const code = await newCode();
    await inTurn(triesPerCode - 1, () => enter(mistype(code)));
    expect(await enter(code)).toBe('ok');
  });

  test('allows five tries, also when more arrive at once', async () => {
    const code = await newCode();
    const answers = await atOnce(triesPerCode + 2, () => enter(mistype(code), newCaller()));

    expect(answers.sort()).toEqual([
      ...times(3, 'code_tries_used'),
      ...times(triesPerCode - 1, 'code_wrong'),
    ]);
    expect(await enter(code)).toBe('code_tries_used');
    expect(await enter(await newCode())).toBe('ok');
  });
});

describe('rate limits', () => {
  const { codesPerAddress, codesPerAddressDaily } = RATE_LIMITS;

  /** Moves the network's counter on, in place of hundreds of requests. */
  const leaveOneOf = (limit: RateLimitName) =>
    db
      .doc(`rateLimits/${keyedHash(server, limit, caller.network)}`)
      .update({ used: RATE_LIMITS[limit].most - 1 });

  test('hold for an address across networks and parallel requests, until the window ends', async () => {
    const answers = await atOnce(codesPerAddress.most + 1, () => ask(email, newCaller()));
    expect(answers.sort()).toEqual([...times(codesPerAddress.most, 'ok'), 'rate_limited']);
    expect(mailsTo(email)).toHaveLength(codesPerAddress.most);

    pass(codesPerAddress.windowMs);
    expect(await ask()).toBe('ok');
  });

  test('leave the last code working', async () => {
    const codes = await inTurn(codesPerAddress.most, newCode);
    expect(await ask()).toBe('rate_limited');
    expect(await enter(codes.at(-1)!)).toBe('ok');
  });

  test('stop a patient guesser for the day', async () => {
    const answers = await inTurn(codesPerAddressDaily.most + 1, () => {
      pass(codesPerAddress.windowMs);
      return ask();
    });
    expect(answers).toEqual([...times(codesPerAddressDaily.most, 'ok'), 'rate_limited']);
  });

  test('hold for a network across addresses', async () => {
    await ask();
    await leaveOneOf('codesPerNetwork');
    expect(await inTurn(2, () => ask(uniqueEmail()))).toEqual(['ok', 'rate_limited']);
    expect(await ask(uniqueEmail(), newCaller())).toBe('ok');
  });

  test("hold for a network's tries, right or wrong", async () => {
    const code = await newCode();
    await enter(mistype(code));
    await leaveOneOf('triesPerNetwork');
    expect(await enter(mistype(code))).toBe('code_wrong');
    expect(await enter(code)).toBe('rate_limited');
    expect(await enter(code, newCaller())).toBe('ok');
  });
});

test('no code goes to a mail server without TLS, and Retry outlasts the outage', async () => {
  const strict = { ...server, mailer: smtpMailer(() => ({ ...smtp(), requireTls: true })) };
  const retries = RATE_LIMITS.codesPerAddress.most + 1;
  const answers = await inTurn(retries, () =>
    answerTo(requestSignInCode(strict, { email }, caller)),
  );

  expect(answers).toEqual(times(retries, 'mail_failed'));
  expect(mailsTo(email)).toEqual([]);
  expect(await enter(await newCode())).toBe('ok');
});

test.each([
  ['its owner signs in', async () => enter(await newCode())],
  ['its owner is made a moderator', () => setModerator(adminAuth, email, true)],
])('whoever claimed an address unverified gets nothing when %s', async (_, act) => {
  const { uid } = await adminAuth.createUser({ email, password: 'first to come' });
  await act();
  const owner = await adminAuth.getUserByEmail(email);
  expect([owner.uid === uid, owner.emailVerified]).toEqual([false, true]);
  expect((await adminAuth.getUser(uid)).customClaims).toBeUndefined();
});
