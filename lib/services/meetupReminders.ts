import type { Notification } from '@/domain/inbox/notification';
import { type Meetup, MEETUP_LIMITS } from '@/domain/meetups/meetup';
import { meetupNews, meetupNewsId } from '@/domain/meetups/news';
import type { MeetupsApi } from '@/lib/api/meetups';
import type { Unwatch } from '@/lib/api/reading';
import { i18n } from '@/lib/i18n';
import { reportError } from '@/lib/utils/reportError';

import type { OwnTies } from './ownTies';
import type { Device } from './Services';
import { openKeptStore } from './storage/keptStore';
import type { RiderStorage } from './storage/riderStorage';

/** Reminders that the system holds, so that they reach a phone on which the app is not running. */
export interface MeetupReminders {
  /** Keeps them in step with the rider's meetups, and returns the way to stop. */
  follow(): () => void;
  /** Whether this is the server's word of something that the phone reminds of by itself. */
  covers(news: Pick<Notification, 'id'>): boolean;
  cancelAll(): Promise<void>;
}

const alertIdOf = (meetupId: string): string => meetupNewsId('meetupSoon', meetupId);

export async function openMeetupReminders(
  storage: RiderStorage,
  ties: Pick<OwnTies, 'state'>,
  api: Pick<MeetupsApi, 'watch'>,
  { alerts, clock }: Pick<Device, 'alerts' | 'clock'>,
): Promise<MeetupReminders> {
  const dueAt = await openKeptStore<Record<string, number>>(storage, 'reminders', {});
  const watched = new Map<string, Unwatch>();
  const planned = (): string[] => Object.keys(dueAt.getState());
  let unsubscribe: (() => void) | undefined;

  async function cancel(meetupId: string): Promise<void> {
    const { [meetupId]: at, ...others } = dueAt.getState();
    if (at === undefined) return;
    dueAt.setState(others, true);
    const id = alertIdOf(meetupId);
    await Promise.all([alerts.cancel(id), alerts.dismiss(id)]).catch(reportError);
  }

  function plan(meetupId: string, meetup: Meetup | null): void {
    if (!meetup || meetup.hidden || meetup.status === 'cancelled') return void cancel(meetupId);
    const at = meetup.startsAt - MEETUP_LIMITS.remindBeforeMs;
    const hasMoved = at !== dueAt.getState()[meetupId];
    if (at <= clock.now()) return void (hasMoved && cancel(meetupId));

    if (hasMoved) dueAt.setState({ [meetupId]: at });
    const { id, link, detail } = meetupNews('meetupSoon', meetup);
    const title = i18n.t('inbox:kinds.meetupSoon');
    alerts
      .schedule(id, { title, body: detail, link, channel: 'activity' }, at)
      .catch((error: unknown) => {
        reportError(error);
        return cancel(meetupId);
      });
  }

  function align(): void {
    const { meetupIds = [] } = ties.state.getState().value;
    for (const id of [...planned(), ...watched.keys()]) {
      if (meetupIds.includes(id)) continue;
      watched.get(id)?.();
      watched.delete(id);
      void cancel(id);
    }
    for (const id of meetupIds.filter((one) => !watched.has(one))) {
      const unwatch = api.watch(id, (meetup) => plan(id, meetup));
      watched.set(id, unwatch);
    }
  }

  function stop(): void {
    unsubscribe?.();
    watched.forEach((unwatch) => unwatch());
    watched.clear();
  }

  return {
    follow() {
      align();
      unsubscribe = ties.state.subscribe(align);
      return stop;
    },
    covers: (news) => planned().some((id) => alertIdOf(id) === news.id),
    async cancelAll() {
      stop();
      await Promise.all(planned().map(cancel));
    },
  };
}
