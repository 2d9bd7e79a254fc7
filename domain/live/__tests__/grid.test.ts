import * as fc from 'fast-check';

import { places, SEEDED } from '../../geo/__tests__/places';
import { metresBetween } from '../../geo/point';
import { fromGrid, GRID_EXTENT, toGrid } from '../grid';
import { LIVE_LIMITS } from '../limits';

const { gridM } = LIVE_LIMITS;

test('rounding moves a place by at most half the diagonal of a square', () => {
  fc.assert(
    fc.property(places, (place) => {
      const movedM = metresBetween(place, fromGrid(toGrid(place)));
      expect(movedM).toBeLessThan(gridM * Math.SQRT1_2 + 0.01);
    }),
    SEEDED,
  );
});

test('rows and columns are 50 m apart at every latitude', () => {
  fc.assert(
    fc.property(places.map(toGrid), ({ row, col }) => {
      const here = fromGrid({ row, col });
      const { lat } = fromGrid({ row: row + 1, col });
      expect(metresBetween(here, fromGrid({ row, col: col + 1 }))).toBeCloseTo(gridM);
      expect(metresBetween(here, { ...here, lat })).toBeCloseTo(gridM);
    }),
    SEEDED,
  );
});

test.each([
  [90, 180],
  [-90, -180],
  [0, 180],
  [0, -180],
])('%d, %d stays within what the rules accept', (lat, lng) => {
  const { row, col } = toGrid({ lat, lng });
  expect(Math.abs(row)).toBeLessThanOrEqual(GRID_EXTENT.row);
  expect(Math.abs(col)).toBeLessThanOrEqual(GRID_EXTENT.col);
});

test('just south-west of 0, 0 rounds to zero and not to minus zero', () => {
  expect(toGrid({ lat: -1e-5, lng: -1e-5 })).toEqual({ row: 0, col: 0 });
});
