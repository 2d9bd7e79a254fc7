import { type CallableOptions, type HttpsFunction, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import {
  CALLABLE_INPUTS,
  type CallableName,
  type CallableOutputs,
  type CheckedInput,
} from '@/domain/callables';

import { type Caller, networkOf } from './caller';
import { refusal } from './refusal';
import type { Server } from './services';

export type Handler<Name extends CallableName> = (
  server: Server,
  input: CheckedInput<Name>,
  caller: Caller,
) => Promise<CallableOutputs[Name]>;

/** Publishes a handler, which then sees only input that has passed its schema. */
export function callable<Name extends CallableName>(
  server: Server,
  name: Name,
  handle: Handler<NoInfer<Name>>,
  options: CallableOptions = {},
): HttpsFunction {
  return onCall<unknown>(options, ({ data, auth, rawRequest }) => {
    const input = CALLABLE_INPUTS[name].safeParse(data);
    if (!input.success) throw refusal('invalid_input', z.prettifyError(input.error));

    const network = networkOf(rawRequest.get('x-forwarded-for') ?? rawRequest.socket.remoteAddress);
    return handle(server, input.data as CheckedInput<Name>, { uid: auth?.uid ?? null, network });
  });
}
