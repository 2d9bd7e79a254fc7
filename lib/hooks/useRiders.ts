import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { findCity } from '@/domain/cities/cityList';
import type { Profile, Rider } from '@/domain/rider/rider';
import { DAY_MS } from '@/domain/time';
import { failureOf } from '@/lib/api/errors';
import type { RiderSession } from '@/lib/services/riderSession';
import { useServices, useSession } from '@/providers/contexts';

import { useSend, useUnsent } from './useUnsent';

export const riderKeys = {
  root: ['riders'] as const,
  profile: (id: string) => [...riderKeys.root, 'profile', id] as const,
};

/** Names seldom change, so a marker or a row makes do with an old copy. A profile asks for `fresh`. */
export function riderQuery(
  { api, riderId }: RiderSession,
  id: string,
  fresh: boolean,
): UseQueryOptions<Rider> {
  return {
    queryKey: riderKeys.profile(id),
    queryFn: () => api.riders.get(id),
    staleTime: fresh ? 0 : DAY_MS,
    meta: { own: id === riderId },
  };
}

/** The rider's own profile has their unsent changes in it. */
export function useRider(
  id: string | null,
  { fresh = false }: { fresh?: boolean } = {},
): UseQueryResult<Rider> {
  const session = useSession();
  const unsent = useUnsent('profile', ({ failure }) => id === session.riderId && !failure);
  const withUnsent = (stored: Rider): Rider =>
    unsent.reduce((rider, { content: { homeCityId, ...change } }) => {
      const homeCity = (homeCityId && findCity(homeCityId)) || rider.homeCity;
      return { ...rider, ...change, homeCity };
    }, stored);
  return useQuery({
    ...riderQuery(session, id ?? '', fresh),
    enabled: id !== null,
    select: withUnsent,
  });
}

/** Reads the profiles that a page of rows will show, so that no row waits for its name. */
export function usePrefetchRiders(
  staleTime: number = DAY_MS,
): (ids: readonly (string | null)[]) => Promise<unknown> {
  const session = useSession();
  const client = useQueryClient();
  return (ids) =>
    Promise.all(
      [...new Set(ids)].map(
        (id) =>
          id &&
          client.prefetchQuery({ ...riderQuery(session, id, false), staleTime, retry: false }),
      ),
    );
}

/** Rules cannot take a blocked or hidden rider out of a list, so each row asks this. */
export function useIsShutOut(id: string | null): boolean {
  const { error } = useRider(id);
  const blocked = useStore(useSession().ties.state, ({ value }) =>
    value.blocking.includes(id ?? ''),
  );
  return blocked || failureOf(error) === 'denied';
}

export function useOwnRider(): UseQueryResult<Rider> {
  return useRider(useSession().riderId);
}

/** Applies at once, offline too. Each change is a parcel of its own, and they arrive in order. */
export function useChangeProfile(): (change: Partial<Profile>) => Promise<boolean> {
  const { random } = useServices();
  const send = useSend();
  return async (change) =>
    Object.keys(change).length === 0 || send(`profile/${random.id()}`, 'profile', change);
}
