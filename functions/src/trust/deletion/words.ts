import type { Comment } from '@/domain/feed/comment';
import { isBlank } from '@/domain/text';
import { withoutHandle } from '@/domain/trust/withoutHandle';

import { buildQuery } from '../../core/buildQuery';
import { collection, ownedRef, readAll } from '../../core/documents';
import { queue } from '../../errands/errand';
import { mentionNewsId, NO_CONTENT } from '../../feed/posts';
import { caseRef } from '../../social/targets';
import { replaceComment } from '../moderation/withholding';
import { changeEach, type Found, type Leaver, traces } from './step';

type Words = Pick<Comment, 'text' | 'mentions'>;

/** What is under report or hidden is erased whatever the rider chose, since its case goes too. */
async function wordsToLeave<Data extends Words>(
  targetType: 'post' | 'comment',
  { server, leaver, transaction, ref, stored: { text, mentions } }: Found<Data>,
): Promise<Words> {
  const erased = { text: '', mentions: [] };
  if (leaver.eraseWords) return erased;
  const [own] = await readAll(transaction, caseRef(server.db, { targetType, targetId: ref.id }));
  return own && own.status !== 'closed' ? erased : { text, mentions };
}

/** A post stays for the sake of others' comments, unless nobody could read it any more. */
export const disownPosts = changeEach(traces('postsOfRider'), async (found) => {
  const { server, transaction, ref, stored } = found;
  const disowned = { ...NO_CONTENT, authorId: null };
  if (stored.hidden || stored.audience === 'friends') {
    transaction.update(ref, { ...disowned, hidden: true, deleted: true });
    return queue(server, transaction, 'clearPost', { postId: ref.id });
  }

  const words = await wordsToLeave('post', found);
  if (isBlank(words.text)) queue(server, transaction, 'unlistPost', { postId: ref.id });
  return transaction.update(ref, { ...disowned, ...words });
});

export const disownComments = changeEach(traces('commentsOfRider'), async (found) => {
  const words = await wordsToLeave('comment', found);
  const changedAt = found.server.clock.now();
  found.transaction.update(found.ref, { ...words, authorId: null, changedAt });
});

/** A hidden comment comes back empty if others' replies are out of sight with it. */
export const dropWithheld = changeEach(traces('withheldOfRider'), async (found) => {
  const { server, transaction, ref, stored } = found;
  if ('replyCount' in stored) {
    const [hidden] = await readAll(transaction, collection(server.db, 'comments').doc(stored.id));
    if (hidden?.removed && hidden.replyCount > 0)
      await replaceComment(server, transaction, hidden, { ...hidden, removed: false });
  }
  transaction.delete(ref);
});

const mentionOf = ({ handle, riderId }: Leaver) => ({ handle, riderId });

const unmentioned = ({ text, mentions }: Words, { handle, riderId }: Leaver) => ({
  text: withoutHandle(text, handle),
  mentions: mentions.filter((mention) => mention.riderId !== riderId),
});

export const unmentionInPosts = changeEach(
  traces('postsMentioning', mentionOf),
  ({ server, leaver, transaction, ref, stored }) => {
    transaction.update(ref, unmentioned(stored, leaver));
    // These quote the text.
    for (const { riderId } of stored.mentions) {
      transaction.delete(ownedRef(server.db, 'notifications', riderId, mentionNewsId(ref.id)));
    }
  },
);

export const unmentionInComments = changeEach(
  traces('commentsMentioning', mentionOf),
  async ({ server: { db, clock }, leaver, transaction, ref, stored }) => {
    const quotes = await transaction.get(
      buildQuery(db, 'notificationsQuoting', { sourceId: ref.id }),
    );
    transaction.update(ref, { ...unmentioned(stored, leaver), changedAt: clock.now() });
    for (const quote of quotes.docs) transaction.delete(quote.ref);
  },
);

export const unmentionInWithheld = changeEach(
  traces('withheldMentioning', mentionOf),
  ({ leaver, transaction, ref, stored }) =>
    'mentions' in stored && transaction.update(ref, unmentioned(stored, leaver)),
);

export const takeBackLikes = changeEach(
  traces('likesOfRider'),
  async ({ server, transaction, ref, stored: { postId, liked } }) => {
    const postRef = collection(server.db, 'posts').doc(postId);
    const [post] = await readAll(transaction, postRef);
    transaction.delete(ref);
    if (liked && post && !post.deleted)
      transaction.update(postRef, { likeCount: post.likeCount - 1 });
  },
);
