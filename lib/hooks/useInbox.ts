import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Notification } from '@/domain/inbox/notification';
import { useSession } from '@/providers/contexts';

import { useIsOnScreen } from './useIsOnScreen';
import { type Paged, usePages } from './usePages';
import { useTies } from './useTies';

export const INBOX_KEY = ['inbox'] as const;
/** A missed call leads to a chat, which says nothing of it. */
export const isShownAtLink = ({ kind }: Notification): boolean => kind !== 'missedCall';

export function useUnread(): readonly Notification[] {
  const { blocking } = useTies();
  return useStore(useSession().inbox.unread).filter(
    ({ actorId }) => !blocking.includes(actorId ?? ''),
  );
}

/** For a screen that shows what a link leads to: news of it is read by being there. */
export function useReading(link: string): void {
  const { inbox } = useSession();
  const onScreen = useIsOnScreen();
  const unread = useStore(inbox.unread);
  useEffect(() => {
    if (!onScreen) return undefined;
    inbox.inView.add(link);
    const shown = unread.filter((news) => news.link === link && isShownAtLink(news));
    inbox.markRead(shown.map(({ id }) => id));
    return () => void inbox.inView.delete(link);
  }, [inbox, link, onScreen, unread]);
}

/** Marks what it loads as read, while still showing it as new for as long as the screen is open. */
export function useInbox(): Paged<Notification> {
  const { api, inbox } = useSession();
  const { blocking } = useTies();
  const paged = usePages(INBOX_KEY, api.inbox.page, { staleTime: 0, own: true });
  const unread = useStore(inbox.unread);
  const onScreen = useIsOnScreen();
  const [fresh, setFresh] = useState<readonly string[]>([]);
  const unnoted = unread.map(({ id }) => id).filter((id) => !fresh.includes(id));
  if (unnoted.length > 0) setFresh([...fresh, ...unnoted]);

  useEffect(() => {
    if (onScreen && unread.length > 0) inbox.markAllRead();
  }, [inbox, onScreen, unread]);

  const shown = paged.rows.filter(
    ({ kind, actorId }) => kind !== 'call' && !blocking.includes(actorId ?? ''),
  );
  return { ...paged, rows: shown.map((news) => ({ ...news, unread: fresh.includes(news.id) })) };
}
