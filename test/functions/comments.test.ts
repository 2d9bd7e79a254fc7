import type { Comment } from '@/domain/feed/comment';
import type { Post } from '@/domain/feed/post';

import { uniqueName } from '../support/backend';
import { answerTo, type Onboarded, setUpServer } from './harness';
import { commentOn, publish, tie } from './posting';

const { server, db, read, find, pass, onboard, runErrands, runErrandsTwice } = setUpServer();

let ann: Onboarded;
let bob: Onboarded;
let cy: Onboarded;
let post: Post;
beforeEach(async () => {
  [ann, bob, cy] = await Promise.all([onboard(), onboard(), onboard()]);
  post = await publish(ann);
});

const reply = ({ id }: Comment, author: Onboarded) => commentOn(post, author, { parentId: id });
const remove = ({ id }: Pick<Comment, 'id'>, rider: Onboarded, postId = post.id) =>
  rider.call('deleteComment', { id, postId });

/** How many comments stand, after checking that every counter agrees. */
async function standing(): Promise<number> {
  const comments = (await find('comments', 'postId', post.id)).filter(({ removed }) => !removed);
  for (const { id, replyCount } of comments) {
    expect(comments.filter(({ parentId }) => parentId === id)).toHaveLength(replyCount);
  }
  expect(await read(`posts/${post.id}`)).toMatchObject({ commentCount: comments.length });
  return comments.length;
}

test('a comment that is sent again counts once', async () => {
  const written = { id: uniqueName(), postId: post.id, parentId: null, text: 'At the bridge?' };
  const now = server.clock.now();
  const known = { authorId: bob.uid, mentions: [], replyCount: 0, removed: false };
  const comment = { ...written, ...known, createdAt: now, changedAt: now };

  expect(await bob.call('addComment', written)).toEqual({ comment, commentCount: 1 });
  pass(5000);
  expect(await bob.call('addComment', written)).toEqual({ comment, commentCount: 1 });
  expect(await answerTo(cy.call('addComment', written))).toBe('invalid_input');
  expect(await standing()).toBe(1);
});

test('a reply answers a standing comment under the same post, one level deep', async () => {
  const first = await commentOn(post, bob);
  const answer = await reply(first, cy);
  expect(await answerTo(reply(answer, bob))).toBe('invalid_input');
  expect(await answerTo(reply(await commentOn(await publish(bob), bob), cy))).toBe('invalid_input');
  expect(await answerTo(commentOn(post, cy, { parentId: 'missing' }))).toBe('gone');
  expect(await standing()).toBe(2);

  expect(await remove(answer, cy)).toEqual({ commentCount: 1 });
  expect(await remove(answer, cy)).toEqual({ commentCount: 1 });
  expect(await standing()).toBe(1);
  await remove(first, bob);
  expect(await answerTo(reply(first, cy))).toBe('gone');
});

test("only a post's audience can comment", async () => {
  expect(await answerTo(commentOn(await publish(ann, { audience: 'friends' }), bob))).toBe('gone');
  await tie(ann, 'block', bob);
  expect(await answerTo(commentOn(post, bob))).toBe('gone');
});

test("the post's author can delete a comment, and a bystander cannot", async () => {
  const comment = await commentOn(post, bob, { text: `Hello @${cy.handle}` });
  expect(await answerTo(remove(comment, cy))).toBe('gone');
  expect(await answerTo(remove(comment, cy, (await publish(cy)).id))).toBe('gone');
  expect(await standing()).toBe(1);

  pass(1000);
  expect(await remove(comment, ann)).toEqual({ commentCount: 0 });
  const erased = { removed: true, text: '', mentions: [], authorId: null };
  expect(await read(`comments/${comment.id}`)).toMatchObject({
    ...erased,
    changedAt: server.clock.now(),
  });
});

test('a blocked rider can still delete their comment, and learns no count', async () => {
  const comment = await commentOn(post, bob);
  await tie(ann, 'block', bob);
  expect(await remove(comment, bob)).toEqual({ commentCount: null });
  expect(await standing()).toBe(0);
});

test('a resend brings back no comment, whether its deletion came after it or before', async () => {
  for (const { id } of [await commentOn(post, bob), { id: uniqueName() }]) {
    await remove({ id }, bob);
    expect(await commentOn(post, bob, { id })).toMatchObject({ removed: true, text: '' });
  }
  expect(await standing()).toBe(0);
});

test('a comment takes its replies and their notifications with it, each counted out once', async () => {
  const [first, kept] = [await commentOn(post, bob), await commentOn(post, cy)];
  const [answer] = [await reply(first, cy), await reply(first, ann)];

  expect(await remove(first, bob)).toEqual({ commentCount: 1 });
  expect(await remove(answer, cy)).toEqual({ commentCount: 1 });
  await runErrandsTwice();
  expect(await standing()).toBe(1);
  expect(await find('notifications', 'link', `posts/${post.id}`)).toMatchObject([
    { sourceId: kept.id },
  ]);
});

test('a long thread is cleared to its end', async () => {
  const first = await commentOn(post, bob);
  const batch = db.batch();
  for (let at = 0; at < 60; at++) {
    const id = `${first.id}-${at}`;
    batch.set(db.doc(`comments/${id}`), { ...first, id, parentId: first.id });
  }
  batch.update(db.doc(`comments/${first.id}`), { replyCount: 60 });
  await batch.update(db.doc(`posts/${post.id}`), { commentCount: 61 }).commit();

  await remove(first, ann);
  await runErrands();
  expect(await standing()).toBe(0);
});

test('the counts hold when a reply races two deletions of its comment', async () => {
  const first = await commentOn(post, bob);
  await Promise.all([answerTo(reply(first, cy)), remove(first, bob), remove(first, ann)]);
  await runErrands();
  expect(await standing()).toBe(0);
});
