import { MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { MapSurface, MapSurfaceProps } from '@/lib/ports/MapSurface';
import { fromPosition, toPosition } from '@/lib/utils/geoJson';
import { reportError } from '@/lib/utils/reportError';

import { MapboxCamera } from './MapboxCamera';
import { MapboxFill, MapboxLine } from './MapboxShapes';

const STYLES = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const CREDIT_MARGIN = 8;
const LOGO_WIDTH = 88;

export function createMapboxSurface(token: string): MapSurface {
  // Telemetry would send riders' places to Mapbox. On Android, switching it off needs the token.
  setAccessToken(token).then(() => setTelemetryEnabled(false), reportError);
  return MapboxSurface;
}

function MapboxSurface(props: MapSurfaceProps): ReactElement {
  const { camera, interactive, onGesture, onSettle, onPress, onLongPress } = props;
  const gesturing = useRef(false);
  const bottom = props.creditInset + CREDIT_MARGIN;

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.label}
      styleURL={STYLES[props.scheme]}
      projection="mercator"
      // Android's default surface ignores rounded corners and screen transitions.
      surfaceView={false}
      // Or else, on Android, a scrolling page takes the map's vertical drags.
      requestDisallowInterceptTouchEvent={interactive}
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
      onLongPress={({ geometry }) => onLongPress?.(fromPosition(geometry.coordinates))}
    >
      <MapboxCamera camera={camera} />
      {props.fills.map((fill) => (
        <MapboxFill key={fill.id} {...fill} />
      ))}
      {props.lines.map((line) => (
        <MapboxLine key={line.id} {...line} />
      ))}
      {props.markers.map(({ id, at, view }) => (
        <MarkerView key={id} coordinate={toPosition(at)} allowOverlap>
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}
