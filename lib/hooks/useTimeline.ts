import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Post, SeenPost } from '@/domain/feed/post';
import { reachesHome, type Timeline, type TimelineEntry } from '@/domain/feed/timeline';
import { keepWatching } from '@/lib/utils/keepWatching';
import { useSession } from '@/providers/contexts';

import { useIsOnScreen } from './useIsOnScreen';
import { type Paged, usePages } from './usePages';
import { postKeys, spreadPosts } from './usePosts';
import { usePrefetchRiders } from './useRiders';
import { useTies } from './useTies';
import { useUnsent } from './useUnsent';

/** An unfollow or a block holds at once, before the server has heard of it. */
function useBelonging({ kind, of }: Timeline): (post: Post) => boolean {
  const ties = useTies();
  return ({ authorId }) =>
    authorId === null ||
    (kind === 'home' ? reachesHome(authorId, of, ties) : !ties.blocking.includes(authorId));
}

export function useTimeline(timeline: Timeline): Paged<SeenPost> {
  const { api } = useSession();
  const client = useQueryClient();
  const prefetchRiders = usePrefetchRiders();
  const belongs = useBelonging(timeline);
  const removed = useUnsent('postRemoval').map(({ content }) => content.id);
  const paged = usePages(
    postKeys.timeline(timeline),
    async (after, { signal }) => {
      const page = await api.feed.readFeed({ timeline, after });
      await prefetchRiders(page.rows.map((post) => post.authorId));
      // An answer that nobody waits for any more may be older than what the screens have.
      if (!signal.aborted) spreadPosts(client, page.rows);
      return page;
    },
    // Newer posts are offered, never put in.
    {
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      ...(timeline.kind === 'profile' ? { staleTime: 0 } : { own: true }),
    },
  );
  return {
    ...paged,
    rows: paged.rows.filter((post) => belongs(post) && !removed.includes(post.id)),
  };
}

/** Whether the timeline has a post for this rider that is newer than those loaded. */
export function useHasNewer(timeline: Timeline, { query, rows }: Paged<SeenPost>): boolean {
  const { api, riderId } = useSession();
  const belongs = useBelonging(timeline);
  const [newest, setNewest] = useState<Post | null>(null);
  /** The last post that was read only to be passed over, so that it is not paid for again. */
  const passedOver = useRef<string>(null);
  const isNews = (post: Pick<Post, 'id' | 'createdAt'>): boolean =>
    rows.every(
      ({ id, authorId, createdAt }) =>
        id !== post.id && (authorId === riderId || createdAt < post.createdAt),
    );
  const hasNewer = newest !== null && belongs(newest) && isNews(newest);
  const isLoaded = query.data !== undefined && !query.isRefetching;
  // One newer post is enough to make the offer, however many follow it.
  const listening = useIsOnScreen() && isLoaded && !hasNewer;

  const consider = useEffectEvent(async ({ postId: id, createdAt }: TimelineEntry) => {
    if (passedOver.current === id || !isNews({ id, createdAt })) return;
    const post = await api.feed.post(id).catch(() => undefined);
    if (post === null) passedOver.current = id;
    if (post) setNewest(post);
  });
  const { kind, of } = timeline;
  useEffect(() => {
    if (!listening) return undefined;
    return keepWatching<TimelineEntry[]>(
      (watcher) => api.feed.watchNewest({ kind, of }, watcher),
      (entries) => {
        const [entry] = entries ?? [];
        // The rider's own post is put at the top of their home as it arrives.
        if (entry && entry.authorId !== riderId) void consider(entry);
      },
    );
  }, [api, kind, listening, of, riderId]);

  if (newest && query.isRefetching) setNewest(null);
  return hasNewer;
}

/** Calls off a refresh that the rider has not waited for, which would move what they are reading. */
export function useHoldStill(timeline: Timeline): () => void {
  const client = useQueryClient();
  return () =>
    void client.cancelQueries({
      queryKey: postKeys.timeline(timeline),
      predicate: ({ state }) => state.fetchStatus !== 'idle' && !state.fetchMeta?.fetchMore,
    });
}
