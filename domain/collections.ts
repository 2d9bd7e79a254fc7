/** Every Firestore collection. The access test fails unless its table and the rules list them all. */
export const COLLECTIONS = [
  'users',
  'preferences',
  'handles',
  'access',
  'ties',
  'follows',
  'blocks',
  'reports',
  'rides',
  'privateAreas',
  'hiddenEnds',
  'routes',
  'sharedRoutes',
  'posts',
  'timelines',
  'likes',
  'comments',
  'notifications',
  'pushTokens',
  'errands',
  'beacons',
  'livePositions',
  'signInCodes',
  'rateLimits',
] as const;

export type CollectionName = (typeof COLLECTIONS)[number];
