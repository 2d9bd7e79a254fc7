import { updateDoc } from 'firebase/firestore/lite';

import { ownedId } from '@/domain/id';
import { INBOX_INPUTS } from '@/domain/inbox/callables';
import { MOST_UNREAD, type Notification } from '@/domain/inbox/notification';
import type { Cursor, Page } from '@/domain/page';

import { type Calls, callsTo, type Connection } from './connection';
import { readPage, type Unwatch, type Watcher, watchRows } from './reading';

export interface InboxApi extends Calls<keyof typeof INBOX_INPUTS> {
  page(after: Cursor | null): Promise<Page<Notification>>;
  watchUnread(watcher: Watcher<Notification[]>, since: number): Unwatch;
  markRead(id: string): Promise<void>;
}

export function createInboxApi(connection: Connection): InboxApi {
  const { riderId: userId, request, document } = connection;
  return {
    ...callsTo(connection, INBOX_INPUTS),
    page: (after) => readPage(connection, 'inbox', { userId }, after),
    watchUnread: (watcher, createdAt) =>
      watchRows(
        connection,
        'unreadNotifications',
        { userId, unread: true, createdAt },
        MOST_UNREAD,
        watcher,
      ),
    markRead: (id) =>
      request(() => updateDoc(document('notifications', ownedId(userId, id)), { unread: false })),
  };
}
