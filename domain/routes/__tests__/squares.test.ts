import * as fc from 'fast-check';

import { bearings, between, places, SEEDED } from '../../geo/__tests__/places';
import { discAround } from '../../geo/disc';
import { travel } from '../../geo/point';
import { encodePath } from '../../geo/polyline';
import { cutLine } from '../../privacy/cutLine';
import { HIDDEN_END } from '../../privacy/hiddenEnds';
import { zonesOf } from '../../privacy/zones';
import { START } from '../../ride/__tests__/route';
import { squaresAlong, squaresNear } from '../squares';

const scenes = places.chain((origin) => {
  const within = (metres: number) =>
    fc.tuple(bearings, between(0, metres)).map((leg) => travel(origin, ...leg));
  const area = fc.array(within(600), { minLength: 3, maxLength: 3 }).map((corners) => ({
    secrets: { areas: [{ id: 'a', name: 'A', outline: encodePath(corners) }], circles: [] },
    disc: discAround(corners),
  }));
  const circle = within(600).map((centre) => ({
    secrets: { areas: [], circles: [encodePath([centre])] },
    disc: { centre, radiusM: HIDDEN_END.radiusM },
  }));
  const path = fc.array(within(4000), { minLength: 2, maxLength: 8 }).map(encodePath);
  return fc.tuple(path, fc.oneof(area, circle));
});

test('a search around a new secret finds every line that the secret cuts', () => {
  let found = 0;
  fc.assert(
    fc.property(scenes, ([path, { secrets, disc }]) => {
      const line = cutLine([path], []);
      const near = squaresNear(disc);
      if (!near || cutLine(line, zonesOf(secrets)) === line) return;
      expect(squaresAlong(line).some((square) => near.includes(square))).toBe(true);
      found++;
    }),
    { ...SEEDED, numRuns: 1000 },
  );
  expect(found).toBeGreaterThan(200);
});

test('a straight line is found along its length, and not from 2 km aside', () => {
  const along = squaresAlong([encodePath([START, travel(START, 30, 20_000)])]);
  const isFound = (asideM: number) =>
    squaresNear({ centre: travel(travel(START, 30, 9000), 120, asideM), radiusM: 50 })!.some(
      (square) => along.includes(square),
    );
  expect([isFound(0), isFound(2000)]).toEqual([true, false]);
});

test('a disc that is too wide for one query has no squares', () => {
  expect(squaresNear({ centre: START, radiusM: 2900 })).toBeNull();
  expect(squaresNear({ centre: START, radiusM: 5_000_000 })).toBeNull();
});
