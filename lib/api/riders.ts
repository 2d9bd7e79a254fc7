import { getDoc } from 'firebase/firestore/lite';

import type { CallableInput, CallableOutputs } from '@/domain/callables';
import type { Rider } from '@/domain/rider/rider';

import type { Connection } from './connection';
import { ApiError } from './errors';

export interface RidersApi {
  get(id: string): Promise<Rider>;
  isHandleFree(handle: string): Promise<boolean>;
  create(rider: CallableInput<'createRider'>): Promise<CallableOutputs['createRider']>;
  update(change: CallableInput<'updateProfile'>): Promise<CallableOutputs['updateProfile']>;
}

export function createRidersApi({ call, document, request }: Connection): RidersApi {
  return {
    get: (id) =>
      request(async () => {
        const stored = (await getDoc(document('users', id))).data();
        if (!stored) throw new ApiError('denied');
        const { createdAt: _, ...profile } = stored;
        return { ...(profile as Omit<Rider, 'id'>), id };
      }),
    isHandleFree: async (handle) => (await call('checkHandle', { handle })).available,
    create: (rider) => call('createRider', rider),
    update: (change) => call('updateProfile', change),
  };
}
