import { functionUrl, localUrl, pageUrl } from '@/dev/stack/addresses';
import { CALLABLE_INPUTS, type CallableInput, type CallableName } from '@/domain/callables';
import type { Refusal } from '@/domain/refusals';
import { SOCIAL_LIMITS } from '@/domain/social/limits';

import {
  adminDb,
  call,
  createAccount,
  createTestRider,
  ports,
  riderForm,
  signInWithToken,
  uniqueEmail,
  uniqueName,
} from '../support/backend';
import { mailsTo, newestCode } from '../support/mailbox';
import { answerTo } from './harness';
import { upload } from './uploads';

// Packed before any request: it can take long enough for the server to close an idle connection.
const WHOLE_DAY = upload({ seconds: 86_400, fixEveryS: 0.5 });

type Answer = Refusal | 'ok';
type Guards = {
  [Name in CallableName]: [CallableInput<Name>, signedOut: Answer, notActive: Answer];
};

/** A valid input, its answer when signed out, and its answer when hidden or not onboarded. */
const GUARDS: Guards = {
  requestSignInCode: [{ email: uniqueEmail() }, 'ok', 'ok'],
  verifySignInCode: [{ email: uniqueEmail(), code: '000000' }, 'code_expired', 'code_expired'],
  checkHandle: [{ handle: 'rider_01' }, 'signed_out', 'ok'],
  createRider: [riderForm(), 'signed_out', 'ok'],
  submitRide: [upload({ seconds: 200 }), 'signed_out', 'not_active'],
  deleteRide: [{ id: 'ride-1' }, 'signed_out', 'not_active'],
  openLive: [{ appearanceId: 'morning' }, 'signed_out', 'not_active'],
  closeLive: [{ appearanceId: 'morning' }, 'signed_out', 'ok'],
  readPositions: [{ liveIds: ['any'] }, 'signed_out', 'not_active'],
  tellTime: [{}, 'ok', 'ok'],
  changeTie: [{ riderId: 'ann', change: 'follow' }, 'signed_out', 'not_active'],
  searchRiders: [{ prefix: ' @Ann' }, 'signed_out', 'not_active'],
  report: [
    { targetType: 'rider', targetId: 'ann', reason: 'spam', note: '' },
    'signed_out',
    'not_active',
  ],
};

describe.each(Object.keys(CALLABLE_INPUTS) as CallableName[])('%s', (name) => {
  const [input, signedOut, notActive] = GUARDS[name];

  test('refuses input of the wrong shape', async () => {
    for (const wrong of [null, 'text', { ...input, totalKm: 5000 }]) {
      expect(await answerTo(call(name, wrong as never))).toBe('invalid_input');
    }
  });

  test(`answers ${signedOut} when signed out, ${notActive} when not active`, async () => {
    const [newcomer, hidden] = await Promise.all([createAccount(), createTestRider()]);
    await adminDb.doc(`access/${hidden.uid}`).update({ status: 'hidden' });

    expect(await answerTo(call(name, input))).toBe(signedOut);
    expect(await answerTo(newcomer.call(name, input))).toBe(notActive);
    expect(await answerTo(hidden.call(name, input))).toBe(notActive);
    expect((await adminDb.doc(`access/${hidden.uid}`).get()).get('status')).toBe('hidden');
  });
});

test.each([
  ['changeTie', { riderId: 'ann/bob' }],
  ['changeTie', { change: 'mute' }],
  ['searchRiders', { prefix: '@' }],
  ['searchRiders', { prefix: 'a~' }],
  ['report', { reason: 'slow' }],
  ['report', { note: 'x'.repeat(SOCIAL_LIMITS.longestReportNote + 1) }],
] as const)('%s refuses bad value %#', async (name, wrong) => {
  expect(await answerTo(call(name, { ...GUARDS[name][0], ...wrong } as never))).toBe(
    'invalid_input',
  );
});

test('a rider signs in with an untidy address and code, onboards, and uploads a whole day', async () => {
  const name = uniqueName();
  const email = ` Ann.${name}@Example.com `;
  await call('requestSignInCode', { email });
  const code = (await newestCode(`ann.${name}@example.com`)).replace(/^.../, '$& ');
  const ann = await signInWithToken((await call('verifySignInCode', { email, code })).token);

  expect(await answerTo(ann.call('createRider', riderForm({ handle: 'ab' })))).toBe(
    'invalid_input',
  );
  const { rider } = await ann.call('createRider', riderForm({ handle: `@${name.toUpperCase()}` }));
  expect(rider).toMatchObject({ id: ann.uid, handle: name, homeCity: { name: 'Chicago' } });

  const { totals } = await ann.call('submitRide', WHOLE_DAY);
  expect(totals).toEqual({ totalKm: expect.closeTo(432, 0), rideCount: 1, rankLevel: 2 });
});

test('a known and an unknown address get the same reply', async () => {
  for (const email of [(await createTestRider()).email, uniqueEmail()]) {
    expect(await call('requestSignInCode', { email })).toBeNull();
    expect(await mailsTo(email)).toEqual([
      {
        to: email,
        subject: expect.any(String),
        code: expect.any(String),
        receivedAt: expect.any(Number),
      },
    ]);
  }
});

test('a caller is counted by the last forwarded address, whatever comes before it', async () => {
  const counters = async () => (await adminDb.collection('rateLimits').get()).docs;
  const before = new Set((await counters()).map(({ id }) => id));
  for (const chain of ['192.0.2.1, 2001:db8:0:7::1', '192.0.2.2, 2001:db8:0:7::2']) {
    await answerTo(
      call('verifySignInCode', GUARDS.verifySignInCode[0], { 'X-Forwarded-For': chain }),
    );
  }
  const added = (await counters()).filter(({ id }) => !before.has(id));
  expect(added.map((counter) => counter.get('used'))).toEqual([2]);
});

test("tellTime gives the server's time", async () => {
  const before = Date.now();
  const { now } = await call('tellTime', {});
  expect(now).toBeGreaterThanOrEqual(before);
  expect(now).toBeLessThanOrEqual(Date.now());
});

test('a tick runs the scheduled sweep', async () => {
  const beacon = adminDb.doc(`beacons/${uniqueName()}`);
  await beacon.set({ geohash: 'dp3wj', updatedAt: new Date(0) });
  await fetch(functionUrl(ports, 'runJobs'), { method: 'POST' });
  expect((await beacon.get()).exists).toBe(false);
});

test.each([
  [pageUrl(ports.app), true],
  [pageUrl(ports.auth), false],
  [`http://example.com:${ports.app}`, false],
])('a page from %s may read the mailbox: %s', async (origin, allowed) => {
  const { headers } = await fetch(localUrl(ports.tools, '/mail'), { headers: { Origin: origin } });
  expect(headers.get('Access-Control-Allow-Origin')).toBe(allowed ? origin : null);
});
