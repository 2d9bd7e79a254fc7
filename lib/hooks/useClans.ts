import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CallableInput } from '@/domain/callables';
import { type Clan, type ClanRequest, namesOf } from '@/domain/clans/clan';
import { mediaIn } from '@/domain/media/media';
import { weekOf } from '@/domain/ranking/ranking';
import { matches, prefixToSeek } from '@/domain/search';
import { useSession } from '@/providers/contexts';

import { restartPages } from './cachedPages';
import { useListenedQuery } from './useListenedQuery';
import { useNow } from './useNow';
import { type Paged, usePages } from './usePages';
import { useRequest } from './useRequest';

const clanKeys = {
  root: ['clans'] as const,
  one: (id: string) => [...clanKeys.root, 'one', id] as const,
  ofRider: (riderId: string) => [...clanKeys.root, 'ofRider', riderId] as const,
  search: (prefix: string) => [...clanKeys.root, 'search', prefix] as const,
  week: (week: string) => [...clanKeys.root, 'week', week] as const,
  proposals: (clanId: string | null) => [...clanKeys.root, 'proposals', clanId] as const,
};

/** For a row, which makes do with a recent copy. */
export function useClan(id: string): UseQueryResult<Clan | null> {
  const { clans } = useSession().api;
  return useQuery({ queryKey: clanKeys.one(id), queryFn: () => clans.get(id) });
}

export function useLiveClan(id: string): UseQueryResult<Clan | null> {
  const { clans } = useSession().api;
  return useListenedQuery(
    clanKeys.one(id),
    () => clans.get(id),
    (watcher) => clans.watch(id, watcher),
  );
}

export function useClanOfRider(riderId: string): UseQueryResult<Clan | null> {
  const { clans } = useSession().api;
  return useQuery({
    queryKey: clanKeys.ofRider(riderId),
    queryFn: () => clans.ofRider(riderId),
    staleTime: 0,
  });
}

/** The largest first. Without words, it lists all. */
export function useClanSearch(sought: string): Paged<Clan> {
  const { clans } = useSession().api;
  const prefix = prefixToSeek(sought);
  const paged = usePages(clanKeys.search(prefix), (after) => clans.byPrefix(prefix, after), {
    staleTime: 0,
  });
  return { ...paged, rows: paged.rows.filter((clan) => matches(namesOf(clan), sought)) };
}

export function useWeeklyTable(enabled: boolean = true): Paged<Clan> {
  const { clans } = useSession().api;
  const week = weekOf(useNow());
  return usePages(clanKeys.week(week), (after) => clans.ofWeek(week, after), {
    staleTime: 0,
    enabled,
  });
}

/** The open requests and invitations of the rider's clan or, given null, of the rider. */
export function useProposals(clanId: string | null): UseQueryResult<readonly ClanRequest[]> {
  const { clans } = useSession().api;
  const { read, watch } = clanId ? clans.proposalsOf(clanId) : clans.ownProposals;
  return useListenedQuery(clanKeys.proposals(clanId), read, watch);
}

export interface RosterChange extends CallableInput<'dropMember'> {
  readonly step: 'proposeMember' | 'dropMember' | 'handOverClan';
}

/** It stays pending until the screen shows the change. */
export function useRosterChange(
  onDone?: () => void,
): UseMutationResult<unknown, Error, RosterChange> {
  const { clans } = useSession().api;
  const client = useQueryClient();
  return useRequest<RosterChange, unknown>(
    ({ step, ...pair }) => clans[step](pair),
    () => {
      onDone?.();
      return restartPages(client, clanKeys.root);
    },
  );
}

export function useSaveClan(): UseMutationResult<Clan, Error, CallableInput<'saveClan'>> {
  const { api, shelf } = useSession();
  const client = useQueryClient();
  return useMutation({
    async mutationFn(form) {
      const sending = { signal: new AbortController().signal, onProgress: () => undefined };
      const [emblem = null] = await shelf.upload(mediaIn(form.emblem), sending);
      return (await api.clans.saveClan({ ...form, emblem })).clan;
    },
    onSuccess(clan) {
      void restartPages(client, clanKeys.root);
      client.setQueryData(clanKeys.one(clan.id), clan);
    },
  });
}
