import { useMemo, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Size } from '@/domain/geo/mercator';
import type { LatLng } from '@/domain/geo/point';
import type { MapCamera, MapSurfaceProps } from '@/lib/ports/MapSurface';

export const ZOOM = { world: 1, city: 11, streets: 14.5, riding: 15.5, closest: 18 } as const;

const WORLD: MapCamera = { centre: { lat: 30, lng: 0 }, zoom: ZOOM.world, bearing: 0 };

export interface FollowingCamera {
  /** Spread these onto the map. */
  readonly mapProps: Pick<MapSurfaceProps, 'camera' | 'onGesture' | 'onSettle'>;
  /** What is on screen. */
  readonly view: MapCamera & Size;
  readonly following: boolean;
  follow(): void;
  zoomBy(steps: number): void;
}

/** A camera that keeps `target` in the middle until the rider moves the map by hand. */
export function useFollowingCamera(target: LatLng | null, usualZoom: number): FollowingCamera {
  const { width, height } = useSafeAreaFrame();
  // A new object even for the same zoom, so that returning to a standing rider moves the map.
  const [chosen, setChosen] = useState<{ zoom?: number }>({});
  const [free, setFree] = useState<{ ordered: MapCamera; settled: MapCamera } | null>(null);

  // The map moves whenever it gets a new camera object, so these memos are behaviour.
  const onTarget = useMemo(
    () => (target ? { centre: target, zoom: usualZoom, bearing: 0, ...chosen } : WORLD),
    [target, chosen, usualZoom],
  );
  const shown = free?.settled ?? onTarget;
  const view = useMemo(() => ({ ...shown, width, height }), [shown, width, height]);

  return {
    view,
    following: free === null,
    mapProps: {
      camera: free?.ordered ?? onTarget,
      onGesture: () => setFree((current) => current ?? { ordered: onTarget, settled: onTarget }),
      onSettle: (settled) => setFree((current) => current && { ...current, settled }),
    },
    follow() {
      setFree(null);
      setChosen({});
    },
    zoomBy(steps) {
      const next = Math.max(ZOOM.world, Math.min(ZOOM.closest, shown.zoom + steps));
      const zoomed = { ...shown, zoom: next };
      if (free) setFree({ ordered: zoomed, settled: zoomed });
      else setChosen({ zoom: next });
    },
  };
}
