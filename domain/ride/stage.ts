import { metresBetween } from '../geo/point';
import { SECOND_MS } from '../time';
import type { Fix } from './fix';
import { RIDE_LIMITS } from './limits';

/** One step of the tracker. It may hold fixes back, and hands on those that it accepts in order. */
export interface Stage {
  add(fix: Fix): void;
  /** Settles what is held back. The next fix is not joined to the last. */
  cut(): void;
}

export const KMH_PER_MPS = 3.6;
export const TOP_SPEED_MPS = RIDE_LIMITS.topSpeedKmh / KMH_PER_MPS;

export function isAccurate({ accuracyM }: Fix): boolean {
  return accuracyM === null || (accuracyM > 0 && accuracyM <= RIDE_LIMITS.worstAccuracyM);
}

export function secondsBetween(from: Fix, to: Fix): number {
  return (to.at - from.at) / SECOND_MS;
}

/** In metres a second, as the crow flies. */
export function speedBetween(from: Fix, to: Fix): number {
  return to.at > from.at ? metresBetween(from, to) / secondsBetween(from, to) : 0;
}
