import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallableInput } from '@/domain/callables';
import { useSession } from '@/providers/contexts';

export function useReport(): UseMutationResult<unknown, Error, CallableInput<'report'>> {
  const { api } = useSession();
  return useMutation({ mutationFn: (report) => api.social.report(report) });
}
