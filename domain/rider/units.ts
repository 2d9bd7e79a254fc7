import type { Units } from './preferences';

const KM_PER_UNIT: Record<Units, number> = { km: 1, mi: 1.609344 };

export const inKm = (distance: number, units: Units): number => distance * KM_PER_UNIT[units];

/** Converts km, or km/h. */
export function inUnits(km: number, units: Units): number {
  return km / KM_PER_UNIT[units];
}
