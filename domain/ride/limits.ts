import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

export const RIDE_LIMITS = {
  worstAccuracyM: 30,
  topSpeedKmh: 70,
  /** Real travel above the top speed for this long flags the ride. */
  speedingMs: 10 * SECOND_MS,
  shortestKm: 0.2,
  /** A loss of signal up to this long is bridged. */
  longestBridgeMs: 3 * MINUTE_MS,
  /** After this long still, the live position is withdrawn and the phone asks. */
  askWhenStillMs: 5 * MINUTE_MS,
  finishWhenStillMs: 2 * HOUR_MS,
  longestMs: DAY_MS,
  /** The recorder keeps no fix sooner than this after the last, which bounds a ride's size. */
  closestFixesMs: 500,
  mostLegs: 2000,
  mostPackedChars: 4_000_000,
  /** How far a phone's clock may run ahead of the server's. */
  clockLeadMs: HOUR_MS,
} as const;
