import { useStore } from 'zustand';

import type { PrivateArea } from '@/domain/privacy/privateArea';
import { useSession } from '@/providers/contexts';

export function usePrivateAreas(): readonly PrivateArea[] {
  return useStore(useSession().areas.state, (areas) => areas.value);
}
