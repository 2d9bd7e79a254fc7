import { useQueryClient } from '@tanstack/react-query';
import { type ComponentType, createElement, useEffect, useEffectEvent } from 'react';
import { toast } from 'sonner-native';

import type { Notification } from '@/domain/inbox/notification';
import { destinationOf } from '@/domain/links';
import { isRecording } from '@/lib/stores/currentRide';
import { useSession } from '@/providers/contexts';

import { placeRow } from './cachedPages';
import { INBOX_KEY, isShownAtLink } from './useInbox';
import { useIsInFront } from './useIsOnScreen';
import { useOpenLink } from './useLinks';
import { useRereadPost } from './usePosts';

/** All news shares one toast, so that a burst of likes cannot cover the screen. */
const TOAST_ID = 'news';

export interface NewsProps {
  readonly news: Notification;
  onPress(): void;
}

/** A rider may be on the way there. The phone's own alert is heard from a pocket. */
const changesPlans = ({ kind }: Notification): boolean =>
  kind === 'meetupChanged' || kind === 'meetupCancelled';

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
    if (isRecording(recorder.ride.getState())) return !changesPlans(news);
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
