import * as fc from 'fast-check';

import { seededRandom } from '@/dev/city/seededRandom';

import { bearings, between, places, SEEDED } from '../../geo/__tests__/places';
import { type LatLng, metresBetween, partWay, travel } from '../../geo/point';
import { encodePath } from '../../geo/polyline';
import { judge, START } from '../../ride/__tests__/route';
import { sharedTrack, trackOf } from '../../routes/track';
import { circleToHide, cornersOf, drawShift } from '../circle';
import {
  centresOf,
  circlesToAdd,
  type HiddenEnd,
  hiddenEndsSchema,
  knownCentres,
} from '../hiddenEnds';
import type { Secrets } from '../zones';
import { exposureOf, ridesAround } from './oneDoor';

function fractions(seed: number) {
  const draw = seededRandom(seed);
  return () => draw(0, 1);
}
const randoms = fc.noShrink(fc.nat()).map(fractions);
const only = (circles: HiddenEnd[]) => ({ areas: [], circles });
const loopFrom = (place: LatLng) => [encodePath([place, travel(place, 0, 2000), place])];
const tracksAround = (door: LatLng, random: () => number) =>
  ridesAround(door, random).map((fixes) => trackOf(judge(fixes)));

test('each bare end gets an off-centre circle, once', () => {
  fc.assert(
    fc.property(places, bearings, randoms, (start, bearing, random) => {
      const ends = [start, travel(start, bearing, 3000)];
      const line = [encodePath(ends)];
      const circles = hiddenEndsSchema.parse(circlesToAdd(line, only([]), random));

      expect(circles).toHaveLength(2);
      for (const [index, centre] of centresOf(circles).entries()) {
        expect(metresBetween(centre, ends[index]!)).toBeGreaterThan(123);
        expect(metresBetween(centre, ends[index]!)).toBeLessThan(277);
      }
      expect(circlesToAdd(line, only(circles), random)).toEqual([]);
    }),
    SEEDED,
  );
});

test('a loop needs one circle, an end 200 m inside one needs none, and so does no line', () => {
  const random = fractions(1);
  expect(circlesToAdd(loopFrom(START), only([]), random)).toHaveLength(1);
  expect(
    circlesToAdd(loopFrom(travel(START, 0, 298)), only([encodePath([START])]), random),
  ).toEqual([]);
  expect(circlesToAdd([], only([]), random)).toEqual([]);
});

test('an end near the rim gets a second circle, and is never midway between the two', () => {
  fc.assert(
    fc.property(places, bearings, between(303, 497), randoms, (first, bearing, metres, random) => {
      const end = travel(first, bearing, metres);
      const added = centresOf(circlesToAdd(loopFrom(end), only([encodePath([first])]), random));
      expect(added).toHaveLength(1);
      expect(metresBetween(end, partWay(first, added[0]!, 0.5))).toBeGreaterThan(200);
    }),
    SEEDED,
  );
});

test('a door gets one centre, in whatever order areas are dropped and rides shared there', () => {
  const steps = fc.array(fc.constantFrom('area', 'ride'), { minLength: 2, maxLength: 8 });
  fc.assert(
    fc.property(places, steps, randoms, (door, kinds, random) => {
      let secrets: Secrets = only([]);
      for (const kind of kinds) {
        const circle = circleToHide(door, 300, drawShift(random), knownCentres(secrets));
        const area = {
          id: 'a',
          name: 'A',
          outline: encodePath(cornersOf(circle)),
        };
        const added = circlesToAdd(loopFrom(door), secrets, random);
        secrets =
          kind === 'area'
            ? { ...secrets, areas: [...secrets.areas, area] }
            : { ...secrets, circles: [...secrets.circles, ...added] };
      }
      const centres = knownCentres(secrets);
      expect(Math.max(...centres.map((centre) => metresBetween(centre, centres[0]!)))).toBeLessThan(
        3,
      );
    }),
    SEEDED,
  );
});

test('an area up to 99 m from a hidden end shares its centre, and holds all that was chosen', () => {
  const radii = fc.constantFrom(300, 600);
  fc.assert(
    fc.property(
      places,
      bearings,
      between(0, 99),
      radii,
      randoms,
      (end, way, offM, radiusM, random) => {
        const known = centresOf(circlesToAdd(loopFrom(end), only([]), random));
        const door = travel(end, way, offM);
        const circle = circleToHide(door, radiusM, drawShift(random), known);
        expect(circle.centre).toBe(known[0]);
        const drawnM = metresBetween(circle.centre, cornersOf(circle)[0]!);
        expect(drawnM - metresBetween(circle.centre, door)).toBeGreaterThan(radiusM);
      },
    ),
    { ...SEEDED, numRuns: 500 },
  );
});

describe('50 rides from one door, in all directions', () => {
  test('show nothing within 200 m of it, and a circle fitted to their ends misses it by 100 m', () => {
    fc.assert(
      fc.property(places, randoms, (door, random) => {
        const circles: HiddenEnd[] = [];
        const lines = tracksAround(door, random).map((track) => {
          circles.push(...circlesToAdd(track.line, only(circles), random));
          return sharedTrack(track, 'ann', { areas: [], circles }).line;
        });

        const { nearestM, fitMissM } = exposureOf(door, lines);
        expect(nearestM).toBeGreaterThanOrEqual(200);
        expect(fitMissM).toBeGreaterThanOrEqual(100);
      }),
      { ...SEEDED, numRuns: 30 },
    );
  });

  test('would give it away through a centred circle', () => {
    const centred = { areas: [], circles: [encodePath([START])] };
    const tracks = tracksAround(START, fractions(1));
    const lines = tracks.map((track) => sharedTrack(track, 'ann', centred).line);
    expect(exposureOf(START, lines).fitMissM).toBeLessThan(5);
  });
});
