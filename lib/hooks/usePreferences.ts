import { useStore } from 'zustand';

import type { Preferences } from '@/domain/rider/preferences';
import { useSession } from '@/providers/contexts';

import { useAttempt } from './useAttempt';

/** For screens after onboarding. A change applies at once and reaches the server later. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => Promise<boolean>] {
  const { preferences } = useSession();
  const attempt = useAttempt();
  const current = useStore(preferences.state, ({ value }) => value?.[name]);
  if (current === undefined) throw new Error('The rider has no preferences yet.');
  return [current, (value) => attempt(preferences.set(name, value))];
}
