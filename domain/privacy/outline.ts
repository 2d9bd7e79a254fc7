import { kinks } from '@turf/kinks';

import { type LatLng, METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLng } from '../geo/point';
import { LIVE_LIMITS } from '../live/limits';

export type OutlineFault = 'few_corners' | 'crossed' | 'tiny';

const SMALLEST_M2 = LIVE_LIMITS.gridM ** 2;

/** Metres east and north of `origin`, which also works across the antimeridian. */
export function flatten(origin: LatLng, { lat, lng }: LatLng): [number, number] {
  const east = wrapLng(lng - origin.lng) * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return [east * METRES_PER_DEGREE, (lat - origin.lat) * METRES_PER_DEGREE];
}

/** Why these corners make no usable area. Where edges cross, part of the inside would be outside. */
export function faultInOutline(corners: readonly LatLng[]): OutlineFault | null {
  const [first] = corners;
  if (!first || corners.length < 3) return 'few_corners';
  const ring = [...corners, first].map((corner) => flatten(first, corner));
  if (kinks({ type: 'Polygon', coordinates: [ring] }).features.length > 0) return 'crossed';

  const twiceArea = ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = ring[index + 1] ?? [x, y];
    return sum + x * nextY - nextX * y;
  }, 0);
  return Math.abs(twiceArea) / 2 < SMALLEST_M2 ? 'tiny' : null;
}
