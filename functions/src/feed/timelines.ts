import type { Firestore } from 'firebase-admin/firestore';

import { FEED_LIMITS } from '@/domain/feed/limits';
import type { Post } from '@/domain/feed/post';
import { reachesHome, type Timeline } from '@/domain/feed/timeline';
import { NO_TIES } from '@/domain/social/ties';

import { buildQuery } from '../core/buildQuery';
import { collection, readAll, type Writer } from '../core/documents';
import { deleteAll, ERRAND_PAGE_SIZE, pageOf } from '../core/pages';
import { findViewer } from '../core/viewer';
import type { Runner } from '../errands/errand';
import { hasNoBlockWith } from '../social/blockers';
import { mayRead } from './audience';

export const FOLLOWERS_AT_ONCE = 4 * ERRAND_PAGE_SIZE;

export function addEntry(db: Firestore, writer: Writer, { kind, of }: Timeline, post: Post): void {
  const { id: postId, createdAt } = post;
  const authorId = kind === 'home' ? post.authorId : null;
  const ref = collection(db, 'timelines').doc(`${kind}_${of}_${postId}`);
  writer.set(ref, { kind, of, postId, createdAt, authorId });
}

/** A block ends follows but not a shared clan, and an entry would say who has posted. */
async function unblocked(db: Firestore, authorId: string, riderIds: readonly string[]) {
  const author = riderIds.length > 0 && (await findViewer(db, authorId));
  if (!author) return [];
  const isOpen = await Promise.all(riderIds.map((id) => hasNoBlockWith(db, author, id)));
  return riderIds.filter((_, index) => isOpen[index]);
}

async function readersOf(db: Firestore, post: Post, authorId: string, after: string | null) {
  const stored = after === null && (await collection(db, 'ties').doc(authorId).get()).data();
  const ties = stored || NO_TIES;
  if (post.audience === 'friends') return { readerIds: ties.friends, next: null };
  const clanmates = await unblocked(db, authorId, ties.clanmates);
  if (post.audience === 'clan') return { readerIds: clanmates, next: null };

  const followers = buildQuery(db, 'everyFollower', { followeeId: authorId });
  const { docs, next } = await pageOf(followers, after, FOLLOWERS_AT_ONCE);
  const followerIds = docs.map((follow) => follow.data().followerId);
  return { readerIds: [...new Set([...clanmates, ...followerIds])], next };
}

/** Puts a post in the home timelines that its audience reaches, a page of followers at a time. */
export const fanOut: Runner<'fanOut'> = async ({ db }, { postId, after }) => {
  const readPost = async () => (await collection(db, 'posts').doc(postId).get()).data();
  const post = await readPost();
  if (!post?.authorId || post.deleted) return undefined;

  const { readerIds, next } = await readersOf(db, post, post.authorId, after);
  const commits = [];
  for (let from = 0; from < readerIds.length; from += ERRAND_PAGE_SIZE) {
    const batch = db.batch();
    for (const of of readerIds.slice(from, from + ERRAND_PAGE_SIZE)) {
      addEntry(db, batch, { kind: 'home', of }, post);
    }
    commits.push(batch.commit());
  }
  await Promise.all(commits);
  // A deletion in the meantime may have cleared up before these entries were there.
  if ((await readPost())?.deleted) return deleteAll(buildQuery(db, 'entriesOfPost', { postId }));
  return next ? { postId, after: next } : undefined;
};

/**
 * Brings an author's recent posts into a reader's home timeline, or takes all of them out. It goes
 * by how the two stand now, so the order in which errands run does not matter.
 */
export const syncHome: Runner<'syncHome'> = ({ db }, task) =>
  db.runTransaction(async (transaction) => {
    const { readerId, authorId } = task;
    const home = { kind: 'home', of: readerId } as const;
    const [ties = NO_TIES, access] = await readAll(
      transaction,
      collection(db, 'ties').doc(readerId),
      collection(db, 'access').doc(readerId),
    );
    if (access && reachesHome(authorId, readerId, ties)) {
      const recent = buildQuery(db, 'recentPosts', { authorId, hidden: false });
      for (const found of (await recent.limit(FEED_LIMITS.recentPosts).get()).docs) {
        const post = found.data();
        if (await mayRead(db, { uid: readerId, access }, post))
          addEntry(db, transaction, home, post);
      }
      return undefined;
    }
    const entries = buildQuery(db, 'entriesByAuthor', { ...home, authorId });
    const { docs, next } = await pageOf(entries, null);
    for (const { ref } of docs) transaction.delete(ref);
    return next ? task : undefined;
  });
