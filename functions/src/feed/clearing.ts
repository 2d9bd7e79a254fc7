import { pathTo } from '@/domain/links';

import { buildQuery } from '../core/buildQuery';
import { deleteAll } from '../core/pages';
import type { Runner } from '../errands/errand';
import { ERASED } from './comments';

const REPLIES_AT_ONCE = 50;

export const clearPost: Runner<'clearPost'> = async ({ db }, { postId }) => {
  await Promise.all([
    deleteAll(buildQuery(db, 'entriesOfPost', { postId })),
    deleteAll(buildQuery(db, 'commentsOfPost', { postId })),
    deleteAll(buildQuery(db, 'likesOfPost', { postId })),
    deleteAll(buildQuery(db, 'notificationsLinkingTo', { link: pathTo('posts', postId) })),
  ]);
};

export const clearComment: Runner<'clearComment'> = async ({ db, clock }, task) => {
  const { postId, commentId } = task;
  const unquote = (sourceId: string) =>
    deleteAll(buildQuery(db, 'notificationsQuoting', { sourceId }));

  const replies = buildQuery(db, 'replies', { postId, parentId: commentId, removed: false });
  const { docs } = await replies.limit(REPLIES_AT_ONCE).get();
  await Promise.all([commentId, ...docs.map(({ id }) => id)].map(unquote));
  await Promise.all(docs.map(({ ref }) => ref.update({ ...ERASED, changedAt: clock.now() })));
  return docs.length === REPLIES_AT_ONCE ? task : undefined;
};
