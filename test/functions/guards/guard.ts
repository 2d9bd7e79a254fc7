import type { CallableInput, CallableName } from '@/domain/callables';
import type { Refusal } from '@/domain/refusals';

interface Guard<Name extends CallableName> {
  /** A valid input. */
  input: CallableInput<Name>;
  /** The answer to a signed-out caller, if it is not `signed_out`. */
  signedOut?: Refusal | 'ok';
  /** The answer to a rider who is hidden or has not onboarded, if it is not `not_active`. */
  notActive?: Refusal | 'ok';
  /** Changes, each of which makes the input invalid. */
  wrong?: Partial<Record<keyof CallableInput<Name>, unknown>>[];
}

export type Guards = { [Name in CallableName]?: Guard<Name> };
