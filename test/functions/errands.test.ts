import { logger } from 'firebase-functions';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { queue } from '@/functions/src/errands/errand';
import { retryErrands, runErrand, runWhenDue } from '@/functions/src/errands/runErrand';
import { RUNNERS } from '@/functions/src/errands/runners';

import { atOnce, setUpServer } from './harness';
import { feedOf, publish, tie } from './posting';

const { server, db, read, pass, onboard, removed, runErrandsTwice } = setUpServer();

beforeEach(async () => {
  removed.length = 0;
  jest.spyOn(logger, 'error').mockImplementation(() => undefined);
  await db.recursiveDelete(db.collection('errands'));
});
afterEach(() => jest.restoreAllMocks());

async function queueRemoval(urls: string[], dueAt?: number | null) {
  const batch = db.batch();
  const ref = queue(server, batch, 'removeFiles', { urls }, dueAt);
  await batch.commit();
  return ref;
}

test('an errand that no trigger ran is run after a minute, by one of two jobs at once', async () => {
  const { path } = await queueRemoval(['a']);
  pass(MINUTE_MS - 1);
  await retryErrands(server);
  expect(removed).toEqual([]);

  pass(1);
  await atOnce(2, () => retryErrands(server));
  expect([removed, await read(path)]).toEqual([['a'], undefined]);
});

test('a failing errand is kept, waits longer each time, and holds up no other', async () => {
  const remove = jest.spyOn(server.vault, 'remove');
  remove.mockImplementation(async (url) => {
    if (url === 'stuck') throw new Error('The bucket is down');
  });
  const stuck = await queueRemoval(['stuck']);
  pass(1);
  const other = await queueRemoval(['fine']);

  const waits = [];
  for (let waitMs = MINUTE_MS; waits.length < 7; waits.push(waitMs / MINUTE_MS)) {
    pass(waitMs);
    await retryErrands(server);
    expect(await read(other.path)).toBeUndefined();
    waitMs = (await read(stuck.path))!.retryAt - server.clock.now();
  }
  expect(waits).toEqual([2, 4, 8, 16, 32, 60, 60]);
  expect(logger.error).toHaveBeenCalledTimes(7);

  remove.mockRestore();
  pass(HOUR_MS);
  await retryErrands(server);
  expect([removed, await read(stuck.path)]).toEqual([['stuck'], undefined]);
});

test('a long errand resumes from its last finished step', async () => {
  const begun: unknown[] = [];
  jest.spyOn(RUNNERS, 'removeFiles').mockImplementation(async (_, { urls: [first, ...urls] }) => {
    if (begun.push(first) === 2) throw new Error('Cut short');
    return urls.length > 0 ? { urls } : undefined;
  });
  const ref = await queueRemoval(['a', 'b', 'c']);
  await runErrand(server, ref);
  pass(MINUTE_MS);
  await retryErrands(server);
  expect([begun, await read(ref.path)]).toEqual([['a', 'b', 'b', 'c'], undefined]);
});

test('the trigger leaves alone what a callable will run, and what is due much later', async () => {
  const now = server.clock.now();
  for (const [url, dueAt] of Object.entries({
    now,
    soon: now + 10,
    inline: null,
    later: now + HOUR_MS,
  })) {
    await runWhenDue(server, await queueRemoval([url], dueAt), { dueAt });
  }
  expect(removed).toEqual(['now', 'soon']);

  pass(HOUR_MS + MINUTE_MS);
  await retryErrands(server);
  expect(removed).toEqual(['now', 'soon', 'inline', 'later']);
});

test('a late repeat of syncHome goes by how two riders stand by then', async () => {
  const [ann, bob] = await Promise.all([onboard(), onboard()]);
  const { id } = await publish(ann);
  for (const [change, home] of [
    ['follow', [id]],
    ['unfollow', []],
  ] as const) {
    await tie(bob, change, ann);
    const batch = db.batch();
    queue(server, batch, 'syncHome', { readerId: bob.uid, authorId: ann.uid });
    await batch.commit();
    await runErrandsTwice();
    expect(await feedOf(bob)).toEqual(home);
  }
});
