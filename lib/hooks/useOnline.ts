import { useStore } from 'zustand';

import { useRuntime } from '@/providers/contexts';

export function useOnline(): boolean {
  return useStore(useRuntime().online);
}
