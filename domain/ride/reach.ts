import { metresBetween } from '../geo/point';
import type { Fix } from './fix';
import { RIDE_LIMITS } from './limits';
import { secondsBetween, speedBetween, TOP_SPEED_MPS } from './stage';

/** Two good fixes of one spot can lie this far apart, even from a smooth receiver. */
const LEAST_SLACK_M = 8;
/** A powerful scooter at full throttle. Over a step, the mean speed gains half of it. */
export const ACCELERATION_MPS2 = 4;
/** About a standing start to cruising speed. A larger gain is believed only once confirmed. */
const USUAL_GAIN_MPS = 6;
/** How far a step's mean speed may exceed what the receiver reported at both of its ends. */
const UNREPORTED_GAIN_MPS = 2;

/** What is known of the ride before a step. */
export interface Going {
  readonly paceMps: number;
  readonly scatterM: number;
}

export function isSignalLost(from: Fix, to: Fix): boolean {
  return to.at - from.at > RIDE_LIMITS.longestBridgeMs;
}

function isInReach(from: Fix, to: Fix, going: Going, mostGainMps: number): boolean {
  if (isSignalLost(from, to)) return false;
  const seconds = secondsBetween(from, to);
  const gainMps = Math.min((ACCELERATION_MPS2 * seconds) / 2, mostGainMps);
  const slackM = Math.max(LEAST_SLACK_M, going.scatterM);
  return metresBetween(from, to) <= (going.paceMps + gainMps) * seconds + slackM;
}

export function keepsPace(from: Fix, to: Fix, going: Going): boolean {
  return isInReach(from, to, going, USUAL_GAIN_MPS);
}

/** The step is no surprise: it fits the pace, and the receiver's speed where there is one. */
export function isExpected(from: Fix, to: Fix, going: Going): boolean {
  if (!keepsPace(from, to, going)) return false;
  if (!from.speedMps || !to.speedMps) return true;
  const paceMps = Math.max(going.paceMps, from.speedMps, to.speedMps);
  return isInReach(from, to, { ...going, paceMps }, UNREPORTED_GAIN_MPS);
}

/** The rider could have made the step, by speeding up as far as the top speed. */
export function isRideable(from: Fix, to: Fix, going: Going): boolean {
  return isInReach(from, to, going, Math.max(USUAL_GAIN_MPS, TOP_SPEED_MPS - going.paceMps));
}

/** Two steps bear each other out, at any speed. An out-and-back spike does not: it gets nowhere. */
export function isSteady(a: Fix, b: Fix, c: Fix, going: Going): boolean {
  const goingAsIn = (from: Fix, to: Fix): Going => ({
    ...going,
    paceMps: Math.max(going.paceMps, Math.min(speedBetween(from, to), speedBetween(a, c))),
  });
  return keepsPace(a, b, goingAsIn(b, c)) && keepsPace(b, c, goingAsIn(a, b));
}
