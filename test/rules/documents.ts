import { type DocumentData, serverTimestamp } from 'firebase/firestore';
import { Timestamp } from 'firebase-admin/firestore';

import type { Post } from '@/domain/feed/post';
import { geohashOf } from '@/domain/geo/geohash';
import { travel } from '@/domain/geo/point';
import { encodePath } from '@/domain/geo/polyline';
import type { Notification } from '@/domain/inbox/notification';
import { toGrid } from '@/domain/live/grid';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { PRIVATE_BY_DEFAULT } from '@/domain/rider/preferences';
import { firstAccess } from '@/functions/src/riders/onboarding';

// Each of these is valid as it stands, so a denial is due to the caller or to the test's change.

const CHICAGO = { lat: 41.88, lng: -87.63 };

export const liveIdOf = (uid: string): string => `live-${uid}`;

export const access = (uid: string, changes?: DocumentData): DocumentData => ({
  ...firstAccess(Timestamp.now()),
  termsAcceptedAt: new Date(),
  liveId: liveIdOf(uid),
  appearanceId: 'appearance-1',
  ...changes,
});

export const profile = (changes?: DocumentData): DocumentData => ({
  handle: 'rider_01',
  displayName: 'Ann',
  homeCity: { id: 1, name: 'Chicago', country: 'US', population: 2_700_000, ...CHICAGO },
  rankLevel: 0,
  totalKm: 3.4,
  rideCount: 1,
  isSubscriber: false,
  status: 'active',
  createdAt: new Date(),
  ...changes,
});

export const preferences = (): DocumentData => ({ lang: 'en', units: 'km', ...PRIVATE_BY_DEFAULT });

export const follow = (followerId: string, followeeId: string): DocumentData => ({
  followerId,
  followeeId,
  createdAt: new Date(),
});

export const block = (blockerId: string, blockedId: string): DocumentData => ({
  blockerId,
  blockedId,
  handle: blockedId,
  displayName: 'Blocked Rider',
  createdAt: new Date(),
});

export const ride = (userId: string): DocumentData => ({
  userId,
  id: 'ride-1',
  status: 'finished',
  startedAt: new Date(0),
  endedAt: new Date(680_000),
  distanceKm: 3.4,
  durationS: 680,
  maxSpeedKmh: 18,
  line: [encodePath([CHICAGO, travel(CHICAGO, 0, 3400)])],
  flag: null,
});

export const area = (userId: string): DocumentData => ({
  userId,
  id: 'home',
  name: 'Home',
  outline: encodePath([0, 120, 240].map((bearing) => travel(CHICAGO, bearing, 300))),
});

export const beacon = (): DocumentData => ({
  geohash: geohashOf(CHICAGO, LIVE_LIMITS.beaconGeohashLength),
  updatedAt: serverTimestamp(),
});

export const position = (userId: string, changes?: DocumentData): DocumentData => ({
  userId,
  ...toGrid(CHICAGO),
  heading: 90,
  speedKmh: 18,
  audience: 'everyone',
  audienceId: null,
  fixAt: new Date(),
  updatedAt: serverTimestamp(),
  ...changes,
});

export const postIdOf = (uid: string): string => `post-of-${uid}`;

export const post = (authorId: string, changes?: Partial<Post>): Post => ({
  id: postIdOf(authorId),
  authorId,
  text: 'Evening ride',
  mentions: [],
  media: [],
  track: null,
  routeName: null,
  audience: 'everyone',
  clanId: null,
  likeCount: 0,
  commentCount: 0,
  hidden: false,
  createdAt: 1,
  editedAt: null,
  ...changes,
});

export const notification = (userId: string, changes?: Partial<Notification>): Notification => ({
  id: 'follow-friend',
  userId,
  kind: 'follow',
  actorId: 'friend',
  actorName: 'Friend',
  link: 'riders/friend',
  sourceId: null,
  detail: '',
  count: 1,
  createdAt: 1,
  unread: true,
  ...changes,
});

export function without(data: DocumentData, field: string): DocumentData {
  return Object.fromEntries(Object.entries(data).filter(([name]) => name !== field));
}
