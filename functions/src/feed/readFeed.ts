import type { Firestore } from 'firebase-admin/firestore';

import type { Post } from '@/domain/feed/post';
import type { Timeline } from '@/domain/feed/timeline';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { collection } from '../core/documents';
import { filledPage, type PageReader, readerOf } from '../core/filledPage';
import { refusal } from '../core/refusal';
import { viewerOf } from '../core/viewer';
import { hasNoBlockWith } from '../social/blockers';
import { mayRead } from './audience';

function postsIn(db: Firestore, timeline: Timeline): PageReader<Post> {
  if (timeline.kind === 'profile')
    return readerOf(db, 'recentPosts', { authorId: timeline.of, hidden: false });
  return async (after, size) => {
    const { rows, next } = await readerOf(db, 'timeline', timeline)(after, size);
    const refs = rows.map(({ postId }) => collection(db, 'posts').doc(postId));
    const found = refs.length > 0 ? await db.getAll(...refs) : [];
    return { rows: found.flatMap((post) => (post.data() as Post | undefined) ?? []), next };
  };
}

/** One request and one look-up for a page, where the app's own gets would take one of each for a post. */
export const readFeed: Handler<'readFeed'> = async ({ db }, { timeline, after }, caller) => {
  const viewer = await viewerOf(db, caller);
  if (timeline.kind === 'home' && timeline.of !== viewer.uid) throw refusal('gone');
  if (timeline.kind === 'profile' && !(await hasNoBlockWith(db, viewer, timeline.of))) {
    return { rows: [], next: null };
  }

  const { rows: posts, next } = await filledPage(postsIn(db, timeline), after, (post) =>
    mayRead(db, viewer, post),
  );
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
