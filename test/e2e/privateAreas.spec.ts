import { travel } from '@/domain/geo/point';
import { decodePath, encodePath } from '@/domain/geo/polyline';
import { fromGrid, type GridPoint } from '@/domain/live/grid';
import { isInAnyArea, type PrivateArea } from '@/domain/privacy/privateArea';

import { adminDb } from '../support/backend';
import { expect, type Rider, storedFor, test } from './fixtures';

const areasOf = async (rider: Rider) => (await storedFor(rider, 'privateAreas')) as PrivateArea[];

/** Returns the way to stop, which gives every position that the server held meanwhile. */
function recordPositionsOf({ account }: Rider) {
  const written: GridPoint[] = [];
  const stop = adminDb
    .collection('livePositions')
    .where('userId', '==', account.uid)
    .onSnapshot(({ docs }) =>
      written.push(...docs.map((position) => position.data() as GridPoint)),
    );
  return () => {
    stop();
    return written.map(fromGrid);
  };
}

async function tapMap({ page }: Rider, ...spots: [number, number][]) {
  const map = page.getByRole('region', { name: 'Map of the private area' }).locator('canvas');
  for (const [x, y] of spots) await map.click({ position: { x, y } });
}

test.describe('private areas', { tag: '@live' }, () => {
  test('a rider who parks in their square vanishes on entry, and nothing inside is written', async ({
    newRider,
    town,
  }) => {
    const [ann, ben] = await Promise.all([newRider('Ann'), newRider('Ben')]);
    const middle = travel(town, 0, 400);
    const outline = encodePath([45, 135, 225, 315].map((bearing) => travel(middle, bearing, 212)));
    const square = { userId: ben.account.uid, id: 'square', name: 'Home', outline };
    await adminDb.doc(`privateAreas/${ben.account.uid}_square`).set(square);
    const positions = recordPositionsOf(ben);

    await ben.shareForFirstTime('Show me here');
    await ben.startRide(8);
    await expect(ann.marker('Ben')).toBeVisible();
    await ben.ride(0.26);
    await expect(ann.marker(/^Ben/)).toBeHidden();
    await ben.world('setSpeed', 30);
    await ben.ride(0.14);
    await ben.world('wait', 180);

    await expect(ben.text('Hidden in a private area')).toBeVisible();
    const written = positions();
    expect(written.length).toBeGreaterThan(0);
    expect(written.filter((place) => isInAnyArea(place, [square]))).toEqual([]);
  });

  test('"Hide me around here" shows the rider only once they have left home behind', async ({
    newRider,
    town,
  }) => {
    const ben = await newRider('Ben');
    const positions = recordPositionsOf(ben);
    await ben.shareForFirstTime('Hide me around here');
    await ben.startRide(60);
    await ben.ride(0.29);
    await expect(ben.text('Hidden in a private area')).toBeVisible();
    await ben.ride(0.7);
    await expect(ben.text('Visible to everyone')).toBeVisible();

    const areas = await areasOf(ben);
    expect(isInAnyArea(town, areas)).toBe(true);
    expect(positions().filter((place) => isInAnyArea(place, areas))).toEqual([]);
  });

  test('a second ride from the same start asks again, and a home can be picked on the map', async ({
    newRider,
    town,
  }) => {
    const ben = await newRider('Ben');
    await ben.shareForFirstTime('Show me here');
    await ben.startRide();
    await expect(ben.text('Visible to everyone')).toBeVisible();
    await ben.finishRide();
    await ben.button('Done').click();

    await ben.button('Start Ride').click();
    await expect(ben.heading('Is this home?')).toBeVisible();
    expect(await storedFor(ben, 'livePositions')).toEqual([]);
    await ben.button('Pick my home on the map').click();
    await expect(ben.button('Save area')).toBeDisabled();
    await ben.ownMarker().click();
    await ben.button('Save area').click();

    await expect(ben.text('Hidden in a private area')).toBeVisible();
    await expect.poll(async () => isInAnyArea(town, await areasOf(ben))).toBe(true);
  });

  test('an area is drawn, named, edited and deleted', async ({ newRider, town }) => {
    const ann = await newRider('Ann');
    await ann.tab('You').click();
    await ann.button('Settings').click();
    await ann.button('Private areas').click();
    await ann.button('Add a private area').click();
    await ann.choice('Draw').click();
    await expect(ann.ownMarker()).toBeVisible();
    await tapMap(ann, [100, 180], [290, 420], [290, 180], [100, 420]);
    await expect(ann.text(/^The edges cross/)).toBeVisible();
    await expect(ann.button('Save area')).toBeDisabled();
    await ann.button('Remove corner 3').click();
    await ann.field('Name').fill(' Work ');
    await ann.button('Save area').click();

    await ann.button('Work').click();
    await ann.choice('Circle').click();
    await ann.choice('1 km').click();
    await ann.ownMarker().click();
    await ann.field('Name').fill('Office');
    await ann.button('Save area').click();
    await expect.poll(() => areasOf(ann)).toMatchObject([{ name: 'Office' }]);
    const areas = await areasOf(ann);
    expect(decodePath(areas[0]!.outline)).toHaveLength(48);
    expect(isInAnyArea(town, areas)).toBe(true);

    await ann.button('Office').click();
    await ann.button('Delete').click();
    await ann.confirm('Delete');
    await expect(ann.heading('No private areas yet')).toBeVisible();
    await expect.poll(() => areasOf(ann)).toEqual([]);
  });
});
