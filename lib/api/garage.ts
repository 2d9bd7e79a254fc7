import { GARAGE_INPUTS } from '@/domain/garage/callables';
import type { Scooter } from '@/domain/garage/scooter';

import { type Calls, callsTo, type Connection } from './connection';
import { readPage } from './reading';

export interface GarageApi extends Calls<keyof typeof GARAGE_INPUTS> {
  /** Oldest first. */
  scootersOf(riderId: string): Promise<readonly Scooter[]>;
}

export function createGarageApi(connection: Connection): GarageApi {
  return {
    ...callsTo(connection, GARAGE_INPUTS),
    async scootersOf(userId) {
      const shown = { userId, hidden: false };
      return (await readPage<Scooter, 'garage'>(connection, 'garage', shown, null)).rows;
    },
  };
}
