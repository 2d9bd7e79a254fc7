import { Camera, type CameraStop } from '@rnmapbox/maps';
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera } from '@/lib/ports/MapSurface';
import { toPosition } from '@/lib/utils/geoJson';

const EASE_MS = 600;

function stopAt({ centre, zoom, bearing }: MapCamera): CameraStop {
  return { centerCoordinate: toPosition(centre), zoomLevel: zoom, heading: bearing };
}

/** The map mounts its children only after layout, so this opens on the camera of that moment. */
export function MapboxCamera({ camera }: { readonly camera: MapCamera }): ReactElement {
  const native = useRef<ComponentRef<typeof Camera>>(null);
  const [opening] = useState(() => stopAt(camera));
  const animationDuration = useReducedMotion() ? 0 : EASE_MS;

  useEffect(() => {
    native.current?.setCamera({ ...stopAt(camera), animationMode: 'easeTo', animationDuration });
  }, [camera, animationDuration]);

  return <Camera ref={native} defaultSettings={opening} />;
}
