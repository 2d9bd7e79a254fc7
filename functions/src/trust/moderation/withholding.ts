import type { Transaction } from 'firebase-admin/firestore';

import { type Conversation, type Message, sortOf } from '@/domain/chat/conversation';
import type { Comment } from '@/domain/feed/comment';
import { excerptOf } from '@/domain/text';

import { conversationRef, messageRef } from '../../chat/conversations';
import { buildQuery } from '../../core/buildQuery';
import { collection, readAll } from '../../core/documents';
import type { Server } from '../../core/services';
import { ERASED, readParent, storeStanding } from '../../feed/comments';
import { withheldRef } from '../../social/targets';
import type { Evidence } from '../documents';

export const NO_MESSAGE = {
  removed: true,
  senderId: null,
  text: '',
  photo: null,
  routeId: null,
  listingId: null,
} as const;

/** Changes what a message says, in the chat list's preview too. */
export function rewriteMessage(
  { db, clock }: Server,
  transaction: Transaction,
  chat: Conversation | undefined,
  { id, conversationId, ...before }: Message,
  { removed, senderId, text, photo, routeId, listingId }: Pick<Message, keyof typeof NO_MESSAGE>,
): void {
  const content = { removed, senderId, text, photo, routeId, listingId };
  // An open thread listens only for what has changed since its newest message.
  const changedAt = Math.max(clock.now(), before.changedAt + 1, (chat?.lastMessageAt ?? 0) + 1);
  transaction.update(messageRef(db, conversationId, id), { ...content, changedAt });
  if (chat?.last?.id !== id) return;
  const last = { id, senderId, excerpt: excerptOf(text), sort: sortOf(content) };
  transaction.update(conversationRef(db, conversationId), { last });
}

/** Puts `content` in the place of `stored`, or a tombstone if there is none. It reads before it writes. */
type Replace<Content> = (
  server: Server,
  transaction: Transaction,
  stored: Content,
  content: Content | undefined,
) => Promise<void>;

const replaceMessage: Replace<Message> = async (server, transaction, stored, content) => {
  const [chat] = await readAll(transaction, conversationRef(server.db, stored.conversationId));
  rewriteMessage(server, transaction, chat, stored, content ?? NO_MESSAGE);
};

export const replaceComment: Replace<Comment> = async (server, transaction, comment, content) => {
  const { db } = server;
  const [post] = await readAll(transaction, collection(db, 'posts').doc(comment.postId));
  const parent = await readParent(db, transaction, comment.parentId);
  if (!post || post.deleted) return;
  if (content && parent?.removed) {
    // A reply comes back under a hidden comment, but not under a deleted one.
    const withheld = withheldRef(db, { targetType: 'comment', targetId: parent.id });
    if (!(await transaction.get(withheld)).exists) return;
  }
  const { removed, authorId, text, mentions } = content ?? ERASED;
  storeStanding(
    server,
    transaction,
    { post, parent, comment },
    { removed, authorId, text, mentions },
  );
};

const REPLACE = { comment: replaceComment, message: replaceMessage };

/**
 * Comments and messages can be listed, and a rule cannot leave one out. So a hidden one moves to
 * `withheld`, which no client reads, and back when it is restored. It reads before it writes.
 */
export async function setWithheld(
  server: Server,
  transaction: Transaction,
  { targetType, targetId, ownerId }: Evidence & { targetType: keyof typeof REPLACE },
  stored: Comment | Message,
  isHidden: boolean,
): Promise<void> {
  const { db } = server;
  if (stored.removed === isHidden) return;
  const replace = REPLACE[targetType] as Replace<Comment | Message>;
  const ref = withheldRef(db, { targetType, targetId });
  if (!isHidden) {
    await replace(server, transaction, stored, (await transaction.get(ref)).data());
    return void transaction.delete(ref);
  }

  const quotes = await transaction.get(
    buildQuery(db, 'notificationsQuoting', { sourceId: stored.id }),
  );
  await replace(server, transaction, stored, undefined);
  transaction.set(ref, { ...stored, targetType, targetId, ownerId });
  for (const quote of quotes.docs) transaction.delete(quote.ref);
}
