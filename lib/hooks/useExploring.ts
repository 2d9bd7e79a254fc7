import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Exploring } from '@/lib/services/world/explorer';
import { reportError } from '@/lib/utils/reportError';
import { useRuntime, useServices, useSession } from '@/providers/contexts';

export function useExploring(): Exploring {
  return useStore(useSession().explorer.state);
}

/** Runs the system's prompts, so the rider must have read why. Tells whether exploring began. */
export function useBeginExploring(): UseMutationResult<boolean, Error, void> {
  const { location } = useServices();
  const { permissions } = useRuntime();
  const { explorer } = useSession();

  async function ask(): Promise<void> {
    await location.askWhileUsing();
    const { access, always } = await permissions.reread();
    if (access === 'precise' && !always) await location.askAlways().then(permissions.reread);
  }

  return useMutation({ mutationFn: () => ask().catch(reportError).then(explorer.switchOn) });
}
