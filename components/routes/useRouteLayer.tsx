import { useMapScheme } from '@/components/map/useMapScheme';
import { SIZE } from '@/constants/layout';
import type { LatLng } from '@/domain/geo/point';
import { decodePath } from '@/domain/geo/polyline';
import { PAGE_SIZE } from '@/domain/page';
import { halfwayAlong, type Track } from '@/domain/routes/track';
import { useSavedRoutes } from '@/lib/hooks/useRoutes';
import { colorsOf } from '@/lib/hooks/useTheme';
import type { MapSurfaceProps } from '@/lib/ports/MapSurface';

import { RoutePin } from './RoutePin';

// The map renders at every fix, and redraws a line whenever its paths are a new array.
const drawings = new WeakMap<Track['line'], { paths: LatLng[][]; at: LatLng | undefined }>();

function drawingOf({ line }: Track) {
  const drawing = drawings.get(line) ?? { paths: line.map(decodePath), at: halfwayAlong(line) };
  drawings.set(line, drawing);
  return drawing;
}

/** The newest saved routes. Each has its pin halfway, since many start at the same door. */
export function useRouteLayer(shown: boolean): Pick<MapSurfaceProps, 'lines' | 'markers'> {
  const { rows } = useSavedRoutes({ enabled: shown });
  const scheme = useMapScheme();
  const look = { color: colorsOf(scheme).tint, width: SIZE.line / 2 };
  const routes = shown ? rows.slice(0, PAGE_SIZE) : [];
  return {
    lines: routes.map(({ id, track }) => ({
      id: `route-${id}`,
      paths: drawingOf(track).paths,
      ...look,
    })),
    markers: routes.flatMap(({ id, name, track }) => {
      const { at } = drawingOf(track);
      return at ? { id: `route-${id}`, at, view: <RoutePin id={id} name={name} /> } : [];
    }),
  };
}
