import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { failureOf } from '@/lib/api/errors';

/** For a button whose request needs the server's answer now. A failure is told in a toast. */
export function useRequest<Input, Reply>(
  send: (input: Input) => Promise<Reply>,
  onSuccess?: (reply: Reply, input: Input) => unknown,
): UseMutationResult<Reply, Error, Input> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (input) => send(input),
    onSuccess,
    onError: (error) => void toast.error(t(`failures.${failureOf(error) ?? 'unreachable'}`)),
  });
}
