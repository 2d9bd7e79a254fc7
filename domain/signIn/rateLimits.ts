import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

/** A carrier puts many riders behind one address, so a network may do far more than a mailbox. */
export const RATE_LIMITS = {
  codesPerAddress: { most: 5, windowMs: 15 * MINUTE_MS },
  codesPerAddressDaily: { most: 20, windowMs: DAY_MS },
  codesPerNetwork: { most: 300, windowMs: HOUR_MS },
  challengesPerNetwork: { most: 600, windowMs: HOUR_MS },
  accountChecksPerNetwork: { most: 600, windowMs: HOUR_MS },
  /** With a code or a passkey. */
  triesPerNetwork: { most: 600, windowMs: HOUR_MS },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
