import { CHICAGO_GEONAMES_ID } from '@/dev/city/chicago';
import { cityTimeline, WORLD } from '@/domain/feed/timeline';
import { filesOf } from '@/domain/media/media';

import { answerTo, atOnce, type Onboarded, photoOf, setUpServer } from './harness';
import { commentOn, draft, feedOf, like, publish, tie } from './posting';

const { server, db, read, find, pass, onboard, removed, runErrands, runErrandsTwice } =
  setUpServer();

let ann: Onboarded;
let bob: Onboarded;
beforeEach(async () => {
  [ann, bob] = await Promise.all([onboard(), onboard()]);
  pass(1000);
});

test('a post arrives once, however often it is sent', async () => {
  const written = draft({ text: ' Evening ride \n', media: [photoOf(ann.uid), photoOf(ann.uid)] });
  const [post, twin] = await atOnce(2, () => publish(ann, written));
  expect(post).toEqual({
    ...written,
    text: 'Evening ride',
    authorId: ann.uid,
    mentions: [],
    routeName: null,
    clanId: null,
    likeCount: 0,
    commentCount: 0,
    hidden: false,
    createdAt: server.clock.now(),
    editedAt: null,
  });
  pass(5000);
  expect([twin, await publish(ann, written), await read(`posts/${written.id}`)]).toEqual([
    post,
    post,
    post,
  ]);

  expect(await runErrandsTwice()).toMatchObject([{ kind: 'fanOut' }]);
  expect(await feedOf(ann)).toEqual([written.id]);
  expect(await feedOf(bob, WORLD)).toEqual([written.id]);
  expect(await feedOf(bob, cityTimeline(CHICAGO_GEONAMES_ID))).toEqual([written.id]);
  expect(await feedOf(bob, cityTimeline(1))).toEqual([]);
});

test("nobody else can replace, edit or delete a rider's post", async () => {
  const post = await publish(ann);
  const { id } = post;
  expect(await answerTo(publish(bob, { id }))).toBe('invalid_input');
  expect(await answerTo(bob.call('editPost', { id, text: 'Mine', alts: [] }))).toBe('gone');
  expect(await answerTo(bob.call('deletePost', { id }))).toBe('gone');
  expect(await read(`posts/${id}`)).toEqual(post);
});

test("a post can point only at its author's own uploads", async () => {
  const [own, foreign] = [photoOf(ann.uid), photoOf(bob.uid)];
  for (const photo of [
    foreign,
    { ...own, cardUrl: foreign.cardUrl },
    { ...own, url: own.url.replace('media.', 'other.') },
  ]) {
    expect(await answerTo(publish(ann, { media: [own, photo] }))).toBe('foreign_media');
  }
  expect(await find('posts', 'authorId', ann.uid)).toEqual([]);
});

test('an edit changes the words, and keeps the counts and the place in the feed', async () => {
  const photo = photoOf(ann.uid);
  const post = await publish(ann, { media: [photo] });
  await like(post, bob);
  pass(5000);

  const edit = { id: post.id, text: 'Night ride', alts: ['A bridge'] };
  const media = [{ ...photo, alt: 'A bridge' }];
  const edited = { ...post, text: edit.text, media, likeCount: 1, editedAt: server.clock.now() };
  expect(await ann.call('editPost', edit)).toEqual({ post: edited });
  pass(5000);
  await ann.call('editPost', edit);
  await publish(ann, { id: post.id, media: [photo] });
  expect(await read(`posts/${post.id}`)).toEqual(edited);
});

test('an edit neither empties a post nor brings back a hidden one', async () => {
  const { id } = await publish(ann);
  const edit = (text: string) => answerTo(ann.call('editPost', { id, text, alts: [] }));
  expect(await edit(' ')).toBe('invalid_input');
  await db.doc(`posts/${id}`).update({ hidden: true });
  expect(await edit('Back again')).toBe('gone');
  expect(await publish(ann, { id })).toBeNull();
});

test('deleting takes all that hangs on a post, and a resend does not bring it back', async () => {
  await tie(bob, 'follow', ann);
  const written = draft({ text: `With @${bob.handle}`, media: [photoOf(ann.uid)] });
  const post = await publish(ann, written);
  await like(post, bob);
  await commentOn(post, bob);
  await runErrands();
  const traces = async () => [
    ...(await find('timelines', 'postId', post.id)),
    ...(await find('likes', 'postId', post.id)),
    ...(await find('comments', 'postId', post.id)),
    ...(await find('notifications', 'link', `posts/${post.id}`)),
  ];
  expect(await traces()).toHaveLength(4 + 1 + 1 + 3);

  await ann.call('deletePost', { id: post.id });
  expect(await feedOf(bob)).toEqual([]);
  await runErrandsTwice();
  expect(removed).toEqual(expect.arrayContaining(filesOf(post.media)));

  expect(await publish(ann, written)).toBeNull();
  expect(await answerTo(ann.call('deletePost', { id: post.id }))).toBe('ok');
  expect(await answerTo(like(post, bob))).toBe('gone');
  expect(await answerTo(commentOn(post, bob))).toBe('gone');
  await runErrands();
  expect(await traces()).toEqual([]);
  expect(await read(`posts/${post.id}`)).toMatchObject({ text: '', media: [], hidden: true });
});

test('a deletion that overtakes its post keeps it out, and its files go too', async () => {
  const photo = photoOf(ann.uid);
  const written = draft({ media: [photo] });
  await ann.call('deletePost', { id: written.id });
  expect(await publish(ann, written)).toBeNull();
  await runErrands();
  expect(await feedOf(ann)).toEqual([]);
  expect(removed).toEqual(expect.arrayContaining(filesOf([photo])));
});

test('posts and comments can be reported, if they exist', async () => {
  const post = await publish(ann);
  const report = (targetType: 'post' | 'comment', targetId: string) =>
    answerTo(bob.call('report', { targetType, targetId, reason: 'spam', note: '' }));
  expect(await report('post', post.id)).toBe('ok');
  expect(await report('comment', (await commentOn(post, ann)).id)).toBe('ok');
  expect(await report('comment', post.id)).toBe('gone');
  expect(await find('reports', 'reporterId', bob.uid)).toHaveLength(2);
});

describe('likes', () => {
  test('count once for each rider, in parallel too', async () => {
    const post = await publish(ann);
    const fans = [ann, bob, await onboard()];
    await Promise.all([...fans, bob].map((fan) => like(post, fan)));
    expect(await read(`posts/${post.id}`)).toMatchObject({ likeCount: 3 });
  });

  test('follow the last word, and show to the rider who gave them', async () => {
    const post = await publish(ann);
    const counts = [];
    for (const liked of [false, true, true, false, false, true]) {
      counts.push((await like(post, bob, liked)).likeCount);
    }
    expect(counts).toEqual([0, 1, 1, 0, 0, 1]);

    const seenBy = async ({ call }: Onboarded) =>
      (await call('readFeed', { timeline: { kind: 'profile', of: ann.uid }, after: null })).rows;
    expect(await seenBy(bob)).toMatchObject([{ likeCount: 1, liked: true }]);
    expect(await seenBy(ann)).toMatchObject([{ likeCount: 1, liked: false }]);
    await like(post, bob, false);
    expect(await seenBy(bob)).toMatchObject([{ likeCount: 0, liked: false }]);
  });

  test("are refused from outside a post's audience", async () => {
    expect(await answerTo(like(await publish(ann, { audience: 'friends' }), bob))).toBe('gone');
  });
});
