import type { CollectionName } from './collections';

export interface QueryShape {
  readonly collection: CollectionName;
  readonly where: Readonly<
    Record<string, '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains'>
  >;
  readonly orderBy: Readonly<Record<string, 'asc' | 'desc'>>;
}

const NEWEST_FIRST = { createdAt: 'desc', __name__: 'desc' } as const;
const OLDEST_FIRST = { createdAt: 'asc', __name__: 'asc' } as const;
const BY_NAME = { __name__: 'asc' } as const;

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
  overdueErrands: { collection: 'errands', where: { retryAt: '<=' }, orderBy: { retryAt: 'asc' } },

  timeline: { collection: 'timelines', where: { kind: '==', of: '==' }, orderBy: NEWEST_FIRST },
  entriesOfPost: { collection: 'timelines', where: { postId: '==' }, orderBy: {} },
  entriesByAuthor: {
    collection: 'timelines',
    where: { kind: '==', of: '==', authorId: '==' },
    orderBy: {},
  },
  everyFollower: { collection: 'follows', where: { followeeId: '==' }, orderBy: BY_NAME },
  recentPosts: {
    collection: 'posts',
    where: { authorId: '==', hidden: '==' },
    orderBy: NEWEST_FIRST,
  },
  likesAmong: {
    collection: 'likes',
    where: { userId: '==', liked: '==', postId: 'in' },
    orderBy: {},
  },
  likesOfPost: { collection: 'likes', where: { postId: '==' }, orderBy: {} },
  comments: {
    collection: 'comments',
    where: { postId: '==', parentId: '==', removed: '==' },
    orderBy: NEWEST_FIRST,
  },
  replies: {
    collection: 'comments',
    where: { postId: '==', parentId: '==', removed: '==' },
    orderBy: OLDEST_FIRST,
  },
  changedComments: {
    collection: 'comments',
    where: { postId: '==', changedAt: '>' },
    orderBy: { changedAt: 'desc' },
  },
  commentsOfPost: { collection: 'comments', where: { postId: '==' }, orderBy: {} },

  savedRoutes: { collection: 'routes', where: { userId: '==' }, orderBy: NEWEST_FIRST },
  postsCutFor: { collection: 'posts', where: { 'track.cutFor': '==' }, orderBy: BY_NAME },
  routesCutFor: { collection: 'routes', where: { 'track.cutFor': '==' }, orderBy: BY_NAME },
  sharedRoutesCutFor: {
    collection: 'sharedRoutes',
    where: { 'track.cutFor': '==' },
    orderBy: BY_NAME,
  },

  inbox: { collection: 'notifications', where: { userId: '==' }, orderBy: NEWEST_FIRST },
  unreadNotifications: {
    collection: 'notifications',
    where: { userId: '==', unread: '==' },
    orderBy: NEWEST_FIRST,
  },
  notificationsLinkingTo: { collection: 'notifications', where: { link: '==' }, orderBy: {} },
  notificationsQuoting: { collection: 'notifications', where: { sourceId: '==' }, orderBy: {} },
  pushTokensOfRider: { collection: 'pushTokens', where: { userId: '==' }, orderBy: {} },
} as const satisfies Record<string, QueryShape>;

export type QueryName = keyof typeof QUERIES;

/** The value to compare with, for each field in the query's `where`. */
export type QueryValues<Name extends QueryName> = Record<
  keyof (typeof QUERIES)[Name]['where'],
  unknown
>;
