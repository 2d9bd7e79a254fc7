import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CallableInput } from '@/domain/callables';
import type { Rider } from '@/domain/rider/rider';
import { DAY_MS } from '@/domain/time';
import { useSession } from '@/providers/contexts';

export const riderKeys = {
  root: ['riders'] as const,
  profile: (id: string) => [...riderKeys.root, 'profile', id] as const,
};

/** Names seldom change, so a marker or a row makes do with an old copy. A profile asks for `fresh`. */
export function useRider(
  id: string,
  { fresh = false }: { fresh?: boolean } = {},
): UseQueryResult<Rider> {
  const { api, riderId } = useSession();
  return useQuery({
    queryKey: riderKeys.profile(id),
    queryFn: () => api.riders.get(id),
    staleTime: fresh ? 0 : DAY_MS,
    meta: { own: id === riderId },
  });
}

export function useOwnRider(): UseQueryResult<Rider> {
  return useRider(useSession().riderId);
}

export function useHandleCheck(): UseMutationResult<boolean, Error, string> {
  const { api } = useSession();
  return useMutation({ mutationFn: (handle) => api.riders.isHandleFree(handle) });
}

export function useCreateRider(): UseMutationResult<void, Error, CallableInput<'createRider'>> {
  const session = useSession();
  const client = useQueryClient();
  return useMutation({
    async mutationFn(newRider) {
      const { rider, preferences } = await session.api.riders.create(newRider);
      client.setQueryData(riderKeys.profile(rider.id), rider);
      await session.preferences.adopt(preferences);
    },
  });
}
