import { SECOND_MS } from '../time';

/** Differences below this are ordinary delays in delivery. */
const NOTICEABLE_MS = 5 * SECOND_MS;
const STEADY_WITHIN_MS = SECOND_MS;

interface FixClock {
  /** Takes a fix that was delivered without delay. */
  observe(stampedAt: number, receivedAt: number): void;
  toPhoneTime(stampedAt: number): number;
}

/**
 * Android may stamp fixes with satellite time. On a phone whose clock is wrong they would all look
 * stale, or from the future. Two new fixes in a row that are off alike give the difference; a
 * single cached fix, which really is old, does not.
 */
export function createFixClock(): FixClock {
  let shiftMs = 0;
  let last = { stampedAt: Infinity, lagMs: 0 };
  return {
    observe(stampedAt, receivedAt) {
      const lagMs = receivedAt - stampedAt;
      // A backlog arrives faster than it was stamped, which tells it from a wrong clock.
      const leewayMs = Math.min(STEADY_WITHIN_MS, (stampedAt - last.stampedAt) / 2);
      const steady = Math.abs(lagMs - last.lagMs) < leewayMs;
      if (steady && Math.abs(lagMs - shiftMs) > NOTICEABLE_MS) shiftMs = lagMs;
      last = { stampedAt, lagMs };
    },
    toPhoneTime: (stampedAt) => Math.round(stampedAt + shiftMs),
  };
}

/** A fix from the future would shut out every true one until then. */
export function isFromFuture(at: number, now: number): boolean {
  return at > now + NOTICEABLE_MS;
}
