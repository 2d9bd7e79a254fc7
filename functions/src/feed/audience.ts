import type { Firestore } from 'firebase-admin/firestore';

import type { Post } from '@/domain/feed/post';

import { refusal } from '../core/refusal';
import { findViewer, type Viewer } from '../core/viewer';
import { hasNoBlockWith } from '../social/blockers';

/** The rule on `posts`, for the server. A test holds the two against each other. */
export async function mayRead(db: Firestore, viewer: Viewer, post: Post): Promise<boolean> {
  const { authorId, audience, clanId, hidden } = post;
  const isMeant = {
    everyone: true,
    friends: authorId !== null && viewer.access.friends.includes(authorId),
    clan: clanId !== null && clanId === viewer.access.clanId,
  }[audience];
  if (hidden || !(isMeant || authorId === viewer.uid)) return false;
  return authorId === null || hasNoBlockWith(db, viewer, authorId);
}

export async function requireReadable(
  db: Firestore,
  viewer: Viewer,
  post: Post | undefined,
): Promise<Post> {
  if (!post || !(await mayRead(db, viewer, post))) throw refusal('gone');
  return post;
}

/** Those of the riders who may be told what `actor` wrote in or under a post. */
export async function whoMayHear(
  db: Firestore,
  actor: Viewer,
  post: Post,
  riderIds: readonly string[],
): Promise<string[]> {
  const hearing = await Promise.all(
    riderIds.map(async (id) => {
      const viewer = id !== actor.uid && (await findViewer(db, id));
      return viewer && (await hasNoBlockWith(db, actor, id)) && mayRead(db, viewer, post);
    }),
  );
  return riderIds.filter((_, index) => hearing[index]);
}
