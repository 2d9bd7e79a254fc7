import { assert, constantFrom, integer, property, record } from 'fast-check';

import { displace, judge, START, startRoute, watch, withDrift } from './route';

test('a jump of any size and length adds no distance, top speed or flag', () => {
  const jumps = record({
    everyS: constantFrom(1, 2, 5),
    metres: constantFrom(100, 300, 900, 50_000),
    bearing: integer({ min: 0, max: 359 }),
    from: integer({ min: 5, max: 40 }),
    count: constantFrom(1, 2, 3, 8, 40, Infinity),
  });
  assert(
    property(jumps, ({ everyS, metres, bearing, from, count }) => {
      const { fixes } = startRoute({ everyS, speedMps: null }).ride(1000);
      const verdict = judge(
        fixes.map((fix, i) =>
          i >= from && i < from + count ? displace(fix, metres * everyS, bearing) : fix,
        ),
      );
      expect(verdict.outcome).toBe('counted');
      expect(verdict.distanceKm).toBeLessThanOrEqual(1.001);
      expect(verdict.distanceKm).toBeGreaterThan(0.75);
      expect(verdict.maxSpeedKmh).toBeCloseTo(18, 0);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  [1, 15],
  [5, 40],
])('with a fix every %i s, a spike of %i m is dropped though under 70 km/h', (everyS, metres) => {
  const { fixes } = startRoute({ everyS }).ride(1000);
  fixes[20] = displace(fixes[20]!, metres);
  expect(judge(fixes)).toMatchObject({ distanceKm: 1, maxSpeedKmh: 18 });
  expect(watch(fixes)[20]!.position).toBe(fixes[19]);
});

test('a jump spread over several fixes is never shown as the position', () => {
  const { fixes } = startRoute({ everyS: 1 }).ride(1000);
  for (const step of [1, 2, 3, 4]) fixes[50 + step] = displace(fixes[50 + step]!, step * 300);
  expect(judge(fixes)).toMatchObject({ outcome: 'counted', distanceKm: 1, maxSpeedKmh: 18 });
  for (const { position } of watch(fixes).slice(2)) expect(position?.lng).toBeCloseTo(START.lng, 6);
});

test('a wild reported speed is not the top speed', () => {
  const { fixes } = startRoute().ride(1000);
  fixes[20] = { ...fixes[20]!, speedMps: 35 };
  expect(judge(fixes).maxSpeedKmh).toBeLessThan(22);
});

describe.each([1, 5])('speeding, with a fix every %i s', (everyS) => {
  const withBurst = (seconds: number) =>
    startRoute({ everyS }).ride(500).go(seconds, 25).ride(500).fixes;

  test('9 s at 90 km/h counts', () => {
    expect(judge(withBurst(9))).toMatchObject({ outcome: 'counted', distanceKm: 1.225 });
  });

  test.each([10, 60])('%i s at 90 km/h is cut out and flags the ride', (seconds) => {
    const verdict = judge(withBurst(seconds));
    expect(verdict).toMatchObject({
      outcome: 'flagged',
      flag: 'too_fast',
      distanceKm: 1,
      maxSpeedKmh: 90,
    });
    expect(verdict.line).toHaveLength(2);
  });

  test.each([72, 130, 900])('a trip wholly at %i km/h is flagged, not too short', (kmh) => {
    const { fixes } = startRoute({ everyS }).go(60, kmh / 3.6);
    expect(judge(fixes)).toMatchObject({ outcome: 'flagged', distanceKm: 0, line: [] });
  });

  test.each([
    [65, 'counted'],
    [75, 'flagged'],
  ])('%i km/h with jitter is %s, whatever speed the receiver claims', (kmh, outcome) => {
    const { fixes } = startRoute({ everyS, speedMps: 5 }).go(120, kmh / 3.6);
    expect(judge(withDrift(fixes, 1.5, 0)).outcome).toBe(outcome);
  });
});
