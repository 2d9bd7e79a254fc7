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
  'scooter_limit',
  /** Over a free limit since the subscription lapsed. */
  'read_only',
  'needs_subscription',
  'featured_already',
  /** For the organiser, the leader or the seller alone. */
  'not_allowed',
  'meetup_full',
  'meetup_closed',
  'meetup_barred',
  /** In the past, or too far ahead. */
  'meetup_time',
  'too_many_meetups',
  'capacity_too_low',
  'in_a_clan',
  'rider_in_clan',
  'clan_full',
  'passkey_failed',
  'too_many_passkeys',
  'too_many_areas',
  'upload_limit',
  'not_moderator',
  'own_case',
  /** A report has come in since the moderator read the case. */
  'case_changed',
] as const;

export type Refusal = (typeof REFUSALS)[number];
