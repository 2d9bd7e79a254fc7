import { CALL_LIMITS } from '@/domain/chat/call';
import { directId } from '@/domain/chat/conversation';
import { travel } from '@/domain/geo/point';
import { pathTo } from '@/domain/links';

import { clanChatOf, ring, say } from '../functions/chatting';
import { rideOf, save, tie } from '../functions/posting';
import { adminDb, type TestRider } from '../support/backend';
import { buttonOn, card, fromMenu, loseFirstReply, riderNamed } from './feed';
import { expect, type Rider, test } from './fixtures';
import { passerby } from './passerby';
import type { Phone } from './Phone';
import { hasTags, taggedPhoto } from './pictures';

const openChatWith = (rider: Rider, { uid }: TestRider) =>
  rider.open(pathTo('chats', directId(rider.account.uid, uid)));

async function write(phone: Phone, text: string) {
  await phone.field('Write a message').fill(text);
  await phone.button('Send').click();
}

/** From top to bottom, since a list recycles its rows in any order. */
const threadOn = (phone: Phone) =>
  card(phone, /./).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.textContent),
  );

async function storedWhere(path: string, field: string, value: string) {
  const { docs } = await adminDb.collection(path).where(field, '==', value).get();
  return docs.map((found) => found.data());
}

test.describe('chat', { tag: '@chat' }, () => {
  test.describe.configure({ mode: 'parallel' });

  test('acceptance 12: an ignored call is missed after 30 s, and the callee is told', async ({
    newRider,
  }) => {
    const [ann, ben] = await Promise.all([newRider('Ann'), newRider('Ben')]);
    await openChatWith(ann, ben.account);
    await ann.button('Call').click();
    await expect(ann.text('Calling…')).toBeVisible();
    await expect(ben.button('Accept')).toBeVisible();
    await expect(ben.heading('Ann')).toBeVisible();
    expect(await ben.text('Ann is calling').count()).toBe(0);

    await expect(ann.text('No answer')).toBeVisible({ timeout: 2 * CALL_LIMITS.ringsMs });
    await expect(ben.text('Missed call from Ann')).toBeVisible();
    await expect(ben.button('Accept')).toBeHidden();
    const [call] = await storedWhere('calls', 'calleeId', ben.account.uid);
    expect(call).toMatchObject({ state: 'missed', endedAt: call!.startedAt + 30_000 });

    await ben.tab('Feed').click();
    await ben.button('Notifications, 1 new').click();
    await ben.button(/Missed call from Ann/).click();
    await expect(ben.button('Call')).toBeVisible();
  });

  test('a call is declined, accepted, muted, ended by a block, and kept from a ride', async ({
    newRider,
  }) => {
    const [ann, ben, cy] = await Promise.all([newRider('Ann'), newRider('Ben'), riderNamed('Cy')]);
    await openChatWith(ann, ben.account);
    await ben.sharingSwitch().click();
    await expect(ben.page.getByRole('dialog')).toBeVisible();
    await ring(cy, ben.account);
    await ann.button('Call').click();
    await expect(ann.text('On another call')).toBeVisible();
    await ann.button('Close').click();
    await ben.button('Decline').click();
    await expect
      .poll(() => storedWhere('calls', 'callerId', cy.uid))
      .toMatchObject([{ state: 'declined' }]);

    await ann.button('Call').click();
    await ben.button('Accept').click();
    for (const phone of [ann, ben]) await expect(phone.text('Connected')).toBeVisible();
    await ben.button('Mute').click();
    await ben.button('Minimise call').click();
    await ben.button('Return to call').click();
    await expect(ben.button('Unmute')).toBeVisible();
    await ben.button('Hang up').click();
    await expect(ann.text('Call ended')).toBeVisible();

    await ring(cy, ann.account);
    await ann.button('Accept').click();
    await expect(ann.text('Connected')).toBeVisible();
    await tie(cy, 'block', ann.account);
    await expect(ann.text('Call ended')).toBeVisible();

    await ben.startRide();
    await ann.button('Call').click();
    await expect
      .poll(() => storedWhere('calls', 'calleeId', ben.account.uid))
      .toContainEqual(expect.objectContaining({ state: 'ringing' }));
    await ben.world('wait', 2);
    expect(await ben.button('Accept').count()).toBe(0);
    await expect(ben.button('Hold to finish')).toBeVisible();
  });

  test('riders meet on the map, and trade words, a photo and a route', async ({
    newRider,
    town,
  }) => {
    const [ann, { account: ben }] = await Promise.all([
      newRider('Ann'),
      passerby('Ben', travel(town, 0, 150)),
    ]);
    const id = directId(ann.account.uid, ben.uid);
    await save(ann.account, await rideOf(ann.account));
    await ann.open();
    await ann.marker(/^Ben/).click();
    await ann.button('Message').click();
    await expect(ann.heading('No messages yet')).toBeVisible();
    await write(ann, 'Nice deck!');
    await say(ben, id, { text: 'Thanks. Where do you ride?' });
    await expect(card(ann, 'Where do you ride?')).toBeInViewport();

    const chooser = ann.page.waitForEvent('filechooser');
    await ann.button('Attach').click();
    await ann.button('Choose a photo').click();
    await (await chooser).setFiles(taggedPhoto('lake.jpg', { w: 96, h: 64 }));
    await expect(ann.button('Remove photo')).toBeVisible();
    await ann.button('Back').click();
    await ann.confirm('Cancel');
    await write(ann, 'Here');
    const withPhoto = () => storedWhere(`conversations/${id}/messages`, 'text', 'Here');
    await expect.poll(withPhoto).toHaveLength(1);
    const file = await ann.page.request.get((await withPhoto())[0]!.photo.url);
    expect([file.ok(), hasTags(await file.body())]).toEqual([true, false]);

    await ann.button('Attach').click();
    await ann.button('Send a route').click();
    await ann.button(/^Lakefront/).click();
    const previewed = await ann.figure(/^Distance/).innerText();
    expect(previewed).not.toContain('5.0');
    await ann.button('Send route').click();
    await expect(ann.button('Route: Lakefront')).toBeInViewport({ ratio: 0.99 });
    expect(await ann.figure(/^Distance/).innerText()).toBe(previewed);

    await ann.button('Back').click();
    await expect(ann.tab('Chats')).toHaveAccessibleName('Chats');
    await ann.tab('Chats').click();
    await expect(ann.button(/^Ben, You: Route/)).toBeVisible();
    for (const text of ['Lovely', 'Sunday?']) await say(ben, id, { text });
    await expect(ann.tab('Chats, 2 unread')).toBeVisible();
    await expect(ann.button(/^Ben, 2 unread, Sunday\?/)).toBeVisible();
    await expect(ann.text('Message from Ben')).toBeHidden();
    await Promise.all([say(ben, id, { text: 'At ten' }), ann.text('Message from Ben').click()]);
    await fromMenu(ann, card(ann, 'Sunday?'), 'Report');
    await ann.page.getByRole('radio', { name: 'Spam' }).click();
    await ann.button('Send report').click();
    await expect
      .poll(() => storedWhere('reports', 'reporterId', ann.account.uid))
      .toMatchObject([{ targetType: 'message' }]);
    const marks = adminDb.doc(`readMarks/${ann.account.uid}`);
    await expect.poll(async () => (await marks.get()).data()).toEqual({ [id]: 7 });
  });

  test('messages written offline outlast a kill, and arrive once and in order', async ({
    newRider,
  }) => {
    const [ann, ben] = await Promise.all([newRider('Ann'), riderNamed('Ben')]);
    const texts = ['Meet at the bridge?', 'At six', 'Bring lights'];
    await openChatWith(ann, ben);
    await expect(ann.heading('No messages yet')).toBeVisible();
    await ann.world('setOffline', true);
    for (const text of texts) await write(ann, text);
    await expect(card(ann, 'Waiting for a connection')).toHaveCount(3);
    await openChatWith(ann, ben);
    await expect
      .poll(() => threadOn(ann))
      .toEqual(texts.map((text) => `${text}Waiting for a connection`));

    const calls = await loseFirstReply(ann, 'sendMessage');
    await ann.world('setOffline', false);
    await expect.poll(() => calls.count).toBe(4);
    await expect
      .poll(() => threadOn(ann))
      .toEqual([expect.stringMatching(/bridge\?$/), ...texts.slice(1)]);

    await tie(ben, 'block', ann.account);
    await write(ann, 'Hello?');
    await expect(card(ann, 'Hello?')).toContainText("That rider isn't available.");
    await expect(buttonOn(card(ann, 'Hello?'), 'Discard')).toBeVisible();
  });

  test("a clan's chat pages back, hides a blocker, and closes to one who is removed", async ({
    newRider,
  }) => {
    const [ann, ben, cy] = await Promise.all([
      newRider('Ann'),
      riderNamed('Ben'),
      riderNamed('Cy'),
    ]);
    const { clanId, id } = await clanChatOf(ben, cy, ann.account);
    for (let number = 1; number <= 25; number++) await say(ben, id, { text: `Stop ${number}.` });
    await say(cy, id, { text: 'Not for Ann' });
    await ann.tab('Chats').click();
    await expect(ann.button(/^Night Owls, 26 unread, Cy: Not for Ann/)).toBeVisible();

    await tie(cy, 'block', ann.account);
    await ann.open(pathTo('chats', id));
    await expect(ann.button('Night Owls, Clan · 3 riders')).toBeVisible();
    await expect(card(ann, 'Stop 25.')).toBeInViewport();
    await expect(card(ann, 'Not for Ann')).toBeHidden();

    await ann.page.mouse.move(200, 400);
    await expect(async () => {
      await ann.page.mouse.wheel(0, -300);
      await expect(card(ann, 'Stop 1.')).toBeInViewport({ timeout: 250 });
    }).toPass({ intervals: [0], timeout: 20_000 });
    await say(ben, id, { text: 'Last stop' });
    await ann.world('wait', 1);
    await expect(card(ann, 'Stop 1.')).toBeInViewport();
    await write(ann, 'Got it');
    await expect(card(ann, 'Got it')).toBeInViewport();
    await expect(card(ann, 'Last stop')).toBeInViewport();

    await ben.call('dropMember', { clanId, riderId: ann.account.uid });
    await expect(ann.heading("You're not in this chat")).toBeVisible();
    await ann.button('Back').click();
    await ann.tab('Chats').click();
    await expect(ann.heading('No chats yet')).toBeVisible();
  });
});
