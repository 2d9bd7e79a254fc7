import type { Locator } from '@playwright/test';

import { travel } from '@/domain/geo/point';
import { NO_TIES } from '@/domain/social/ties';

import { adminDb } from '../support/backend';
import { expect, test } from './fixtures';
import { befriend, passerby } from './passerby';

async function middleOf(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

const MIDDLE = { x: 195, y: 422 };

test.describe('seeing', { tag: '@live' }, () => {
  test('an empty city offers a ride, an invitation and a search', async ({ newRider }) => {
    const [ann, ben] = await Promise.all([newRider('Ann'), newRider('Ben')]);
    await expect(ann.text('No other riders nearby')).toBeVisible();
    await expect(ann.button('Start Ride')).toBeInViewport();

    await test.step('on a small phone, the sheet covers no control', async () => {
      // What the system's bars leave of 568 points.
      await ann.page.setViewportSize({ width: 320, height: 500 });
      await ann.button('Zoom out').click();
    });

    let invitation = '';
    ann.page.on('dialog', (shareSheet) => {
      invitation = shareSheet.defaultValue();
      return shareSheet.accept();
    });
    await ann.button('Invite a friend').click();
    await expect.poll(() => invitation).toContain('Ride with me');
    await ben.page.goto(invitation.split(' ').at(-1)!);
    await ben.button('Follow').click();
    await expect(ben.button('Following')).toBeVisible();

    await ann.button('Find riders').click();
    await ann.field('Handle').fill(` @${ben.account.rider.handle.slice(0, 9).toUpperCase()}`);
    await ann.button(/^Ben @/).click();
    await ann.button('Follow back').click();
    await expect(ann.button('Friends')).toBeVisible();
    await expect(ben.button('Friends')).toBeVisible();
  });

  test('the sheet lists riders within 10 km by distance, filtered to friends or clan', async ({
    newRider,
    town,
  }) => {
    const ann = await newRider('Ann');
    const [, friend, clanmate] = await Promise.all([
      passerby('Near', travel(town, 0, 300)),
      passerby('Fay', travel(town, 180, 420)),
      passerby('Cal', travel(town, 90, 9700)),
      passerby('Beyond', travel(town, 270, 10_300)),
      passerby('Shy', travel(town, 45, 200), { audience: 'friends' }),
    ]);
    await adminDb
      .doc(`ties/${ann.account.uid}`)
      .set({ ...NO_TIES, clanmates: [clanmate.account.uid] });
    await befriend(ann, friend);
    await expect(ann.marker('Fay, friend')).toBeInViewport();

    await ann.button('3 riding near you').click();
    const rows = ann.button(/km\/h/);
    await expect(rows).toHaveText([/Near.*[23]\d0 m/, /Fay.*Friend/, /Cal.*9\.7 km/]);
    await ann.choice('Friends').click();
    await expect(rows).toHaveText([/Fay/]);
    await ann.choice('Clan').click();
    await expect(rows).toHaveText([/Cal/]);

    await rows.click();
    await expect(ann.text('9.7 km away · 18 km/h')).toBeVisible();
    await expect(ann.marker('Cal')).toBeInViewport();
    await ann.button('Keep in view').click();
    await clanmate.appearAt(travel(town, 0, 4000));
    await expect.poll(async () => (await middleOf(ann.marker('Cal'))).y).toBeLessThan(300);
    await expect(ann.marker('Cal')).toBeInViewport();
    await expect(ann.ownMarker()).toBeInViewport();
  });

  test('an avatar glides to its new place', async ({ newRider, town }) => {
    const ann = await newRider('Ann', { animated: true });
    const ben = await passerby('Ben', travel(town, 0, 200));
    await expect(ann.marker('Ben')).toBeVisible();
    const from = (await middleOf(ann.marker('Ben'))).y;

    await ben.appearAt(travel(town, 0, 400));
    const heights = new Set<number>();
    await expect
      .poll(async () => heights.add((await middleOf(ann.marker('Ben'))).y).size, {
        intervals: [100],
      })
      .toBeGreaterThan(4);
    expect([...heights]).toEqual([...heights].sort((a, b) => b - a));
    expect(Math.max(...heights)).toBeLessThanOrEqual(from);
  });

  test('a crowd opens on a tap, and those on one spot are listed', async ({ newRider, town }) => {
    const ann = await newRider('Ann');
    const [corner, upTheRoad] = [travel(town, 0, 600), travel(town, 0, 750)];
    await Promise.all([passerby('Bo', corner), passerby('Cy', corner), passerby('Di', upTheRoad)]);
    await ann.button('Zoom out').click();
    await ann.button('Zoom out').click();

    await ann.marker('3 riders here').click();
    await expect(ann.marker('Di')).toBeInViewport();
    await ann.marker('2 riders here').click();
    await ann.button(/^Cy/).click();
    await expect(ann.button('Keep in view')).toBeVisible();
  });

  test('a silent rider is dimmed with their age at 45 s, and gone at 121 s', async ({
    newRider,
    town,
  }) => {
    const ann = await newRider('Ann', { clockOffMs: 1 });
    for (let step = 0; step < 3; step++) await ann.button('Zoom out').click();
    await passerby('Ben', travel(town, 0, 2000));
    await expect(ann.marker('Ben')).toBeVisible();

    await ann.page.clock.fastForward('00:45');
    await expect(ann.marker(/^Ben, Last seen [45]\d s ago$/)).toBeVisible();
    await ann.page.clock.fastForward('01:16');
    await expect(ann.text('No other riders nearby')).toBeVisible();
    await expect(ann.marker(/^Ben/)).toBeHidden();
  });

  test('the camera follows, north up or heading up, until the rider pans', async ({
    newRider,
    town,
  }) => {
    const ann = await newRider('Ann');
    await passerby('East', travel(town, 90, 450));
    await ann.world('setSpeed', 20);
    await ann.ride(0.2, 90);
    await expect.poll(() => middleOf(ann.ownMarker())).toEqual(MIDDLE);
    expect((await middleOf(ann.marker('East'))).x).toBeGreaterThan(MIDDLE.x + 50);

    await ann.button('Centred on you, north up').click();
    await expect
      .poll(async () => (await middleOf(ann.marker('East'))).y)
      .toBeLessThan(MIDDLE.y - 50);

    await ann.page.mouse.move(80, 450);
    await ann.page.mouse.down();
    await ann.page.mouse.move(180, 450, { steps: 5 });
    await ann.page.mouse.up();
    await ann.ride(0.05, 90);
    expect((await middleOf(ann.ownMarker())).x).toBeGreaterThan(MIDDLE.x + 50);
    await ann.button('Locate me').click();
    await expect.poll(() => middleOf(ann.ownMarker())).toEqual(MIDDLE);
  });

  test('the layers menu darkens the map and names riders, and is remembered', async ({
    newRider,
    town,
  }) => {
    const ann = await newRider('Ann');
    await passerby('Benedict', travel(town, 0, 200));
    const map = ann.page.getByRole('region', { name: 'Live map' });
    const light = await map.evaluate((element) => getComputedStyle(element).backgroundColor);

    await ann.button('Map layers').click();
    await ann.choice('Dark').click();
    await ann.toggle('Names').click();
    await ann.open();
    await expect(ann.marker('Benedict')).toContainText('Benedict');
    await expect(map).not.toHaveCSS('background-color', light);
  });

  test('riders show while recording, and come back after an outage', async ({ newRider, town }) => {
    const ann = await newRider('Ann');
    await ann.world('setOffline', true);
    await expect(ann.text("Can't see riders right now")).toBeVisible();
    await passerby('Ben', travel(town, 90, 120));
    await ann.startRide();
    await ann.world('setOffline', false);
    await expect(ann.marker('Ben')).toBeInViewport();
  });

  test('listeners stop when the map is off screen', async ({ newRider, town }) => {
    const ann = await newRider('Ann');
    await passerby('Ben', travel(town, 0, 200));
    const listening = new Set<number>();
    ann.page.on('request', (request) => {
      for (const [field, value] of new URLSearchParams(request.postData() ?? '')) {
        if (!field.endsWith('___data__')) continue;
        const { addTarget, removeTarget } = JSON.parse(value);
        if (/beacons|livePositions/.test(value)) listening.add(addTarget.targetId);
        listening.delete(removeTarget);
      }
    });
    await ann.open();
    await expect(ann.marker('Ben')).toBeVisible();
    expect(listening.size).toBeGreaterThan(1);

    await ann.tab('You').click();
    await expect.poll(() => listening.size).toBe(0);
    await passerby('Cy', travel(town, 180, 200));
    await ann.tab('Map').click();
    await expect(ann.marker('Cy')).toBeVisible();
  });
});
