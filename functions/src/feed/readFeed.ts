import type { DocumentData, Firestore, Query } from 'firebase-admin/firestore';

import type { Post } from '@/domain/feed/post';
import type { Timeline } from '@/domain/feed/timeline';
import { type Cursor, type Page, PAGE_SIZE } from '@/domain/page';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { collection } from '../core/documents';
import { refusal } from '../core/refusal';
import { viewerOf } from '../core/viewer';
import { hasNoBlockWith } from '../social/blockers';
import { mayRead } from './audience';

/** A page that is mostly hidden from its reader comes out short rather than cost without end. */
const MOST_REFILLS = 4;

async function newestOf<Data extends DocumentData & { createdAt: number }>(
  query: Query<Data>,
  after: Cursor | null,
  size: number,
): Promise<Page<Data>> {
  const { docs } = await (after ? query.startAfter(...after) : query).limit(size).get();
  const last = docs[size - 1];
  return {
    rows: docs.map((one) => one.data()),
    next: last ? [last.data().createdAt, last.id] : null,
  };
}

async function candidates(
  db: Firestore,
  timeline: Timeline,
  after: Cursor | null,
  size: number,
): Promise<Page<Post>> {
  if (timeline.kind === 'profile') {
    const posts = buildQuery(db, 'recentPosts', { authorId: timeline.of, hidden: false });
    return newestOf(posts, after, size);
  }
  const { rows, next } = await newestOf(buildQuery(db, 'timeline', timeline), after, size);
  const refs = rows.map(({ postId }) => collection(db, 'posts').doc(postId));
  const found = refs.length > 0 ? await db.getAll(...refs) : [];
  return { rows: found.flatMap((post) => (post.data() as Post | undefined) ?? []), next };
}

/** One request and one look-up for a page, where the app's own gets would take one of each for a post. */
export const readFeed: Handler<'readFeed'> = async ({ db }, { timeline, after }, caller) => {
  const viewer = await viewerOf(db, caller);
  if (timeline.kind === 'home' && timeline.of !== viewer.uid) throw refusal('gone');
  if (timeline.kind === 'profile' && !(await hasNoBlockWith(db, viewer, timeline.of))) {
    return { rows: [], next: null };
  }

  const posts: Post[] = [];
  let next: Cursor | null = after;
  for (let refill = 0; refill <= MOST_REFILLS && posts.length < PAGE_SIZE; refill++) {
    const page: Page<Post> = await candidates(db, timeline, next, PAGE_SIZE - posts.length);
    for (const post of page.rows) if (await mayRead(db, viewer, post)) posts.push(post);
    next = page.next;
    if (!next) break;
  }
  if (posts.length === 0) return { rows: [], next };

  const postId = posts.map(({ id }) => id);
  const likes = await buildQuery(db, 'likesAmong', {
    userId: viewer.uid,
    liked: true,
    postId,
  }).get();
  const liked = new Set(likes.docs.map((like) => like.data().postId));
  return { rows: posts.map((post) => ({ ...post, liked: liked.has(post.id) })), next };
};
