import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import type { Refusal } from '@/domain/refusals';

const CODES: Partial<Record<Refusal, FunctionsErrorCode>> = {
  invalid_input: 'invalid-argument',
  signed_out: 'unauthenticated',
  not_active: 'permission-denied',
  rate_limited: 'resource-exhausted',
  code_wrong: 'permission-denied',
  mail_failed: 'unavailable',
  handle_taken: 'already-exists',
  ride_in_future: 'out-of-range',
  rider_unavailable: 'not-found',
  gone: 'not-found',
  foreign_media: 'permission-denied',
};

/** The app words a refusal from its reason; `message` is for developers. */
export function refusal(reason: Refusal, message: string = reason): HttpsError {
  return new HttpsError(CODES[reason] ?? 'failed-precondition', message, { reason });
}
