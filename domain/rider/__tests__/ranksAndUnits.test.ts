import * as fc from 'fast-check';

import { rankAt, rankLevelFor, RANKS } from '../ranks';
import { inUnits } from '../units';

test.each([
  [50, 'rookie', 'rider'],
  [250, 'rider', 'cruiser'],
  [1000, 'cruiser', 'veteran'],
  [5000, 'veteran', 'legend'],
])('at exactly %i km a %s becomes a %s', (km, ...names) => {
  expect([km - 0.001, km].map((total) => rankAt(rankLevelFor(total)).name)).toEqual(names);
});

test('any total lies between its rank and the next', () => {
  fc.assert(
    fc.property(fc.nat(6000), (km) => {
      const level = rankLevelFor(km);
      expect(km).toBeGreaterThanOrEqual(rankAt(level).fromKm);
      expect(km).toBeLessThan(RANKS[level + 1]?.fromKm ?? Infinity);
    }),
    { seed: 1 },
  );
});

test('a marathon is 26.22 miles', () => {
  expect([inUnits(42.195, 'km'), inUnits(42.195, 'mi')]).toEqual([42.195, expect.closeTo(26.22)]);
});
