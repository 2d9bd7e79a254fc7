import { bearingBetween, metresBetween, travel } from '../geo/point';
import type { Fix } from './fix';
import { RIDE_LIMITS } from './limits';
import { secondsBetween, speedBetween } from './stage';

/** Over longer than this, a bend between three fixes is the street's and not the receiver's. */
const LONGEST_SPAN_S = 4;
/** What the smoothest receivers still show. */
const LEAST_SCATTER_M = 1.5;
/** Nearly all of a receiver's errors are within this many times their median. */
const SCATTER_OVER_MEDIAN = 3;
const ADJUSTMENT = 1.1;

export interface ScatterGauge {
  add(fix: Fix): void;
  /** How far a fix may stray from its neighbours without meaning anything. */
  scatterM(): number;
}

/**
 * Measures how jittery the fixes are, which their reported accuracy does not tell: most receivers
 * smooth their output and some don't. It follows the median, so corners and jumps barely move it.
 */
export function createScatterGauge(): ScatterGauge {
  let scatterM = LEAST_SCATTER_M;
  let before: Fix | null = null;
  let middle: Fix | null = null;

  return {
    add(fix) {
      if (before && middle && secondsBetween(before, fix) <= LONGEST_SPAN_S) {
        const dueM = speedBetween(before, fix) * secondsBetween(before, middle);
        const strayM = metresBetween(middle, travel(before, bearingBetween(before, fix), dueM));
        scatterM *= strayM * SCATTER_OVER_MEDIAN > scatterM ? ADJUSTMENT : 1 / ADJUSTMENT;
        scatterM = Math.min(Math.max(scatterM, LEAST_SCATTER_M), RIDE_LIMITS.worstAccuracyM);
      }
      before = middle;
      middle = fix;
    },
    scatterM: () => scatterM,
  };
}
