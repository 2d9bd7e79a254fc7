import type { MapSurfaceProps } from '@/lib/ports/MapSurface';

export function useRouteLayer(_shown: boolean): Pick<MapSurfaceProps, 'lines' | 'markers'> {
  return { lines: [], markers: [] };
}
