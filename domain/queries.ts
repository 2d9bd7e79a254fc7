import type { CollectionName } from './collections';

export interface QueryShape {
  readonly collection: CollectionName;
  readonly where: Readonly<Record<string, '==' | '<' | '<=' | '>' | '>=' | 'array-contains'>>;
  readonly orderBy: Readonly<Record<string, 'asc' | 'desc'>>;
}

/**
 * Every query of the app and the server. Both build their queries from this table alone, so a
 * test can hold it against firestore.indexes.json; the emulator never asks for an index.
 */
export const QUERIES = {
  rideHistory: {
    collection: 'rides',
    where: { userId: '==', status: '==' },
    orderBy: { startedAt: 'desc', __name__: 'desc' },
  },
  beaconsByGeohash: { collection: 'beacons', where: {}, orderBy: { geohash: 'asc' } },
  privateAreasOfRider: { collection: 'privateAreas', where: { userId: '==' }, orderBy: {} },
  blocksByRider: { collection: 'blocks', where: { blockerId: '==' }, orderBy: { handle: 'asc' } },
  ridersByHandle: { collection: 'users', where: { status: '==' }, orderBy: { handle: 'asc' } },
  overlappingRides: {
    collection: 'rides',
    where: { userId: '==', endedAt: '>', startedAt: '<' },
    orderBy: { endedAt: 'asc', startedAt: 'asc' },
  },
  everyBeacon: { collection: 'beacons', where: {}, orderBy: {} },
  everyLivePosition: { collection: 'livePositions', where: {}, orderBy: {} },
  expiredSignInCodes: {
    collection: 'signInCodes',
    where: { expiresAt: '<=' },
    orderBy: { expiresAt: 'asc' },
  },
  expiredRateLimits: {
    collection: 'rateLimits',
    where: { expiresAt: '<=' },
    orderBy: { expiresAt: 'asc' },
  },
} as const satisfies Record<string, QueryShape>;

export type QueryName = keyof typeof QUERIES;

/** The value to compare with, for each field in the query's `where`. */
export type QueryValues<Name extends QueryName> = Record<
  keyof (typeof QUERIES)[Name]['where'],
  unknown
>;
