import * as fc from 'fast-check';

import { type LatLng, metresBetween, travel } from '../../geo/point';
import { decodePath, encodePath } from '../../geo/polyline';
import { centreToHide, circleOf, cornersOf, drawShift } from '../circle';
import { AREA_LIMITS } from '../limits';
import { faultInOutline } from '../outline';
import { isInAnyArea } from '../privateArea';
import { needsAsking, withStart } from '../starts';

const SEEDED = { seed: 7, numRuns: 200 };
const HOME = { lat: 41.88, lng: -87.63 };

const fraction = fc.integer({ min: 0, max: 999 }).map((thousandths) => thousandths / 1000);
const anywhere = fc.record({
  lat: fc.constantFrom(0, 41.88, 70, -54.8),
  lng: fc.constantFrom(0, -87.63, 179.999, -179.999),
});
const circles = fc
  .record({
    place: anywhere,
    radiusM: fc.constantFrom(...AREA_LIMITS.radiiM),
    draws: fc.tuple(fraction, fraction),
  })
  .map(({ place, radiusM, draws }) => {
    const left = [...draws];
    const shift = drawShift(() => left.pop()!);
    return {
      place,
      radiusM,
      shift,
      corners: cornersOf({ centre: centreToHide(place, shift, []), radiusM }),
    };
  });
const areaOf = (corners: LatLng[]) => ({ id: 'a', name: 'Home', outline: encodePath(corners) });
const around = (metres: number, ...bearings: number[]) =>
  bearings.map((bearing) => travel(HOME, bearing, metres));

test('a circle holds all that the rider chose, and nothing far beyond it', () => {
  fc.assert(
    fc.property(circles, fraction, ({ place, radiusM, corners }, turn) => {
      const areas = [areaOf(corners)];
      expect(isInAnyArea(travel(place, turn * 360, radiusM), areas)).toBe(true);
      expect(isInAnyArea(travel(place, turn * 360, radiusM + 560), areas)).toBe(false);
      expect(areas[0]!.outline.length).toBeLessThanOrEqual(AREA_LIMITS.longestOutline);
      expect(corners.length).toBeGreaterThan(AREA_LIMITS.mostDrawnCorners);
      expect(faultInOutline(corners)).toBeNull();
    }),
    SEEDED,
  );
});

test('a circle lies 125 to 275 m off the place, and its size does not tell how far', () => {
  fc.assert(
    fc.property(circles, ({ place, radiusM, corners }) => {
      const reaches = corners.map((corner) => metresBetween(place, corner));
      const [nearest, furthest] = [Math.min(...reaches), Math.max(...reaches)];
      expect((furthest - nearest) / 2).toBeGreaterThan(124);
      expect((furthest - nearest) / 2).toBeLessThan(276);
      expect(metresBetween(corners[0]!, corners[24]!) / 2).toBeCloseTo(radiusM + 280, 1);
    }),
    SEEDED,
  );
});

test('a stored circle keeps its centre when its place is chosen again', () => {
  fc.assert(
    fc.property(circles, ({ place, radiusM, shift, corners }) => {
      fc.pre(shift.metres < 273);
      const stored = circleOf(decodePath(encodePath(corners)))!;
      const opposite = { ...shift, bearing: shift.bearing + 180 };
      expect(stored.radiusM).toBe(radiusM);
      expect(
        metresBetween(
          centreToHide(place, opposite, [stored.centre]),
          centreToHide(place, shift, []),
        ),
      ).toBeLessThan(1);
      expect(centreToHide(travel(place, 0, 600), shift, [stored.centre])).not.toBe(stored.centre);
    }),
    SEEDED,
  );
});

test('the notch of a drawn area is outside it', () => {
  const areas = [areaOf([HOME, ...around(400, 45, 135, 225, 315)])];
  expect(around(100, 0, 90, 180).map((place) => isInAnyArea(place, areas))).toEqual([
    false,
    true,
    true,
  ]);
});

test.each([
  [around(200, 0, 90), 'few_corners'],
  [around(200, 45, 225, 135, 315), 'crossed'],
  [around(20, 0, 120, 240), 'tiny'],
  [around(200, 0, 120, 240), null],
])('drawn outline %# is judged by its corners', (corners, fault) => {
  expect(faultInOutline(corners)).toBe(fault);
});

test('a start is asked about on its second use, and never once accepted', () => {
  const [nextDoor, elsewhere] = [travel(HOME, 0, 150), travel(HOME, 0, 500)];
  const once = withStart([], HOME, false);
  expect([
    needsAsking([], HOME),
    needsAsking(once, nextDoor),
    needsAsking(once, elsewhere),
  ]).toEqual([false, true, false]);
  expect(needsAsking(withStart(withStart(once, HOME, true), nextDoor, false), HOME)).toBe(false);
});
