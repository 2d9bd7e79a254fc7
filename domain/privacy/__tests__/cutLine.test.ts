import * as fc from 'fast-check';

import { AWKWARD_PLACES, bearings, between, places, SEEDED } from '../../geo/__tests__/places';
import { type LatLng, metresAlong, metresBetween, partWay, travel } from '../../geo/point';
import { decodePath, encodePath } from '../../geo/polyline';
import { cutLine } from '../cutLine';
import { centresOf, HIDDEN_END } from '../hiddenEnds';
import { isInAnyArea } from '../privateArea';
import { keptOpenAround, openAround, type Secrets, zonesOf } from '../zones';
import { closestApproachM } from './oneDoor';

/** A star, which is concave where its reaches differ. */
function areaAround(centre: LatLng, reachesM: readonly number[]) {
  const corners = reachesM.map((metres, at) =>
    travel(centre, 45 + (360 * at) / reachesM.length, metres),
  );
  return { id: 'area', name: 'Area', outline: encodePath(corners) };
}
const squareAround = (centre: LatLng, sideM: number) =>
  areaAround(centre, Array(4).fill(sideM / Math.SQRT2));

const scenes = places.chain((origin) => {
  const nearby = fc.tuple(bearings, between(0, 1200)).map((leg) => travel(origin, ...leg));
  const reaches = fc.array(between(20, 600), { minLength: 3, maxLength: 10 });
  const path = fc.array(nearby, { minLength: 1, maxLength: 6 }).map(encodePath);
  const area = fc.tuple(nearby, reaches).map((star) => areaAround(...star));
  const circle = nearby.map((centre) => encodePath([centre]));
  return fc.record({
    line: fc.array(path, { minLength: 1, maxLength: 2 }),
    areas: fc.array(area, { maxLength: 3 }),
    circles: fc.array(circle, { maxLength: 2 }),
  });
});

function placesAlong(line: readonly string[], everyM: number): LatLng[] {
  return line.map(decodePath).flatMap((path) =>
    path.slice(1).flatMap((end, index) => {
      const start = path[index]!;
      const parts = Math.ceil(metresBetween(start, end) / everyM) || 1;
      return Array.from({ length: parts + 1 }, (_, part) => partWay(start, end, part / parts));
    }),
  );
}

function hiddenBy({ areas, circles }: Secrets) {
  const centres = centresOf(circles);
  return (place: LatLng) =>
    isInAnyArea(place, areas) ||
    centres.some((centre) => metresBetween(centre, place) < HIDDEN_END.radiusM);
}

function forAnyScene(
  check: (cut: readonly string[], line: readonly string[], secrets: Secrets) => void,
) {
  fc.assert(
    fc.property(scenes, ({ line, ...secrets }) =>
      check(cutLine(line, zonesOf(secrets)), line, secrets),
    ),
    SEEDED,
  );
}

const lengthsOf = (line: readonly string[]) => line.map((path) => metresAlong(decodePath(path)));

test('no point of any visible step lies in an area or a circle', () => {
  forAnyScene((cut, _, secrets) => {
    expect(placesAlong(cut, 5).filter(hiddenBy(secrets))).toEqual([]);
  });
});

test('a gap is never joined: all that is visible lies on the ride', () => {
  forAnyScene((cut, line) => {
    expect(placesAlong(cut, 50).filter((place) => closestApproachM(place, line) > 2)).toEqual([]);
  });
});

test('cutting twice changes nothing', () => {
  forAnyScene((cut, _, secrets) => {
    expect(cutLine(cut, zonesOf(secrets))).toBe(cut);
  });
});

describe.each(Object.entries(AWKWARD_PLACES))('one 3 km step across %s', (_, middle) => {
  const line = [encodePath([travel(middle, 270, 1500), travel(middle, 90, 1500)])];
  const leftBy = (secrets: Partial<Secrets>) =>
    lengthsOf(cutLine(line, zonesOf({ areas: [], circles: [], ...secrets })));
  const twice = (metres: number) => Array(2).fill(expect.closeTo(metres, -1));

  test('loses what is hidden, and little more', () => {
    expect(leftBy({ areas: [squareAround(middle, 300)] })).toEqual(twice(1347));
    expect(leftBy({ circles: [encodePath([middle])] })).toEqual(twice(997));
    expect(leftBy({ areas: [squareAround(middle, 4000)] })).toEqual([]);
  });

  test('stays whole beside a zone, and short of one', () => {
    const areas = [squareAround(travel(middle, 90, 1700), 300)];
    const circles = [encodePath([travel(middle, 0, 510)])];
    expect(cutLine(line, zonesOf({ areas, circles }))).toBe(line);
  });

  test('keeps no scrap between two zones', () => {
    const areas = [90, 270].map((bearing) => squareAround(travel(middle, bearing, 160), 300));
    expect(leftBy({ areas })).toEqual(twice(1187));
  });
});

describe('a meeting point', () => {
  const place = { lat: 41.88, lng: -87.63 };
  const north = (metres: number) => travel(place, 0, metres);

  test.each([
    ['opens', [100, 3000]],
    ['opens', [100, 3000, 0]],
    ['keeps', [200, 3000]],
    ['keeps', [700, 3000]],
    ['keeps', [0, 3000, 600]],
    ['keeps', [3000, 600, 4000]],
  ])('%s its circle, and opens no area, for a line through %j m from it', (verdict, stops) => {
    const secrets = { areas: [squareAround(place, 300)], circles: [encodePath([north(450)])] };
    expect(openAround(secrets, place, [encodePath(stops.map(north))])).toEqual(
      verdict === 'opens' ? { ...secrets, circles: [] } : secrets,
    );
  });

  test('leaves the same line when it is cut again', () => {
    const secrets = { areas: [], circles: [200, 900].map((metres) => encodePath([north(metres)])) };
    const line = [encodePath([place, north(1000)])];
    const shared = cutLine(line, zonesOf(openAround(secrets, place, line)));
    expect(closestApproachM(place, shared)).toBeLessThan(2);
    expect(cutLine(shared, zonesOf(keptOpenAround(secrets, place)))).toBe(shared);
  });
});
