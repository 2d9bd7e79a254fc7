import type { Notification } from '../inbox/notification';
import { pathTo } from '../links';
import type { Meetup } from './meetup';

export type MeetupNewsKind = 'meetupSoon' | 'meetupChanged' | 'meetupCancelled';

export const meetupNewsId = (kind: MeetupNewsKind, meetupId: string): string =>
  `${kind}-${meetupId}`;

export function meetupNews(
  kind: MeetupNewsKind,
  { id, title }: Meetup,
): Pick<Notification, 'id' | 'kind' | 'link' | 'detail'> {
  return { id: meetupNewsId(kind, id), kind, link: pathTo('meetups', id), detail: title };
}
