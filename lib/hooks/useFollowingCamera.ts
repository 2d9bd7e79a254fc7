import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Size } from '@/domain/geo/mercator';
import type { MapCamera, MapSurfaceProps } from '@/lib/ports/MapSurface';

export const ZOOM = {
  world: 1,
  city: 11,
  quarter: 13.5,
  streets: 14.5,
  riding: 15.5,
  closest: 18,
} as const;

const WORLD: MapCamera = { centre: { lat: 30, lng: 0 }, zoom: ZOOM.world, bearing: 0 };

export interface FollowingCamera {
  /** Spread these onto the map. */
  readonly mapProps: Pick<MapSurfaceProps, 'camera' | 'onGesture' | 'onSettle'>;
  /** For the view that the map fills. */
  onLayout(event: LayoutChangeEvent): void;
  /** What is on screen. */
  readonly view: MapCamera & Size;
  /** Neither panned nor zoomed away from where it aims. */
  readonly following: boolean;
  follow(): void;
  /** Stops following, as a pan does. */
  moveTo(camera: MapCamera): void;
  zoomBy(steps: number): void;
}

/** A camera that goes wherever `aim` says, until the rider moves the map by hand. */
export function useFollowingCamera(aim: ((size: Size) => MapCamera) | null): FollowingCamera {
  const [size, setSize] = useState<Size>(useSafeAreaFrame());
  // A new object even for the same zoom, so that returning to a standing rider moves the map.
  const [chosen, setChosen] = useState<{ zoom?: number }>({});
  const [free, setFree] = useState<{ ordered: MapCamera; settled: MapCamera } | null>(null);

  // The map moves whenever it gets a new camera object, so these memos are behaviour.
  const onTarget = useMemo(() => ({ ...(aim?.(size) ?? WORLD), ...chosen }), [aim, chosen, size]);
  const shown = free?.settled ?? onTarget;
  const view = useMemo(() => ({ ...shown, width: size.width, height: size.height }), [shown, size]);
  const moveTo = (camera: MapCamera): void => setFree({ ordered: camera, settled: camera });

  return {
    view,
    moveTo,
    following: free === null && chosen.zoom === undefined,
    mapProps: {
      camera: free?.ordered ?? onTarget,
      onGesture: () => setFree((current) => current ?? { ordered: onTarget, settled: onTarget }),
      onSettle: (settled) => setFree((current) => current && { ...current, settled }),
    },
    onLayout({ nativeEvent: { layout } }) {
      if (layout.height > 0) setSize(layout);
    },
    follow() {
      setFree(null);
      setChosen({});
    },
    zoomBy(steps) {
      const zoom = Math.max(ZOOM.world, Math.min(ZOOM.closest, shown.zoom + steps));
      if (free) moveTo({ ...shown, zoom });
      else setChosen({ zoom });
    },
  };
}
