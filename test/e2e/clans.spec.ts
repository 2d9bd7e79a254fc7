import { travel } from '@/domain/geo/point';
import { pathTo } from '@/domain/links';

import { adminDb, uniqueName } from '../support/backend';
import { drop, foundClan, propose } from '../support/groups';
import { card, publish, riderNamed } from './feed';
import { expect, storedFor, test } from './fixtures';
import { befriend, passerby } from './passerby';
import type { Phone } from './Phone';
import { hasTags, taggedPhoto } from './pictures';

async function openClans(phone: Phone) {
  await phone.tab('You').click();
  await phone.button('Clans').click();
}

async function confirmFromMenu(phone: Phone, menu: string, action: string) {
  await phone.button(menu).click();
  await phone.button(action).click();
  await phone.confirm(action);
}

test('acceptance 9: a member of one clan cannot ask to join another', async ({ newRider }) => {
  const [ann, ben, cal] = await Promise.all([
    riderNamed('Ann'),
    riderNamed('Ben'),
    newRider('Cal'),
  ]);
  await foundClan('Clan X', ann, cal.account);
  const other = await foundClan('Clan Y', ben);
  await cal.open(pathTo('clans', other.id));
  await cal.button('Request to join').click();
  await expect(cal.text('Leave your current clan first')).toBeVisible();
  expect(await storedFor(cal, 'clanRequests')).toEqual([]);
});

test('a clan is founded, found, joined, handed over and left', async ({ newRider }) => {
  const [ann, ben, cal] = await Promise.all([newRider('Ann'), newRider('Ben'), riderNamed('Cal')]);
  const word = uniqueName();
  const name = `Búhos ${word}`;

  await openClans(ann);
  await ann.button('Start a clan').click();
  await ann.field('Name').fill(name);
  await ann.field('Tag').fill('owl5');
  await ann.button('Create clan').click();
  await expect(ann.text(/^A tag must be 2–5 letters/)).toBeVisible();
  await ann.field('Tag').fill('owl');
  await ann.button('Clan emblem').click();
  const chooser = ann.page.waitForEvent('filechooser');
  await ann.button('Choose a photo').click();
  await (await chooser).setFiles(taggedPhoto('owl.jpg', { w: 64, h: 64 }));
  await expect(ann.button('Clan emblem').locator('img').first()).toBeAttached();
  await ann.button('Create clan').click();
  await expect(ann.heading(name)).toBeVisible();
  const clan = (await adminDb.collection('clans').where('name', '==', name).get()).docs[0]!;
  const emblem = await ann.page.request.get(clan.get('emblem.url'));
  expect([emblem.ok(), hasTags(await emblem.body())]).toEqual([true, false]);

  await openClans(ben);
  await ben.field('Name or tag').fill(`BUHO ${word}`);
  await ben.button(`${name}, OWL · 1 member`).click();
  await ben.button('Request to join').click();
  await expect(ben.button('Withdraw request')).toBeVisible();
  await propose(cal, clan);
  await ann.button('Manage clan 2 requests').click();
  await ann.button('Decline Cal').click();
  await expect(ann.text('Cal')).toBeHidden();
  await ann.button('Accept Ben').click();
  await expect(ben.button('Clan chat')).toBeVisible();
  await expect(ben.figure('Members 2 of 50')).toBeVisible();

  await publish(ann.account, 'Owls only', { audience: 'clan' });
  await confirmFromMenu(ann, 'Options for Ben', 'Make leader');
  await expect(ben.button('Manage clan')).toBeVisible();
  await ben.button('Back').click();
  await ben.choice('This week').click();
  await expect(ben.button(/ km, .* members?$/).first()).toBeVisible();
  await ben.button('Back').click();
  await ben.tab('Feed').click();
  await expect(card(ben, 'Owls only')).toBeVisible();

  await openClans(ben);
  await ben.button(`${name} Your clan`).click();
  await ben.button('Manage clan').click();
  await confirmFromMenu(ben, 'Options for Ann', 'Remove from clan');
  await expect(ben.button('Options for Ann')).toBeHidden();
  await ben.button('Back').click();
  await confirmFromMenu(ben, 'Clan options', 'Leave clan');
  await expect(ben.button('Start a clan')).toBeVisible();
  expect((await clan.ref.get()).exists).toBe(false);
});

test('an invited rider shares with the clan alone, and with nobody once removed', async ({
  newRider,
  town,
}) => {
  const [ann, ben] = await Promise.all([
    newRider('Ann'),
    newRider('Ben', { at: travel(town, 0, 200) }),
  ]);
  const clan = await foundClan('Larks', ann.account);
  await ann.open(pathTo('riders', ben.account.uid));
  await ann.button('Invite to Larks').click();
  await expect(ann.button('Invited to Larks')).toBeDisabled();
  await ann.button('Back').click();
  await openClans(ben);
  await ben.button("Larks You're invited to join").click();
  await ben.button('Accept').click();
  await expect(ben.button('Clan chat')).toBeVisible();
  await befriend(ann, ben);

  await ben.open();
  await ben.sharingSwitch().click();
  await ben.choice('My clan').click();
  await ben.button('Show me here').click();
  await ben.startRide();
  await expect(ben.text('Visible to your clan')).toBeVisible();
  expect(await storedFor(ben, 'livePositions')).toMatchObject([
    { audience: 'clan', audienceId: clan.id },
  ]);
  await passerby('Stranger', travel(town, 180, 300));
  await ann.button('2 riding near you').click();
  await ann.choice('Clan').click();
  await expect(ann.button(/km\/h/)).toHaveText([/Ben/]);

  await drop(ann.account, clan, ben.account);
  await expect(ben.text("Hidden: you're no longer in that group")).toBeVisible();
  await ann.choice('Everyone').click();
  await expect(ann.button(/km\/h/)).toHaveText([/Stranger/]);
  expect(await storedFor(ben, 'livePositions')).toEqual([]);
});
