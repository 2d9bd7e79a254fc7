import * as fc from 'fast-check';

import { cellTable } from '../geohash';
import { type LatLng, travel } from '../point';

const STEPS = 1e6;

/** Evenly spread, where `fc.double` would crowd around zero. */
export const between = (least: number, most: number): fc.Arbitrary<number> =>
  fc.integer({ min: 0, max: STEPS }).map((step) => least + ((most - least) * step) / STEPS);

export const bearings = between(0, 359.999);

const { heightDeg, widthDeg } = cellTable(5);

export const AWKWARD_PLACES: Record<string, LatLng> = {
  'a corner of four cells': { lat: 953 * heightDeg, lng: -1994 * widthDeg },
  'a corner of the largest cells': { lat: 45, lng: -90 },
  'the equator and the prime meridian': { lat: 0, lng: 0 },
  'the antimeridian': { lat: -16.8, lng: -180 },
  '70° north': { lat: 70, lng: 22.5 },
};

/** Anywhere that a map can draw, and half the time near a place that is easy to get wrong. */
export const places: fc.Arbitrary<LatLng> = fc.oneof(
  fc.record({ lat: between(-80, 80), lng: between(-180, 179.999) }),
  fc
    .tuple(fc.constantFrom(...Object.values(AWKWARD_PLACES)), bearings, between(0, 12_000))
    .map((leg) => travel(...leg)),
);

export const SEEDED = { seed: 2027, numRuns: 200 };
