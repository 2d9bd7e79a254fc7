import { geohashOf } from '../geo/geohash';
import { type LatLng, METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLng } from '../geo/point';
import { LIVE_LIMITS } from './limits';

/** Whole 50 m steps from the equator and the prime meridian. Rules can check that they are whole. */
export interface GridPoint {
  readonly row: number;
  readonly col: number;
}

const STEP_DEG = LIVE_LIMITS.gridM / METRES_PER_DEGREE;

export const GRID_EXTENT = {
  row: Math.floor(90 / STEP_DEG),
  col: Math.ceil(180 / STEP_DEG),
} as const;

const lngStepAt = (row: number): number => STEP_DEG / Math.cos(row * STEP_DEG * RADIANS_PER_DEGREE);

// Adding zero turns -0, which Firestore would store as a float, into 0.
const whole = (steps: number): number => Math.round(steps) + 0;

export function toGrid({ lat, lng }: LatLng): GridPoint {
  const row = Math.max(-GRID_EXTENT.row, Math.min(GRID_EXTENT.row, whole(lat / STEP_DEG)));
  return { row, col: whole(lng / lngStepAt(row)) };
}

export function fromGrid({ row, col }: GridPoint): LatLng {
  return { lat: row * STEP_DEG, lng: wrapLng(col * lngStepAt(row)) };
}

/** The geohash that a rider's beacon holds. */
export function beaconCellOf(point: GridPoint): string {
  return geohashOf(fromGrid(point), LIVE_LIMITS.beaconGeohashLength);
}
