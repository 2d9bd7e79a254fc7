import { pathTo } from '@/domain/links';

import { buildQuery } from '../core/buildQuery';
import { deleteAll } from '../core/pages';
import type { Runner } from '../errands/errand';
import { retractNews } from '../inbox/notify';
import { ERASED } from './comments';

const REPLIES_AT_ONCE = 50;

export const unlistPost: Runner<'unlistPost'> = ({ db }, { postId }) =>
  deleteAll(buildQuery(db, 'entriesOfPost', { postId }));

export const clearPost: Runner<'clearPost'> = async (server, { postId }) => {
  const { db } = server;
  await Promise.all([
    unlistPost(server, { postId }),
    deleteAll(buildQuery(db, 'commentsOfPost', { postId })),
    deleteAll(buildQuery(db, 'likesOfPost', { postId })),
    retractNews(server, { link: pathTo('posts', postId) }),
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
