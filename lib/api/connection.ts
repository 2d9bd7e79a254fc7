import { doc, type DocumentReference } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import type { CallableInput, CallableName, CallableOutputs } from '@/domain/callables';
import type { CollectionName } from '@/domain/collections';

import type { Backend } from './backend';
import { ApiError, request } from './errors';

export async function callFunction<Name extends CallableName>(
  { functions }: Backend,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutputs[Name]> {
  const callable = httpsCallable<CallableInput<Name>, CallableOutputs[Name]>(functions, name);
  return (await callable(input)).data;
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
