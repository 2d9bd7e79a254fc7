import type { MapMarker } from '@/lib/ports/MapSurface';

export function useMeetupPins(_shown: boolean): readonly MapMarker[] {
  return [];
}
