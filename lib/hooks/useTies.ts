import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Rider } from '@/domain/rider/rider';
import type { Block, TieChange, Ties } from '@/domain/social/ties';
import { useSession } from '@/providers/contexts';

import { useAttempt } from './useAttempt';
import { useIsInFront } from './useIsOnScreen';
import { type Paged, usePages } from './usePages';
import { riderKeys } from './useRiders';
import { useUnsent } from './useUnsent';

export const tieKeys = {
  root: ['ties'] as const,
  blocks: () => [...tieKeys.root, 'blocks'] as const,
  follower: (riderId: string) => [...tieKeys.root, 'follower', riderId] as const,
  search: (prefix: string) => [...tieKeys.root, 'search', prefix] as const,
};

export function useTies(): Ties {
  return useStore(useSession().ties.state, (ties) => ties.value);
}

export function useIsFriend(riderId: string): boolean {
  return useStore(useSession().ties.state, (ties) => ties.value.friends.includes(riderId));
}

/** Applies at once, offline too. */
export function useChangeTie(riderId: string): (change: TieChange['change']) => Promise<boolean> {
  const { ties } = useSession();
  const attempt = useAttempt();
  return (change) => attempt(ties.change({ riderId, change }));
}

/** Keeps ties, and the queries that depend on them, up to date while the app is in front. */
export function useLiveTies(): void {
  const { api, nearby, outbox, ties } = useSession();
  const client = useQueryClient();
  const inFront = useIsInFront();
  useEffect(() => {
    if (inFront)
      return api.social.watchTies((latest) => ties.adopt(latest).then(nearby.retryDenied));
  }, [api, inFront, nearby, ties]);
  useEffect(
    () =>
      outbox.onArrival({ tie: () => void client.invalidateQueries({ queryKey: tieKeys.root }) }),
    [client, outbox],
  );
}

export function useFollowsMe(riderId: string): boolean {
  const { api } = useSession();
  const queryKey = tieKeys.follower(riderId);
  return (
    useQuery({ queryKey, queryFn: () => api.social.isFollowedBy(riderId), staleTime: 0 }).data ??
    false
  );
}

export function useBlocks(): Paged<Block> {
  return usePages(tieKeys.blocks(), useSession().api.social.blocks, { staleTime: 0 });
}

/** A rider is blocked from their profile, so the cache has their names. */
export function useUnsentBlocks(): Block[] {
  const client = useQueryClient();
  return useUnsent('tie').flatMap(({ content }) => {
    const rider = client.getQueryData<Rider>(riderKeys.profile(content.riderId));
    return rider && content.change === 'block' ? { ...rider, blockedId: rider.id } : [];
  });
}
