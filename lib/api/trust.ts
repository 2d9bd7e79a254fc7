import type { Rider, RiderStatus } from '@/domain/rider/rider';

import type { Connection } from './connection';
import { type Unwatch, watchOne } from './reading';

export interface TrustApi {
  deleteAccount(choice: { eraseWords: boolean }): Promise<null>;
  /** Silent while the rider has no profile. */
  watchStatus(listener: (status: RiderStatus) => void): Unwatch;
}

export function createTrustApi(connection: Connection): TrustApi {
  const { call, riderId } = connection;
  return {
    deleteAccount: (choice) => call('deleteAccount', { riderId, ...choice }),
    watchStatus: (listener) =>
      watchOne<Rider>(connection, 'users', riderId, (own) => own && listener(own.status)),
  };
}
