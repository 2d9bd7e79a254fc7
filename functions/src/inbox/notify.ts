import type { Notification } from '@/domain/inbox/notification';

import { buildQuery } from '../core/buildQuery';
import { ownedRef, type Writer } from '../core/documents';
import { deleteAll } from '../core/pages';
import type { Server } from '../core/services';
import type { Actor } from '../core/viewer';
import { queue, type Runner } from '../errands/errand';

export type News = Pick<Notification, 'id' | 'kind' | 'link'> &
  Partial<Pick<Notification, 'sourceId' | 'detail' | 'count'>> & {
    readonly actor?: Pick<Actor, 'uid' | 'profile'>;
  };

/** Nobody is told of their own doings. */
export function notify(server: Server, writer: Writer, userId: string, news: News): void {
  const { actor, ...facts } = news;
  if (actor?.uid === userId) return;
  const notification = {
    userId,
    actorId: actor?.uid ?? null,
    actorName: actor?.profile.displayName ?? '',
    sourceId: null,
    detail: '',
    count: 1,
    ...facts,
    createdAt: server.clock.now(),
    unread: true,
  };
  writer.set(ownedRef(server.db, 'notifications', userId, news.id), notification);
  if (server.push) queue(server, writer, 'push', { notification });
}

export const retractNews: Runner<'retractNews'> = ({ db }, { link }) =>
  deleteAll(buildQuery(db, 'notificationsLinkingTo', { link }));
