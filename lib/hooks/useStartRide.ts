import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { LocationAccess } from '@/lib/ports/LocationSource';
import { reportError } from '@/lib/utils/reportError';
import { useRuntime, useServices, useSession } from '@/providers/contexts';

import { useAskForAlerts } from './useAlertAccess';

export type LackingAccess = Exclude<LocationAccess, 'precise'>;

/** Starts a ride, or answers with what location access there is instead of precise. */
export function useStartRide(
  onStarted: () => void,
): UseMutationResult<LackingAccess | null, Error, void> {
  const { t } = useTranslation('ride');
  const { location } = useServices();
  const askForAlerts = useAskForAlerts();
  const { permissions } = useRuntime();
  const session = useSession();
  return useMutation({
    async mutationFn() {
      if ((await permissions.reread()).access === 'unasked') await location.askWhileUsing();
      const { access } = await permissions.reread();
      if (access !== 'precise') return access;
      await session.startRide();
      onStarted();
      // For a rider who put this off.
      askForAlerts().catch(reportError);
      return null;
    },
    onError(error) {
      reportError(error);
      toast.error(t('startFailed'));
    },
  });
}
