import { travel } from '@/domain/geo/point';

import { expect, storedFor, test, totalKmOf } from './fixtures';

test('acceptance 1: "ab" shows a length error, and "rider_01" opens the Map', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.signIn();

  await phone.field('Display name').fill('Ann Lee');
  await phone.field('Handle').fill('ab');
  await phone.button('Continue').click();
  await expect(phone.text('A handle must be 3–20 characters long.')).toBeVisible();

  await phone.fillInProfile('rider_01');
  await phone.button('Agree and create profile').click();
  await phone.allowPermissions();
  await expect(phone.ownMarker()).toBeVisible();
  await expect(phone.sharingSwitch()).not.toBeChecked();

  await phone.tab('You').click();
  await expect(phone.text('@rider_01 · Chicago')).toBeVisible();
});

test('acceptance 2: a rider sharing 2 km away appears within 10 s, and goes when they stop', async ({
  newRider,
  town,
}) => {
  const [ann, ben] = await Promise.all([
    newRider('Ann'),
    newRider('Ben', { at: travel(town, 0, 2000) }),
  ]);
  for (let step = 0; step < 3; step++) await ann.button('Zoom out').click();

  await ben.shareForFirstTime('Show me here');
  await expect(ben.text("You'll appear when you start a ride")).toBeVisible();
  expect(await storedFor(ben, 'livePositions')).toEqual([]);

  await ben.button('Start Ride').click();
  await expect(ann.marker('Ben')).toBeInViewport({ timeout: 10_000 });
  await expect(ben.text('Visible to everyone')).toBeVisible();

  await ben.sharingSwitch().click();
  await expect(ann.marker('Ben')).toBeHidden();
  await expect(ann.text('No other riders nearby')).toBeVisible();
  await expect(ben.text('Nobody can see where you are')).toBeVisible();
  expect(await storedFor(ben, 'livePositions')).toEqual([]);
});

test('acceptance 3: a ride of 3.4 km shows as 3.4 km and raises totalKm by 3.4', async ({
  newRider,
}) => {
  const ann = await newRider('Ann');
  await ann.startRide(200);
  await ann.ride(3.4);
  await ann.finishRide();

  await expect(ann.heading('Ride Summary')).toBeVisible();
  await expect(ann.figure('Distance 3.4 km')).toBeVisible();
  await ann.button('Save ride').click();
  await expect(ann.figure('Total 3.4 km')).toBeVisible();
  expect(await totalKmOf(ann)).toBeCloseTo(3.4, 2);
});

test('acceptance 4: a ride of 0.1 km is "Too short" and is not saved', async ({ newRider }) => {
  const ann = await newRider('Ann');
  await ann.startRide(20);
  await ann.ride(0.1);
  await expect(ann.figure('Distance 0.10 km')).toBeVisible();
  await ann.finishRide();

  await expect(ann.heading('Too short')).toBeVisible();
  await ann.button('Done').click();
  await ann.tab('You').click();
  await expect(ann.heading('No rides yet')).toBeVisible();
  expect(await storedFor(ann, 'rides')).toEqual([]);
  expect(await totalKmOf(ann)).toBe(0);
});

test('acceptance 11: a ride finished in airplane mode is kept, and uploads afterwards', async ({
  newRider,
}) => {
  const ann = await newRider('Ann');
  await ann.startRide(100);
  await ann.ride(0.5);
  await ann.page.context().setOffline(true);
  await expect(ann.text('Offline')).toBeVisible();
  await ann.ride(0.7);
  await ann.finishRide();
  await ann.button('Save ride').click();

  await expect(ann.button(/ride, 1\.2 km.*Waiting to upload/)).toBeVisible();
  expect(await storedFor(ann, 'rides')).toEqual([]);

  await ann.page.context().setOffline(false);
  await expect(ann.figure('Total 1.2 km')).toBeVisible();
  await expect(ann.text('Waiting to upload')).toBeHidden();
  await expect(ann.button(/ride, 1\.2 km/)).toHaveCount(1);
  expect(await storedFor(ann, 'rides')).toHaveLength(1);
});
