import { useEffect, useEffectEvent, useState } from 'react';

import type { Post, SeenPost } from '@/domain/feed/post';
import { reachesHome, type Timeline } from '@/domain/feed/timeline';
import { useSession } from '@/providers/contexts';

import { useIsOnScreen } from './useIsOnScreen';
import { type Paged, usePages } from './usePages';
import { postKeys } from './usePosts';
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
  const prefetchRiders = usePrefetchRiders();
  const belongs = useBelonging(timeline);
  const removed = useUnsent('postRemoval').map(({ content }) => content.id);
  const paged = usePages(
    postKeys.timeline(timeline),
    async (after) => {
      const page = await api.feed.readFeed({ timeline, after });
      await prefetchRiders(page.rows.map((post) => post.authorId));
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
  const listening = useIsOnScreen() && query.data !== undefined && !query.isRefetching;
  const [newest, setNewest] = useState<Post | null>(null);
  const isNews = (post: Pick<Post, 'id' | 'createdAt'>): boolean =>
    rows.every(
      ({ id, authorId, createdAt }) =>
        id !== post.id && (authorId === riderId || createdAt < post.createdAt),
    );

  const consider = useEffectEvent(async (id: string, createdAt: number) => {
    const post = isNews({ id, createdAt }) && (await api.feed.post(id).catch(() => null));
    // The rider's own post is put at the top of their home as it arrives.
    if (post && !(timeline.kind === 'home' && post.authorId === riderId)) setNewest(post);
  });
  const { kind, of } = timeline;
  useEffect(() => {
    if (!listening) return undefined;
    return api.feed.watchNewest({ kind, of }, (entries) =>
      entries?.forEach(({ postId, createdAt }) => void consider(postId, createdAt)),
    );
  }, [api, kind, listening, of]);

  if (newest && query.isRefetching) setNewest(null);
  return newest !== null && belongs(newest) && isNews(newest);
}
