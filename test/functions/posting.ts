import type { CallableInput } from '@/domain/callables';
import type { Comment } from '@/domain/feed/comment';
import type { Post } from '@/domain/feed/post';
import type { Timeline } from '@/domain/feed/timeline';
import type { TrackSource } from '@/domain/routes/route';
import type { TieChange } from '@/domain/social/ties';

import { type TestAccount, uniqueName } from '../support/backend';
import { upload } from './uploads';

/** In this process or over HTTP. */
type Rider = Pick<TestAccount, 'uid' | 'call'>;
type Draft = CallableInput<'publishPost'>;

export const draft = (changes?: Partial<Draft>): Draft => ({
  id: uniqueName(),
  text: 'Evening ride',
  media: [],
  track: null,
  audience: 'everyone',
  ...changes,
});

export async function publish(author: Rider, changes?: Partial<Draft>): Promise<Post> {
  return (await author.call('publishPost', draft(changes))).post!;
}

export async function commentOn(
  post: Post,
  author: Rider,
  changes?: Partial<CallableInput<'addComment'>>,
): Promise<Comment> {
  const written = { id: uniqueName(), postId: post.id, parentId: null, text: 'Nice', ...changes };
  return (await author.call('addComment', written)).comment;
}

export const like = (post: Post, rider: Rider, liked = true) =>
  rider.call('setLike', { postId: post.id, liked });

/** The ids on the first page. */
export async function feedOf(
  reader: Rider,
  timeline: Timeline = { kind: 'home', of: reader.uid },
): Promise<string[]> {
  return (await reader.call('readFeed', { timeline, after: null })).rows.map(({ id }) => id);
}

export const tie = (rider: Rider, change: TieChange['change'], other: Rider) =>
  rider.call('changeTie', { riderId: other.uid, change });

export async function befriend(one: Rider, other: Rider): Promise<void> {
  await tie(one, 'follow', other);
  await tie(other, 'follow', one);
}

/** Uploads a ride due north from `START`. */
export async function rideOf(rider: Rider, km = 5): Promise<TrackSource> {
  const ride = upload({ seconds: km * 200 });
  await rider.call('submitRide', ride);
  return { kind: 'ride', id: ride.id };
}

export async function save(rider: Rider, from: TrackSource, name = 'Lakefront') {
  return (await rider.call('saveRoute', { from, name })).route;
}
