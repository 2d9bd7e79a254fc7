import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Notification } from '@/domain/inbox/notification';
import type { InboxApi } from '@/lib/api/inbox';
import type { Watcher } from '@/lib/api/reading';
import { i18n } from '@/lib/i18n';
import { wordNotification } from '@/lib/i18n/wordNotification';
import { keepWatching } from '@/lib/utils/keepWatching';
import { reportError } from '@/lib/utils/reportError';

import type { MeetupReminders } from './meetupReminders';
import type { Device } from './Services';

export interface Inbox {
  readonly unread: StoreApi<readonly Notification[]>;
  /** The links whose screens the rider is looking at. */
  readonly inView: Set<string>;
  /** `onNews` gets what arrives from now on, and says whether it has told the rider. If not, the phone does. */
  listen(onNews: (news: Notification) => boolean): () => void;
  /** Holds at once, offline too. The server is told once of each. */
  markRead(ids: readonly string[]): void;
  /** Also covers what is older than the counted ones, at no further read. */
  markAllRead(): void;
  /** Tells the server where to push. Call it again when the connection returns. */
  register(): void;
  close(): Promise<void>;
}

export function openInbox(
  riderId: string,
  api: InboxApi,
  { alerts, push }: Pick<Device, 'alerts' | 'push'>,
  cleared: StoreApi<{ readonly upTo: number }>,
  reminders: Pick<MeetupReminders, 'covers'>,
): Inbox {
  const unread = createStore<readonly Notification[]>(() => []);
  const known = new Map<string, Notification['createdAt']>();
  const read = new Map<string, Notification['createdAt']>();
  /** Read on this phone, but the server could not be told. */
  const untold = new Set<string>();
  /** The calls that the phone shows an alert for. */
  const ringing = new Set<string>();
  let tellOnScreen: ((news: Notification) => boolean) | null = null;
  let token: string | null = null;

  /** The same news comes by push and by listener, in either order. */
  function isNew({ id, createdAt }: Notification): boolean {
    if ((known.get(id) ?? 0) >= createdAt) return false;
    known.set(id, createdAt);
    return true;
  }

  const isRead = ({ id, createdAt }: Notification): boolean =>
    read.get(id) === createdAt || createdAt <= cleared.getState().upTo;
  const tellRead = ({ id }: Notification): void =>
    void api.markRead(id).catch(() => untold.add(id));

  function announce(news: Notification): void {
    if (tellOnScreen?.(news) || reminders.covers(news)) return;
    // A missed call's alert takes the place of the one that rang.
    if (news.kind === 'call') ringing.add(news.id);
    else ringing.delete(news.id);
    const alert = {
      ...wordNotification(i18n, news),
      link: news.link,
      channel: 'activity',
    } as const;
    alerts.show(news.id, alert).catch(reportError);
  }

  function dismissEndedCalls(rows: readonly Notification[]): void {
    for (const id of ringing) {
      if (rows.some((row) => row.id === id && row.kind === 'call')) continue;
      ringing.delete(id);
      alerts.dismiss(id).catch(reportError);
    }
  }

  // A rider who signed out while offline still has this phone's token.
  const stopPush = push?.onReceive(
    (news) => news.userId === riderId && isNew(news) && announce(news),
  );

  async function register(): Promise<void> {
    if (!push || token) return;
    const issued = await push.register();
    await api.setPushToken({ token: issued, active: true });
    token = issued;
  }

  function markRead(ids: readonly string[]): void {
    const seen = unread.getState().filter(({ id }) => ids.includes(id));
    for (const news of seen) {
      read.set(news.id, news.createdAt);
      tellRead(news);
      alerts.dismiss(news.id).catch(reportError);
    }
    if (seen.length > 0) unread.setState((rows) => rows.filter((row) => !isRead(row)), true);
  }

  return {
    unread,
    inView: new Set(),
    listen(onNews) {
      tellOnScreen = onNews;
      let newestAt: number | null = null;
      const watch = (hear: Watcher<Notification[]>) =>
        api.watchUnread(hear, cleared.getState().upTo);
      const unwatch = keepWatching(watch, (rows) => {
        if (!rows) return;
        unread.setState(
          rows.filter((row) => row.kind !== 'call' && !isRead(row)),
          true,
        );
        rows.filter((row) => untold.delete(row.id) && isRead(row)).forEach(tellRead);
        // What was there at the start is no news, nor is what moves up as others are read.
        const fresh = rows.filter((row) => isNew(row) && row.createdAt > (newestAt ?? Infinity));
        newestAt ??= rows[0]?.createdAt ?? 0;
        fresh.reverse().forEach(announce);
        dismissEndedCalls(rows);
      });
      return () => {
        tellOnScreen = null;
        unwatch();
      };
    },
    markRead,
    markAllRead() {
      const rows = unread.getState();
      if (rows[0]) cleared.setState({ upTo: rows[0].createdAt });
      markRead(rows.map(({ id }) => id));
    },
    register: () => void register().catch(() => undefined),
    async close() {
      stopPush?.();
      await Promise.allSettled([
        ...[...known.keys()].map((id) => alerts.dismiss(id)),
        token && api.setPushToken({ token, active: false }),
      ]);
    },
  };
}
