import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { type Conversation, groupId } from '@/domain/chat/conversation';
import { isOver, type Meetup, statusAt } from '@/domain/meetups/meetup';
import { meetupNews, type MeetupNewsKind } from '@/domain/meetups/news';

import { conversationRef, storeGroupChat } from '../chat/conversations';
import { collection, readAll } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { queue } from '../errands/errand';
import { notify } from '../inbox/notify';

/** A meetup and its chat, which only ever change together. */
export interface Gathering {
  readonly meetup: Meetup;
  readonly chat: Conversation;
}

export async function readGathering(
  db: Firestore,
  transaction: Transaction,
  id: string,
): Promise<Gathering | null> {
  const chatRef = conversationRef(db, groupId('meetup', id));
  const [meetup, chat] = await readAll(transaction, collection(db, 'meetups').doc(id), chatRef);
  return meetup && chat ? { meetup, chat } : null;
}

export function requireOrganised(gathering: Gathering | null, uid: string): Gathering {
  if (gathering?.meetup.organiserId !== uid) throw refusal('not_allowed');
  return gathering;
}

export function requireOpen({ clock }: Server, meetup: Meetup): void {
  if (isOver(statusAt(meetup, clock.now()))) throw refusal('meetup_closed');
}

export function storeGathering(
  db: Firestore,
  transaction: Transaction,
  { meetup, chat }: Gathering,
  barredIds: readonly string[] = chat.barredIds,
): Meetup {
  transaction.set(collection(db, 'meetups').doc(meetup.id), meetup);
  storeGroupChat(db, transaction, chat, {
    title: meetup.title,
    memberIds: meetup.attendeeIds,
    barredIds,
  });
  return meetup;
}

export function tellAttendees(
  server: Server,
  transaction: Transaction,
  meetup: Meetup,
  kind: MeetupNewsKind,
): void {
  const { organiserId, attendeeIds } = meetup;
  for (const uid of attendeeIds.filter((one) => kind === 'meetupSoon' || one !== organiserId)) {
    notify(server, transaction, uid, meetupNews(kind, meetup));
  }
}

export function closeRoute(server: Server, transaction: Transaction, meetup: Meetup): void {
  const { organiserId: riderId, routeId } = meetup;
  if (routeId) queue(server, transaction, 'closeMeetupRoute', { riderId, routeId });
}

/** Its attendees keep the chat, and no longer see each other on the map through it. */
export function closeGathering(
  server: Server,
  transaction: Transaction,
  { meetup, chat }: Gathering,
  status: 'finished' | 'cancelled',
): Meetup {
  const { db } = server;
  const without = { meetupIds: FieldValue.arrayRemove(meetup.id) };
  for (const uid of meetup.attendeeIds) {
    transaction
      .update(collection(db, 'access').doc(uid), without)
      .update(collection(db, 'ties').doc(uid), without);
  }
  transaction.delete(collection(db, 'groupRides').doc(meetup.id));
  closeRoute(server, transaction, meetup);
  if (status === 'cancelled') tellAttendees(server, transaction, meetup, 'meetupCancelled');
  return storeGathering(db, transaction, {
    chat,
    meetup: { ...meetup, status, district: null, nextStepAt: null },
  });
}
