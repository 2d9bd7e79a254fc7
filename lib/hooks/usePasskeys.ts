import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Passkey } from '@/domain/account/passkey';
import { useRuntime, useServices, useSession } from '@/providers/contexts';

import { useRequest } from './useRequest';

const queryKey = ['passkeys'] as const;

/** Read at each visit, so that one added on another phone never goes unseen. */
export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { api } = useSession();
  return useQuery({ queryKey, queryFn: () => api.account.passkeys(), staleTime: 0 });
}

export function useAddPasskey(): UseMutationResult<null, Error, void> {
  const { account } = useSession().api;
  const { passkeys } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => account.beginPasskey({}).then(passkeys.create).then(account.addPasskey),
    // After a failure too, since it may be only the reply that was lost.
    onSettled: () => void client.invalidateQueries({ queryKey }),
  });
}

export function useRemovePasskey(): UseMutationResult<null, Error, { id: string }> {
  const { account } = useSession().api;
  const client = useQueryClient();
  return useRequest(account.removePasskey, (_, { id }) =>
    client.setQueryData<Passkey[]>(queryKey, (all) => all?.filter((one) => one.id !== id)),
  );
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const { auth } = useRuntime();
  const { passkeys } = useServices();
  return useMutation({ mutationFn: () => auth.signInWithPasskey(passkeys) });
}
