import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type Ref, useEffect, useImperativeHandle } from 'react';
import { Linking, NativeModules, RefreshControl } from 'react-native';

import { CHICAGO_GEONAMES_ID } from '@/dev/city/chicago';
import { SAMPLE_OPERATOR } from '@/dev/sampleOperator';
import { findCity } from '@/domain/cities/cityList';
import type { SeenPost } from '@/domain/feed/post';
import { sampleMovie } from '@/domain/media/__tests__/sampleMovie';
import { createMapboxSurface } from '@/lib/adapters/mapbox/MapboxSurface';
import type { RiderApi } from '@/lib/api';
import { i18n } from '@/lib/i18n';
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
jest.mock('expo-video', () => ({}));
jest.mock('expo-camera', () => ({ CameraView: MockCameraView }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

const mockCamera = { recordAsync: jest.fn(), stopRecording: jest.fn() };

function MockCameraView({ ref, onCameraReady }: { ref: Ref<object>; onCameraReady(): void }) {
  useImperativeHandle(ref, () => mockCamera);
  useEffect(() => onCameraReady(), [onCameraReady]);
  return null;
}

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => wait(1000));
}

async function launch(changes?: Partial<Services>, serve?: (api: RiderApi) => void) {
  NativeModules.RNMBXModule.setAccessToken.mockResolvedValue('token');
  NativeModules.RNMBXModule.EventTypes.CameraChanged = 'camerachanged';
  await open();
  serve?.(phone.session.api);
  const storeReview = { ask: async () => false };
  const services = {
    ...phone.device,
    storeReview,
    operator: SAMPLE_OPERATOR,
    MapSurface: createMapboxSurface('token'),
    ...changes,
  } as Services;
  render(<Root services={services} runtime={phone.runtime} />);
  await act(() => wait(1000));

  await press('Continue');
}

// The browser forgives what a phone does not, such as text outside a Text.
test("a ride is recorded and saved through React Native's own components", async () => {
  await launch();
  await press('Start Ride');
  await act(() => ride(505));
  fireEvent(screen.getByRole('button', { name: 'Hold to finish' }), 'accessibilityAction');
  await act(() => wait(1000));
  await press('Save ride');

  expect(screen.getByText('Ride history')).toBeOnTheScreen();
  expect(phone.server().totals().totalKm).toBe(0.5);
});

test('a crashed screen leads back, and the ride goes on recording', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  // Settings cannot be drawn without it.
  await launch({ storeReview: undefined });
  await press('Start Ride');
  await press('Minimise the recorder');
  await press('You', 'tab');
  await press('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  logged.mockRestore();

  await act(() => ride(505));
  await press('Back');
  expect(screen.getByText('Ride history')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Back to your ride: 0\.5/ })).toBeOnTheScreen();
});

// The browser always has a stand-in store.
test('without a store, the paywall offers nothing to buy', async () => {
  await launch();
  await press('You', 'tab');
  await press('Settings');
  await press(/^Voltflock Plus/);

  expect(screen.getByText('Not on sale yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Subscribe|Restore)/ })).toBeNull();
});

test("Settings leads to the operator's policy, child safety page and mailbox", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launch();
  await press('You', 'tab');
  await press('Settings');
  for (const row of [/^Privacy policy/, /^Child safety/, /^Email the team/]) await press(row);

  const { privacyUrl, childSafetyUrl, email } = SAMPLE_OPERATOR;
  expect(openURL.mock.calls.flat()).toEqual([privacyUrl, childSafetyUrl, `mailto:${email}`]);
});

// A browser cannot record video.
test('a video is recorded and posted', async () => {
  const { uri } = phone.files.addPicked('video', 'recording.mov', sampleMovie());
  mockCamera.recordAsync.mockReturnValue(
    new Promise((resolve) => mockCamera.stopRecording.mockImplementation(() => resolve({ uri }))),
  );
  await launch();
  await press('Feed', 'tab');
  await press('New post');
  await press('Camera');
  await press('Video', 'radio');
  await press('Start recording');
  expect(mockCamera.recordAsync).toHaveBeenCalledWith({ maxDuration: 60, codec: 'avc1' });
  expect(screen.getByText(/0:01 \/ 0?1:00/)).toBeOnTheScreen();
  await press('Stop recording');
  await press('Post');

  expect([...phone.server().posts.values()]).toMatchObject([{ media: [{ kind: 'video' }] }]);
});

const postOf = (text: string): SeenPost => ({
  id: text,
  authorId: 'ann',
  text,
  mentions: [],
  media: [],
  track: null,
  routeName: null,
  audience: 'everyone',
  clanId: null,
  likeCount: 0,
  commentCount: 0,
  hidden: false,
  createdAt: Date.now(),
  editedAt: null,
  liked: false,
});

async function openFollowing(texts: readonly string[]) {
  const read: string[] = [];
  const watched = new Set<string>();
  const rider = { id: 'ann', displayName: 'Ann', homeCity: findCity(CHICAGO_GEONAMES_ID) };
  const feed: Partial<RiderApi['feed']> = {
    async readFeed({ timeline }) {
      read.push(timeline.kind);
      return { rows: texts.map(postOf), next: null };
    },
    watchNewest({ kind }) {
      watched.add(kind);
      return () => watched.delete(kind);
    },
  };
  await launch({ MapSurface: () => null }, (api) => {
    Object.assign(api.feed, feed);
    Object.assign(api.riders, { get: async () => rider });
  });
  await press('Feed', 'tab');
  await press('Following', 'radio');
  return { read, watched };
}

// A browser has no pull to refresh.
test('a pull brings newer posts, and offline it says so and keeps the old ones', async () => {
  const texts = ['New tyres'];
  await openFollowing(texts);
  const control = () => screen.UNSAFE_getAllByType(RefreshControl)[0]!;

  texts.unshift('First puncture');
  fireEvent(control(), 'refresh');
  expect(control().props.refreshing).toBe(true);
  await act(() => wait(1000));
  expect(control().props.refreshing).toBe(false);
  expect(screen.getByText('First puncture')).toBeOnTheScreen();

  act(() => phone.setOnline(false));
  fireEvent(control(), 'refresh');
  await act(() => wait(1000));
  expect(control().props.refreshing).toBe(false);
  expect(screen.getByText(i18n.t('failures.unreachable'))).toBeOnTheScreen();
  expect(screen.getByText('First puncture')).toBeOnTheScreen();
});

test('of the two feeds, each is read once and only the one on show listens', async () => {
  const { read, watched } = await openFollowing(['New tyres']);
  expect([...watched]).toEqual(['home']);
  await press('Discover', 'radio');
  expect([...watched]).toEqual(['city']);
  await press('Following', 'radio');
  expect(read).toEqual(['city', 'home']);
});
