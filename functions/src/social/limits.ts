import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

/** Blocking, unblocking and unfollowing have none: a rider can always choose who sees them. */
export const SOCIAL_RATE_LIMITS = {
  followsPerRider: { most: 300, windowMs: HOUR_MS },
  searchesPerRider: { most: 300, windowMs: 10 * MINUTE_MS },
  reportsPerRider: { most: 50, windowMs: DAY_MS },
} as const;

/** Others decide how often a rider is blocked, so `blockedBy` stops here and the rest are counted. */
export const MOST_LISTED_BLOCKERS = 1000;

/** Profiles that a search reads beyond its results, to make up for those that blocks take out. */
export const MOST_SPARE_MATCHES = 40;
