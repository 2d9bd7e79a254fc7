import { travel } from '@/domain/geo/point';
import { encodePath } from '@/domain/geo/polyline';
import { pathTo } from '@/domain/links';
import { cornersOf } from '@/domain/privacy/circle';
import { DAY_MS } from '@/domain/time';

import { adminDb } from '../support/backend';
import { organise, planAt } from '../support/groups';
import { loseFirstReply, riderNamed } from './feed';
import { expect, test } from './fixtures';
import type { Phone } from './Phone';

async function setZone({ page }: Phone, timezoneId: string) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setTimezoneOverride', { timezoneId });
}

test('acceptance 7: a third rider finds a meetup for two full', async ({ newRider, town }) => {
  const [ann, ben, cal] = await Promise.all([
    riderNamed('Ann'),
    riderNamed('Ben'),
    newRider('Cal'),
  ]);
  const { id } = await organise(ann, planAt(town, { capacity: 2 }), ben);
  await cal.open(pathTo('meetups', id));
  await expect(cal.button('Full')).toBeDisabled();
  await expect(cal.button('Join')).toBeHidden();

  await ben.call('leaveMeetup', { id });
  await cal.button('Join').click();
  await cal.button('Leave').click();
  await cal.confirm('Leave');
  await expect(cal.heading('1 of 2 going')).toBeVisible();
});

test('a meetup is planned, found in another time zone, joined, changed and cancelled', async ({
  newRider,
  town,
}) => {
  const [ann, cal] = await Promise.all([newRider('Ann'), riderNamed('Cal')]);
  const userId = ann.account.uid;
  const [day] = new Date(Date.now() + 7 * DAY_MS).toISOString().split('T');
  const line = [encodePath([town, travel(town, 0, 1500), travel(town, 40, 3000)])];
  await adminDb.doc(`routes/${userId}_river`).set({
    id: 'river',
    userId,
    authorId: userId,
    name: 'River path',
    city: '',
    visibility: 'private',
    shareable: true,
    createdAt: 1,
    track: { line, distanceKm: 3.6, durationS: 700, cutFor: null },
  });
  await setZone(ann, 'America/Bogota');
  await ann.open();

  await ann.tab('You').click();
  await ann.button('Meetups').click();
  await expect(ann.heading('No meetups nearby')).toBeVisible();
  await ann.button('Plan a meetup').click();
  await ann.field('Capacity').fill('1');
  await ann.page.getByLabel('Starts').fill('2020-06-01T18:30');
  await ann.button('Create meetup').click();
  await expect(ann.page.getByRole('alert')).toHaveText([
    /Fill this in/,
    /coming year/,
    /Tap the map/,
    /from 2 to 200/,
  ]);

  await ann.field('Title').fill('Sunset ride');
  await ann.page.getByLabel('Starts').fill(`${day}T18:30`);
  await ann.page.getByRole('region', { name: 'Map of the meeting point' }).click();
  await ann.button('Add a route').click();
  await ann.button(/^River path/).click();
  await expect(ann.heading('The route, as others will see it')).toBeVisible();
  await ann.field('Capacity').fill('8');
  await ann.field('Description (optional)').fill('Easy pace. Bring lights.');
  await loseFirstReply(ann, 'saveMeetup');
  await ann.button('Create meetup').click();
  await ann.button('Retry').click();
  await expect(ann.heading('1 of 8 going')).toBeVisible();
  const { docs } = await adminDb.collection('meetups').where('organiserId', '==', userId).get();
  expect(docs.map((found) => found.get('startsAt'))).toEqual([Date.parse(`${day}T23:30Z`)]);
  const { id, place } = docs[0]!.data();

  const ben = await newRider('Ben', { at: travel(place, 90, 250) });
  await setZone(ben, 'Asia/Kolkata');
  await ben.marker(/^Meetup: Sunset ride/).click();
  await expect(ben.text(/ 5:00\sAM GMT\+5:30$/)).toBeVisible();
  await expect(ben.button(/^River path/)).toBeVisible();
  await expect(ben.button('Group chat')).toBeHidden();
  await ben.button('Join').click();
  await expect(ben.button('Group chat')).toBeVisible();

  await cal.call('joinMeetup', { id });
  await ann.button('Options for Cal').click();
  await ann.button('Remove from meetup').click();
  await ann.confirm('Remove from meetup');
  await expect(ben.heading('2 of 8 going')).toBeVisible();

  await ben.button('Back').click();
  await ann.button('Edit meetup').click();
  await ann.page.getByLabel('Starts').fill(`${day}T17:00`);
  await ann.button('Save').click();
  await expect(ben.text('A meetup has a new time or place')).toBeVisible();
  await ben.tab('You').click();
  await ben.button('Meetups').click();
  await ben.choice('Going').click();
  await ben.button(/^Sunset ride, .*3:30\sAM/).click();

  await ann.button('Meetup options').click();
  await ann.button('Cancel meetup').click();
  await ann.confirm('Cancel meetup');
  await expect(ben.text('Cancelled')).toBeVisible();
  await expect(ben.button('Leave')).toBeHidden();
});

test('a meeting point in a private area is refused, also one from another phone', async ({
  newRider,
  town,
}) => {
  const ann = await newRider('Ann');
  const userId = ann.account.uid;
  await ann.tab('You').click();
  await ann.button('Meetups').click();
  await ann.button('Plan a meetup').click();
  await ann.field('Title').fill('At my door');
  await ann.page.getByRole('region', { name: 'Map of the meeting point' }).click();

  const outline = encodePath(cornersOf({ centre: town, radiusM: 1000 }));
  await adminDb
    .doc(`privateAreas/${userId}_home`)
    .set({ userId, id: 'home', name: 'Home', outline });
  await ann.button('Create meetup').click();
  await expect(ann.text(/^This spot is inside one of your private areas/)).toBeVisible();
  await expect(ann.field('Title')).toHaveValue('At my door');
});

test('an attendee who has blocked the rider is not listed, though the phone knows their name', async ({
  newRider,
  town,
}) => {
  const [ann, ben, cal] = await Promise.all([
    riderNamed('Ann'),
    riderNamed('Benedict'),
    newRider('Cal'),
  ]);
  const { id } = await organise(ann, planAt(town), ben, cal.account);
  await cal.open(pathTo('meetups', id));
  await expect(cal.text('Benedict')).toBeVisible();
  await expect
    .poll(() => cal.page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Benedict');

  await ben.call('changeTie', { riderId: cal.account.uid, change: 'block' });
  await cal.open(pathTo('meetups', id));
  await expect(cal.text('Organiser')).toBeVisible();
  await expect(cal.text('Benedict')).toBeHidden();
});
