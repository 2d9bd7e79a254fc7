import * as fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';

import { SOCIAL_LIMITS } from '@/domain/social/limits';
import { NO_TIES, TIE_CHANGES, type TieChange } from '@/domain/social/ties';
import { openLive } from '@/functions/src/live/appearances';
import { changeTie } from '@/functions/src/social/changeTie';
import { MOST_LISTED_BLOCKERS, SOCIAL_RATE_LIMITS } from '@/functions/src/social/limits';

import { answerTo, atOnce, newCaller, setUpServer, type SignedIn } from './harness';

const { server, db, read, pass, onboard, hide, exhaust } = setUpServer();

let ann: SignedIn;
let bob: SignedIn;
beforeEach(async () => {
  [ann, bob] = await Promise.all([onboard(), onboard()]);
});

const act = (rider: SignedIn, change: TieChange['change'], other: SignedIn) =>
  answerTo(changeTie(server, { riderId: other.uid, change }, rider));
const writtenAt = async (path: string) => (await db.doc(path).get()).updateTime;
/** As long as the ids that Firebase Auth makes. */
const manyIds = (count: number) =>
  Array.from({ length: count }, (_, index) => String(index).padStart(28, 'x'));

/** How a rider stands to the other, after checking that every document tells the same story. */
async function standing({ uid }: SignedIn, other: SignedIn): Promise<string> {
  const [follows, followed, blocks, blocked, ties, access] = await Promise.all(
    ['follows', 'blocks']
      .flatMap((name) => [`${name}/${uid}_${other.uid}`, `${name}/${other.uid}_${uid}`])
      .concat(`ties/${uid}`, `access/${uid}`)
      .map(read),
  );
  const listIf = (isSo: unknown) => (isSo ? [other.uid] : []);
  const lists = { friends: listIf(follows && followed), blocking: listIf(blocks) };

  expect(ties).toEqual({ ...NO_TIES, ...lists, following: listIf(follows) });
  expect(access).toMatchObject({ ...lists, blockedBy: listIf(blocked) });
  expect(follows && (blocks ?? blocked)).toBeUndefined();
  if (follows) return followed ? 'friend' : 'follows';
  return blocks ? 'blocks' : 'none';
}
const both = async () => (await Promise.all([standing(ann, bob), standing(bob, ann)])).join(' ');

function play(step: string) {
  const [name, change] = step.split(' ') as [string, TieChange['change']];
  return name === 'ann' ? act(ann, change, bob) : act(bob, change, ann);
}

test.each([
  ['ann follow', 'follows none'],
  ['ann follow, bob follow', 'friend friend'],
  ['ann follow, bob follow, ann unfollow', 'none follows'],
  ['ann follow, bob follow, ann unblock', 'friend friend'],
  ['ann follow, bob follow, ann block', 'blocks none'],
  ['ann follow, bob follow, ann block, ann unblock', 'none none'],
  ['ann block, bob block', 'blocks blocks'],
  ['ann block, bob block, ann unblock', 'none blocks'],
  ['ann block, bob unblock, bob unfollow, ann unfollow', 'blocks none'],
  ['ann block, ann unblock, bob follow', 'none follows'],
])('%s, each sent twice, leaves: %s', async (steps, outcome) => {
  for (const step of steps.split(', ')) {
    expect([await play(step), await play(step)]).toEqual(['ok', 'ok']);
  }
  expect(await both()).toBe(outcome);
});

describe('at the same moment', () => {
  test.each([
    ['ann follow, bob follow, ann follow', 'friend friend'],
    ['bob follow, ann block', 'blocks none'],
    ['ann block, bob block', 'blocks blocks'],
  ])('%s leaves: %s', async (steps, outcome) => {
    await Promise.all(steps.split(', ').map(play));
    expect(await both()).toBe(outcome);
  });

  const anyStep = fc.tuple(fc.constantFrom('ann', 'bob'), fc.constantFrom(...TIE_CHANGES));
  const bursts = fc.array(
    anyStep.map((words) => words.join(' ')),
    { minLength: 4, maxLength: 4 },
  );

  test.each(fc.sample(bursts, { seed: 3, numRuns: 3 }))(
    '%s, %s, %s and %s leave the documents of two friends in agreement',
    async (...steps) => {
      await play('ann follow');
      await play('bob follow');
      await Promise.all(steps.map(play));
      expect(await both()).toMatch(/^friend friend$|^(?!.*friend)/);
    },
  );
});

test('a follow and a block record who and when, and a repeat keeps the time', async () => {
  const createdAt = Timestamp.fromMillis(server.clock.now());
  const cat = await onboard();
  const { handle, displayName } = (await read(`users/${cat.uid}`)) ?? {};
  for (const laterMs of [0, 5000]) {
    pass(laterMs);
    await act(ann, 'follow', bob);
    await act(ann, 'block', cat);
  }

  const follow = { followerId: ann.uid, followeeId: bob.uid, createdAt };
  const block = { blockerId: ann.uid, blockedId: cat.uid, handle, displayName, createdAt };
  expect(await read(`follows/${ann.uid}_${bob.uid}`)).toEqual(follow);
  expect(await read(`blocks/${ann.uid}_${cat.uid}`)).toEqual(block);
});

describe('refusals', () => {
  test.each(TIE_CHANGES)('a rider cannot %s themselves', async (change) => {
    expect(await act(ann, change, ann)).toBe('invalid_input');
  });

  test('a missing, hidden, blocked or blocking rider cannot be followed, all alike', async () => {
    const [hidden, blocker] = await Promise.all([onboard(), onboard()]);
    await hide(hidden);
    await act(ann, 'block', bob);
    await act(blocker, 'block', ann);

    for (const { uid } of [newCaller(), hidden, bob, blocker]) {
      await expect(
        changeTie(server, { riderId: uid, change: 'follow' }, ann),
      ).rejects.toMatchObject({
        code: 'not-found',
        message: 'rider_unavailable',
        details: { reason: 'rider_unavailable' },
      });
    }
  });

  test('a hidden rider can be unfollowed, blocked and unblocked', async () => {
    await act(ann, 'follow', bob);
    await hide(bob);
    expect([await act(ann, 'unfollow', bob), await both()]).toEqual(['ok', 'none none']);
    expect([await act(ann, 'block', bob), await both()]).toEqual(['ok', 'blocks none']);
    expect([await act(ann, 'unblock', bob), await both()]).toEqual(['ok', 'none none']);
  });

  test.each(['follow', 'block'] as const)(
    'a %s of a rider who is gone can be undone, but not made again',
    async (change) => {
      await act(ann, change, bob);
      const paths = ['users', 'access', 'ties'].map((name) => `${name}/${bob.uid}`);
      await Promise.all(paths.map((path) => db.doc(path).delete()));

      expect(await act(ann, `un${change}`, bob)).toBe('ok');
      expect(await act(ann, change, bob)).toBe('rider_unavailable');
      expect(await read(`ties/${ann.uid}`)).toEqual(NO_TIES);
      expect((await Promise.all(paths.map(read))).filter(Boolean)).toEqual([]);
    },
  );

  test.each([
    ['follow', 'following', SOCIAL_LIMITS.mostFollows, 'too_many_follows'],
    ['block', 'blocking', SOCIAL_LIMITS.mostBlocks, 'too_many_blocks'],
  ] as const)('the last %s fits, and the next does not', async (change, list, most, refusal) => {
    await db.doc(`ties/${ann.uid}`).set({ ...NO_TIES, [list]: manyIds(most - 1) });
    expect(await act(ann, change, bob)).toBe('ok');
    expect(await act(ann, change, await onboard())).toBe(refusal);
    expect(await act(ann, change, bob)).toBe('ok');
  });

  test('only following is rate-limited', async () => {
    await exhaust('followsPerRider', ann);
    for (const change of ['unfollow', 'block', 'unblock'] as const) {
      expect(await act(ann, change, bob)).toBe('ok');
    }
    expect(await act(ann, 'follow', bob)).toBe('rate_limited');
    expect(await act(bob, 'follow', ann)).toBe('ok');
    pass(SOCIAL_RATE_LIMITS.followsPerRider.windowMs);
    expect(await act(ann, 'follow', bob)).toBe('ok');
  });
});

test('riders who were stored without ties can become friends', async () => {
  await Promise.all([ann, bob].map(({ uid }) => db.doc(`ties/${uid}`).delete()));
  await act(ann, 'follow', bob);
  await act(bob, 'follow', ann);
  expect(await both()).toBe('friend friend');
});

describe('a block', () => {
  const open = async (rider: SignedIn) =>
    (await openLive(server, { appearanceId: 'morning' }, rider)).liveId;
  const traces = (liveId: string) => [`beacons/${liveId}`, `livePositions/${liveId}`];

  test("replaces the blocker's live id, once, and never the blocked rider's", async () => {
    const [anns, bobs] = [await open(ann), await open(bob)];
    const paths = [...traces(anns), ...traces(bobs)];
    await Promise.all(paths.map((path) => db.doc(path).set({})));
    await act(ann, 'block', bob);

    expect(await Promise.all(paths.map(read))).toEqual([undefined, undefined, {}, {}]);
    const replacement = await open(ann);
    expect(replacement).not.toBe(anns);
    await act(ann, 'block', bob);
    expect([await open(ann), await open(bob)]).toEqual([replacement, bobs]);
  });

  test("leaves the blocked rider's ties unwritten if they stay the same", async () => {
    const atSignUp = await writtenAt(`ties/${bob.uid}`);
    await act(ann, 'follow', bob);
    await act(ann, 'block', bob);
    expect(await writtenAt(`ties/${bob.uid}`)).toEqual(atSignUp);

    await act(bob, 'follow', await onboard());
    const before = await writtenAt(`ties/${bob.uid}`);
    await act(ann, 'unblock', bob);
    await act(ann, 'block', bob);
    expect(await writtenAt(`ties/${bob.uid}`)).toEqual(before);
  });

  test('of a rider whom very many block is counted rather than listed', async () => {
    const earlier = manyIds(MOST_LISTED_BLOCKERS - 1);
    const friends = manyIds(SOCIAL_LIMITS.mostFollows);
    const blocking = manyIds(SOCIAL_LIMITS.mostBlocks);
    await db.doc(`ties/${bob.uid}`).set({ ...NO_TIES, following: friends, friends, blocking });
    await db.doc(`access/${bob.uid}`).update({ friends, blocking, blockedBy: earlier });
    const expectBlockers = async (blockedBy: string[], unlistedBlockers: number) =>
      expect(await read(`access/${bob.uid}`)).toMatchObject({ blockedBy, unlistedBlockers });

    const late = await atOnce(2, () => onboard());
    for (const rider of [ann, ...late, ...late]) expect(await act(rider, 'block', bob)).toBe('ok');
    await expectBlockers([...earlier, ann.uid], 2);
    await act(ann, 'unblock', bob);
    await expectBlockers(earlier, 2);
    for (const rider of [ann, ...late]) await act(rider, 'unblock', bob);
    await expectBlockers(earlier, 0);
  });
});
