import { AxeBuilder } from '@axe-core/playwright';
import { decode } from 'jpeg-js';

import { geohashOf } from '@/domain/geo/geohash';
import { packBoundary, spansOf } from '@/domain/world/boundary';
import { outlineOf } from '@/domain/world/box';
import { cellAt, cellIdOf, middleOf } from '@/domain/world/cells';
import { OVERVIEW, UNEXPLORED } from '@/domain/world/overview';
import { type Tile, unpackCells } from '@/domain/world/tiles';

import { upload } from '../functions/uploads';
import { adminDb } from '../support/backend';
import { expect, type Rider, storedFor, test, totalKmOf } from './fixtures';
import { befriend } from './passerby';

const MADRID = 3117735;
/** Just north of the map's middle, which can lie on the edge between two cells. */
const MIDDLE = { x: 0, y: -4 };
const NEXT_CELL_NORTH = { x: 0, y: -38 };

const mapOf = ({ page }: Rider) =>
  page.getByRole('region', { name: 'Map of explored cells' }).locator('canvas');

async function spotOn(rider: Rider, { x, y } = MIDDLE) {
  const box = (await mapOf(rider).boundingBox())!;
  return { x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y };
}

/** Whether a spot on the map is painted in the teal of an explored cell. */
async function isLit(rider: Rider, spot = MIDDLE): Promise<boolean> {
  const clip = { ...(await spotOn(rider, spot)), width: 2, height: 2 };
  const [red = 0, , blue = 0] = decode(await rider.page.screenshot({ clip, type: 'jpeg' })).data;
  return blue - red > 75;
}

async function sharedCellsOf(rider: Rider): Promise<string[]> {
  const tiles = (await storedFor(rider, 'sharedTiles')) as Tile[];
  return tiles
    .filter(({ tile }) => tile !== OVERVIEW)
    .flatMap(unpackCells)
    .map(cellIdOf);
}

async function openMyWorld(rider: Rider) {
  await rider.button('Explore').click();
  await rider.button('My World').click();
  await expect(rider.page.getByRole('dialog')).toBeHidden();
}

async function showSharedRide(rider: Rider, sharing: string): Promise<string[]> {
  await rider.account.call('submitRide', upload({ seconds: 600 }));
  const world = adminDb.doc(`worlds/${rider.account.uid}`);
  await expect.poll(async () => (await world.get()).exists).toBe(true);
  await openMyWorld(rider);
  await expect(rider.choice('Off')).toBeChecked();
  await rider.choice(sharing).click();
  await expect.poll(() => sharedCellsOf(rider)).not.toEqual([]);
  await expect.poll(() => isLit(rider)).toBe(true);
  return sharedCellsOf(rider);
}

test('acceptance 6: a cell marked private in My World is not shown to a friend', async ({
  newRider,
}) => {
  const [ann, ben] = await Promise.all([newRider('Ann'), newRider('Ben')]);
  await befriend(ann, ben);
  const shared = await showSharedRide(ann, 'Friends');
  const annsWorld = ben.button(/^Ann's world/);

  await ben.open(`riders/${ann.account.uid}`);
  await annsWorld.click();
  await expect(ben.figure(`Cells explored ${shared.length}`)).toBeVisible();
  await expect.poll(() => isLit(ben)).toBe(true);
  await ben.button('Back').click();

  // Ben's map is centred on what he is shown, and Ann's on all of the ride.
  const all = (await storedFor(ann, 'cells')).map(({ cellId }) => cellId as string);
  const secret = shared[Math.floor(shared.length / 2)]!;
  const steps = all.indexOf(secret) - Math.floor(all.length / 2);
  const { x, y } = await spotOn(ann);
  await ann.page.mouse.move(x, y);
  await ann.page.mouse.down();
  await expect(ann.heading('1 visit')).toBeVisible();
  await ann.page.mouse.up();
  for (let step = 0; step < Math.abs(steps); step++)
    await ann.button(`Next cell ${steps > 0 ? 'north' : 'south'}`).click();
  await expect(ann.text('Shown to friends')).toBeVisible();
  await ann.button('Make private').click();
  await expect(ann.text('Private cell')).toBeVisible();
  await expect.poll(() => sharedCellsOf(ann)).toEqual(shared.filter((id) => id !== secret));

  await annsWorld.click();
  await expect(ben.figure(`Cells explored ${shared.length - 1}`)).toBeVisible();
  await expect(ben.figure(/^Chicago covered ≈/)).toBeVisible();
  await expect.poll(() => isLit(ben, NEXT_CELL_NORTH)).toBe(true);
  expect(await isLit(ben)).toBe(false);
  await ben.button('Back').click();

  await ann.button('Close').click();
  await ann.choice('Off').click();
  await expect(ann.text('Only you can see your world.')).toBeVisible();
  await annsWorld.click();
  await expect(ben.heading('Nothing to show')).toBeVisible();
});

test('a cell is hidden without the map and shown again, and an area is drawn', async ({
  newRider,
}) => {
  const ann = await newRider('Ann');
  const shared = await showSharedRide(ann, 'Everyone');
  expect(
    (await new AxeBuilder(ann).include('#root').withTags(['wcag2a', 'wcag2aa']).analyze())
      .violations,
  ).toEqual([]);

  await ann.world('setOffline', true);
  await ann.button('Hide a place').click();
  await ann.button('Choose or long-press a cell').click();
  await ann.button('Make private').click();
  await expect(ann.text(/^Not sent yet/)).toBeVisible();
  await expect.poll(() => isLit(ann)).toBe(false);
  await ann.world('setOffline', false);
  await expect.poll(() => sharedCellsOf(ann)).toHaveLength(shared.length - 1);
  await ann.button('Stop hiding').click();
  await ann.confirm('Delete');
  await expect.poll(() => sharedCellsOf(ann)).toEqual(shared);
  await ann.button('Make private').click();
  await ann.button('Close').click();

  await ann.button('Hide a place').click();
  await ann.button('Draw an area').click();
  await expect(ann.page.getByRole('dialog')).toBeHidden();
  const canvas = ann.page
    .getByRole('region', { name: 'Map of the private area' })
    .locator('canvas');
  for (const [x, y] of [
    [100, 230],
    [290, 230],
    [195, 380],
  ] as const)
    await canvas.click({ position: { x, y } });
  await ann.field('Name').fill('Work');
  await ann.button('Save area').click();
  await expect.poll(async () => (await sharedCellsOf(ann)).length).toBeLessThan(shared.length - 3);

  await ann.button('Hide a place').click();
  await ann.button('Private areas').click();
  await expect(ann.heading('Private cells')).toBeVisible();
  await ann.button(/^Cell dp3/).click();
  await ann.button('Delete').click();
  await ann.confirm('Delete');
  await expect(ann.heading('Private cells')).toBeHidden();
  await expect.poll(() => storedFor(ann, 'privateAreas')).toMatchObject([{ name: 'Work' }]);
});

test('exploring in the background is explained first, outlasts a kill, and earns cells alone', async ({
  newRider,
  town,
}) => {
  const { row, col } = cellAt(town);
  const city = outlineOf({ south: row - 5, north: row + 4, west: col - 5, east: col + 4 });
  await adminDb.doc(`boundaries/${MADRID}`).set(packBoundary(spansOf([[city]])));
  const ann = await newRider('Ann', { homeCityId: MADRID, at: middleOf({ row, col }) });
  // On the emulator, a listener can miss its document's creation.
  await adminDb.doc(`worlds/${ann.account.uid}`).set(UNEXPLORED);
  const exploring = ann.toggle('Explore in the background');
  await openMyWorld(ann);
  await expect(ann.figure('Cells explored 0')).toBeVisible();

  await ann.world('setLocationAccess', 'approximate');
  await exploring.click();
  await expect(ann.text(/even when the app is closed or not in use/)).toBeVisible();
  await ann.button('Agree and continue').click();
  await expect(ann.button('Open Settings')).toBeVisible();
  await ann.world('setLocationAccess', 'precise');
  await ann.button('Agree and continue').click();
  await expect(exploring).toBeChecked();

  await ann.world('setSpeed', 300);
  await ann.ride(1);
  await ann.open();
  await openMyWorld(ann);
  await expect(exploring).toBeChecked();
  await ann.world('setSpeed', 300);
  await ann.ride(0.5, 90, 5);

  await expect(ann.figure('Madrid covered 5%')).toBeVisible();
  const cells = (await storedFor(ann, 'cells')).map(({ cellId }) => cellId);
  expect(cells).not.toContain(geohashOf(await ann.world('place'), 7));
  expect(await totalKmOf(ann)).toBe(0);

  await ann.world('setLocationAccess', 'precise');
  await expect(ann.text('Exploring is paused')).toBeVisible();
});
