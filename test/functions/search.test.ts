import { SOCIAL_LIMITS } from '@/domain/social/limits';
import { changeTie } from '@/functions/src/social/changeTie';
import { MOST_LISTED_BLOCKERS, MOST_SPARE_MATCHES } from '@/functions/src/social/limits';
import { searchRiders } from '@/functions/src/social/searchRiders';

import { answerTo, atOnce, setUpServer, type SignedIn, times } from './harness';

const { server, db, read, onboard, hide, exhaust } = setUpServer();
const { mostSearchResults } = SOCIAL_LIMITS;

const named = (handle: string) => onboard({ handle });
const block = (rider: SignedIn, other: SignedIn) =>
  changeTie(server, { riderId: other.uid, change: 'block' }, rider);
const handlesFound = async (prefix: string, rider: SignedIn) =>
  (await searchRiders(server, { prefix }, rider)).riders.map(({ handle }) => handle);

test('it finds the handles that start with the prefix, in order', async () => {
  await Promise.all(['annz', 'ann_b', 'ann', 'ann9', 'anm', 'ano', 'joann'].map(named));
  const rider = await onboard();
  expect(await handlesFound('ann', rider)).toEqual(['ann', 'ann9', 'ann_b', 'annz']);
  expect(await handlesFound('anna', rider)).toEqual([]);
});

test('a result is the public profile', async () => {
  const { uid } = await named('bob');
  const { createdAt, ...profile } = (await read(`users/${uid}`)) ?? {};
  expect(await searchRiders(server, { prefix: 'bob' }, await onboard())).toEqual({
    riders: [{ id: uid, ...profile }],
  });
});

test.each([
  ['few', 0],
  ['many', MOST_LISTED_BLOCKERS],
])(
  'a rider blocked by %s finds neither themselves, the hidden nor a block',
  async (prefix, count) => {
    const [rider, hidden, blocked, blocker] = await Promise.all([
      named(`${prefix}_self`),
      named(`${prefix}_hidden`),
      named(`${prefix}_blocked`),
      named(`${prefix}_blocker`),
      named(`${prefix}_shown`),
    ]);
    await db.doc(`access/${rider.uid}`).update({ blockedBy: times(count, 'someone') });
    await hide(hidden);
    await block(rider, blocked);
    await block(blocker, rider);

    expect(await handlesFound(prefix, rider)).toEqual([`${prefix}_shown`]);
  },
);

test('it fills the page despite blocks, but reads only so far', async () => {
  const mostRead = mostSearchResults + MOST_SPARE_MATCHES;
  const handleOf = (index: number) => `volt${100 + index}`;
  const handlesFrom = (first: number, length: number) =>
    Array.from({ length }, (_, index) => handleOf(first + index));
  const crowd = await atOnce(mostRead + 1, (index) => named(handleOf(index)));
  const rider = await onboard();

  async function foundAfterBlocking(count: number) {
    const blocking = crowd.slice(0, count).map(({ uid }) => uid);
    await db.doc(`access/${rider.uid}`).update({ blocking });
    return handlesFound('volt', rider);
  }

  expect(await foundAfterBlocking(0)).toEqual(handlesFrom(0, mostSearchResults));
  expect(await foundAfterBlocking(25)).toEqual(handlesFrom(25, mostSearchResults));
  expect(await foundAfterBlocking(mostRead - 1)).toEqual(handlesFrom(mostRead - 1, 1));
});

test('it is rate-limited for each rider', async () => {
  const [eager, other] = await Promise.all([onboard(), onboard()]);
  await exhaust('searchesPerRider', eager);
  expect(await answerTo(handlesFound('a', eager))).toBe('rate_limited');
  expect(await answerTo(handlesFound('a', other))).toBe('ok');
});
