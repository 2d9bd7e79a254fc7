import * as fc from 'fast-check';

import { AWKWARD_PLACES, bearings, SEEDED } from '@/domain/geo/__tests__/places';
import { type LatLng, metresBetween, travel } from '@/domain/geo/point';
import { fromGrid, toGrid } from '@/domain/live/grid';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { gatherCrowd, keepRiding } from '@/test/support/crowd';
import { viewpointAt } from '@/test/support/liveViewer';

import { pass, setScene } from './scene';

const { rangeM, gridM } = LIVE_LIMITS;
const RUNS = { ...SEEDED, numRuns: 2, endOnFailure: true };

/** Notes whatever is wrong in any state of the store, however briefly it lasts. */
function watchForFaults({ viewer }: ReturnType<typeof setScene>, blinkMs: number): string[] {
  const faults: string[] = [];
  const leftAt = new Map<string, number>();
  viewer.state.subscribe(({ status, riders }, before) => {
    const ids = new Set(riders.map(({ riderId }) => riderId));
    if (status !== 'ready') faults.push(status);
    if (ids.size < riders.length) faults.push('a rider is listed twice');
    riders.forEach(({ riderId, distanceM, quietForS }, index) => {
      if (distanceM < (riders[index - 1]?.distanceM ?? 0)) faults.push('out of order');
      if (quietForS !== null) faults.push(`${riderId} dimmed`);
      if (Date.now() - (leftAt.get(riderId) ?? -Infinity) < blinkMs)
        faults.push(`${riderId} blinked`);
    });
    for (const { riderId } of before.riders) if (!ids.has(riderId)) leftAt.set(riderId, Date.now());
  });
  return faults;
}

describe.each(Object.entries(AWKWARD_PLACES))('a viewer who crosses %s', (_, place) => {
  test('sees exactly the standing riders that brute force finds, each for one spell', () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(bearings), fc.nat(), async (bearing, seed) => {
        const scene = setScene();
        const standing = [-rangeM, 0, rangeM]
          .flatMap((metres, n) => gatherCrowd(travel(place, bearing, metres), 20, seed + n))
          .map(({ follower }, n) => ({ id: `r${n}`, at: fromGrid(toGrid(follower.place)) }));
        standing.forEach(({ id, at }) => scene.share(id, at));
        const within = (origin: LatLng, metres: number) =>
          standing.filter(({ at }) => metresBetween(origin, at) <= metres).map(({ id }) => id);

        let faults: string[] | undefined;
        for (let metres = -6000; metres <= 6000; metres += 120) {
          const origin = travel(place, bearing, metres);
          scene.viewer.lookFrom(viewpointAt(origin, { bearing }));
          await pass(1);
          faults ??= watchForFaults(scene, Infinity);
          expect(scene.shown()).toEqual(expect.arrayContaining(within(origin, rangeM)));
          expect(within(origin, rangeM + gridM)).toEqual(expect.arrayContaining(scene.shown()));
        }
        expect(faults).toEqual([]);
      }),
      RUNS,
    ));

  test('keeps sight of riders who cross from cell to cell', () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(bearings), fc.nat(), async (bearing, seed) => {
        const scene = setScene();
        const crowd = gatherCrowd(place, 50, seed);
        keepRiding(crowd, ({ id, kmh }, at) => scene.server.publish(id, at, { speedKmh: kmh }));
        await pass(65);
        const within = (origin: LatLng, metres: number) =>
          crowd
            .filter(({ follower }) => metresBetween(origin, follower.place) <= metres)
            .map(({ id }) => id);
        // As far as a rider gets between two reads.
        const lagM = 550;

        let faults: string[] | undefined;
        for (let metres = -700; metres <= 700; metres += 35) {
          const origin = travel(place, bearing, metres);
          scene.viewer.lookFrom(viewpointAt(origin, { bearing }));
          await pass(5);
          faults ??= watchForFaults(scene, 10_000);
          expect(scene.shown()).toEqual(expect.arrayContaining(within(origin, rangeM - lagM)));
          expect(within(origin, rangeM + lagM)).toEqual(expect.arrayContaining(scene.shown()));
        }
        expect(faults).toEqual([]);
      }),
      RUNS,
    ));
});
