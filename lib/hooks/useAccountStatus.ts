import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { RiderStatus } from '@/domain/rider/rider';
import { forgetRider } from '@/lib/services/storage/forgetRider';
import { reportError } from '@/lib/utils/reportError';
import { useRuntime, useServices, useSession } from '@/providers/contexts';

import { useIsInFront } from './useIsOnScreen';

const STATUS_KEY = ['accountStatus'];

function useForgetAccount(): () => Promise<void> {
  const { t } = useTranslation('deletion');
  const [runtime, services, { riderId }] = [useRuntime(), useServices(), useSession()];
  return async () => {
    await forgetRider(runtime, services, riderId).catch(reportError);
    // The reply and the listener may both lead here.
    toast.success(t('done'), { id: 'accountDeleted' });
  };
}

/** The last status that was heard. An account that turns out to be deleted is erased from the phone. */
export function useAccountStatus(): RiderStatus {
  const { api } = useSession();
  const client = useQueryClient();
  const inFront = useIsInFront();
  const forget = useForgetAccount();

  const hear = useEffectEvent((status: RiderStatus) => {
    client.setQueryData(STATUS_KEY, status);
    if (status === 'deleted') void forget();
  });
  useEffect(
    () => (inFront ? api.trust.watchStatus((status) => hear(status)) : undefined),
    [api, inFront],
  );

  return useQuery<RiderStatus>({ queryKey: STATUS_KEY, queryFn: skipToken }).data ?? 'active';
}

export function useDeleteAccount(): UseMutationResult<null, Error, { eraseWords: boolean }> {
  const { api } = useSession();
  return useMutation({
    mutationFn: (choice) => api.trust.deleteAccount(choice),
    onSuccess: useForgetAccount(),
  });
}
