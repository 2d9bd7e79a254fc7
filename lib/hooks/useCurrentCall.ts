import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { CurrentCall } from '@/lib/services/chat/currentCall';
import { useSession } from '@/providers/contexts';

const NO_CALL = createStore<CurrentCall | null>(() => null);

export function useCurrentCall(): CurrentCall | null {
  return useStore(useSession().telephone?.call ?? NO_CALL);
}
