import { type LatLng, metresBetween, travel } from '../../geo/point';
import { decodePath } from '../../geo/polyline';
import { startRoute, withDrift } from '../../ride/__tests__/route';
import type { Fix } from '../../ride/fix';
import { flatten } from '../outline';

const RIDES = 50;
/** One standard deviation each way, which a phone reports as an accuracy of about 10 m. */
const NOISE_M = 7;

/** Rides of 2.4 km in all directions, with turns and GPS noise. Every other one ends at the door. */
export function ridesAround(door: LatLng, random: () => number): Fix[][] {
  return Array.from({ length: RIDES }, (_, index) => {
    const route = startRoute({ everyS: 10 }, door);
    for (let street = 0; street < 8; street++) {
      route.ride(300, (360 * index) / RIDES + 60 * (random() - 0.5));
    }
    const places = index % 2 === 0 ? route.fixes : [...route.fixes].reverse();
    const fixes = places.map((fix, at) => ({ ...fix, at: route.fixes[at]!.at, speedMps: 5 }));
    return withDrift(fixes, NOISE_M, 0.3, 1 + Math.floor(random() * 1e9));
  });
}

/** How near the lines come to a place, between their points too. */
export function closestApproachM(place: LatLng, line: readonly string[]): number {
  const distances = line.flatMap((path) =>
    decodePath(path)
      .map((point) => flatten(place, point))
      .map(([x, y], index, points) => {
        const [dx, dy] = [(points[index + 1]?.[0] ?? x) - x, (points[index + 1]?.[1] ?? y) - y];
        const share = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx ** 2 + dy ** 2) || 0));
        return Math.hypot(x + share * dx, y + share * dy);
      }),
  );
  return Math.min(...distances);
}

/** The centre of the least-squares circle through some places. */
function fittedCentre(places: readonly LatLng[]): LatLng {
  const origin = places[0]!;
  const points = places.map((place) => flatten(origin, place));
  const mean = (of: (x: number, y: number) => number) =>
    points.reduce((sum, [x, y]) => sum + of(x, y), 0) / points.length;
  const [meanX, meanY] = [mean((x) => x), mean((_, y) => y)];
  const moment = (p: number, q: number) => mean((x, y) => (x - meanX) ** p * (y - meanY) ** q);

  const [xx, xy, yy] = [moment(2, 0), moment(1, 1), moment(0, 2)];
  const [u, v] = [(moment(3, 0) + moment(1, 2)) / 2, (moment(0, 3) + moment(2, 1)) / 2];
  const east = meanX + (u * yy - v * xy) / (xx * yy - xy ** 2);
  const north = meanY + (v * xx - u * xy) / (xx * yy - xy ** 2);
  return travel(travel(origin, 90, east), 0, north);
}

/** What a watcher gets from the shared lines of `ridesAround`. */
export function exposureOf(door: LatLng, lines: readonly (readonly string[])[]) {
  const doorSideEnds = lines.map((line, index) => line.flatMap(decodePath).at(-(index % 2))!);
  return {
    nearestM: closestApproachM(door, lines.flat()),
    fitMissM: metresBetween(door, fittedCentre(doorSideEnds)),
  };
}
