import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import type { Refusal } from '@/domain/refusals';

const CODES: Record<Refusal, FunctionsErrorCode> = {
  invalid_input: 'invalid-argument',
  signed_out: 'unauthenticated',
  not_active: 'permission-denied',
  rate_limited: 'resource-exhausted',
  code_wrong: 'permission-denied',
  code_expired: 'failed-precondition',
  code_tries_used: 'failed-precondition',
  mail_failed: 'unavailable',
  handle_taken: 'already-exists',
  ride_in_future: 'out-of-range',
  rider_unavailable: 'not-found',
  too_many_follows: 'failed-precondition',
  too_many_blocks: 'failed-precondition',
};

/** The app words a refusal from its reason; `message` is for developers. */
export function refusal(reason: Refusal, message: string = reason): HttpsError {
  return new HttpsError(CODES[reason], message, { reason });
}
