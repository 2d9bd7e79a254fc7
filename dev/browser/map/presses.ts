import type { MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { LatLng } from '@/domain/geo/point';
import type { MapSurfaceProps } from '@/lib/ports/MapSurface';

const LONG_PRESS_MS = 500;
const LETTING_GO = ['mouseup', 'mouseout', 'touchend', 'touchcancel', 'remove'] as const;

/** MapLibre knows no long press, so this times one. The click that ends it is no press. */
export function listenForPresses(
  map: MapLibreMap,
  listeners: () => Pick<MapSurfaceProps, 'onPress' | 'onLongPress'>,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLong = false;
  const letGo = (): void => clearTimeout(timer);

  /** Null on a marker. */
  function placeOf({ lngLat, originalEvent }: MapMouseEvent | MapTouchEvent): LatLng | null {
    const { lat, lng } = lngLat.wrap();
    return originalEvent.target === map.getCanvas() ? { lat, lng } : null;
  }

  function hold(event: MapMouseEvent | MapTouchEvent): void {
    letGo();
    wasLong = false;
    const at = placeOf(event);
    if (!at || !listeners().onLongPress) return;
    timer = setTimeout(() => {
      wasLong = true;
      listeners().onLongPress?.(at);
    }, LONG_PRESS_MS);
  }

  map.on('mousedown', hold);
  map.on('touchstart', (event) => (event.points.length === 1 ? hold(event) : letGo()));
  map.on('movestart', ({ originalEvent }) => originalEvent && letGo());
  for (const name of LETTING_GO) map.on(name, letGo);
  map.on('click', (event) => {
    const at = placeOf(event);
    if (at && !wasLong) listeners().onPress?.(at);
  });
}
