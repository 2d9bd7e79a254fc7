import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { createMapboxSurface } from '@/lib/adapters/mapbox/MapboxSurface';
import { open, phone, ride, wait } from '@/lib/services/__tests__/story';
import type { Services } from '@/lib/services/Services';

import { Root } from '../Root';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Metro takes the source, whose worklets differ from those of the build that Jest would take.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => wait(1000));
}

// The browser forgives what a phone does not, such as text outside a Text.
test("a ride is recorded and saved through React Native's own components", async () => {
  NativeModules.RNMBXModule.setAccessToken.mockResolvedValue('token');
  NativeModules.RNMBXModule.EventTypes.CameraChanged = 'camerachanged';
  await open();
  const services = { ...phone.device, MapSurface: createMapboxSurface('token') } as Services;
  render(<Root services={services} runtime={phone.runtime} />);
  await act(() => wait(1000));

  await press('Continue');
  await press('Start Ride');
  await act(() => ride(505));
  fireEvent(screen.getByRole('button', { name: 'Hold to finish' }), 'accessibilityAction');
  await act(() => wait(1000));
  await press('Save ride');

  expect(screen.getByText('Ride history')).toBeOnTheScreen();
  expect(phone.server().totals().totalKm).toBe(0.5);
});
