import type { DocumentReference } from 'firebase-admin/firestore';

import type { Notification } from '@/domain/inbox/notification';
import type { Disc } from '@/domain/geo/disc';
import { MINUTE_MS } from '@/domain/time';

import { collection, type Writer } from '../core/documents';
import type { Server } from '../core/services';
import type { Evidence } from '../trust/documents';

/** What each kind of errand needs to know. */
export interface Tasks {
  fanOut: { postId: string; after: string | null };
  syncHome: { readerId: string; authorId: string };
  clearPost: { postId: string };
  unlistPost: { postId: string };
  clearComment: { postId: string; commentId: string };
  recutLines: { riderId: string; within: Disc };
  closeMeetupRoute: { riderId: string; routeId: string };
  partRiders: { blockerId: string; blockedId: string };
  removeFiles: { urls: readonly string[] };
  fileOldReports: { after: string | null };
  creditOldRides: { after: string | null };
  exploreRide: { userId: string; rideId: string };
  rebuildWorld: { userId: string; after: string | null };
  expireCall: { callId: string; at: number };
  clearChat: { conversationId: string };
  sumClanWeek: { clanId: string };
  syncClanHomes: { riderId: string; otherIds: readonly string[] };
  clearClan: { clanId: string };
  push: { notification: Notification };
  retractNews: { link: string };
  reportWords: { evidence: Evidence; words: readonly string[] };
  veilRider: { riderId: string; step: number; after: string | null };
  purgeRider: {
    riderId: string;
    handle: string;
    eraseWords: boolean;
    isLast: boolean;
    step: number;
  };
}

export type ErrandKind = keyof Tasks;

/**
 * Work that follows from a change, stored by the transaction that makes the change, so that it
 * cannot be lost. It runs at least once, and perhaps twice at the same time.
 */
export interface Errand<Kind extends ErrandKind = ErrandKind> {
  readonly kind: Kind;
  readonly task: Tasks[Kind];
  /** When the trigger runs it. Null where the callable that queued it will. */
  readonly dueAt: number | null;
  /** If it is still there by then, the scheduled job runs it. */
  readonly retryAt: number;
  readonly tries: number;
}

/** Does a step of the work, and returns the task that is left, if any is. */
export type Runner<Kind extends ErrandKind> = (
  server: Server,
  task: Tasks[Kind],
) => Promise<Tasks[Kind] | void>;

export function errandOf<Kind extends ErrandKind>(
  { clock }: Server,
  kind: Kind,
  task: Tasks[Kind],
  dueAt: number | null = clock.now(),
): Errand {
  return { kind, task, dueAt, retryAt: (dueAt ?? clock.now()) + MINUTE_MS, tries: 0 };
}

export function queue<Kind extends ErrandKind>(
  server: Server,
  writer: Writer,
  kind: Kind,
  task: Tasks[Kind],
  dueAt?: number | null,
): DocumentReference<Errand> {
  const ref = collection(server.db, 'errands').doc();
  writer.set(ref, errandOf(server, kind, task, dueAt));
  return ref;
}
