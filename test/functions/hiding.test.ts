import * as fc from 'fast-check';

import { directId } from '@/domain/chat/conversation';
import type { Comment } from '@/domain/feed/comment';
import { WORLD } from '@/domain/feed/timeline';
import { messageTarget, type ReportTarget } from '@/domain/social/report';
import { targetRef } from '@/functions/src/social/targets';
import { VEILED_AT_ONCE } from '@/functions/src/trust/moderation/veilRider';

import { clanChatOf, ring, say } from './chatting';
import { answerTo, atOnce, type Onboarded, setUpServer } from './harness';
import { appear, appoint, caseOn, decide, flag, offer, organise, targetOf } from './moderating';
import { commentOn, feedOf, publish, rideOf, save } from './posting';
import { START, upload } from './uploads';

const { server, db, onboard, photoOf, read, find, pass, pushed, runErrands } = setUpServer();

let ann: Onboarded;
let bob: Onboarded;
let moderator: Onboarded;
beforeEach(async () => {
  // The newest cases are listed first.
  pass(1000);
  [ann, bob, moderator] = await Promise.all([onboard(), onboard(), onboard().then(appoint)]);
});

const stored = async (target: ReportTarget) => (await targetRef(db, target).get()).data();

async function hide(target: ReportTarget) {
  await flag(bob, target);
  await decide(moderator, 'hide', target);
}

async function publicRouteOf(rider: Onboarded) {
  const { id, name } = await save(rider, await rideOf(rider));
  const { route } = await rider.call('changeRoute', { id, name, visibility: 'public' });
  return { id: route.sharedId! };
}

test.each([
  ['post', () => publish(ann, { text: `Hello @${bob.handle}` })],
  ['route', () => publicRouteOf(ann)],
  ['meetup', () => organise(ann)],
  ['listing', () => offer(ann, photoOf(ann.uid))],
  ['clan', async () => ({ id: (await clanChatOf(ann)).clanId })],
] as const)('a %s is hidden with its notifications, and restored as it was', async (type, make) => {
  const target = targetOf(type, await make());
  await runErrands();
  const before = await stored(target);
  await hide(target);
  expect(await stored(target)).toEqual({ ...before, hidden: true });
  await runErrands();
  expect(await find('notifications', 'userId', bob.uid)).toEqual([]);

  await decide(moderator, 'restore', target);
  expect(await stored(target)).toEqual(before);
});

test.each([
  [
    'comment',
    async (text: string) => targetOf('comment', await commentOn(await publish(bob), ann, { text })),
  ],
  [
    'message',
    async (text: string) =>
      messageTarget(await say(ann, directId(ann.uid, bob.uid), { text, photo: photoOf(ann.uid) })),
  ],
])('a hidden %s leaves all that a client can read, and comes back', async (type, make) => {
  const text = `An unkind ${type}`;
  const target = await make(text);
  const before = await stored(target);
  await hide(target);

  for (const name of ['comments', 'messages', 'conversations', 'notifications']) {
    const { docs } = await db.collectionGroup(name).get();
    expect(JSON.stringify(docs.map((one) => one.data()))).not.toMatch(new RegExp(`${text}|jpg`));
  }
  await runErrands();
  expect(JSON.stringify(pushed)).not.toContain(text);
  expect(await caseOn(moderator, target)).toMatchObject({ status: 'hidden', current: { text } });

  await decide(moderator, 'restore', target);
  expect(await stored(target)).toEqual({ ...before, changedAt: expect.any(Number) });
  expect(await find('withheld', 'ownerId', ann.uid)).toEqual([]);
  expect(await find('conversations', 'last.excerpt', text)).toHaveLength(
    type === 'message' ? 1 : 0,
  );
});

test.each([1, 2, 3])(
  'counts follow any order of hiding, restoring and deleting (seed %d)',
  async (seed) => {
    const post = await publish(bob);
    const top = await commentOn(post, ann);
    const reply = () => commentOn(post, ann, { parentId: top.id });
    const thread = [top, await reply(), await reply()];
    for (const comment of thread) await flag(bob, targetOf('comment', comment));

    const acts = fc.constantFrom('hide', 'hide', 'hide', 'restore', 'restore', 'restore', 'delete');
    const steps = fc.tuple(acts, fc.constantFrom(...thread));
    for (const [act, { id }] of fc.sample(steps, { seed, numRuns: 12, unbiased: true })) {
      if (act === 'delete')
        await ann.call('deleteComment', { id, postId: post.id }).then(runErrands);
      else await decide(moderator, act, targetOf('comment', { id }));

      const all = (await find('comments', 'postId', post.id)) as Comment[];
      const standing = all.filter(({ removed }) => !removed);
      const parent = standing.find(({ parentId }) => !parentId);
      expect((await read(`posts/${post.id}`))?.commentCount).toBe(parent ? standing.length : 0);
      if (parent) expect(parent.replyCount).toBe(standing.length - 1);
    }
  },
);

test('a hidden rider is off the map and mute at once, then out of every list, until restored', async () => {
  await db.doc(`preferences/${ann.uid}`).update({ worldSharing: 'everyone' });
  await ann.call('submitRide', upload({ from: server.clock.now(), seconds: 1000 }));
  const [kept, barred] = [await publish(ann), await publish(ann)];
  await hide(targetOf('post', barred));
  await Promise.all([publicRouteOf(ann), commentOn(await publish(bob), ann)]);
  await offer(ann, photoOf(ann.uid));
  await organise(ann);
  const { clanId } = await clanChatOf(ann);
  const message = await say(ann, directId(ann.uid, bob.uid));
  const messages = db.collection(`conversations/${message.conversationId}/messages`);
  await atOnce(VEILED_AT_ONCE, (n) => messages.doc(`m${n}`).set({ ...message, id: `m${n}` }));
  await runErrands();

  async function whereAnnShows() {
    const near = { near: START, after: null };
    const filter = { sought: '', category: null, within: null };
    const places = {
      feed: await bob.call('readFeed', { timeline: WORLD, after: null }),
      search: await bob.call('searchRiders', { prefix: ann.handle }),
      week: await bob.call('readRanking', { span: 'week', reach: 'world' }),
      allTime: await bob.call('readRanking', { span: 'all', reach: 'city' }),
      market: await bob.call('findListings', { filter, after: null }),
      meetups: await bob.call('findMeetups', near),
      routes: await bob.call('findRoutes', near),
      world: await find('sharedTiles', 'userId', ann.uid),
      comments: await find('comments', 'authorId', ann.uid),
      messages: (await messages.get()).docs.map((one) => one.get('senderId')),
    };
    return Object.entries(places).flatMap(([name, seen]) =>
      JSON.stringify(seen).includes(ann.uid) ? name : [],
    );
  }
  const everywhere = await whereAnnShows();
  expect(everywhere).toHaveLength(10);

  const liveId = await appear(db, ann);
  const call = await ring(ann, bob);
  await bob.call('changeCall', { id: call.id, change: 'accept' });

  await moderator.call('hideRider', { riderId: ann.uid, note: '' });
  expect([await read(`beacons/${liveId}`), await read(`livePositions/${liveId}`)]).toEqual([
    undefined,
    undefined,
  ]);
  expect(await answerTo(publish(ann))).toBe('not_active');
  await runErrands();
  expect(await whereAnnShows()).toEqual([]);
  expect(await read(`calls/${call.id}`)).toMatchObject({ state: 'ended' });
  expect(await read(`clans/${clanId}`)).toMatchObject({ weeklyKm: 0 });

  await decide(moderator, 'restore', targetOf('rider', { id: ann.uid }));
  await runErrands();
  expect(await whereAnnShows()).toEqual(everywhere);
  expect(await feedOf(bob, { kind: 'profile', of: ann.uid })).toEqual([kept.id]);
  expect((await messages.where('removed', '==', true).get()).size).toBe(0);
  expect((await read(`clans/${clanId}`))?.weeklyKm).toBeCloseTo(5, 1);
});
