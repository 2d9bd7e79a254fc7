import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { access, block, follow, profile } from './documents';
import { isAllowed, setUpRules } from './harness';

const { clientOf, seed } = setUpRules();
const canGet = (uid: string, path: string) => isAllowed(getDocFromServer(doc(clientOf(uid), path)));

test('missing ties can be got by their owner alone', async () => {
  expect([await canGet('ann', 'ties/ann'), await canGet('bob', 'ties/ann')]).toEqual([true, false]);
});

test.each([
  ['stored', follow('ann', 'bob')],
  ['missing', null],
])('a %s follow can be got by its two riders alone', async (_, data) => {
  await seed({ 'follows/ann_bob': data });
  const readers = [];
  for (const uid of ['ann', 'bob', 'an', 'ob', 'cat']) {
    if (await canGet(uid, 'follows/ann_bob')) readers.push(uid);
  }
  expect(readers).toEqual(['ann', 'bob']);
});

test('a rider lists their own blocks by handle', async () => {
  await seed({
    'blocks/cat_abe': { ...block('cat', 'abe'), handle: 'zed' },
    'blocks/cat_bob': block('cat', 'bob'),
    'blocks/dan_cat': block('dan', 'cat'),
  });
  const blocks = collection(clientOf('cat'), 'blocks');
  const own = query(blocks, where('blockerId', '==', 'cat'), orderBy('handle'));
  const { docs } = await getDocsFromServer(own);
  expect(docs.map((found) => found.get('handle'))).toEqual(['bob', 'zed']);
});

test('no read of blocks tells a rider whether they are blocked', async () => {
  const blocks = collection(clientOf('bob'), 'blocks');
  const [byBob, ofBob] = [where('blockerId', '==', 'bob'), where('blockedId', '==', 'bob')];
  const byName = [where(documentId(), '==', 'ann_bob'), where(documentId(), 'in', ['ann_bob'])];
  const queries = [ofBob, ...byName].flatMap((filter) => [
    query(blocks, filter),
    query(blocks, filter, byBob),
  ]);
  const answers = () =>
    Promise.all(
      [
        getDocFromServer(doc(blocks, 'ann_bob')).then((found) => found.exists()),
        ...queries.map(async (one) => (await getDocsFromServer(one)).size),
        ...queries.map(async (one) => (await getCountFromServer(one)).data().count),
      ].map((answer) => answer.catch((error: { code: string }) => error.code)),
    );

  await seed({ 'access/bob': access('bob') });
  const before = await answers();
  await seed({
    'access/bob': access('bob', { blockedBy: ['ann'] }),
    'blocks/ann_bob': block('ann', 'bob'),
  });

  expect(before[0]).toBe('permission-denied');
  expect(await answers()).toEqual(before);
});

test.each([
  [1, 'eve', false],
  [1, 'fay', true],
  // Only the mark makes the rules pay for the second look-up.
  [0, 'eve', true],
])('with %d unlisted blockers, the profile of %s shows: %s', async (count, uid, shown) => {
  await seed({
    'access/pest': access('pest', { unlistedBlockers: count }),
    'blocks/eve_pest': block('eve', 'pest'),
    [`users/${uid}`]: profile(),
  });
  expect(await canGet('pest', `users/${uid}`)).toBe(shown);
});
