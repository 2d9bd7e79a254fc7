import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { judgeTrack } from '@/dev/replay/judgeTrack';
import { parseTrack } from '@/dev/replay/trackFile';
import { ROOT } from '@/dev/stack/folders';
import { HOUR_MS } from '@/domain/time';

import { LAST_WEEK, upload } from '../functions/uploads';
import { adminDb } from '../support/backend';
import { expect, storedFor, test, totalKmOf } from './fixtures';

const REAL_TRACK = path.join(ROOT, '../shared/data/tracks/scooter-clean-1km.csv');

test("a real scooter track moves on another rider's map and raises its rider's km", async ({
  newRider,
}) => {
  test.skip(!existsSync(REAL_TRACK), '../shared/data/tracks is absent');
  const track = readFileSync(REAL_TRACK, 'utf8');
  const [ann, ben] = await Promise.all([newRider('Ann'), newRider('Ben')]);
  await ben.shareForFirstTime('Show me here');
  await ben.startRide(12);
  await ann.button('Zoom out').click();
  await expect(ann.marker('Ben')).toBeVisible();

  const replaying = ben.world('replay', track);
  const spots = new Set<string>();
  await expect
    .poll(async () => spots.add(JSON.stringify(await ann.marker('Ben').boundingBox())).size, {
      timeout: 30_000,
    })
    .toBeGreaterThanOrEqual(4);
  await replaying;

  await ben.finishRide();
  await expect(ann.marker('Ben')).toBeHidden();
  await ben.button('Save ride').click();
  await expect.poll(() => totalKmOf(ben)).toBeCloseTo(judgeTrack(parseTrack(track)).distanceKm, 1);
});

test('a tram taken during a pause is neither counted nor drawn', async ({ newRider }) => {
  const ann = await newRider('Ann');
  await ann.startRide(200);
  await ann.ride(0.6);
  await ann.button('Pause').click();
  await expect(ann.text('Paused')).toBeVisible();
  await ann.ride(3);
  await ann.button('Resume').click();
  await expect(ann.text('GPS good')).toBeVisible();
  await ann.ride(0.4);
  await ann.finishRide();
  await ann.button('Save ride').click();

  await expect(ann.figure('Total 1 km')).toBeVisible();
  expect((await storedFor(ann, 'rides'))[0]?.line).toHaveLength(2);
});

test('a ride is offered back an hour after the app was killed', async ({ newRider }) => {
  const ann = await newRider('Ann', { clockOffMs: 1 });
  await ann.startRide(200);
  await ann.ride(1.5, 0, 18);
  await ann.page.goto('about:blank');
  await ann.page.clock.setSystemTime(Date.now() + HOUR_MS);
  await ann.open();

  await expect(ann.text('Your ride was interrupted')).toBeVisible();
  await expect(ann.figure('Distance 1.50 km')).toBeVisible();
  await expect(ann.figure(/^Time 05:\d\d$/)).toBeVisible();
  await ann.finishRide();
  await ann.button('Save ride').click();
  await expect(ann.figure('Total 1.5 km')).toBeVisible();
});

test('the recorder suits gloves, tells the signal, and is a tap away on every tab', async ({
  newRider,
}) => {
  const ann = await newRider('Ann');
  await ann.startRide(100);
  for (const control of ['Pause', 'Hold to finish', 'Minimise the recorder']) {
    expect((await ann.button(control).boundingBox())?.height).toBeGreaterThanOrEqual(64);
  }
  await ann.button('Hold to finish').click({ delay: 300 });

  await ann.world('setGps', 'weak');
  await expect(ann.text('GPS weak')).toBeVisible();
  await ann.world('setGps', 'lost');
  await ann.world('wait', 20);
  await expect(ann.text('No GPS')).toBeVisible();

  await ann.button('Minimise the recorder').click();
  for (const tab of await ann.page.getByRole('tab').all()) {
    await tab.click();
    await ann.button(/^Back to your ride: .* Recording$/).click();
    await ann.button('Minimise the recorder').click();
  }
});

test('a forgotten ride leaves the map and asks, then finishes at its last movement', async ({
  newRider,
}) => {
  const ann = await newRider('Ann');
  await ann.shareForFirstTime('Show me here');
  await ann.startRide(600);
  await ann.ride(1, 0, 18);
  await expect(ann.text('Visible to everyone')).toBeVisible();

  await ann.world('wait', 330);
  await expect(ann.text('Still riding?')).toBeVisible();
  await expect(ann.text('Hidden until you ride on')).toBeVisible();
  expect(await ann.world('alerts')).toMatchObject([{ title: 'Still riding?' }]);
  expect(await storedFor(ann, 'livePositions')).toEqual([]);

  await ann.world('skip', 7200);
  await expect(ann.text('Your ride ended by itself')).toBeVisible();
  await expect(ann.figure(/^Time 03:\d\d$/)).toBeVisible();
});

test('a ride by car is kept, says why it does not count, and can be discarded', async ({
  newRider,
}) => {
  const ann = await newRider('Ann');
  for (const ending of ['discard', 'save']) {
    await ann.startRide(100);
    await ann.ride(2, 0, 100);
    await ann.finishRide();
    await expect(ann.text(/^Part of it was faster than 70 km\/h/)).toBeVisible();
    await ann.button(ending === 'save' ? 'Save ride' : 'Discard').click();
    if (ending === 'discard') await ann.confirm('Discard ride');
  }
  await expect(ann.button(/ride, .*M, Doesn't count$/)).toHaveCount(1);
  expect(await storedFor(ann, 'rides')).toMatchObject([{ flag: 'too_fast' }]);
  expect(await totalKmOf(ann)).toBe(0);
});

test('a ride raises the rank, and deleting it takes km and rank back', async ({ newRider }) => {
  const ann = await newRider('Ann');
  await ann.account.call('submitRide', upload({ seconds: 49 * 200 }));
  await ann.recordAndSave(2);
  await expect(ann.text('New rank: Rider')).toBeVisible();
  await expect(ann.figure('Total 51 km')).toBeVisible();

  await ann.button(/ride, 2\.0 km/).click();
  await ann.button('Delete ride').click();
  await ann.confirm('Delete ride');
  await expect(ann.figure('Total 49 km')).toBeVisible();
  await expect(ann.text('Rookie')).toBeVisible();
  await expect(ann.button(/ride, 2\.0 km/)).toBeHidden();
});

test('a refused ride stays on the phone, and Retry sends it', async ({ newRider }) => {
  const ann = await newRider('Ann');
  const access = adminDb.doc(`access/${ann.account.uid}`);
  await access.update({ status: 'hidden' });
  await ann.recordAndSave(1);
  await expect(ann.text("A ride wasn't uploaded")).toBeVisible();

  await access.update({ status: 'active' });
  await ann.button('Retry').click();
  await expect(ann.figure('Total 1 km')).toBeVisible();
});

test('ride history pages back to the first ride', async ({ newRider }) => {
  const ann = await newRider('Ann');
  for (let ride = 0; ride < 45; ride++) {
    const seconds = ride === 0 ? 1500 : 200;
    await ann.account.call('submitRide', upload({ from: LAST_WEEK + ride * HOUR_MS, seconds }));
  }
  await ann.tab('You').click();
  await ann
    .button(/ride, 1\.0 km/)
    .first()
    .hover();
  await expect(async () => {
    await ann.page.mouse.wheel(0, 1500);
    await expect(ann.button(/ride, 7\.5 km/)).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
});

test('without precise location the map shows the home city, and Start Ride leads to Settings', async ({
  newRider,
}) => {
  const ann = await newRider('Ann');
  const ben = await newRider('Ben', { at: ann.account.rider.homeCity });
  await ben.shareForFirstTime('Show me here');
  await ben.startRide();

  const reasons = [
    ['denied', "Location isn't allowed"],
    ['approximate', 'Precise location is off'],
    ['switched_off', 'Location is switched off'],
  ] as const;
  for (const [access, reason] of reasons) {
    await ann.world('setLocationAccess', access);
    await expect(ann.marker('Ben')).toBeInViewport();
    await expect(ann.ownMarker()).toBeHidden();
    await ann.button('Start Ride').click();
    await expect(ann.text(reason)).toBeVisible();
    await ann.button('Open Settings').click();
  }
  expect(await ann.world('settingsOpened')).toBe(reasons.length);
});
