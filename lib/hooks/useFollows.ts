import { useQuery } from '@tanstack/react-query';

import { type Cursor, type Page, PAGE_SIZE } from '@/domain/page';
import type { Rider } from '@/domain/rider/rider';
import { useSession } from '@/providers/contexts';

import { type Paged, usePages } from './usePages';
import { usePrefetchRiders } from './useRiders';
import { tieKeys, useTies } from './useTies';

export const FOLLOW_SIDES = ['followers', 'following'] as const;
type FollowSide = (typeof FOLLOW_SIDES)[number];

export const followKeys = {
  list: (side: FollowSide) => [...tieKeys.root, side] as const,
  count: () => [...tieKeys.root, 'followerCount'] as const,
};

/** Ties hold the latest follow last. */
function pageOfFollowed(ids: readonly string[], after: Cursor | null): Page<Pick<Rider, 'id'>> {
  const end = after ? Number(after[0]) : ids.length;
  const start = Math.max(0, end - PAGE_SIZE);
  const rows = ids.slice(start, end).map((id) => ({ id }));
  return { rows: rows.reverse(), next: start > 0 ? [start] : null };
}

/** The rider's own followers, or those whom they follow. Nobody else can list either. */
export function useFollows(side: FollowSide): Paged<Pick<Rider, 'id'>> {
  const { api } = useSession();
  const { following } = useTies();
  const prefetch = usePrefetchRiders();

  async function read(after: Cursor | null): Promise<Page<Pick<Rider, 'id'>>> {
    const page =
      side === 'followers' ? await api.social.followers(after) : pageOfFollowed(following, after);
    await prefetch(page.rows.map(({ id }) => id));
    return page;
  }
  const paged = usePages(followKeys.list(side), read, { staleTime: 0 });
  if (side === 'followers') return paged;
  return { ...paged, rows: paged.rows.filter(({ id }) => following.includes(id)) };
}

export function useFollowerCount(): number | undefined {
  const { api } = useSession();
  return useQuery({ queryKey: followKeys.count(), queryFn: () => api.social.countFollowers() })
    .data;
}
