import { useStore } from 'zustand';

import type { MapLook } from '@/lib/stores/mapLook';
import { useSession } from '@/providers/contexts';

export function useMapLook(): [MapLook, (change: Partial<MapLook>) => void] {
  const { mapLook } = useSession();
  return [useStore(mapLook), (change) => mapLook.setState(change)];
}
