import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Comment } from '@/domain/feed/comment';
import type { Post } from '@/domain/feed/post';
import type { NotificationKind } from '@/domain/inbox/notification';
import { pathTo } from '@/domain/links';
import { excerptOf } from '@/domain/text';

import type { Handler } from '../core/callable';
import { collection, PATIENT, readAll } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { type Actor, actorOf, viewerOf } from '../core/viewer';
import { queue } from '../errands/errand';
import { notify } from '../inbox/notify';
import { screenWords } from '../trust/moderation/wordList';
import { mayRead, requireReadable, whoMayHear } from './audience';
import { findMentions, idsOf } from './mentions';

export const ERASED = { removed: true, text: '', mentions: [], authorId: null } as const;

const commentRef = (db: Firestore, id: string) => collection(db, 'comments').doc(id);

export async function readParent(
  db: Firestore,
  transaction: Transaction,
  parentId: string | null,
): Promise<Comment | null | undefined> {
  return parentId === null ? null : (await transaction.get(commentRef(db, parentId))).data();
}

/** Each rider hears once, for the most personal reason. */
async function announce(
  server: Server,
  transaction: Transaction,
  actor: Actor,
  { post, parent, comment }: { post: Post; parent: Comment | null; comment: Comment },
): Promise<void> {
  const reasons = new Map<string | null, NotificationKind>([[post.authorId, 'comment']]);
  for (const riderId of idsOf(comment.mentions)) reasons.set(riderId, 'mention');
  if (parent) reasons.set(parent.authorId, 'reply');

  const riderIds = [...reasons.keys()].filter((id) => id !== null);
  for (const riderId of await whoMayHear(server.db, actor, post, riderIds)) {
    notify(server, transaction, riderId, {
      id: `comment-${comment.id}`,
      kind: reasons.get(riderId) ?? 'comment',
      actor,
      link: pathTo('posts', post.id),
      sourceId: comment.id,
      detail: excerptOf(comment.text),
    });
  }
}

export const addComment: Handler<'addComment'> = async (server, written, caller) => {
  const { db, clock } = server;
  const actor = await actorOf(db, caller);
  const mentions = await findMentions(db, actor, written.text);
  const postRef = collection(db, 'posts').doc(written.postId);
  const ref = commentRef(db, written.id);

  return db.runTransaction(async (transaction) => {
    const [stored, earlier] = await readAll(transaction, postRef, ref);
    const post = await requireReadable(db, actor, stored);
    if (earlier) {
      const isResent = earlier.removed || earlier.authorId === actor.uid;
      if (!isResent || earlier.postId !== post.id)
        throw refusal('invalid_input', 'The id is taken');
      return { comment: earlier, commentCount: post.commentCount };
    }

    const parent = await readParent(db, transaction, written.parentId);
    if (parent === undefined || parent?.removed) throw refusal('gone');
    if (parent && (parent.postId !== post.id || parent.parentId !== null)) {
      throw refusal('invalid_input', 'A reply answers a comment that stands under the same post');
    }

    const now = clock.now();
    const fresh = { replyCount: 0, removed: false, createdAt: now, changedAt: now };
    const comment = { ...written, authorId: actor.uid, mentions, ...fresh };
    const commentCount = post.commentCount + 1;
    transaction.create(ref, comment).update(postRef, { commentCount });
    if (parent) {
      const replyCount = parent.replyCount + 1;
      transaction.update(commentRef(db, parent.id), { replyCount, changedAt: now });
    }
    screenWords(server, transaction, 'comment', comment);
    await announce(server, transaction, actor, { post, parent, comment });
    return { comment, commentCount };
  }, PATIENT);
};

/** Takes a comment out of its thread with its replies, or puts it back. Returns the post's new count. */
export function storeStanding(
  { db, clock }: Server,
  transaction: Transaction,
  { post, parent, comment }: { post: Post; parent?: Comment | null; comment: Comment },
  content: Pick<Comment, keyof typeof ERASED>,
): number {
  const sign = content.removed ? -1 : 1;
  // A reply under a removed comment was counted out with it.
  const commentCount = post.commentCount + (parent?.removed ? 0 : sign * (1 + comment.replyCount));
  const changedAt = clock.now();
  transaction.update(commentRef(db, comment.id), { ...content, changedAt });
  transaction.update(collection(db, 'posts').doc(post.id), { commentCount });
  if (parent) {
    transaction.update(commentRef(db, parent.id), {
      replyCount: parent.replyCount + sign,
      changedAt,
    });
  }
  return commentCount;
}

async function remove(server: Server, transaction: Transaction, post: Post, comment: Comment) {
  const parent = await readParent(server.db, transaction, comment.parentId);
  queue(server, transaction, 'clearComment', { postId: post.id, commentId: comment.id });
  return storeStanding(server, transaction, { post, parent, comment }, ERASED);
}

/** Its author can delete a comment even after losing sight of the post. */
export const deleteComment: Handler<'deleteComment'> = async (server, { id, postId }, caller) => {
  const { db } = server;
  const viewer = await viewerOf(db, caller);
  const ref = commentRef(db, id);

  return db.runTransaction(async (transaction) => {
    const [post, comment] = await readAll(transaction, collection(db, 'posts').doc(postId), ref);
    if (!post || post.deleted) return { commentCount: null };
    const isReadable = await mayRead(db, viewer, post);

    let { commentCount } = post;
    if (comment && !comment.removed) {
      const mayDelete = [comment.authorId, post.authorId].includes(viewer.uid);
      if (comment.postId !== postId || !mayDelete) throw refusal('gone');
      commentCount = await remove(server, transaction, post, comment);
    } else if (!comment && isReadable) {
      // The comment itself may still be on its way.
      const never = { parentId: null, replyCount: 0, createdAt: 0, changedAt: 0 };
      transaction.create(ref, { id, postId, ...never, ...ERASED });
    }
    return { commentCount: isReadable ? commentCount : null };
  }, PATIENT);
};
