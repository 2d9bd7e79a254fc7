import * as fc from 'fast-check';

import { coverCircle, type GeohashRange } from '../cover';
import { cellTable, geohashOf } from '../geohash';
import { type LatLng, metresBetween, travel } from '../point';
import { bearings, between, places, SEEDED } from './places';

const LENGTH = 5;
const table = cellTable(LENGTH);
const radii = between(100, 12_000);

const holding = (ranges: GeohashRange[], geohash: string) =>
  ranges.filter(({ first, last }) => first <= geohash && geohash <= last);

/** Every cell for 25 km around, with its distance to within 25 m. */
function cellsAround(centre: LatLng) {
  const { heightDeg, widthDeg, cols } = table;
  const cells = [];
  for (let row = table.rowOf(centre.lat) - 6; row <= table.rowOf(centre.lat) + 6; row++) {
    for (let col = table.colOf(centre.lng) - 30; col <= table.colOf(centre.lng) + 30; col++) {
      const west = col * widthDeg - 180;
      const lng = Math.max(west, Math.min(west + widthDeg, centre.lng));
      let awayM = Infinity;
      for (let step = 0; step <= 100; step++) {
        const lat = (row + step / 100) * heightDeg - 90;
        awayM = Math.min(awayM, metresBetween(centre, { lat, lng }));
        if (awayM > 20_000) break;
      }
      cells.push({ order: table.orderOf(row, (col + cols) % cols), awayM });
    }
  }
  return cells;
}

test('every place in the circle, its edge included, is in exactly one range', () => {
  const shares = fc.oneof(between(0, 0.999999), fc.constant(0.999999));
  const spots = fc.array(fc.tuple(bearings, shares), { minLength: 30, maxLength: 30 });
  fc.assert(
    fc.property(places, radii, spots, (centre, radiusM, inside) => {
      const ranges = coverCircle(centre, radiusM, LENGTH);
      for (const [bearing, share] of inside) {
        const geohash = geohashOf(travel(centre, bearing, share * radiusM), LENGTH);
        expect(holding(ranges, geohash)).toHaveLength(1);
      }
    }),
    SEEDED,
  );
});

test('the ranges hold the cells that brute force finds and no others, and none could be joined', () => {
  fc.assert(
    fc.property(places, radii, (centre, radiusM) => {
      const ranges = coverCircle(centre, radiusM, LENGTH);
      const cells = cellsAround(centre);
      const covered = cells.filter(({ order }) => holding(ranges, table.geohashAt(order)).length);
      expect(covered).toEqual(expect.arrayContaining(cells.filter((c) => c.awayM < radiusM - 1)));
      expect(covered.filter(({ awayM }) => awayM > radiusM + 25)).toEqual([]);

      const orders = covered.map(({ order }) => order).sort((a, b) => a - b);
      const ends = (step: number) =>
        orders.filter((order) => !orders.includes(order + step)).map(table.geohashAt);
      expect(ranges.map(({ first }) => first)).toEqual(ends(-1));
      expect(ranges.map(({ last }) => last)).toEqual(ends(1));
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test.each([89.99, -89.99])('a circle at latitude %d reaches over the pole', (lat) => {
  const ranges = coverCircle({ lat, lng: 10 }, 10_000, LENGTH);
  expect(holding(ranges, geohashOf({ lat, lng: -170 }, LENGTH))).toHaveLength(1);
});
