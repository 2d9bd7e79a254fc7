import type { Locator } from '@playwright/test';

import { metresBetween, travel } from '@/domain/geo/point';
import { decodePath, encodePath } from '@/domain/geo/polyline';
import { isInAnyArea } from '@/domain/privacy/privateArea';
import { HOUR_MS } from '@/domain/time';

import { LAST_WEEK, upload } from '../functions/uploads';
import { adminDb } from '../support/backend';
import { buttonOn, card, fromMenu, loseFirstReply, openPost, postsBy } from './feed';
import { expect, storedFor, test } from './fixtures';
import { befriend } from './passerby';

/** The strokes of the line that is drawn in a place. Each begins with an M. */
const sketchIn = (place: Locator) =>
  place.locator('svg[width="100%"]:visible > path').last().getAttribute('d');

test.describe('posting', { tag: '@feed' }, () => {
  test('a post outlasts kills and no signal, arrives once, and can be edited, shared and deleted', async ({
    newRider,
  }) => {
    const [ann, ben] = await Promise.all([newRider('Ann'), newRider('Ben')]);
    const field = ann.field("What's new?");
    const relaunch = () => ann.open().then(() => ann.tab('Feed').click());

    await ann.tab('Feed').click();
    await ann.button('New post').click();
    await expect(ann.button('Post')).toBeDisabled();
    await field.fill('Coffee ride at nine');
    await ann.choice('My clan').click();
    await expect(ann.button('Post')).toBeDisabled();
    await ann.choice('Friends').click();
    await ann.button('Add a ride or route').click();
    await ann.button('Go to the map').click();
    await expect(ann.button('Start Ride')).toBeVisible();
    await relaunch();
    await ann.button('New post').click();
    await expect(field).toHaveValue('Coffee ride at nine');

    await ann.world('setOffline', true);
    await ann.button('Post').click();
    const post = card(ann, 'Coffee ride');
    await expect(post).toHaveText([/Waiting for a connection/]);
    await relaunch();
    await expect(post).toHaveText([/Waiting for a connection/]);
    const calls = await loseFirstReply(ann, 'publishPost');
    await ann.world('setOffline', false);
    await expect.poll(() => calls.count).toBe(2);
    await expect(post).toHaveText([/Just now · Friends/]);
    expect(await postsBy(ann.account)).toMatchObject([{ audience: 'friends' }]);

    await ann.button('New post').click();
    await expect(field).toHaveValue('');
    await expect(ann.choice('Friends')).toBeChecked();
    await ann.button('Back').click();

    const shared = new Promise<string>((resolve) =>
      ann.page.once('dialog', (sheet) => sheet.dismiss().then(() => resolve(sheet.defaultValue()))),
    );
    await buttonOn(post, 'Share a link').click();
    await ben.page.goto(await shared);
    await expect(ben.heading('Not available')).toBeVisible();

    await fromMenu(ann, post, 'Edit');
    await field.fill('Coffee ride at ten');
    await ann.button('Save').click();
    await expect(post).toHaveText(/Edited.*at ten/);
    await befriend(ann, ben);
    await ben.page.goto(await shared);
    await expect(card(ben, 'Coffee ride at ten')).toBeVisible();

    await fromMenu(ann, post, 'Delete');
    await ann.confirm('Delete');
    await expect(ann.heading('Your feed starts here')).toBeVisible();
    await expect.poll(() => postsBy(ann.account)).toEqual([]);
  });

  test('a friend gets the previewed line, cut again by a later private area, to save and ride', async ({
    newRider,
    town,
  }) => {
    const [ann, ben] = await Promise.all([newRider('Ann'), newRider('Ben')]);
    await befriend(ann, ben);
    await ann.startRide(200);
    await ann.ride(3);
    await ann.finishRide();
    await ann.button('Post').click();
    await expect(ann.text('Visible part only')).toBeVisible();
    const preview = await sketchIn(ann.page.locator('body'));
    const distance = (await ann.figure(/^Distance /).getAttribute('aria-label'))!;
    await ann.field("What's new?").fill('Straight north');
    await ann.button('Post').click();
    await expect(card(ann, 'Straight north')).toContainText('Just now');

    const { id } = (await postsBy(ann.account))[0]!;
    async function lineForBen() {
      const timeline = { kind: 'home', of: ben.account.uid } as const;
      const { rows } = await ben.account.call('readFeed', { timeline, after: null });
      return rows[0]?.track?.line.map(decodePath) ?? [];
    }
    await expect.poll(lineForBen).toHaveLength(1);
    await ben.tab('Feed').click();
    const post = card(ben, 'Straight north');
    await expect(ben.figure(distance)).toBeVisible();
    expect(await sketchIn(post)).toBe(preview);

    const middle = travel(town, 0, 1500);
    const outline = encodePath([45, 135, 225, 315].map((bearing) => travel(middle, bearing, 212)));
    const square = { userId: ann.account.uid, id: 'square', name: 'Work', outline };
    await adminDb.doc(`privateAreas/${ann.account.uid}_square`).set(square);
    await expect.poll(lineForBen).toHaveLength(2);
    for (const place of (await lineForBen()).flat()) {
      expect(isInAnyArea(place, [square])).toBe(false);
      for (const end of [town, travel(town, 0, 3000)])
        expect(metresBetween(place, end)).toBeGreaterThan(200);
    }
    await openPost(ben, id);
    await expect.poll(() => sketchIn(post)).toMatch(/^M[^M]+M[^M]+$/);

    await buttonOn(post, /^Open on the map/).click();
    await ben.button('Save').click();
    await expect(ben.button('Saved')).toBeDisabled();
    await expect.poll(() => storedFor(ben, 'routes')).toMatchObject([{ name: 'Ride by Ann' }]);
    await ben.button('Ride it').click();
    await expect(ben.button('Hold to finish')).toBeVisible();
  });

  test('a ride with nothing to show is not posted, and the eleventh route needs room', async ({
    newRider,
  }) => {
    const ann = await newRider('Ann');
    for (let number = 1; number <= 10; number++) {
      const ride = upload({ from: LAST_WEEK - number * HOUR_MS, seconds: 600 });
      await ann.account.call('submitRide', ride);
      await ann.account.call('saveRoute', {
        from: { kind: 'ride', id: ride.id },
        name: `Loop ${number}`,
      });
    }
    await ann.account.call('submitRide', upload({ seconds: 60 }));
    const shortRide = ann.button(/ride, 0\.3 km/);

    await ann.tab('You').click();
    await shortRide.click();
    await ann.button('Post').click();
    await expect(ann.text(/^Nothing of this line would show/)).toBeVisible();
    await expect(ann.button('Post')).toBeDisabled();
    await ann.button('Remove from post').click();
    await ann.button('Add a ride or route').click();
    await ann.choice('Routes').click();
    await ann.button(/^Loop 10,/).click();
    await ann.button('Post').click();
    await expect(card(ann, 'Loop 10')).toContainText('Just now');

    await ann.tab('You').click();
    await shortRide.click();
    await ann.button('Save as route').click();
    await expect(ann.heading('Voltflock Plus')).toBeVisible();
    await ann.open();
    await ann.tab('You').click();
    await ann.button('Routes').click();
    await ann.button(/^Loop 9,/).click();
    await fromMenu(ann, ann.page.locator('body'), 'Delete');
    await ann.confirm('Delete');
    await expect(ann.button(/^Loop 8,/)).toBeVisible();
    await ann.button('Back').click();
    await shortRide.click();
    await ann.button('Save as route').click();
    await expect(ann.button('Saved')).toBeDisabled();
    const names = async () => (await storedFor(ann, 'routes')).map(({ name }) => name);
    await expect.poll(names).toContainEqual(expect.stringMatching(/ ride$/));
    expect(await names()).toHaveLength(10);
  });
});
