import { useQueryClient } from '@tanstack/react-query';
import { type ComponentType, createElement, useEffect, useEffectEvent, useState } from 'react';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import type { Notification } from '@/domain/inbox/notification';
import { destinationOf } from '@/domain/links';
import { isRiding } from '@/lib/stores/currentRide';
import { useSession } from '@/providers/contexts';

import { placeRow } from './cachedPages';
import { useIsInFront, useIsOnScreen } from './useIsOnScreen';
import { useOpenLink } from './useLinks';
import { type Paged, usePages } from './usePages';
import { useRereadPost } from './usePosts';
import { useTies } from './useTies';

const INBOX_KEY = ['inbox'] as const;
/** All news shares one toast, so that a burst of likes cannot cover the screen. */
const TOAST_ID = 'news';

export interface NewsProps {
  readonly news: Notification;
  onPress(): void;
}

/** A missed call leads to a chat, which says nothing of it. */
const isShownAtLink = ({ kind }: Notification): boolean => kind !== 'missedCall';

/** A rider may be on the way there. The phone's own alert is heard from a pocket. */
const changesPlans = ({ kind }: Notification): boolean =>
  kind === 'meetupChanged' || kind === 'meetupCancelled';

export function useUnread(): readonly Notification[] {
  const { blocking } = useTies();
  return useStore(useSession().inbox.unread).filter(
    ({ actorId }) => !blocking.includes(actorId ?? ''),
  );
}

/** Tells the rider of news as it comes, unless they are looking at it, or it can wait out a ride. */
export function useNews(Toast: ComponentType<NewsProps>): void {
  const { inbox, recorder, reminders } = useSession();
  const client = useQueryClient();
  const inFront = useIsInFront();
  const open = useOpenLink();
  const reread = useRereadPost();

  const tell = useEffectEvent((news: Notification): boolean => {
    placeRow(client, INBOX_KEY, news.id, news);
    const about = destinationOf(news.link);
    const inView = inbox.inView.has(news.link);
    // An open post hears of its comments by itself.
    if (about?.section === 'posts' && (news.kind === 'like' || !inView)) reread(about.id);
    if (reminders.covers(news) || (isShownAtLink(news) && inView)) return true;
    if (isRiding(recorder.ride.getState())) return !changesPlans(news);
    if (!inFront) return false;
    // The ringing screen tells of it.
    if (news.kind === 'call') return true;

    function onPress(): void {
      toast.dismiss(TOAST_ID);
      open(news.link);
    }
    toast.custom(createElement(Toast, { news, onPress }), { id: TOAST_ID });
    return true;
  });
  useEffect(() => inbox.listen((news) => tell(news)), [inbox]);
  useEffect(() => reminders.follow(), [reminders]);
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
