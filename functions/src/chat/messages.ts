import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { type Message, partnerIn, sortOf } from '@/domain/chat/conversation';
import { mediaIn } from '@/domain/media/media';
import { excerptOf } from '@/domain/text';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { collection, PATIENT, readAll, type Writer } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { actorOf, findViewer, type Viewer } from '../core/viewer';
import type { Runner } from '../errands/errand';
import { notify } from '../inbox/notify';
import { dropMedia, requireOwnMedia } from '../media/ownMedia';
import { shareRoute } from '../routes/sharedRoutes';
import { readSource } from '../routes/sources';
import { hasNoBlockWith } from '../social/blockers';
import { conversationRef, messageRef, newConversation, newsOf } from './conversations';

const CLEARED_AT_ONCE = 100;

export async function requireReachable(
  db: Firestore,
  viewer: Viewer,
  riderId: string,
): Promise<void> {
  const isReachable =
    riderId !== viewer.uid &&
    (await hasNoBlockWith(db, viewer, riderId)) &&
    (await findViewer(db, riderId));
  if (!isReachable) throw refusal('rider_unavailable');
}

async function shareSaved(
  server: Server,
  transaction: Transaction,
  viewer: Viewer,
  id: string | null,
) {
  if (id === null) return null;
  const found = await readSource(server, transaction, viewer, { kind: 'route', id });
  return shareRoute(server, transaction, viewer.uid, found);
}

export const sendMessage: Handler<'sendMessage'> = async (server, written, caller) => {
  const { db, clock } = server;
  const { id, conversationId } = written;
  const actor = await actorOf(db, caller);
  const { uid: senderId } = actor;
  requireOwnMedia(server, senderId, mediaIn(written.photo));
  const partnerId = partnerIn(conversationId, senderId);
  const [chatRef, ref] = [conversationRef(db, conversationId), messageRef(db, conversationId, id)];

  return db.runTransaction(async (transaction) => {
    const [stored, earlier] = await readAll(transaction, chatRef, ref);
    if (earlier?.senderId === senderId || earlier?.removed) return { message: earlier };
    if (partnerId) await requireReachable(db, actor, partnerId);

    const direct = { id: conversationId, kind: 'direct', title: '' } as const;
    const chat =
      stored ??
      (partnerId ? newConversation({ ...direct, memberIds: [senderId, partnerId] }, 0) : null);
    if (earlier || !chat?.memberIds.includes(senderId)) throw refusal('gone');

    // Instances' clocks differ a little, and a thread's order must not.
    const now = Math.max(clock.now(), chat.lastMessageAt + 1);
    const routeId = await shareSaved(server, transaction, actor, written.routeId);
    const message = {
      ...written,
      senderId,
      routeId,
      removed: false,
      createdAt: now,
      changedAt: now,
    };
    const last = { id, senderId, excerpt: excerptOf(message.text), sort: sortOf(message) };
    transaction
      .create(ref, message)
      .set(chatRef, { ...chat, last, messageCount: chat.messageCount + 1, lastMessageAt: now });

    const news = {
      ...newsOf(conversationId),
      kind: 'message',
      actor,
      sourceId: id,
      detail: last.excerpt,
    } as const;
    // It is not unread for its sender, nor for those from whom a block hides it.
    const passed = { [conversationId]: FieldValue.increment(1) };
    for (const memberId of chat.memberIds) {
      const isFor = memberId !== senderId && (await hasNoBlockWith(db, actor, memberId));
      if (isFor) notify(server, transaction, memberId, news);
      else transaction.set(collection(db, 'readMarks').doc(memberId), passed, { merge: true });
    }
    return { message };
  }, PATIENT);
};

/** Removes the photo and the shared route that a message holds. */
export function dropAttachments(server: Server, writer: Writer, { photo, routeId }: Message): void {
  dropMedia(server, writer, mediaIn(photo));
  if (routeId) writer.delete(collection(server.db, 'sharedRoutes').doc(routeId));
}

/** For a conversation that has been deleted. */
export const clearChat: Runner<'clearChat'> = async (server, task) => {
  const { docs } = await buildQuery(server.db, 'messages', task).limit(CLEARED_AT_ONCE).get();
  const batch = server.db.batch();
  for (const message of docs) dropAttachments(server, batch.delete(message.ref), message.data());
  await batch.commit();
  return docs.length === CLEARED_AT_ONCE ? task : undefined;
};
