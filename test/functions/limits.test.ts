import { MEDIA_LIMITS } from '@/domain/media/limits';
import { MINUTE_MS } from '@/domain/time';
import { MOST_PRIVATE_AREAS } from '@/domain/trust/limits';
import { MOST_CALLS_A_MINUTE, PACES } from '@/functions/src/core/paces';
import { UPLOAD_QUOTA } from '@/functions/src/media/uploads';
import { queueRebuild } from '@/functions/src/trust/queueRebuild';

import { area } from '../rules/documents';
import { answerTo, inTurn, setUpServer } from './harness';

const { server, db, onboard, pass, read, find } = setUpServer();

test('uploads have a daily quota of bytes, toward which a retried video counts once', async () => {
  const [ann, bob] = [await onboard(), await onboard()];
  const bytes = MEDIA_LIMITS.largestVideoBytes;
  const sign = (n: number, { call } = ann) =>
    answerTo(call('signUpload', { id: `v${n}`, kind: 'video', bytes }));

  await inTurn(3, () => sign(0));
  for (let n = 1; n < UPLOAD_QUOTA.most / bytes; n++) expect(await sign(n)).toBe('ok');
  expect([await sign(99), await sign(0), await sign(99, bob)]).toEqual([
    'upload_limit',
    'ok',
    'ok',
  ]);
  pass(UPLOAD_QUOTA.windowMs);
  expect(await sign(99)).toBe('ok');
});

test('a rider at the limit of private areas can change one, but add none', async () => {
  const { uid, call } = await onboard();
  const batch = db.batch();
  for (let n = 1; n < MOST_PRIVATE_AREAS; n++)
    batch.set(db.doc(`privateAreas/${uid}_${n}`), { userId: uid });
  await batch.commit();
  const { outline } = area(uid);
  const save = (id: string, name: string) => answerTo(call('saveArea', { id, name, outline }));

  expect([
    await save('last', 'Home'),
    await save('more', 'Gym'),
    await save('last', 'Work'),
  ]).toEqual(['ok', 'too_many_areas', 'ok']);
  expect(await read(`privateAreas/${uid}_last`)).toEqual({
    userId: uid,
    id: 'last',
    name: 'Work',
    outline,
  });
});

test('a callable without a pace is still held to a number of calls a minute', async () => {
  const [ann, bob] = [await onboard(), await onboard()];
  const ask = ({ call } = ann) => answerTo(call('tellTime', {}));
  expect(new Set(await inTurn(MOST_CALLS_A_MINUTE, ask))).toEqual(new Set(['ok']));
  expect([await ask(), await ask(bob)]).toEqual(['rate_limited', 'ok']);
  pass(MINUTE_MS);
  expect(await ask()).toBe('ok');
});

test('switches of world sharing beyond the pace share one later rebuild', async () => {
  const { most } = PACES.seldom;
  await inTurn(most + 5, () => queueRebuild(server, 'ann'));
  const errands = await find('errands', 'kind', 'rebuildWorld');
  expect(errands).toHaveLength(most + 1);
  expect(errands.filter(({ dueAt }) => dueAt > server.clock.now())).toHaveLength(1);
});
