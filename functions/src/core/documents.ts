import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';

import type { Call } from '@/domain/chat/call';
import type { Conversation, Message, ReadMarks } from '@/domain/chat/conversation';
import type { Clan, ClanRequest } from '@/domain/clans/clan';
import type { CollectionName } from '@/domain/collections';
import type { Comment } from '@/domain/feed/comment';
import type { Post } from '@/domain/feed/post';
import type { TimelineEntry } from '@/domain/feed/timeline';
import type { Scooter } from '@/domain/garage/scooter';
import { ownedId } from '@/domain/id';
import type { Notification } from '@/domain/inbox/notification';
import type { LivePosition } from '@/domain/live/position';
import type { StoredListing } from '@/domain/market/listing';
import type { Meetup } from '@/domain/meetups/meetup';
import type { HiddenEnd } from '@/domain/privacy/hiddenEnds';
import type { Standing } from '@/domain/ranking/ranking';
import type { Ride } from '@/domain/ride/ride';
import type { Preferences } from '@/domain/rider/preferences';
import type { Rider, RiderStatus } from '@/domain/rider/rider';
import type { Route, SharedRoute } from '@/domain/routes/route';
import type { Block, Ties } from '@/domain/social/ties';

import type { AccountDocuments } from '../account/documents';
import type { Errand } from '../errands/errand';
import type { GroupRideDocuments } from '../groupRide/documents';
import type { TrustDocuments } from '../trust/documents';
import type { WorldDocuments } from '../world/documents';

/** All that the rules need to know about a rider, so that a rule costs one look-up. */
export interface AccessDocument {
  readonly status: RiderStatus;
  readonly blocking: readonly string[];
  readonly blockedBy: readonly string[];
  /** How many blockers found `blockedBy` full. While there are any, the rules look in `blocks` too. */
  readonly unlistedBlockers?: number;
  readonly friends: readonly string[];
  readonly clanId: string | null;
  readonly meetupIds: readonly string[];
  readonly isSubscriber: boolean;
  readonly liveId: string | null;
  readonly appearanceId: string | null;
  readonly termsAcceptedAt: Timestamp;
  /** The rider's latest call, which may be over. */
  readonly callId?: string;
  /** Until then, the rider can feature no other listing. */
  readonly featuredUntil?: number;
  /** Raised by transactions that must not overlap. */
  readonly turns?: number;
}

export type UserDocument = Omit<Rider, 'id'> & { readonly createdAt: Timestamp };

export interface FinishedRide extends Omit<Ride, 'startedAt' | 'endedAt'> {
  readonly userId: string;
  readonly status: 'finished';
  readonly startedAt: Timestamp;
  readonly endedAt: Timestamp;
  readonly scooterId?: string;
  /** It counts toward its week, month and scooter. */
  readonly credited?: true;
  /** Its cells have had their visit. */
  readonly explored?: true;
}

/** Stands where a deleted ride was, so that a late resend cannot bring it back. */
interface DiscardedRide {
  readonly userId: string;
  readonly id: string;
  readonly status: 'discarded';
}

export interface Documents
  extends AccountDocuments, WorldDocuments, GroupRideDocuments, TrustDocuments {
  users: UserDocument;
  preferences: Preferences;
  handles: { userId: string };
  access: AccessDocument;
  ties: Ties;
  follows: { followerId: string; followeeId: string; createdAt: Timestamp };
  blocks: Block & { blockerId: string; createdAt: Timestamp };
  rides: FinishedRide | DiscardedRide;
  privateAreas: { userId: string; id: string; name: string; outline: string };
  hiddenEnds: { circles: readonly HiddenEnd[] };
  routes: Route;
  sharedRoutes: SharedRoute;
  /** A deleted post stays, hidden and empty, so that a late resend cannot bring it back. */
  posts: Post & { deleted?: true };
  timelines: TimelineEntry;
  /** It outlasts an unlike, so that only a rider's first like is announced. */
  likes: { userId: string; postId: string; liked: boolean };
  comments: Comment;
  notifications: Notification;
  pushTokens: { userId: string; token: string };
  errands: Errand;
  formats: { version: number };
  standings: Standing;
  scooters: Scooter;
  conversations: Conversation;
  messages: Message;
  readMarks: ReadMarks;
  calls: Call;
  meetups: Meetup;
  clans: Clan;
  clanRequests: ClanRequest;
  listings: StoredListing;
  beacons: { geohash: string; updatedAt: Timestamp };
  livePositions: Omit<LivePosition, 'fixAt'> & { fixAt: Timestamp; updatedAt: Timestamp };
  signInCodes: { codeHash: string; triesLeft: number; expiresAt: Timestamp };
  rateLimits: { used: number; expiresAt: Timestamp };
}

/** A transaction or a batch. */
export interface Writer {
  set<Data extends DocumentData>(ref: DocumentReference<Data>, data: NoInfer<Data>): unknown;
  delete(ref: DocumentReference): unknown;
}

/** For a transaction on documents that many may want at once. */
export const PATIENT = { maxAttempts: 10 } as const;

export function collection<Name extends CollectionName>(
  db: Firestore,
  name: Name,
): CollectionReference<Documents[Name]> {
  return db.collection(name) as CollectionReference<Documents[Name]>;
}

export function ownedRef<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  ownerId: string,
  id: string,
): DocumentReference<Documents[Name]> {
  return collection(db, name).doc(ownedId(ownerId, id));
}

/** Reads documents of different kinds in one round trip. A missing one is undefined. */
export async function readAll<Data extends DocumentData[]>(
  transaction: Transaction,
  ...refs: { [Index in keyof Data]: DocumentReference<Data[Index]> }
): Promise<Partial<Data>> {
  const found = await transaction.getAll(...refs);
  return found.map((one) => one.data()) as Partial<Data>;
}
