import {
  Camera,
  type CameraStop,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera, MapSurface, MapSurfaceProps } from '@/lib/ports/MapSurface';
import { fromPosition, toPosition } from '@/lib/utils/geoJson';
import { reportError } from '@/lib/utils/reportError';

import { MapboxFill, MapboxLine } from './MapboxShapes';

const STYLES = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const EASE_MS = 600;
const CREDIT_MARGIN = 8;
const LOGO_WIDTH = 88;

export function createMapboxSurface(token: string): MapSurface {
  // Telemetry would send riders' places to Mapbox. On Android, switching it off needs the token.
  setAccessToken(token).then(() => setTelemetryEnabled(false), reportError);
  return MapboxSurface;
}

function stopAt({ centre, zoom, bearing }: MapCamera): CameraStop {
  return { centerCoordinate: toPosition(centre), zoomLevel: zoom, heading: bearing };
}

function MapboxSurface(props: MapSurfaceProps): ReactElement {
  const { camera, interactive, onGesture, onSettle, onPress } = props;
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const gesturing = useRef(false);
  const [opening] = useState(() => stopAt(camera));
  const animationDuration = useReducedMotion() ? 0 : EASE_MS;
  const bottom = props.creditInset + CREDIT_MARGIN;

  useEffect(() => {
    cameraRef.current?.setCamera({ ...stopAt(camera), animationMode: 'easeTo', animationDuration });
  }, [camera, animationDuration]);

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.label}
      styleURL={STYLES[props.scheme]}
      projection="mercator"
      // Android's default surface ignores rounded corners and screen transitions.
      surfaceView={false}
      scaleBarEnabled={false}
      pitchEnabled={false}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={interactive}
      logoPosition={{ bottom, left: CREDIT_MARGIN }}
      attributionPosition={{ bottom, left: CREDIT_MARGIN + LOGO_WIDTH }}
      onCameraChanged={({ gestures }) => {
        if (gestures.isGestureActive && !gesturing.current) onGesture?.();
        gesturing.current = gestures.isGestureActive;
      }}
      onMapIdle={({ properties: { center, zoom, heading } }) => {
        gesturing.current = false;
        onSettle?.({ centre: fromPosition(center), zoom, bearing: heading });
      }}
      onPress={({ geometry }) => onPress?.(fromPosition(geometry.coordinates))}
    >
      <Camera ref={cameraRef} defaultSettings={opening} />
      {props.fills.map((fill) => (
        <MapboxFill key={fill.id} {...fill} />
      ))}
      {props.lines.map((line) => (
        <MapboxLine key={line.id} {...line} />
      ))}
      {props.markers.map(({ id, at, view, passive }) => (
        <MarkerView
          key={id}
          coordinate={toPosition(at)}
          allowOverlap
          pointerEvents={passive ? 'none' : 'auto'}
        >
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}
