import { type CallableOptions, type HttpsFunction, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import {
  CALLABLE_INPUTS,
  type CallableName,
  type CallableOutputs,
  type CheckedInput,
  functionFor,
} from '@/domain/callables';

import { type Caller, networkOf } from './caller';
import { keepPace, type Pace } from './paces';
import { refusal } from './refusal';
import type { Server } from './services';

export type Handler<Name extends CallableName> = (
  server: Server,
  input: CheckedInput<Name>,
  caller: Caller,
) => Promise<CallableOutputs[Name]>;

/** Each callable's handler, and how often one rider may call it. */
export type Handlers = { [Name in CallableName]: readonly [Handler<Name>, Pace | 'unpaced'] };

function checked<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (!result.success) throw refusal('invalid_input', z.prettifyError(result.error));
  return result.data;
}

export async function answer<Name extends CallableName>(
  server: Server,
  handlers: Handlers,
  { name, input }: { name: Name; input: unknown },
  caller: Caller,
): Promise<CallableOutputs[Name]> {
  const [handle, pace] = handlers[name];
  const accepted = checked(CALLABLE_INPUTS[name], input) as CheckedInput<Name>;
  if (caller.uid !== null) await keepPace(server, pace, `${caller.uid}/${name}`);
  return handle(server, accepted, caller);
}

/** Publishes the callables that belong to one function. A handler sees only checked input. */
export function publish(
  server: Server,
  handlers: Handlers,
  functionName: ReturnType<typeof functionFor>,
  options: CallableOptions,
): HttpsFunction {
  const names = Object.keys(CALLABLE_INPUTS) as CallableName[];
  const envelope = z.strictObject({
    name: z.enum(names.filter((name) => functionFor(name) === functionName)),
    input: z.unknown(),
  });
  return onCall<unknown>(options, ({ data, auth, rawRequest }) => {
    const network = networkOf(rawRequest.get('x-forwarded-for') ?? rawRequest.socket.remoteAddress);
    return answer(server, handlers, checked(envelope, data), { uid: auth?.uid ?? null, network });
  });
}
