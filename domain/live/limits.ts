import { MINUTE_MS, SECOND_MS } from '../time';

export const LIVE_LIMITS = {
  rangeM: 10_000,
  gridM: 50,
  publishEveryMs: 5 * SECOND_MS,
  /** Rules refuse a position or a beacon that follows the last one sooner. */
  soonestRewriteMs: SECOND_MS,
  /** Seldom, since each write makes every viewer's SDK go through all the beacons that it holds. */
  beaconEveryMs: 10 * MINUTE_MS,
  beaconGeohashLength: 5,
  /** Rules refuse a position whose fix is further than this from the server's time. */
  oldestFixMs: 15 * SECOND_MS,
  goneAfterMs: 120 * SECOND_MS,
  topSpeedKmh: 200,
  /** A newcomer or two are got straight from Firestore, where no cold start can delay them. */
  mostGotSingly: 3,
  mostReadAtOnce: 500,
} as const;

/** A beacon this old can have no readable position behind it. */
export const DEAD_BEACON_MS =
  LIVE_LIMITS.goneAfterMs + LIVE_LIMITS.beaconEveryMs + LIVE_LIMITS.oldestFixMs;
