import { HOUR_MS } from '@/domain/time';

import { uniqueName } from '../support/backend';
import { type Onboarded, setUpServer } from './harness';
import { befriend, commentOn, like, publish, rideOf, tie } from './posting';

const { server, db, find, pass, onboard, hide, pushed, runErrands, runErrandsTwice } =
  setUpServer();

let ann: Onboarded;
let bob: Onboarded;
let cy: Onboarded;
beforeEach(async () => {
  [ann, bob, cy] = await Promise.all([onboard(), onboard(), onboard()]);
});

const inboxOf = ({ uid }: Onboarded) => find('notifications', 'userId', uid);
const kindsFor = async (rider: Onboarded) => (await inboxOf(rider)).map(({ kind }) => kind).sort();
const markRead = ({ uid }: Onboarded, id: string) =>
  db.doc(`notifications/${uid}_${id}`).update({ unread: false });

test("a post's likes are one notification, which each rider raises once", async () => {
  const post = await publish(ann);
  await like(post, bob);
  await markRead(ann, `like-${post.id}`);
  await like(post, bob, false);
  await like(post, bob);
  expect(await inboxOf(ann)).toMatchObject([{ actorId: bob.uid, count: 1, unread: false }]);

  pass(1000);
  await like(post, cy);
  expect(await inboxOf(ann)).toEqual([
    {
      id: `like-${post.id}`,
      userId: ann.uid,
      kind: 'like',
      actorId: cy.uid,
      actorName: 'Test Rider',
      link: `posts/${post.id}`,
      sourceId: null,
      detail: '',
      count: 2,
      createdAt: server.clock.now(),
      unread: true,
    },
  ]);
});

test('nobody is told of their own doings', async () => {
  const post = await publish(ann, { text: `I am @${ann.handle}` });
  await like(post, ann);
  await commentOn(post, ann, { parentId: (await commentOn(post, ann)).id });
  expect(await inboxOf(ann)).toEqual([]);
});

test('each rider hears of a comment once, for the most personal reason', async () => {
  const post = await publish(ann);
  const first = await commentOn(post, bob, { text: 'Which\nbridge?' });
  expect(await inboxOf(ann)).toMatchObject([{ kind: 'comment', detail: 'Which bridge?' }]);

  await commentOn(post, cy, { parentId: first.id, text: `@${ann.handle} @${bob.handle}` });
  expect([await kindsFor(ann), await kindsFor(bob)]).toEqual([['comment', 'mention'], ['reply']]);
});

test('a mention reaches nobody who cannot see the post', async () => {
  await befriend(ann, bob);
  const text = `@${bob.handle.toUpperCase()} @${cy.handle}`;
  await commentOn(await publish(ann, { text, audience: 'friends' }), ann, { text });
  expect([await kindsFor(bob), await kindsFor(cy)]).toEqual([['follow', 'mention', 'mention'], []]);
});

test('nothing crosses a block, and a blocker looks like a hidden or missing rider', async () => {
  const post = await publish(ann);
  const first = await commentOn(post, bob);
  const hidden = await onboard();
  await Promise.all([tie(bob, 'block', cy), hide(hidden)]);

  const text = `@${bob.handle} @${hidden.handle} @nobody_at_all`;
  expect((await publish(cy, { text })).mentions).toEqual([]);
  await commentOn(post, cy, { text, parentId: first.id });
  await commentOn(post, bob, { text: `@${cy.handle}` });
  await commentOn(await publish(bob), ann, { text: `@${cy.handle}` });
  expect([await kindsFor(bob), await kindsFor(cy)]).toEqual([['comment'], []]);
});

test('an edit tells those whom it adds, and takes back the mention of those whom it drops', async () => {
  const { id, mentions } = await publish(ann, { text: `@${bob.handle}` });
  expect(mentions).toEqual([{ handle: bob.handle, riderId: bob.uid }]);
  await markRead(bob, `mention-${id}`);

  await ann.call('editPost', { id, text: `@${bob.handle} @${cy.handle}`, alts: [] });
  expect(await inboxOf(bob)).toMatchObject([{ unread: false }]);
  await ann.call('editPost', { id, text: `@${cy.handle}`, alts: [] });
  expect([await kindsFor(bob), await kindsFor(cy)]).toEqual([[], ['mention']]);
});

test('a follow is announced once, however often it is renewed', async () => {
  await tie(bob, 'follow', ann);
  await markRead(ann, `follow-${bob.uid}`);
  await tie(bob, 'unfollow', ann);
  await tie(bob, 'follow', ann);
  await tie(cy, 'block', ann);
  expect(await inboxOf(ann)).toMatchObject([
    { kind: 'follow', actorId: bob.uid, link: `riders/${bob.uid}`, unread: false },
  ]);
});

test('a ride is announced if it brings a new rank', async () => {
  await Promise.all([rideOf(ann, 1), rideOf(bob, 51)]);
  const badge = { kind: 'badge', detail: 'firstRide' };
  expect(await inboxOf(ann)).toMatchObject([badge]);
  expect(await inboxOf(bob)).toMatchObject([badge, { kind: 'rank', count: 1, actorId: null }]);
});

describe('push', () => {
  const setToken = ({ call }: Onboarded, token: string, active = true) =>
    call('setPushToken', { token, active });
  const tokensOf = async ({ uid }: Onboarded) =>
    (await find('pushTokens', 'userId', uid)).map(({ token }) => token).sort();
  const pushedTo = ({ uid }: Onboarded) => pushed.filter(({ userId }) => userId === uid);

  test('reaches each phone of the rider, and forgets a token that is no longer known', async () => {
    for (const token of ['phone/1', 'phone/2', 'stale']) await setToken(ann, token);
    await tie(bob, 'follow', ann);
    await runErrands();
    expect(
      pushedTo(ann)
        .map(({ kind, token }) => `${kind} ${token}`)
        .sort(),
    ).toEqual(['follow phone/1', 'follow phone/2']);
    expect(await tokensOf(ann)).toEqual(['phone/1', 'phone/2']);
  });

  test('a token belongs to whoever signed in last, and only they can withdraw it', async () => {
    const token = uniqueName();
    await setToken(ann, token);
    await setToken(bob, token);
    await setToken(ann, token, false);
    expect([await tokensOf(ann), await tokensOf(bob)]).toEqual([[], [token]]);

    await hide(bob);
    await setToken(bob, token, false);
    expect(await tokensOf(bob)).toEqual([]);
  });

  test('sends nothing that is old, read or deleted by then', async () => {
    await setToken(ann, uniqueName());
    const post = await publish(ann);
    await like(post, bob);
    pass(HOUR_MS + 1);
    await tie(bob, 'follow', ann);
    await markRead(ann, `follow-${bob.uid}`);
    await tie(cy, 'follow', ann);
    await db.doc(`notifications/${ann.uid}_follow-${cy.uid}`).delete();

    await runErrands();
    expect(pushedTo(ann)).toEqual([]);
    await like(post, cy);
    await runErrandsTwice();
    expect(pushedTo(ann)).toContainEqual(expect.objectContaining({ kind: 'like', count: 2 }));
  });
});
