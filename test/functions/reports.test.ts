import { Timestamp } from 'firebase-admin/firestore';

import type { CheckedInput } from '@/domain/callables';
import { migrate } from '@/functions/src/jobs/migrate';
import { changeTie } from '@/functions/src/social/changeTie';
import { report } from '@/functions/src/social/report';

import { answerTo, atOnce, setUpServer, type SignedIn, times } from './harness';

const { server, db, pass, onboard, hide, exhaust, find, runErrandsTwice } = setUpServer();

let ann: SignedIn;
let bob: SignedIn;
beforeEach(async () => {
  [ann, bob] = await Promise.all([onboard(), onboard()]);
});

const SAID = { targetType: 'rider', reason: 'harassment', note: 'Shouted at me' } as const;

const send = (changes: Partial<CheckedInput<'report'>> = {}, reporter = ann) =>
  answerTo(report(server, { ...SAID, targetId: bob.uid, ...changes }, reporter));
const reportsOnBob = async () =>
  (await db.collection('reports').where('targetId', '==', bob.uid).get()).docs;

test('a report is stored open, and retries add nothing', async () => {
  const createdAt = Timestamp.fromMillis(server.clock.now());
  expect(await atOnce(2, () => send())).toEqual(times(2, 'ok'));
  pass(5000);
  expect(await send()).toBe('ok');

  const found = await reportsOnBob();
  expect(found.map((one) => one.data())).toMatchObject([
    {
      ...SAID,
      id: found[0]?.id,
      reporterId: ann.uid,
      targetId: bob.uid,
      status: 'open',
      createdAt,
    },
  ]);
});

test('another reason, note or reporter makes another report', async () => {
  await send();
  await send({ reason: 'dangerous' });
  await send({ note: 'And again today' });
  await send({}, await onboard());
  expect(await reportsOnBob()).toHaveLength(4);
});

test('the same words after a report was closed open a new one, and keep the old', async () => {
  await send();
  await (await reportsOnBob())[0]?.ref.update({ status: 'dismissed' });
  await send();
  await send();
  expect((await reportsOnBob()).map((one) => one.get('status'))).toEqual(['dismissed', 'open']);
});

test('it works both ways across a block, and on a hidden rider', async () => {
  await changeTie(server, { riderId: bob.uid, change: 'block' }, ann);
  expect(await send({ targetId: ann.uid }, bob)).toBe('ok');
  await hide(bob);
  expect(await send()).toBe('ok');
  expect(await reportsOnBob()).toHaveLength(1);
});

test('the target must be another rider who exists', async () => {
  expect(await send({ targetId: 'nobody' })).toBe('rider_unavailable');
  expect(await send({ targetId: ann.uid })).toBe('invalid_input');
});

test('it is rate-limited for each rider', async () => {
  await exhaust('reportsPerRider', ann);
  expect([await send(), await send({}, await onboard())]).toEqual(['rate_limited', 'ok']);
});

test('a report of format 1 gets its case, and keeps its words and time', async () => {
  const old = {
    ...SAID,
    id: 'old-1',
    reporterId: ann.uid,
    targetId: bob.uid,
    status: 'open',
    createdAt: Timestamp.fromMillis(5000),
  };
  await db.doc('reports/old-1').set(old);
  await migrate(server);
  await runErrandsTwice();

  const cases = await find('cases', 'targetId', bob.uid);
  expect(cases).toMatchObject([{ status: 'open', reportCount: 1, changedAt: 5000 }]);
  expect(await find('reports', 'targetId', bob.uid)).toMatchObject([
    { ...old, caseId: cases[0]?.id },
  ]);
});
