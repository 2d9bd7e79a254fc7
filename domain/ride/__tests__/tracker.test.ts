import { array, assert, constantFrom, integer, property, tuple } from 'fast-check';

import { metresBetween } from '../../geo/point';
import { decodePath } from '../../geo/polyline';
import { judgeRide, trackLegs } from '../judge';
import { packFixes, roundFix, unpackFixes } from '../packedFixes';
import { decodeTimes } from '../storedLine';
import { createTracker } from '../tracker';
import { EAST, legOf, STARTED_AT, startRoute, watch, withDrift } from './route';

const SEEDED = { seed: 1, numRuns: 50 };

/** Stops, rides, speeding, jumps and gaps, in any order. */
const anyRide = array(
  tuple(
    constantFrom('go' as const, 'leap' as const),
    constantFrom(1, 4, 30, 200),
    constantFrom(0, 1, 6, 25, 300),
    integer({ min: 0, max: 359 }),
  ),
).map((moves) => {
  const route = startRoute({ everyS: 2 }).stand(4);
  for (const [kind, seconds, mps, bearing] of moves) {
    if (kind === 'go') route.go(seconds, mps, bearing);
    else route.leap(seconds * mps, seconds, bearing);
  }
  return withDrift(route.fixes, 3, 0.9).map(roundFix);
});

test('knows nothing before its first fixes', () => {
  expect(createTracker().progress()).toEqual({
    distanceM: 0,
    speedKmh: 0,
    headingDeg: null,
    maxSpeedKmh: 0,
    position: null,
    lastMovedAt: null,
    flag: null,
  });
});

test.each([{}, { speedMps: null }, { speedMps: 0 }])('follows a rider with %j', (receiver) => {
  const { fixes } = startRoute({ everyS: 1, ...receiver })
    .ride(500, EAST)
    .stand(5);
  const progress = watch(fixes);
  expect(progress[100]).toMatchObject({
    distanceM: expect.closeTo(500, 0),
    speedKmh: expect.closeTo(18, 1),
    headingDeg: expect.closeTo(EAST, 1),
    position: fixes[100],
    lastMovedAt: fixes[100]!.at,
  });
  expect(progress.at(-1)).toEqual({ ...progress[100], speedKmh: 0, position: fixes.at(-1) });
});

test('keeps following a rider who is speeding', () => {
  const { fixes } = startRoute({ everyS: 1 }).ride(300).go(3, 12).go(3, 18).go(60, 25);
  const progress = watch(fixes);
  expect(progress.slice(2).map(({ position }) => position)).toEqual(fixes.slice(2));
  expect(progress.at(-1)).toMatchObject({
    flag: 'too_fast',
    speedKmh: 90,
    lastMovedAt: fixes.at(-1)!.at,
  });
});

test.each([
  [3, 0],
  [5, 0.9],
  [8, 0.99],
  [20, 0.9995],
])('an hour of %i m drift (memory %d) at a stop is not movement', (spreadM, memory) => {
  const { fixes } = startRoute({ everyS: 1, speedMps: null }).ride(500).stand(3600);
  const progress = watch([...fixes.slice(0, 101), ...withDrift(fixes.slice(101), spreadM, memory)]);
  const { distanceM, lastMovedAt, position, speedKmh } = progress.at(-1)!;
  expect(distanceM).toBeLessThan(510);
  expect(speedKmh).toBe(0);
  expect(lastMovedAt).toBeLessThan(fixes[105]!.at);
  expect(position!.at).toBeGreaterThan(fixes.at(-5)!.at);
});

test('ignores a fix that is not a place', () => {
  const { fixes } = startRoute().ride(500);
  fixes[10] = { ...fixes[10]!, lat: NaN };
  expect(watch(fixes).at(-1)!.distanceM).toBeCloseTo(500, 0);
});

test('the line only grows at its end, and is as long as the distance', () => {
  assert(
    property(anyRide, (fixes) => {
      const tracker = createTracker();
      let drawn = '';
      for (const fix of [...fixes, null]) {
        if (fix) tracker.add(fix);
        else tracker.endLeg();
        const now = JSON.stringify(tracker.line()).replace(/\]+$/, '');
        expect(now.startsWith(drawn) && tracker.line().every(({ length }) => length > 1)).toBe(
          true,
        );
        drawn = now;
      }
      const steps = tracker
        .line()
        .flatMap((points) => points.slice(1).map((point, i) => metresBetween(points[i]!, point)));
      expect(tracker.progress().distanceM).toBeCloseTo(steps.reduce((sum, step) => sum + step, 0));
    }),
    SEEDED,
  );
});

test('a tracker rebuilt mid-ride agrees with an unbroken one and with the server', () => {
  assert(
    property(anyRide, (fixes) => {
      const pause = Math.ceil(fixes.length / 3);
      const legs = [legOf(fixes.slice(0, pause)), legOf(fixes.slice(pause))] as const;
      const unbroken = createTracker();
      const rebuilt = createTracker();
      trackLegs(rebuilt, [legs[0], { ...legs[1], to: Infinity }], fixes.slice(0, 2 * pause));
      fixes.forEach((fix, index) => {
        if (index === pause) unbroken.endLeg();
        unbroken.add(fix);
        if (index >= 2 * pause) rebuilt.add(fix);
      });
      expect(rebuilt.progress()).toEqual(unbroken.progress());

      rebuilt.endLeg();
      expect(judgeRide(legs, unpackFixes(packFixes(fixes)))).toMatchObject({
        startedAt: STARTED_AT,
        distanceKm: Math.round(rebuilt.progress().distanceM) / 1000,
        flag: rebuilt.progress().flag,
      });
    }),
    SEEDED,
  );
});

test('each stored point has the time at which the rider was there', () => {
  assert(
    property(anyRide, (fixes) => {
      const { line, times, startedAt } = judgeRide([legOf(fixes)], fixes);
      const passedAt = times!.flatMap((text) => decodeTimes(text, startedAt));
      const points = line.flatMap(decodePath);
      expect(passedAt).toHaveLength(points.length);
      const misses = points.map((point, index) =>
        metresBetween(
          point,
          fixes.find(({ at }) => at === passedAt[index])!,
        ),
      );
      expect(Math.max(0, ...misses)).toBeLessThan(2);
    }),
    SEEDED,
  );
});
