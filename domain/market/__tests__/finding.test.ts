import * as fc from 'fast-check';

import { metresBetween, travel } from '../../geo/point';
import { BLUR_RADIUS_M, blurPlace, CATEGORIES, MARKET_LIMITS } from '../listing';
import { DISTANCES_KM, passes, searchFor, withKeys } from '../search';

const RUNS = { seed: 6, numRuns: 500 };
const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const placesUpTo = (lat: number) => fc.record({ lat: between(-lat, lat), lng: between(-180, 180) });
const LOOP = { lat: 41.88, lng: -87.63 };

test('a place lies within the circle that is shown for it, and blurring again changes nothing', () => {
  fc.assert(
    fc.property(placesUpTo(85), (place) => {
      const blurred = blurPlace(place);
      expect(metresBetween(place, blurred)).toBeLessThan(BLUR_RADIUS_M + 1);
      expect(blurPlace(blurred)).toEqual(blurred);
    }),
    RUNS,
  );
});

test('every door for 450 m around a blurred place gives that same place', () => {
  fc.assert(
    fc.property(placesUpTo(85), between(0, 360), between(0, 450), (place, bearing, metres) => {
      const blurred = blurPlace(place);
      expect(blurPlace(travel(blurred, bearing, metres))).toEqual(blurred);
    }),
    RUNS,
  );
});

test('a listing within the distance is found, though both places are blurred', () => {
  const searches = fc.record({
    buyer: placesUpTo(70),
    km: fc.constantFrom(...DISTANCES_KM),
    bearing: between(0, 360),
    share: fc.oneof(fc.constant(1), between(0, 1)),
    category: fc.constantFrom(...CATEGORIES),
    sought: fc.constantFrom('', 'TROTT', 'electrique trottinette'),
  });
  fc.assert(
    fc.property(searches, ({ buyer, km, bearing, share, category, sought }) => {
      const place = blurPlace(travel(buyer, bearing, share * km * 1000));
      const listing = { title: 'Trottinette électrique', category, place };
      const filter = { sought, category, within: { km, of: blurPlace(buyer) } };
      const { prefixes, district, region } = withKeys({ ...listing, status: 'active' });
      const { query, prefix, cells } = searchFor(filter);
      expect(prefixes).toContain(prefix);
      expect(cells).toContain(query === 'categoryInDistricts' ? district : region);
      expect(passes(listing, filter)).toBe(true);
    }),
    RUNS,
  );
});

test('the title with the most words has under 100 prefixes', () => {
  const title = String.fromCodePoint(
    ...Array.from({ length: MARKET_LIMITS.longestTitle }, (_, index) => 0x4e00 + index),
  );
  expect(withKeys({ title, status: 'active', place: LOOP }).prefixes.length).toBeLessThan(100);
});
