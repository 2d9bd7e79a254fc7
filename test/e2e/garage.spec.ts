import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { readFile } from 'node:fs/promises';

import { ANSWERS } from '@/dev/billing/standInStore';
import { decodePath } from '@/domain/geo/polyline';
import { pathTo } from '@/domain/links';
import { PERKS } from '@/domain/rider/perks';
import type { Route } from '@/domain/routes/route';

import { rideOf, save } from '../functions/posting';
import { START } from '../functions/uploads';
import { adminDb, type TestRider, uniqueName } from '../support/backend';
import { card, follow, fromMenu, riderNamed } from './feed';
import { expect, storedFor, test } from './fixtures';
import type { Phone } from './Phone';
import { hasTags, taggedPhoto } from './pictures';

async function publicRoute(name: string): Promise<Route> {
  const author = await riderNamed('Ben Ortiz');
  const { id } = await save(author, await rideOf(author));
  return (await author.call('changeRoute', { id, name, visibility: 'public' })).route;
}

async function fillRoutes({ uid: userId }: TestRider, like: Route): Promise<void> {
  const batch = adminDb.batch();
  for (let createdAt = 0; createdAt < PERKS.free.mostRoutes; createdAt++) {
    const own = {
      id: `old-${createdAt}`,
      userId,
      name: 'Old',
      visibility: 'private',
      sharedId: null,
    };
    batch.set(adminDb.doc(`routes/${userId}_${own.id}`), { ...like, ...own, createdAt });
  }
  await batch.commit();
}

async function pickPhoto(phone: Phone, button: string | RegExp) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button(button).click();
  await (await chooser).setFiles(taggedPhoto('tagged.jpg', { w: 128, h: 64 }));
}

const holdsLocation = async (url: string) =>
  hasTags(Buffer.from(await (await fetch(url)).arrayBuffer()));

test('acceptance 5: a rider with 245 km rides 6 km, becomes a Cruiser and is told so', async ({
  newRider,
}) => {
  const ann = await newRider('Ann Lee');
  await adminDb.doc(`users/${ann.account.uid}`).update({ totalKm: 245, rankLevel: 1 });
  await ann.tab('You').click();
  await expect(ann.text('5 km to Cruiser')).toBeVisible();

  await test.step('she parks a scooter first, which takes a connection', async () => {
    await ann.button('Garage').click();
    await ann.button('Add a scooter').click();
    await pickPhoto(ann, 'Add photos');
    await ann.field('Make').fill('Segway');
    await ann.field('Model').fill('Max G2');
    await ann.field('Year (optional)').fill('24');
    await ann.field('Starting odometer (km)').fill('1,200');
    await ann.field('Mods').fill('Mirror\nBrighter headlight');
    await ann.button('Save').click();
    await expect(ann.text(/^Enter a year from 1990/)).toBeVisible();
    await ann.field('Year (optional)').fill('2024');
    await ann.world('setOffline', true);
    await ann.button('Save').click();
    await expect(ann.text(/^Can't reach Voltflock/)).toBeVisible();
    await ann.world('setOffline', false);
    await ann.button('Retry').click();
    await expect(ann.figure('Odometer 1,200 km')).toBeVisible();
    const [scooter] = await storedFor(ann, 'scooters');
    expect(await holdsLocation(scooter!.photos[0].url)).toBe(false);
    await ann.button('Back').click();
  });

  await ann.tab('Map').click();
  await ann.startRide(400);
  await ann.ride(6);
  await ann.finishRide();
  await ann.button('On your Segway Max G2').click();
  await expect(ann.choice('Segway Max G2 1,200 km')).toBeChecked();
  await ann.closeSheet();
  await ann.button('Save ride').click();
  await expect(ann.text('New rank: Cruiser')).toBeVisible();
  await expect(ann.text('Cruiser')).toBeVisible();

  await test.step('her badges, odometer and place follow', async () => {
    await ann.button('Badges, 2 of 5').click();
    await expect(ann.text('Ride 100 km in all')).toBeVisible();
    await ann.closeSheet();
    await ann.button('Garage').click();
    await expect(ann.figure('Odometer 1,206 km')).toBeVisible();
    await ann.button('Add a scooter').click();
    await expect(ann.text('Your free garage is full.')).toBeVisible();
    await ann.button('Close').click();
    await ann.button('Back').click();
    await ann.button('Ranking').click();
    await ann.choice('All time').click();
    await expect(ann.figure('Your place')).toHaveText(/^\d+ALYou251 km$/);
    await ann.button('Back').click();
  });

  await test.step('the ride exports whole', async () => {
    await ann.button(/ride, 6\.0 km/).click();
    const download = ann.page.waitForEvent('download');
    await ann.button('Export GPX').click();
    const text = await readFile(await (await download).path(), 'utf8');
    const [ride] = await storedFor(ann, 'rides');
    const coordinates = decodePath(ride!.line[0]).map(({ lat, lng }) => [lng, lat]);
    const { features } = gpx(new DOMParser().parseFromString(text, 'text/xml'));
    expect(features).toMatchObject([{ geometry: { coordinates } }]);
  });
});

test('acceptance 8: Save on an eleventh route opens the paywall', async ({ newRider }) => {
  const name = `Lakefront ${uniqueName()}`;
  const [ann, route] = await Promise.all([newRider('Ann Lee', { at: START }), publicRoute(name)]);
  await fillRoutes(ann.account, route);
  await ann.open();
  await ann.tab('You').click();
  await ann.button('Routes').click();
  await expect(ann.button(/^Old,/).first()).toBeVisible();
  await ann.choice('Nearby').click();
  await ann.button(new RegExp(`^${name}`)).click();
  await ann.button('Save').click();
  await expect(ann.heading('Voltflock Plus')).toBeVisible();
  await ann.choice('$24.99 per year').click();
  await expect(ann.text(/^Renews at \$24\.99 each year/)).toBeVisible();

  await test.step('only a paid purchase changes anything', async () => {
    await ann.button('Restore purchase').click();
    await expect(ann.text(/^The store has no subscription/)).toBeVisible();
    for (const answer of ['Cancel', ANSWERS.refuse]) {
      await ann.button('Subscribe').click();
      await ann.button(answer).click();
    }
    await expect(ann.text(/^The store refused the payment/)).toBeVisible();
    const from = { kind: 'sharedRoute', id: route.sharedId! } as const;
    await expect(save(ann.account, from)).rejects.toThrow('route_limit');

    await ann.button('Subscribe').click();
    await ann.button(ANSWERS.pay).click();
    await expect(ann.text('You have Plus')).toBeVisible();
    await ann.button('Close').click();
    await ann.button('Save').click();
    await expect.poll(() => storedFor(ann, 'routes')).toHaveLength(11);
    await ann.button('Back').click();
    await ann.button('Back').click();
    await expect(ann.text('Plus')).toBeVisible();
  });
});

test("the server's refusal opens the paywall too, and a lapse leaves the extras read-only", async ({
  newRider,
}) => {
  const [ann, route] = await Promise.all([newRider('Ann Lee'), publicRoute('Eleventh')]);
  await ann.open(pathTo('routes', route.sharedId!));
  await expect(ann.text('Ben Ortiz')).toBeVisible();
  await ann.world('setOffline', true);
  await ann.button('Save').click();
  await fillRoutes(ann.account, route);
  await ann.world('setOffline', false);
  await ann.button('Subscribe').click();
  await ann.button(ANSWERS.pay).click();
  await expect.poll(() => storedFor(ann, 'routes')).toHaveLength(11);

  for (const model of ['First', 'Second']) {
    const details = { make: 'NIU', model, year: null, photos: [], mods: [], startKm: 0 };
    await ann.account.call('saveScooter', { id: model, ...details });
  }
  await ann.button('Manage subscription').click();
  await ann.button(ANSWERS.end).click();
  await expect(ann.button('Subscribe')).toBeVisible();

  await ann.open();
  await ann.tab('You').click();
  await ann.button('Garage').click();
  await expect(card(ann, 'over the free limit')).toHaveText([/^NIU Second/]);
  await fromMenu(ann, card(ann, 'NIU First'), 'Delete');
  await ann.confirm('Delete');
  await expect(card(ann, 'over the free limit')).toBeHidden();
  await ann.button('Back').click();
  await ann.button('Routes').click();
  await ann.button(/^Eleventh,/).click();
  await expect(ann.text(/^This is over the free limit/)).toBeVisible();
});

test('a route on the Map is renamed and made public, exactly as previewed', async ({
  newRider,
}) => {
  const ann = await newRider('Ann Lee', { at: { ...START, lat: START.lat + 0.012 } });
  await save(ann.account, await rideOf(ann.account, 2));
  await ann.open();
  await ann.marker('Route: Lakefront').click();
  const screen = ann.page.locator('body');
  await fromMenu(ann, screen, 'Share link');
  await ann.field('Name').fill('Up State Street');
  await expect(ann.text('Visible part only')).toBeVisible();
  const previewed = await ann.figure(/^Distance/).getAttribute('aria-label');

  const links: string[] = [];
  ann.page.on('dialog', (sheet) => sheet.dismiss().then(() => links.push(sheet.defaultValue())));
  await ann.button('Make public').click();
  await expect(ann.heading('Up State Street')).toBeVisible();
  const [shared] = await storedFor(ann, 'sharedRoutes');
  expect(Math.abs(Number(previewed?.split(' ')[1]) - shared!.track.distanceKm)).toBeLessThan(0.006);
  await expect.poll(() => links).toEqual([expect.stringContaining(pathTo('routes', shared!.id))]);

  await fromMenu(ann, screen, 'Make private');
  await expect(ann.text('Private')).toBeVisible();
  await ann.open(pathTo('routes', shared!.id));
  await expect(ann.heading('Not available')).toBeVisible();
});

test("a profile is edited offline, and a follower's shows their bio and garage", async ({
  newRider,
}) => {
  const [ann, ben] = await Promise.all([newRider('Ann Lee'), riderNamed('Ben Ortiz')]);
  const scooter = { id: 'one', make: 'Kaabo', model: 'Mantis 8', year: 2023, startKm: 3120 };
  await ben.call('saveScooter', { ...scooter, photos: [], mods: ['Walnut deck'] });
  await ben.call('updateProfile', { bio: 'I fix scooters.' });
  await follow(ben, ann.account);

  await ann.tab('You').click();
  await ann.button('Edit profile').click();
  await ann.world('setOffline', true);
  await ann.field('Display name').fill('Ann Ribeiro');
  await ann.field('Bio').fill('Hills, mostly.');
  await ann.button('Profile photo').click();
  await pickPhoto(ann, 'Choose a photo');
  await expect(ann.button('Profile photo')).toBeEnabled();
  await ann.button('Chicago').click();
  await ann.field('Home city').fill('lisbon');
  await ann.button(/^Lisbon .*Portugal$/).click();
  await ann.button('Save').click();
  await expect(ann.text(/ · Lisbon$/)).toBeVisible();
  await ann.world('setOffline', false);
  const profile = async () => (await adminDb.doc(`users/${ann.account.uid}`).get()).data()!;
  await expect.poll(profile).toMatchObject({
    displayName: 'Ann Ribeiro',
    bio: 'Hills, mostly.',
    homeCity: { name: 'Lisbon' },
  });
  expect(await holdsLocation((await profile()).avatar.url)).toBe(false);

  await ann.button('1 follower').click();
  await ann.button(/^Ben Ortiz,/).click();
  await expect(ann.text('I fix scooters.')).toBeVisible();
  await ann.button('Follow back').click();
  await ann.button('Kaabo Mantis 8 3,120 km').click();
  await expect(card(ann, 'Walnut deck')).toBeVisible();
  await expect(ann.button('Add a scooter')).toBeHidden();
  await ann.button('Back').click();
  await ann.button('Back').click();
  await ann.choice('Following').click();
  await expect(ann.button(/^Ben Ortiz, Friends,/)).toBeVisible();
});

test('a public route that is deleted and saved again offline ends up private', async ({
  newRider,
}) => {
  const ann = await newRider('Ann');
  const { id } = await save(ann.account, await rideOf(ann.account));
  const change = { id, name: 'My way home', visibility: 'public' } as const;
  const { route } = await ann.account.call('changeRoute', change);
  await ann.open();
  await ann.tab('You').click();
  await expect(ann.button(/ride, 5\.0 km/)).toBeVisible();
  await ann.button('Routes').click();
  await ann.button(/^My way home/).click();
  await ann.world('setOffline', true);
  await fromMenu(ann, ann.page.locator('body'), 'Delete');
  await ann.confirm('Delete');
  await expect(ann.text('My way home')).toBeHidden();
  await ann.button('Back').click();
  await ann.button(/ride, 5\.0 km/).click();
  await ann.button('Save as route').click();

  await ann.world('setOffline', false);
  const stored = async (path: string) => (await adminDb.doc(path).get()).data();
  await expect
    .poll(() => stored(`routes/${ann.account.uid}_${id}`))
    .toMatchObject({ visibility: 'private' });
  expect(await stored(`sharedRoutes/${route.sharedId}`)).toBeUndefined();
});
