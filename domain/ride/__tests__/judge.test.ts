import { metresBetween, travel } from '../../geo/point';
import { decodePath } from '../../geo/polyline';
import { judgeRide } from '../judge';
import {
  displace,
  EAST,
  judge,
  legOf,
  START,
  STARTED_AT,
  startRoute,
  watch,
  withDrift,
} from './route';

const RECEIVERS = [1, 5].flatMap((everyS) => [
  { everyS },
  { everyS, speedMps: null, accuracyM: null },
  { everyS, speedMps: 0, atRest: true },
]);

describe.each(RECEIVERS)('distance with %j', (receiver) => {
  test('a straight ride measures to the metre', () => {
    const verdict = judge(startRoute(receiver).stand(20).ride(3400, 30).stand(20).fixes);
    expect(verdict).toMatchObject({ outcome: 'counted', distanceKm: 3.4, durationS: 720 });
    expect(verdict.maxSpeedKmh).toBeCloseTo(18, 0);
  });

  test.each([
    ['corners', 90, 0],
    ['corners with a red light at each', 90, 30],
    ['U-turns', 180, 0],
  ])('%s cost under 0.5%%', (_, turn, waitS) => {
    const route = startRoute(receiver);
    for (let block = 0; block < 20; block++) route.ride(125, (block % 2) * turn).stand(waitS);
    expect(judge(route.fixes).distanceKm / 2.5).toBeCloseTo(1, 2);
  });

  test.each([
    ['drift', 5, 0.98],
    ['jitter', 3, 0],
  ])('%s changes a ride by under 2%%', (_, spreadM, memory) => {
    const { distanceKm } = judge(withDrift(startRoute(receiver).ride(3000).fixes, spreadM, memory));
    expect(Math.abs(distanceKm / 3 - 1)).toBeLessThan(0.02);
  });
});

test('a ride across the date line is an ordinary ride', () => {
  const { fixes } = startRoute({}, { lat: -16.8, lng: 179.995 }).ride(1000, EAST);
  expect(judge(fixes)).toMatchObject({ outcome: 'counted', distanceKm: 1 });
});

test('standing for 10 minutes between two spots 8 m apart is too short', () => {
  const { fixes } = startRoute({ accuracyM: 15 }).stand(600);
  const verdict = judge(fixes.map((fix, index) => displace(fix, (index % 2) * 8)));
  expect(fixes).toHaveLength(121);
  expect(verdict).toMatchObject({ outcome: 'too_short', distanceKm: 0, maxSpeedKmh: 0, line: [] });
});

test.each([1, 2])('a false first fix, given %i times, leaves no trace', (times) => {
  const { fixes } = startRoute().ride(1000);
  const falseFix = displace(fixes[0]!, 900);
  for (let n = 1; n <= times; n++) fixes.unshift({ ...falseFix, at: STARTED_AT - n * 1000 });

  const verdict = judge(fixes);
  const shown = [
    ...verdict.line.flatMap(decodePath),
    ...watch(fixes).flatMap(({ position }) => position ?? []),
  ];
  expect(verdict).toMatchObject({ outcome: 'counted', distanceKm: 1, maxSpeedKmh: 18 });
  expect(Math.min(...shown.map((point) => metresBetween(point, falseFix)))).toBeGreaterThan(890);
});

describe('a loss of signal', () => {
  const withGap = (metres: number, seconds: number) =>
    judge(startRoute().ride(500).leap(metres, seconds).ride(500).fixes);

  test.each([
    [400, 80, 1.4],
    [900, 180, 1.9],
    [2500, 180, 3.5],
  ])('of %i m in %i s is bridged', (metres, seconds, distanceKm) => {
    const verdict = withGap(metres, seconds);
    expect(verdict).toMatchObject({ outcome: 'counted', distanceKm, durationS: 200 + seconds });
    expect(verdict.line).toHaveLength(1);
  });

  test.each([
    [900, 181],
    [2000, 80],
  ])('of %i m in %i s breaks the line and adds nothing', (metres, seconds) => {
    const verdict = withGap(metres, seconds);
    expect(verdict).toMatchObject({ outcome: 'counted', distanceKm: 1, maxSpeedKmh: 18 });
    expect(verdict.line).toHaveLength(2);
  });

  test('is not bridged above the top speed, however fast the rider went in', () => {
    const { fixes } = startRoute().go(50, 18).leap(2200, 100).go(50, 18);
    expect(judge(fixes)).toMatchObject({ outcome: 'counted', distanceKm: 1.8 });
  });
});

describe('legs', () => {
  const leg = (fromS: number, toS: number) => ({
    from: STARTED_AT + fromS * 1000,
    to: STARTED_AT + toS * 1000,
  });

  test('a tram ride during a pause is neither counted nor drawn', () => {
    const { fixes } = startRoute().ride(600).go(600, 5).ride(400);
    const verdict = judgeRide([leg(0, 120), leg(720, 800)], fixes);
    expect(verdict).toMatchObject({
      outcome: 'counted',
      distanceKm: 1,
      durationS: 200,
      startedAt: STARTED_AT,
      endedAt: STARTED_AT + 800_000,
    });
    expect(verdict.line).toHaveLength(2);
    const midTram = travel(START, 0, 2100);
    const gaps = verdict.line.flatMap(decodePath).map((point) => metresBetween(point, midTram));
    expect(Math.min(...gaps)).toBeGreaterThan(1498);
  });

  test('repeated, late and stray fixes are ignored', () => {
    const { fixes } = startRoute().ride(1000);
    const stray = (at: number) => ({ ...displace(fixes[0]!, 40), at, spoofed: true });
    const messy = fixes.flatMap((fix) => [fix, stray(fix.at), stray(fix.at - 700), stray(2e12)]);
    expect(judgeRide([legOf(fixes)], messy)).toEqual(judgeRide([legOf(fixes)], fixes));
  });

  test('a ride needs one', () => {
    expect(() => judgeRide([], [])).toThrow('at least one leg');
  });
});

describe('the outcome', () => {
  test.each([
    ['0.1 km', 'too_short', startRoute().ride(100)],
    ['0.195 km', 'too_short', startRoute().ride(195)],
    ['0.2 km', 'counted', startRoute().ride(200)],
    ['1 km at 30 m accuracy', 'counted', startRoute({ accuracyM: 30 }).ride(1000)],
    ['1 km at 30.1 m accuracy', 'weak_gps', startRoute({ accuracyM: 30.1 }).ride(1000)],
    ['1 km at an invalid accuracy', 'weak_gps', startRoute({ accuracyM: -1 }).ride(1000)],
    ['a few seconds without a good fix', 'too_short', startRoute({ accuracyM: 65 }).stand(5)],
  ])('of %s is %s', (_, outcome, { fixes }) => {
    expect(judge(fixes).outcome).toBe(outcome);
  });

  test.each([0, 5])('of ten minutes with only %i fixes is weak GPS', (count) => {
    const { fixes } = startRoute().ride(3000);
    expect(judgeRide([legOf(fixes)], fixes.slice(0, count)).outcome).toBe('weak_gps');
  });

  test('is flagged by one spoofed fix, even an inaccurate one', () => {
    const { fixes } = startRoute().ride(1000);
    fixes[9] = { ...fixes[9]!, spoofed: true, accuracyM: 100 };
    expect(judge(fixes)).toMatchObject({ outcome: 'flagged', flag: 'spoofed', distanceKm: 1 });
  });
});
