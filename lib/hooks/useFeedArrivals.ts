import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/providers/contexts';

import { placeRow, restartPages } from './cachedPages';
import { commentKeys } from './useComments';
import { noteChanges } from './useLiveChanges';
import { postKeys, rewritePost } from './usePosts';
import { settleRoute } from './useRoutes';

export function useFeedArrivals(): void {
  const { outbox, riderId } = useSession();
  const client = useQueryClient();

  useEffect(() => {
    const home = postKeys.timeline({ kind: 'home', of: riderId });
    const profile = postKeys.timeline({ kind: 'profile', of: riderId });

    return outbox.onArrival({
      post({ id }, { post }) {
        for (const key of [home, profile])
          placeRow(client, key, id, post && { ...post, liked: false });
      },
      postEdit: ({ id }, { post: { text, mentions, media, editedAt } }) =>
        rewritePost(client, id, { text, mentions, media, editedAt }),
      postRemoval: ({ id }) => rewritePost(client, id, null),
      like: ({ postId, liked }, counted) =>
        rewritePost(client, postId, counted && { ...counted, liked }),
      comment({ postId }, { comment, commentCount }) {
        noteChanges(client, commentKeys.changes(postId), [comment]);
        rewritePost(client, postId, { commentCount });
      },
      commentRemoval({ id, postId }, { commentCount }) {
        const removal = { id, removed: true, createdAt: 0, changedAt: Number.MAX_SAFE_INTEGER };
        noteChanges(client, commentKeys.changes(postId), [removal]);
        rewritePost(client, postId, commentCount === null ? null : { commentCount });
      },
      route: (_, { route }) => settleRoute(client, route.id, route),
      routeRemoval: ({ id }) => settleRoute(client, id, null),
      tie: ({ change }) => change === 'follow' && void restartPages(client, home),
    });
  }, [client, outbox, riderId]);
}
