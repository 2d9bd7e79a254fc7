import { z } from 'zod';

import { type Refusal, REFUSALS } from '@/domain/refusals';
import { SECOND_MS } from '@/domain/time';

/** `denied` comes from the security rules. */
export type Failure = Refusal | 'denied' | 'unreachable';

const PASSING: readonly Failure[] = ['unreachable', 'rate_limited', 'signed_out', 'mail_failed'];

export class ApiError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure, cause?: unknown) {
    super(failure, { cause });
    this.failure = failure;
  }
}

export function failureOf(error: unknown): Failure | null {
  return error instanceof ApiError ? error.failure : null;
}

/** For a `catch`: where the rules say no, the rider gets `nothing`, as if nothing were there. */
export function whenDenied<Nothing>(nothing: Nothing): (error: unknown) => Promise<Nothing> {
  return async (error) => (failureOf(error) === 'denied' ? nothing : Promise.reject(error));
}

/** Whether the same request may succeed later. */
export function mayPass(error: unknown): boolean {
  return error instanceof ApiError && PASSING.includes(error.failure);
}

const refused = z.object({ details: z.object({ reason: z.enum(REFUSALS) }) });
const denied = z.object({ code: z.literal('permission-denied') });

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // The SDKs report a lost connection under several codes, so it is whatever is not a clear no.
  const otherwise = denied.safeParse(error).success ? 'denied' : 'unreachable';
  return new ApiError(refused.safeParse(error).data?.details.reason ?? otherwise, error);
}

/** Runs a request with a deadline. It fails only with an ApiError. */
export function request<Result>(
  send: () => Promise<Result>,
  deadlineMs: number = 20 * SECOND_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ApiError('unreachable')), deadlineMs);
    send()
      .then(resolve, (error: unknown) => reject(toApiError(error)))
      .finally(() => clearTimeout(timer));
  });
}
