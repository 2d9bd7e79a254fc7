import { pathTo } from '@/domain/links';

import type { Handler } from '../core/callable';
import { collection, ownedRef, PATIENT, readAll } from '../core/documents';
import { actorOf } from '../core/viewer';
import { notify } from '../inbox/notify';
import { requireReadable } from './audience';

export const setLike: Handler<'setLike'> = async (server, { postId, liked }, caller) => {
  const { db } = server;
  const actor = await actorOf(db, caller);
  const postRef = collection(db, 'posts').doc(postId);
  const likeRef = ownedRef(db, 'likes', actor.uid, postId);

  return db.runTransaction(async (transaction) => {
    const [stored, like] = await readAll(transaction, postRef, likeRef);
    const post = await requireReadable(db, actor, stored);
    if ((like?.liked ?? false) === liked) return { likeCount: post.likeCount };

    const likeCount = post.likeCount + (liked ? 1 : -1);
    transaction.set(likeRef, { userId: actor.uid, postId, liked }).update(postRef, { likeCount });
    if (!like && post.authorId) {
      const about = { actor, link: pathTo('posts', postId), count: likeCount };
      notify(server, transaction, post.authorId, { id: `like-${postId}`, kind: 'like', ...about });
    }
    return { likeCount };
  }, PATIENT);
};
