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
] as const;

export type Refusal = (typeof REFUSALS)[number];
