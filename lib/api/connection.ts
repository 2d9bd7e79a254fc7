import { doc, type DocumentReference } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import {
  type CallableInput,
  type CallableName,
  type CallableOutputs,
  functionFor,
} from '@/domain/callables';
import type { CollectionName } from '@/domain/collections';

import type { Backend } from './backend';
import { ApiError, request } from './errors';

export async function callFunction<Name extends CallableName>(
  { functions }: Backend,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutputs[Name]> {
  const callable = httpsCallable<unknown, CallableOutputs[Name]>(functions, functionFor(name));
  return (await callable({ name, input })).data;
}

/** The backend as one rider uses it. */
export interface Connection {
  readonly backend: Backend;
  readonly riderId: string;
  request: typeof request;
  call<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
    deadlineMs?: number,
  ): Promise<CallableOutputs[Name]>;
  document(collection: CollectionName, id: string): DocumentReference;
}

export function connectAs(backend: Backend, riderId: string): Connection {
  // Checked each time, so that one rider's late work never goes out under the next one's name.
  const requestAsRider: typeof request = (send, deadlineMs) =>
    request(async () => {
      await backend.auth.authStateReady();
      if (backend.auth.currentUser?.uid !== riderId) throw new ApiError('signed_out');
      return send();
    }, deadlineMs);

  return {
    backend,
    riderId,
    request: requestAsRider,
    call: (name, input, deadlineMs) =>
      requestAsRider(() => callFunction(backend, name, input), deadlineMs),
    document: (collection, id) => doc(backend.db, collection, id),
  };
}

export type Calls<Name extends CallableName> = {
  readonly [One in Name]: (input: CallableInput<One>) => Promise<CallableOutputs[One]>;
};

/** A method for each callable in a feature's table of inputs. */
export function callsTo<Name extends CallableName>(
  { call }: Connection,
  inputs: Readonly<Record<Name, unknown>>,
): Calls<Name> {
  const names = Object.keys(inputs) as Name[];
  return Object.fromEntries(
    names.map((name) => [name, (input: CallableInput<Name>) => call(name, input)]),
  ) as unknown as Calls<Name>;
}
