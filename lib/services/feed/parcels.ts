import type { CallableInput, CallableOutputs } from '@/domain/callables';
import type { Route, TrackSource } from '@/domain/routes/route';
import type { RiderApi } from '@/lib/api';
import { failureOf } from '@/lib/api/errors';

import type { MediaShelf } from '../media/shelf';
import { type Carrying, type Couriers, SUBJECT } from '../outbox/parcel';
import type { PostDraft } from './postDraft';

export interface FeedKinds {
  post: { content: PostDraft; reply: CallableOutputs['publishPost'] };
  postEdit: Carrying<'editPost'>;
  postRemoval: Carrying<'deletePost'>;
  /** The reply is null if the post has gone. */
  like: { content: CallableInput<'setLike'>; reply: CallableOutputs['setLike'] | null };
  comment: Carrying<'addComment'>;
  commentRemoval: Carrying<'deleteComment'>;
  /** `route` is what the phone shows until the server's own arrives. */
  route: { content: { from: TrackSource; route: Route }; reply: CallableOutputs['saveRoute'] };
  routeRemoval: Carrying<'deleteRoute'>;
}

/** What must have arrived before the server can find a line. */
function subjectsBehind(source: TrackSource | undefined): string[] {
  return source?.kind === 'ride' || source?.kind === 'route'
    ? [SUBJECT[source.kind](source.id)]
    : [];
}

export function feedCouriers(
  { feed, routes }: RiderApi,
  shelf: MediaShelf,
): Pick<Couriers, keyof FeedKinds> {
  const alone = ({ id }: { id: string }): string => SUBJECT.post(id);
  const underPost = ({ postId }: { postId: string }): string => `comments/${postId}`;
  return {
    post: {
      thread: alone,
      hasAudience: true,
      sharesLine: ({ attached }) => Boolean(attached),
      needs: ({ attached }) => subjectsBehind(attached?.source),
      media: ({ media }) => media,
      async send({ id, text, audience, attached, media }, sending) {
        const uploaded = await shelf.upload(media, sending);
        return feed.publishPost({
          id,
          text,
          audience,
          media: uploaded,
          track: attached?.source ?? null,
        });
      },
    },
    postEdit: { thread: alone, hasAudience: true, send: (edit) => feed.editPost(edit) },
    postRemoval: { thread: alone, send: (post) => feed.deletePost(post) },
    like: {
      thread: () => 'likes',
      send: (like) =>
        feed
          .setLike(like)
          .catch((error: unknown) => (failureOf(error) === 'gone' ? null : Promise.reject(error))),
    },
    comment: { thread: underPost, hasAudience: true, send: (comment) => feed.addComment(comment) },
    commentRemoval: { thread: underPost, send: (comment) => feed.deleteComment(comment) },
    route: {
      thread: () => 'routes',
      needs: ({ from }) => (from.kind === 'ride' ? subjectsBehind(from) : []),
      send: ({ from, route }) => routes.saveRoute({ from, name: route.name }),
    },
    routeRemoval: { thread: () => 'routes', send: (route) => routes.deleteRoute(route) },
  };
}
