import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '@/providers/contexts';

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const { auth } = useRuntime();
  return useMutation({ mutationFn: (email) => auth.requestCode(email) });
}

export function useSignIn(email: string): UseMutationResult<void, Error, string> {
  const { auth } = useRuntime();
  return useMutation({ mutationFn: (code) => auth.signIn(email, code) });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { signOut } = useRuntime();
  return useMutation({ mutationFn: () => signOut() });
}
