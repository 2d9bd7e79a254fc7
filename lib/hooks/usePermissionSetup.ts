import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { reportError } from '@/lib/utils/reportError';
import { useRuntime, useServices, useSession } from '@/providers/contexts';

import { useAskForAlerts } from './useAlertAccess';

const DONE_NAME = 'permissionsExplained';

/** Whether this rider has been through the permissions page on this phone; null while unknown. */
export function usePermissionsExplained(): [boolean | null, () => void] {
  const { storage } = useSession();
  const [done, setDone] = useState<boolean | null>(null);

  useEffect(() => {
    void storage
      .read<boolean>(DONE_NAME)
      .catch(reportError)
      .then((stored) => setDone(stored === true));
  }, [storage]);

  function markDone(): void {
    setDone(true);
    storage.write(DONE_NAME, true).catch(reportError);
  }

  return [done, markDone];
}

/** Runs the system's prompts in turn. "Always" can be asked for only after "while using". */
export function usePermissionPrompts(): UseMutationResult<void, Error, { always: boolean }> {
  const { location } = useServices();
  const askForAlerts = useAskForAlerts();
  const { permissions } = useRuntime();
  return useMutation({
    async mutationFn({ always }) {
      await location.askWhileUsing();
      const { access } = await permissions.reread();
      if (always && access === 'precise') await location.askAlways().then(permissions.reread);
      await askForAlerts();
    },
    onError: (error) => reportError(error),
  });
}
