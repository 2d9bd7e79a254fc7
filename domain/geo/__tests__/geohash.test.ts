import * as fc from 'fast-check';
import { geohashForLocation } from 'geofire-common';

import { cellTable, geohashOf } from '../geohash';
import { places, SEEDED } from './places';

test.each([
  [57.64911, 10.40744, 'u4pruyd'],
  [0, 0, 's0000'],
  [-90, -180, '00000'],
  [90, 179.99999, 'zzzzz'],
  [0, 180, '80000'],
])('%d, %d lies in %s', (lat, lng, geohash) => {
  expect(geohashOf({ lat, lng }, geohash.length)).toBe(geohash);
});

test("it agrees with Firebase's geohash library", () => {
  fc.assert(
    fc.property(places, fc.integer({ min: 1, max: 9 }), (place, length) => {
      // Off the very edge of a cell, which that library gives to the cell before.
      const [lat, lng] = [place.lat + 1e-9, place.lng + 1e-9];
      fc.pre(lng < 180);
      expect(geohashOf({ lat, lng }, length)).toBe(geohashForLocation([lat, lng], length));
    }),
    SEEDED,
  );
});

test('the order of cells is the order of their names, as a range query needs', () => {
  const table = cellTable(2);
  const names = Array.from({ length: table.rows * table.cols }, (_, at) => table.geohashAt(at));
  expect(names).toEqual([...new Set(names)].sort());
});
