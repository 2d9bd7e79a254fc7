import * as fc from 'fast-check';

import { bearingBetween, metresBetween, travel, wrapLng } from '../point';
import { bearings, between, places, SEEDED } from './places';

test('London is 344 km from Paris, to the north-north-west', () => {
  const paris = { lat: 48.8566, lng: 2.3522 };
  const london = { lat: 51.5074, lng: -0.1278 };
  expect(metresBetween(paris, london) / 1000).toBeCloseTo(343.6, 0);
  expect(bearingBetween(paris, london)).toBeCloseTo(330, 0);
});

test('the way across the antimeridian is the short one', () => {
  const west = { lat: 0, lng: 179.999 };
  const east = { lat: 0, lng: -179.999 };
  expect(metresBetween(west, east)).toBeCloseTo(222.4, 1);
  expect(bearingBetween(west, east)).toBeCloseTo(90);
});

test('opposite ends of the earth are half its girth apart', () => {
  expect(metresBetween({ lat: 30, lng: 10 }, { lat: -30, lng: -170 }) / 1000).toBeCloseTo(
    20_015,
    0,
  );
});

test.each([
  [180, -180],
  [-180, -180],
  [190, -170],
  [-190, 170],
  [725, 5],
  [12.5, 12.5],
])('longitude %d wraps to %d', (lng, wrapped) => expect(wrapLng(lng)).toBe(wrapped));

test('travelling ends at that distance and bearing', () => {
  fc.assert(
    fc.property(places, bearings, between(1, 500_000), (from, bearing, metres) => {
      const to = travel(from, bearing, metres);
      expect(metresBetween(from, to)).toBeCloseTo(metres, 3);
      expect(wrapLng(bearingBetween(from, to) - bearing)).toBeCloseTo(0, 3);
      expect(Math.abs(to.lng)).toBeLessThanOrEqual(180);
    }),
    SEEDED,
  );
});
