import { ACCOUNT_QUERIES } from './account/callables';
import { CHAT_QUERIES } from './chat/callables';
import { CLAN_QUERIES } from './clans/callables';
import { GARAGE_QUERIES } from './garage/callables';
import { GROUP_RIDE_QUERIES } from './groupRide/callables';
import { MARKET_QUERIES } from './market/callables';
import { MEETUP_QUERIES } from './meetups/callables';
import { BY_NAME, NEWEST_FIRST, OLDEST_FIRST, type QueryShapes } from './queryShape';
import { RANKING_QUERIES } from './ranking/callables';
import { TRUST_QUERIES } from './trust/callables';
import { WORLD_QUERIES } from './world/callables';

const CUT_NEAR = { 'track.cutFor': '==', 'track.squares': 'array-contains-any' } as const;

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
  everyReport: { collection: 'reports', where: {}, orderBy: BY_NAME },
  everyRide: { collection: 'rides', where: {}, orderBy: BY_NAME },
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
  publicRoutes: {
    collection: 'sharedRoutes',
    where: { geohash: 'in', hidden: '==' },
    orderBy: NEWEST_FIRST,
  },
  postsCutFor: { collection: 'posts', where: { 'track.cutFor': '==' }, orderBy: BY_NAME },
  routesCutFor: { collection: 'routes', where: { 'track.cutFor': '==' }, orderBy: BY_NAME },
  sharedRoutesCutFor: {
    collection: 'sharedRoutes',
    where: { 'track.cutFor': '==' },
    orderBy: BY_NAME,
  },
  postsCutNear: { collection: 'posts', where: CUT_NEAR, orderBy: BY_NAME },
  routesCutNear: { collection: 'routes', where: CUT_NEAR, orderBy: BY_NAME },
  sharedRoutesCutNear: { collection: 'sharedRoutes', where: CUT_NEAR, orderBy: BY_NAME },

  inbox: { collection: 'notifications', where: { userId: '==' }, orderBy: NEWEST_FIRST },
  unreadNotifications: {
    collection: 'notifications',
    where: { userId: '==', unread: '==', createdAt: '>' },
    orderBy: NEWEST_FIRST,
  },
  notificationsLinkingTo: { collection: 'notifications', where: { link: '==' }, orderBy: {} },
  notificationsBetween: {
    collection: 'notifications',
    where: { actorId: '==', userId: '==' },
    orderBy: {},
  },
  notificationsQuoting: { collection: 'notifications', where: { sourceId: '==' }, orderBy: {} },
  pushTokensOfRider: { collection: 'pushTokens', where: { userId: '==' }, orderBy: {} },

  ...GARAGE_QUERIES,
  ...RANKING_QUERIES,
  ...WORLD_QUERIES,
  ...CHAT_QUERIES,
  ...MEETUP_QUERIES,
  ...CLAN_QUERIES,
  ...MARKET_QUERIES,
  ...ACCOUNT_QUERIES,
  ...TRUST_QUERIES,
  ...GROUP_RIDE_QUERIES,
} as const satisfies QueryShapes;

export type QueryName = keyof typeof QUERIES;

/** The value to compare with, for each field in the query's `where`. */
export type QueryValues<Name extends QueryName> = Record<
  | keyof (typeof QUERIES)[Name]['where']
  | ((typeof QUERIES)[Name] extends { scope: 'conversation' } ? 'conversationId' : never),
  unknown
>;
