import { FEED_LIMITS } from '@/domain/feed/limits';
import type { Post, PostAudience } from '@/domain/feed/post';
import { type Timeline, WORLD } from '@/domain/feed/timeline';
import { type Cursor, PAGE_SIZE } from '@/domain/page';
import { NO_TIES } from '@/domain/social/ties';
import { clearPost } from '@/functions/src/feed/clearing';
import { addEntry, fanOut, FOLLOWERS_AT_ONCE } from '@/functions/src/feed/timelines';

import { follow, post as storedPost } from '../rules/documents';
import { answerTo, type Onboarded, setUpServer } from './harness';
import { befriend, feedOf, publish, tie } from './posting';

const { server, db, find, pass, onboard, runErrands, runErrandsTwice } = setUpServer();

let ann: Onboarded;
let bob: Onboarded;
beforeEach(async () => {
  [ann, bob] = await Promise.all([onboard(), onboard()]);
});

const homeOf = ({ uid }: Onboarded): Timeline => ({ kind: 'home', of: uid });
const profileOf = ({ uid }: Onboarded): Timeline => ({ kind: 'profile', of: uid });
const entriesOf = ({ uid }: Onboarded) => find('timelines', 'of', uid);

async function postFor(audience: PostAudience, author = ann): Promise<string> {
  pass(1000);
  return (await publish(author, { audience })).id;
}

/** Stores posts by Ann in her home timeline, three to a millisecond, and returns them newest first. */
async function storePosts(count: number, changes: (age: number) => Partial<Post> = () => ({})) {
  const batch = db.batch();
  const posts = Array.from({ length: count }, (_, age) => {
    const place = { id: `${ann.uid}-${999 - age}`, createdAt: 999 - Math.floor(age / 3) };
    return storedPost(ann.uid, { ...place, ...changes(age) });
  });
  for (const post of posts)
    addEntry(db, batch.set(db.doc(`posts/${post.id}`), post), homeOf(ann), post);
  await batch.commit();
  return posts;
}
const idsOf = (posts: readonly Post[]) => posts.map(({ id }) => id);

async function pagesOf(
  reader: Onboarded,
  timeline: Timeline,
  after: Cursor | null = null,
): Promise<string[][]> {
  const { rows, next } = await reader.call('readFeed', { timeline, after });
  return [idsOf(rows), ...(next ? await pagesOf(reader, timeline, next) : [])];
}

test('a post goes as far as its audience, and no further', async () => {
  expect(await answerTo(postFor('clan'))).toBe('not_in_clan');
  const [friend, follower, clanmate, outcast] = await Promise.all([
    onboard(),
    onboard(),
    onboard(),
    onboard(),
  ]);
  const clan = [ann.uid, clanmate.uid, outcast.uid];
  for (const uid of clan) {
    await db.doc(`access/${uid}`).update({ clanId: 'volts' });
    await db.doc(`ties/${uid}`).set({ ...NO_TIES, clanmates: clan.filter((id) => id !== uid) });
  }
  await befriend(ann, friend);
  await tie(follower, 'follow', ann);
  await tie(ann, 'follow', bob);
  await tie(ann, 'block', outcast);

  const [open, forFriends, forClan] = [
    await postFor('everyone'),
    await postFor('friends'),
    await postFor('clan'),
  ];
  await runErrandsTwice();

  for (const [reader, home, profile = home] of [
    [ann, [forClan, forFriends, open]],
    [friend, [forFriends, open]],
    [clanmate, [forClan, open]],
    [follower, [open]],
    [bob, [], [open]],
    [outcast, []],
  ] as [Onboarded, string[], string[]?][]) {
    expect(await feedOf(reader)).toEqual(home);
    expect(await entriesOf(reader)).toHaveLength(home.length);
    expect(await feedOf(reader, profileOf(ann))).toEqual(profile);
  }
  expect(await find('timelines', 'kind', 'world')).toMatchObject([
    { postId: open, authorId: null },
  ]);
  expect(await feedOf(outcast, WORLD)).toEqual([]);
});

test('following brings in recent posts at once, and unfollowing takes them out', async () => {
  const posts = await storePosts(FEED_LIMITS.recentPosts + 2);
  const own = await postFor('everyone', bob);

  await tie(bob, 'follow', ann);
  expect((await pagesOf(bob, homeOf(bob))).flat()).toEqual([own, ...idsOf(posts.slice(0, -2))]);
  await tie(bob, 'unfollow', ann);
  expect(await entriesOf(bob)).toMatchObject([{ postId: own }]);
});

test('posts for friends come and go with the friendship, and a block clears both homes', async () => {
  const [open, forFriends] = [await postFor('everyone'), await postFor('friends')];
  const bobs = await postFor('everyone', bob);

  await tie(bob, 'follow', ann);
  expect(await feedOf(bob)).toEqual([bobs, open]);
  await tie(ann, 'follow', bob);
  expect(await feedOf(bob)).toEqual([bobs, forFriends, open]);
  await tie(ann, 'unfollow', bob);
  expect(await feedOf(bob)).toEqual([bobs, open]);

  await tie(ann, 'follow', bob);
  await tie(ann, 'block', bob);
  await runErrands();
  await tie(ann, 'unblock', bob);
  expect([await feedOf(ann), await feedOf(bob)]).toEqual([[forFriends, open], [bobs]]);
});

test('pages skip and repeat nothing, where posts share a millisecond and new ones arrive', async () => {
  const ids = idsOf(await storePosts(2 * PAGE_SIZE + 5));
  const pages = [ids.slice(0, 20), ids.slice(20, 40), ids.slice(40)];
  expect(await pagesOf(ann, homeOf(ann))).toEqual(pages);
  expect(await pagesOf(bob, profileOf(ann))).toEqual(pages);

  const { next } = await ann.call('readFeed', { timeline: homeOf(ann), after: null });
  await postFor('everyone');
  expect(await pagesOf(ann, homeOf(ann), next)).toEqual(pages.slice(1));
});

test('a page is refilled for the posts that its reader may not see', async () => {
  const posts = await storePosts(40, (age) => ({ hidden: age % 4 === 0 }));
  const shown = idsOf(posts.filter(({ hidden }) => !hidden));
  expect(await pagesOf(ann, homeOf(ann))).toEqual([shown.slice(0, 20), shown.slice(20)]);
});

test('a long run of hidden posts gives an empty page that leads on', async () => {
  const posts = await storePosts(112, (age) => ({ hidden: age < 110 }));
  expect(await pagesOf(ann, homeOf(ann))).toEqual([[], idsOf(posts.slice(110))]);
});

test("nobody reads another rider's home", async () => {
  expect(await answerTo(feedOf(bob, homeOf(ann)))).toBe('gone');
});

test('a post that is deleted while it fans out leaves no entry', async () => {
  await tie(bob, 'follow', ann);
  await runErrands();
  const postId = await postFor('everyone');

  const batch = db.batch();
  const commit = batch.commit.bind(batch);
  batch.commit = async () => {
    await ann.call('deletePost', { id: postId });
    await clearPost(server, { postId });
    return commit();
  };
  const slowDb = { collection: db.collection.bind(db), batch: () => batch } as typeof db;
  await fanOut({ ...server, db: slowDb }, { postId, after: null });
  expect(await find('timelines', 'postId', postId)).toEqual([]);
});

test('fan-out and clearing go past one page', async () => {
  const followers = FOLLOWERS_AT_ONCE + 1;
  const batch = db.batch();
  for (let at = 0; at < followers; at++) {
    batch.set(db.doc(`follows/fan${at}_${ann.uid}`), follow(`fan${at}`, ann.uid));
  }
  await batch.commit();

  const id = await postFor('everyone');
  const entries = db.collection('timelines').where('postId', '==', id).where('kind', '==', 'home');
  await runErrands();
  expect((await entries.count().get()).data().count).toBe(followers + 1);

  await ann.call('deletePost', { id });
  await runErrands();
  expect((await entries.count().get()).data().count).toBe(0);
});
