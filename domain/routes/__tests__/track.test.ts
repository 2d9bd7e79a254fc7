import { metresBetween, travel } from '../../geo/point';
import { decodePath, encodePath } from '../../geo/polyline';
import { closestApproachM } from '../../privacy/__tests__/oneDoor';
import { cutLine } from '../../privacy/cutLine';
import { centresOf, HIDDEN_END } from '../../privacy/hiddenEnds';
import { type Zone, zonesOf } from '../../privacy/zones';
import { START } from '../../ride/__tests__/route';
import { startCellOf } from '../route';
import { halfwayAlong, sharedTrack, trackOf } from '../track';

const north = (metres: number) => travel(START, 0, metres);
const circlesAt = (...metres: number[]) => ({
  areas: [],
  circles: metres.map((along) => encodePath([north(along)])),
});

const FIVE_KM = trackOf({
  line: [encodePath(Array.from({ length: 201 }, (_, step) => north(step * 25)))],
  distanceKm: 5,
  durationS: 1000,
});

test('a track keeps its figures and drops the points that add nothing', () => {
  const line = [encodePath([START, north(5000)])];
  expect(FIVE_KM).toEqual({ line, distanceKm: 5, durationS: 1000, cutFor: null });
});

test("a shared track's figures cover the visible part alone, after a later cut too", () => {
  const shared = sharedTrack(FIVE_KM, 'ann', circlesAt(0, 5000));
  expect(shared).toMatchObject({ distanceKm: expect.closeTo(4, 1), durationS: 799, cutFor: 'ann' });
  expect(sharedTrack(shared, 'ann', circlesAt(0, 5000))).toBe(shared);

  const recut = sharedTrack(shared, 'ann', circlesAt(0, 2500, 5000));
  expect(recut).toMatchObject({ distanceKm: expect.closeTo(3, 1), durationS: 598 });
  expect(recut.line).toHaveLength(2);
});

test('where nothing remains, there are no figures and no start', () => {
  const nothing = sharedTrack(FIVE_KM, 'ann', circlesAt(0, 900, 1800, 2700, 3600, 4500, 5000));
  expect(nothing).toEqual({ line: [], distanceKm: 0, durationS: 0, cutFor: 'ann', squares: [] });
  expect(startCellOf(nothing)).toBeNull();
});

test("passing on another rider's line shows nothing of one's own secrets", () => {
  const anns = sharedTrack(FIVE_KM, 'ann', circlesAt(0, 5000));
  expect(sharedTrack(anns, 'bob', circlesAt(2500))).toBe(anns);
});

test('a winding ride of 20,000 points, among 200 circles, takes little work', () => {
  const path = Array.from({ length: 20_000 }, (_, step) =>
    travel(north(step * 15), 90, 300 * Math.sin(step / 20) + (step % 2) * 8),
  );
  const { line } = trackOf({ line: [encodePath(path)], distanceKm: 400, durationS: 80_000 });
  expect(line.flatMap(decodePath).length).toBeLessThanOrEqual(2002);

  const secrets = circlesAt(...Array.from({ length: 200 }, (_, at) => at * 1500));
  let crossings = 0;
  const counted = (zone: Zone): Zone => ({
    ...zone,
    crossedBy(start, end) {
      crossings++;
      return zone.crossedBy(start, end);
    },
  });
  const cut = cutLine(line, zonesOf(secrets).map(counted));

  expect(crossings).toBeLessThan(5000);
  expect(cut.length).toBeGreaterThanOrEqual(200);
  for (const centre of centresOf(secrets.circles.slice(0, 20))) {
    expect(closestApproachM(centre, cut)).toBeGreaterThanOrEqual(HIDDEN_END.radiusM);
  }
});

test('the halfway point goes by distance, and leaves out the gaps', () => {
  const line = [encodePath([START, north(100)]), encodePath([north(4000), north(4900)])];
  expect(metresBetween(halfwayAlong(line)!, north(4400))).toBeLessThan(2);
  expect(halfwayAlong([])).toBeUndefined();
});
