import { unreadIn } from '@/domain/chat/chatList';
import { type Conversation, directId } from '@/domain/chat/conversation';

import { admit, clanChatOf, say } from './chatting';
import { answerTo, atOnce, type Onboarded, setUpServer } from './harness';
import { rideOf, save, tie } from './posting';

const { db, read, find, onboard, hide, photoOf, removed, runErrandsTwice } = setUpServer();

let ann: Onboarded;
let bob: Onboarded;
let cy: Onboarded;
let direct: string;
beforeEach(async () => {
  [ann, bob, cy] = await Promise.all([onboard(), onboard(), onboard()]);
  direct = directId(ann.uid, bob.uid);
});

async function unreadCounts(id: string, ...riders: Onboarded[]) {
  const chat = (await read(`conversations/${id}`)) as Conversation;
  const marks = await Promise.all(riders.map(({ uid }) => read(`readMarks/${uid}`)));
  return marks.map((own = {}) => unreadIn(chat, own));
}

const toldTo = async ({ uid }: Onboarded) =>
  (await find('notifications', 'userId', uid)).filter(({ kind }) => kind === 'message');

test('a message counts once however often it is sent, and is unread for the other alone', async () => {
  const copies = await atOnce(2, () => say(ann, direct, { id: 'once', text: ' Hello ' }));
  expect(copies).toMatchObject([{ text: 'Hello' }, copies[0]!]);
  const later = [await say(bob, direct), await say(ann, direct, { text: 'Here' })];
  expect(later.map(({ createdAt }) => createdAt - copies[0]!.createdAt)).toEqual([1, 2]);
  expect(await unreadCounts(direct, ann, bob)).toEqual([1, 2]);
  expect(await toldTo(bob)).toMatchObject([{ detail: 'Here', link: `chats/${direct}` }]);
  expect(await answerTo(say(bob, direct, { id: 'once' }))).toBe('gone');

  for (const messageCount of [99, 1])
    await bob.call('markChatRead', { conversationId: direct, messageCount });
  await say(ann, direct);
  expect(await unreadCounts(direct, bob)).toEqual([1]);
});

test("nobody writes into others' chats, to themselves, or across a block", async () => {
  await say(ann, direct);
  for (const id of [direct, directId(cy.uid, cy.uid), 'clan_none'])
    expect(await answerTo(say(cy, id))).toBe('gone');
  await cy.call('markChatRead', { conversationId: direct, messageCount: 1 });
  expect(await read(`readMarks/${cy.uid}`)).toBeUndefined();

  await tie(bob, 'block', ann);
  await hide(cy);
  const tries = [say(ann, direct), say(bob, direct), say(ann, directId(ann.uid, cy.uid))];
  expect(new Set(await Promise.all(tries.map(answerTo)))).toEqual(new Set(['rider_unavailable']));
});

test("a route goes as a shared line, and only the sender's own route or photo goes", async () => {
  const route = await save(ann, await rideOf(ann));
  const { routeId } = await say(ann, direct, { text: '', routeId: route.id });
  const { track } = (await read(`sharedRoutes/${routeId}`))!;
  expect(track.cutFor).toBe(ann.uid);
  expect(track.distanceKm).toBeLessThan(route.track.distanceKm - 0.4);
  expect(await read(`conversations/${direct}`)).toMatchObject({ last: { sort: 'route' } });

  expect(await answerTo(say(bob, direct, { routeId: route.id }))).toBe('gone');
  expect(await answerTo(say(bob, direct, { photo: photoOf(ann.uid) }))).toBe('foreign_media');
});

test('in a group, newcomers start even, and a block leaves neither count nor alert', async () => {
  const { clanId, id } = await clanChatOf(ann, bob);
  await say(ann, id);
  await admit(ann, clanId, cy);
  expect(await unreadCounts(id, ann, bob, cy)).toEqual([0, 1, 0]);

  await tie(cy, 'block', bob);
  await say(bob, id);
  await say(cy, id);
  expect(await unreadCounts(id, ann, bob, cy)).toEqual([2, 1, 0]);
  expect([await toldTo(bob), await toldTo(cy)]).toMatchObject([[{ actorId: ann.uid }], []]);

  await ann.call('dropMember', { clanId, riderId: bob.uid });
  expect([await answerTo(say(bob, id)), await toldTo(bob)]).toEqual(['gone', []]);
});

test('a chat goes with its clan, and takes its photos along', async () => {
  const { clanId, id } = await clanChatOf(ann);
  const photo = photoOf(ann.uid);
  await say(ann, id, { photo });
  await ann.call('dropMember', { clanId, riderId: ann.uid });
  await runErrandsTwice();
  expect((await db.collection(`conversations/${id}/messages`).get()).size).toBe(0);
  expect(removed).toEqual(expect.arrayContaining([photo.url, photo.cardUrl]));
});
