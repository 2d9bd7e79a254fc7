import {
  collection,
  deleteField,
  doc,
  getDocsFromServer,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';

import { cityTimeline, WORLD } from '@/domain/feed/timeline';

import { CAST } from './access/row';
import { notification, post } from './documents';
import { isAllowed, mayList, setUpRules } from './harness';

const { clientOf, seed } = setUpRules();

beforeAll(() =>
  seed({
    ...CAST,
    'posts/for-friends': post('ann', { audience: 'friends' }),
    'notifications/ann_follow-friend': notification('ann'),
  }),
);

test("anyone signed in lists a city's and the world's timeline, and only their own home", async () => {
  const timelines = [WORLD, cityTimeline(1), { kind: 'home', of: 'ann' }];
  const listedBy = (uid: string | null) =>
    Promise.all(timelines.map((timeline) => mayList(clientOf(uid), 'timeline', timeline)));

  expect(await listedBy('ann')).toEqual([true, true, true]);
  expect(await listedBy('friend')).toEqual([true, true, false]);
  expect(await listedBy(null)).toEqual([false, false, false]);
});

test('not even its author lists who got a post or who liked it', async () => {
  expect(await mayList(clientOf('ann'), 'entriesOfPost', { postId: 'for-friends' })).toBe(false);
  expect(await mayList(clientOf('ann'), 'likesOfPost', { postId: 'for-friends' })).toBe(false);
});

test.each([
  ['friend', 'for-friends', true],
  ['stranger', 'for-friends', false],
  ['friend', 'missing', false],
])('a %s pages and watches the comments of the post "%s": %s', async (uid, postId, allowed) => {
  const db = clientOf(uid);
  expect(await mayList(db, 'comments', { postId, parentId: null, removed: false })).toBe(allowed);
  expect(await mayList(db, 'replies', { postId, parentId: 'c', removed: false })).toBe(allowed);
  expect(await mayList(db, 'changedComments', { postId, changedAt: 0 })).toBe(allowed);
});

test('comments cannot be listed by author, by parent, or along with those of an open post', async () => {
  await seed({ 'posts/open': post('ann') });
  const comments = collection(clientOf('stranger'), 'comments');
  for (const filter of [
    where('authorId', '==', 'ann'),
    where('parentId', '==', 'c'),
    where('postId', 'in', ['open', 'for-friends']),
  ]) {
    expect(await isAllowed(getDocsFromServer(query(comments, filter)))).toBe(false);
  }
});

test.each([
  ['ann', true],
  ['friend', false],
])("%s lists Ann's likes, inbox and routes as the app does: %s", async (uid, allowed) => {
  const [db, userId] = [clientOf(uid), 'ann'];
  expect(await mayList(db, 'likesAmong', { userId, liked: true, postId: ['a'] })).toBe(allowed);
  expect(await mayList(db, 'inbox', { userId })).toBe(allowed);
  expect(await mayList(db, 'unreadNotifications', { userId, unread: true, createdAt: 0 })).toBe(
    allowed,
  );
  expect(await mayList(db, 'savedRoutes', { userId })).toBe(allowed);
});

test('a notification can be marked read, and changed in no other way', async () => {
  const target = doc(clientOf('ann'), 'notifications/ann_follow-friend');
  expect(await isAllowed(updateDoc(target, { unread: false }))).toBe(true);
  for (const change of [
    { unread: true },
    { unread: 0 },
    { unread: deleteField() },
    { userId: 'friend' },
    { unread: false, link: 'posts/other' },
  ]) {
    expect(await isAllowed(updateDoc(target, change))).toBe(false);
  }
});
