import {
  type DocumentReference,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import type { Conversation, Message } from '@/domain/chat/conversation';
import { pathTo } from '@/domain/links';

import type { Handler } from '../core/callable';
import { collection, ownedRef, readAll } from '../core/documents';
import { viewerOf } from '../core/viewer';

export const conversationRef = (db: Firestore, id: string): DocumentReference<Conversation> =>
  collection(db, 'conversations').doc(id);

export const messageRef = (
  db: Firestore,
  conversationId: string,
  id: string,
): DocumentReference<Message> =>
  conversationRef(db, conversationId).collection('messages').doc(id) as DocumentReference<Message>;

export const newsOf = (conversationId: string): { id: string; link: string } => ({
  id: `chat-${conversationId}`,
  link: pathTo('chats', conversationId),
});

export function newConversation(
  known: Pick<Conversation, 'id' | 'kind' | 'memberIds' | 'title'>,
  now: number,
): Conversation {
  return { ...known, barredIds: [], last: null, messageCount: 0, lastMessageAt: now };
}

/** Stores a group's chat. Newcomers start with nothing unread, and leavers keep nothing of it. */
export function storeGroupChat(
  db: Firestore,
  transaction: Transaction,
  before: Conversation,
  change: Partial<Conversation>,
): void {
  const after = { ...before, ...change };
  const mark = (uid: string, seen: number | FieldValue) =>
    transaction.set(collection(db, 'readMarks').doc(uid), { [after.id]: seen }, { merge: true });

  transaction.set(conversationRef(db, after.id), after);
  for (const uid of after.memberIds)
    if (!before.memberIds.includes(uid)) mark(uid, after.messageCount);
  for (const uid of before.memberIds.filter((id) => !after.memberIds.includes(id))) {
    mark(uid, FieldValue.delete()).delete(ownedRef(db, 'notifications', uid, newsOf(after.id).id));
  }
}

export const markChatRead: Handler<'markChatRead'> = async (
  { db },
  { conversationId, messageCount },
  caller,
) => {
  const { uid } = await viewerOf(db, caller);
  const conversation = (await conversationRef(db, conversationId).get()).data();
  if (!conversation?.memberIds.includes(uid)) return null;

  const ref = collection(db, 'readMarks').doc(uid);
  const seen = Math.min(messageCount, conversation.messageCount);
  await db.runTransaction(async (transaction) => {
    const [marks] = await readAll(transaction, ref);
    if (seen > (marks?.[conversationId] ?? 0))
      transaction.set(ref, { [conversationId]: seen }, { merge: true });
  });
  return null;
};
