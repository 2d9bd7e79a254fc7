import { functionUrl, localUrl, pageUrl } from '@/dev/stack/addresses';

import {
  adminDb,
  call,
  createTestRider,
  ports,
  riderForm,
  signInWithToken,
  uniqueEmail,
  uniqueName,
} from '../support/backend';
import { mailsTo, newestCode } from '../support/mailbox';
import { GUARDS } from './guards';
import { answerTo } from './harness';
import { upload } from './uploads';

// Packed before any request: it can take long enough for the server to close an idle connection.
const WHOLE_DAY = upload({ seconds: 86_400, fixEveryS: 0.5 });

test('each callable is answered by its own function alone', async () => {
  const statusOf = async (functionName: string, data: unknown) => {
    const headers = { 'Content-Type': 'application/json' };
    const request = { method: 'POST', headers, body: JSON.stringify({ data }) };
    return (await fetch(functionUrl(ports, functionName), request)).status;
  };
  const ride = { name: 'submitRide', input: GUARDS.submitRide.input };

  expect(await statusOf('api', { name: 'tellTime', input: {} })).toBe(200);
  expect(await statusOf('rideApi', { name: 'tellTime', input: {} })).toBe(400);
  expect(await statusOf('rideApi', ride)).toBe(401);
  for (const data of [ride, null, { name: 'constructor', input: {} }, { name: 'tellTime' }]) {
    expect(await statusOf('api', data)).toBe(400);
  }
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
      call('verifySignInCode', GUARDS.verifySignInCode.input, { 'X-Forwarded-For': chain }),
    );
  }
  const added = (await counters()).filter(({ id }) => !before.has(id));
  // Other test files add counters of their own meanwhile.
  expect(added.map((counter) => counter.get('used'))).toContain(2);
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
