import * as fc from 'fast-check';

import { frame, metresOutside, project, unproject } from '../mercator';
import { metresBetween, travel } from '../point';
import { bearings, between, places, SEEDED } from './places';

const SCREEN = { width: 400, height: 800 };
const legs = fc.tuple(bearings, between(0, 20_000));

test('at zoom 0 the world is 512 points wide and as high', () => {
  const world = { centre: { lat: 0, lng: 0 }, zoom: 0 };
  expect(project({ lat: 0, lng: 90 }, world).x).toBe(128);
  expect(project({ lat: 85.05, lng: 0 }, world).y).toBeCloseTo(-256, 0);
  expect(project({ lat: -90, lng: 0 }, world).y).toBeCloseTo(256, 0);
});

test('unproject undoes project', () => {
  fc.assert(
    fc.property(places, legs, between(0, 20), (centre, leg, zoom) => {
      const place = travel(centre, ...leg);
      const back = unproject(project(place, { centre, zoom }), { centre, zoom });
      expect(metresBetween(place, back)).toBeLessThan(0.001);
    }),
    SEEDED,
  );
});

test('a turned view reaches far in the direction that is up, and half as far sideways', () => {
  fc.assert(
    fc.property(places, bearings, (centre, bearing) => {
      const view = { centre, zoom: 15, bearing, ...SCREEN };
      const toSideM = metresBetween(centre, unproject({ x: SCREEN.width / 2, y: 0 }, view));
      const beyond = (turn: number, metres: number) =>
        metresOutside(view)(travel(centre, bearing + turn, metres));
      expect(beyond(0, 1.9 * toSideM)).toBe(0);
      expect(beyond(180, 2 * toSideM + 100)).toBeCloseTo(100, 0);
      expect(beyond(270, 0.9 * toSideM)).toBe(0);
      expect(beyond(90, toSideM + 100)).toBeCloseTo(100, 0);
    }),
    SEEDED,
  );
});

describe('frame', () => {
  test('holds every place and touches the edge, across the antimeridian too', () => {
    fc.assert(
      fc.property(places, fc.array(legs), (start, others) => {
        const all = [start, travel(start, 45, 500), ...others.map((leg) => travel(start, ...leg))];
        const framing = frame(all, SCREEN, 22)!;
        const reach = all
          .map((place) => project(place, framing))
          .flatMap(({ x, y }) => [Math.abs(x) / SCREEN.width, Math.abs(y) / SCREEN.height]);
        expect(Math.max(...reach)).toBeCloseTo(0.5, 5);
      }),
      SEEDED,
    );
  });

  test('shows one place at the closest zoom, and none not at all', () => {
    expect(frame([{ lat: 10, lng: 20 }], SCREEN, 16)?.zoom).toBe(16);
    expect(frame([], SCREEN, 16)).toBeNull();
  });
});
