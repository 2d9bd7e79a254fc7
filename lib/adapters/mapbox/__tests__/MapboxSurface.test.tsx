import '@rnmapbox/maps/setup-jest';

import { MapView, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Text } from 'react-native';

import type { MapSurfaceProps } from '@/lib/ports/MapSurface';

import { createMapboxSurface } from '../MapboxSurface';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));

const [A, B, C] = [
  { lat: 41, lng: -87 },
  { lat: 42, lng: -88 },
  { lat: 43, lng: -86 },
];

function show(fills?: MapSurfaceProps['fills']) {
  NativeModules.RNMBXModule.setAccessToken.mockResolvedValue('token');
  // Both native modules have this event; the library's Jest set-up leaves it out.
  NativeModules.RNMBXModule.EventTypes.CameraChanged = 'camerachanged';
  const Surface = createMapboxSurface('token');
  const props = {
    label: 'Live map',
    scheme: 'dark',
    camera: { centre: A, zoom: 14, bearing: 90 },
    interactive: true,
    creditInset: 160,
    fills: fills ?? [{ id: 'home', outline: [A, B, C], color: 'teal', edgeColor: 'teal' }],
    lines: [{ id: 'ride', paths: [[A, B]], color: 'teal', width: 5 }],
    markers: [{ id: 'ben', at: B, view: <Text>Ben</Text> }],
    onGesture: jest.fn(),
    onSettle: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
  } satisfies MapSurfaceProps;
  render(<Surface {...props} camera={{ centre: C, zoom: 1, bearing: 0 }} />).rerender(
    <Surface {...props} />,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  return { props, map: screen.UNSAFE_getByType(MapView).props };
}

test('places reach Mapbox as [lng, lat], and its credit stays uncovered', () => {
  const { map } = show();
  expect(screen.UNSAFE_getByType(MarkerView).props).toMatchObject({
    coordinate: [-88, 42],
    allowOverlap: true,
  });
  expect(
    screen.UNSAFE_getAllByType(ShapeSource).map(({ props }) => props.shape.coordinates),
  ).toEqual([
    [
      [
        [-87, 41],
        [-88, 42],
        [-86, 43],
        [-87, 41],
      ],
    ],
    [
      [
        [-87, 41],
        [-88, 42],
      ],
    ],
  ]);
  expect(screen.root.find(({ props }) => props.defaultSettings).props.defaultSettings).toEqual({
    centerCoordinate: [-87, 41],
    zoomLevel: 14,
    heading: 90,
  });
  expect(map.styleURL).toContain('dark');
  expect(map.attributionPosition.bottom).toBeGreaterThan(160);
});

test("a pan is reported once, and the app's own camera moves are no gesture", () => {
  const { props, map } = show();
  for (const isGestureActive of [false, true, true, false])
    map.onCameraChanged({ gestures: { isGestureActive } });
  map.onMapIdle({ properties: { center: [-88, 42], zoom: 12, heading: 10 } });
  map.onPress({ geometry: { coordinates: [-86, 43] } });

  expect(props.onGesture).toHaveBeenCalledTimes(1);
  expect(props.onSettle).toHaveBeenCalledWith({ centre: B, zoom: 12, bearing: 10 });
  expect(props.onPress).toHaveBeenCalledWith(C);
});

test('many shapes are one source, and a long press gives its place', () => {
  const { props, map } = show([{ id: 'cells', outlines: Array(3).fill([A, B, C]), color: 'teal' }]);
  const [cells, ...lines] = screen.UNSAFE_getAllByType(ShapeSource);
  expect(cells!.props.shape).toMatchObject({ type: 'MultiPolygon', coordinates: { length: 3 } });
  expect(lines).toHaveLength(1);
  map.onLongPress({ geometry: { coordinates: [-86, 43] } });
  expect(props.onLongPress).toHaveBeenCalledWith(C);
});

test('telemetry is switched off', async () => {
  show();
  await Promise.resolve();
  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});
