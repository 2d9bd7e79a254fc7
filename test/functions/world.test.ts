import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_ID } from '@/dev/ports';
import { ROOT } from '@/dev/stack/folders';
import { geohashOf } from '@/domain/geo/geohash';
import { metresBetween, travel } from '@/domain/geo/point';
import { encodePath } from '@/domain/geo/polyline';
import { HOUR_MS } from '@/domain/time';
import { cellAt, cellIdOf, cornersOfCell, middleOf } from '@/domain/world/cells';
import { countOf, OVERVIEW, UNEXPLORED } from '@/domain/world/overview';
import { type Tile, unpackCells } from '@/domain/world/tiles';
import { followArea } from '@/functions/src/privacy/recutLines';
import { rebuildWorld } from '@/functions/src/world/rebuilding';
import { PARIS, squareCity } from '@/operator/__tests__/squareCity';

import { adminDb } from '../support/backend';
import { answerTo, atOnce, type Onboarded, setUpServer } from './harness';
import { LAST_WEEK, START, upload } from './uploads';

const { server, db, read, find, onboard, hide, runErrands, runErrandsTwice } = setUpServer();

let ann: Onboarded;
beforeEach(async () => {
  ann = await onboard();
});

const north = (metres: number) => travel(START, 0, metres);
const idAt = (metres: number) => geohashOf(north(metres), 7);
/** Due north, so many hours into last week. */
const trip = (km: number, hour = 0) =>
  upload({ seconds: km * 200, from: LAST_WEEK + hour * HOUR_MS });
const cellDocuments = () => find('cells', 'userId', ann.uid);
const visits = async () => [...new Set((await cellDocuments()).map((cell) => cell.visits))].sort();

async function cellsIn(name: 'worldTiles' | 'sharedTiles') {
  const tiles = (await find(name, 'userId', ann.uid)) as Tile[];
  return tiles.filter(({ tile }) => tile !== OVERVIEW).flatMap(unpackCells);
}
const sharedIds = async () => (await cellsIn('sharedTiles')).map(cellIdOf);

async function share(worldSharing: string) {
  await db.doc(`preferences/${ann.uid}`).update({ worldSharing });
  await rebuildWorld(server, { userId: ann.uid, after: null });
}

const areaRef = (metres: number) => db.doc(`privateAreas/${ann.uid}_${metres}`);
function cellArea(metres: number) {
  const outline = encodePath(cornersOfCell(cellAt(north(metres))));
  return { userId: ann.uid, id: `${metres}`, name: 'Cell', outline };
}
const markCell = (metres: number) => areaRef(metres).set(cellArea(metres));

describe('a world', () => {
  test('counts each ride once in each of its cells, over the edge of a tile', async () => {
    await Promise.all([trip(20), trip(1, 3)].map((ride) => ann.call('submitRide', ride)));
    await runErrandsTwice();

    const passed = new Set(Array.from({ length: 801 }, (_, step) => idAt(step * 25)));
    const stored = (await cellDocuments()).map((cell) => `${cell.cellId} ${cell.visits}`);
    const twice = new Set(Array.from({ length: 41 }, (_, step) => idAt(step * 25)));
    expect(stored).toEqual([...passed].map((id) => `${id} ${twice.has(id) ? 2 : 1}`).sort());
    const packed = (await cellsIn('worldTiles')).map((cell) => `${cellIdOf(cell)} ${cell.visits}`);
    expect(packed.sort()).toEqual(stored);

    const world = (await read(`worlds/${ann.uid}`))!;
    expect([world.cellCount, countOf(world.own), world.own.length]).toEqual([
      passed.size,
      passed.size,
      2,
    ]);
    expect(await find('sharedTiles', 'userId', ann.uid)).toEqual([]);
  });

  test('is shared without visits or ends, until sharing is off or its rider hidden', async () => {
    for (const hour of [0, 1]) await ann.call('submitExploration', trip(5, hour));
    await share('friends');
    const shown = await cellsIn('sharedTiles');
    expect(shown.length).toBeGreaterThan(20);
    expect(shown.filter((cell) => cell.visits !== 1)).toEqual([]);
    const gaps = shown
      .flatMap((cell) => cornersOfCell(cell))
      .flatMap((corner) => [START, north(5000)].map((end) => metresBetween(end, corner)));
    expect(Math.min(...gaps)).toBeGreaterThan(200);
    expect(countOf((await read(`sharedTiles/${ann.uid}_${OVERVIEW}`))!.overview)).toBe(
      shown.length,
    );

    await share('off');
    expect(await find('sharedTiles', 'userId', ann.uid)).toEqual([]);
    await hide(ann);
    await share('everyone');
    expect(await find('sharedTiles', 'userId', ann.uid)).toEqual([]);
  });

  test('withholds a private cell, explored before or after, until its area goes', async () => {
    await share('everyone');
    await markCell(2000);
    await ann.call('submitExploration', trip(5));
    const before = await sharedIds();
    expect(before).not.toContain(idAt(2000));
    expect(before).toContain(idAt(3000));

    await markCell(3000);
    await followArea(server, undefined, cellArea(3000));
    expect(await sharedIds()).toEqual(before.filter((id) => id !== idAt(3000)));
    const marked = async () =>
      (await cellDocuments()).filter((cell) => cell.private).map((cell) => cell.cellId);
    expect(await marked()).toEqual([idAt(2000), idAt(3000)].sort());

    await areaRef(3000).delete();
    await followArea(server, cellArea(3000), undefined);
    expect([await sharedIds(), await marked()]).toEqual([before, [idAt(2000)]]);
  });

  test("leaves out the circles that hide a line's ends", async () => {
    await share('everyone');
    await ann.call('submitExploration', trip(5));
    await ann.call('hideEnds', { circles: [encodePath([north(2500)])] });
    await runErrands();
    const gaps = (await cellsIn('sharedTiles')).map((cell) =>
      metresBetween(middleOf(cell), north(2500)),
    );
    expect(Math.min(...gaps)).toBeGreaterThan(500);
    expect(Math.min(...gaps)).toBeLessThan(750);
  });

  test('gains cells alone from an exploration, once however often it is sent', async () => {
    const outing = trip(1);
    await atOnce(3, () => ann.call('submitExploration', outing));
    await runErrands();
    expect(await visits()).toEqual([1]);
    expect(await read(`users/${ann.uid}`)).toMatchObject({ totalKm: 0, rideCount: 0 });
    expect([
      await find('rides', 'userId', ann.uid),
      await find('standings', 'userId', ann.uid),
    ]).toEqual([[], []]);
  });

  test('gains nothing from what is too fast, spoofed, too short or malformed', async () => {
    const spoofed = upload({ seconds: 200, everyFix: { spoofed: true } });
    for (const bad of [upload({ seconds: 200, speedMps: 30 }), spoofed, trip(0.1)]) {
      await ann.call('submitExploration', bad);
      await ann.call('submitRide', bad);
    }
    await runErrands();
    expect(await answerTo(ann.call('submitExploration', { ...trip(1), fixes: '!' }))).toBe(
      'invalid_input',
    );
    expect(await answerTo(ann.call('submitExploration', trip(1, 200)))).toBe('ride_in_future');
    expect(await cellDocuments()).toEqual([]);
  });

  test('earns its badge at the thousandth cell, once', async () => {
    await db.doc(`worlds/${ann.uid}`).set({ ...UNEXPLORED, cellCount: 990 });
    await ann.call('submitExploration', trip(1));
    expect((await read(`users/${ann.uid}`))!.badges ?? []).toEqual([]);
    for (const km of [2, 3]) await ann.call('submitExploration', trip(km, km));
    expect((await read(`users/${ann.uid}`))!.badges).toMatchObject([{ code: 'explorer' }]);
    expect(await find('notifications', 'userId', ann.uid)).toMatchObject([{ kind: 'badge' }]);
  });
});

test("the operator's command stores boundaries, and none from a file with a fault", async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'boundaries-'));
  const file = path.join(folder, 'cities.geojson');
  function importing(...features: object[]) {
    writeFileSync(file, JSON.stringify({ type: 'FeatureCollection', features }));
    const command = [
      '--import',
      'tsx',
      'operator/importBoundaries.ts',
      file,
      '--project',
      PROJECT_ID,
    ];
    // The test's own variables lead the Admin SDK to the emulator.
    return promisify(execFile)(process.execPath, command, { cwd: ROOT, env: process.env });
  }
  const stored = async () => (await adminDb.doc(`boundaries/${PARIS}`).get()).data();

  try {
    await expect(importing(squareCity(), {})).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Feature 2: It needs a geonamesId/m),
    });
    expect(await stored()).toBeUndefined();
    expect((await importing(squareCity())).stdout).toContain('Paris, FR: 400 cells');
    expect(await stored()).toMatchObject({ cellCount: 400 });
  } finally {
    rmSync(folder, { recursive: true });
  }
});
