/** Why the server said no. It travels as `details.reason` of a callable's error. */
export const REFUSALS = [
  'invalid_input',
  'signed_out',
  /** No profile yet, or hidden, or deleted. */
  'not_active',
  'rate_limited',
  'code_wrong',
  /** Too old, used already, or never sent. */
  'code_expired',
  'code_tries_used',
  'mail_failed',
  'handle_taken',
  'ride_in_future',
  /** Missing, hidden, or blocked either way, so that a block is not announced. */
  'rider_unavailable',
  'too_many_follows',
  'too_many_blocks',
  /** Deleted, hidden, or not meant for the caller. */
  'gone',
  /** A file that the caller did not upload. */
  'foreign_media',
  /** Private areas and hidden ends leave nothing of a line. */
  'nothing_visible',
  /** Its author showed the line only to some riders. */
  'not_shareable',
  'not_in_clan',
  'route_limit',
] as const;

export type Refusal = (typeof REFUSALS)[number];
