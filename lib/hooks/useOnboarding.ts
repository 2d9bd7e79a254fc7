import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { CallableInput } from '@/domain/callables';
import { useSession } from '@/providers/contexts';

import { riderKeys } from './useRiders';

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
