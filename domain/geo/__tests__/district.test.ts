import * as fc from 'fast-check';

import { cellsToQuery, districtOf } from '../district';
import { travel } from '../point';

const RUNS = { seed: 6, numRuns: 300 };
const degrees = (most: number) =>
  fc.integer({ min: -most * 1e4, max: most * 1e4 }).map((value) => value / 1e4);
const placesUpTo = (lat: number) => fc.record({ lat: degrees(lat), lng: degrees(180) });

test('up to 70° of latitude, the districts to query hold every place within 25 km', () => {
  fc.assert(
    fc.property(placesUpTo(70), degrees(180), fc.nat(24_999), (centre, bearing, metres) => {
      expect(cellsToQuery(centre, 25_000)).toContain(districtOf(travel(centre, bearing, metres)));
    }),
    RUNS,
  );
});

test('anywhere, the poles too, they fit in one query and hold the centre', () => {
  fc.assert(
    fc.property(placesUpTo(90), fc.nat(100_000), (centre, radiusM) => {
      const cells = cellsToQuery(centre, radiusM);
      expect(cells.length).toBeLessThanOrEqual(30);
      expect(cells).toContain(districtOf(centre));
    }),
    { ...RUNS, examples: [[{ lat: 90, lng: 180 }, 25_000]] },
  );
});
