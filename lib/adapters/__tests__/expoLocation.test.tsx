import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import type { Fix } from '@/domain/ride/fix';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { expoLocation } from '../expoLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const system = jest.mocked(Location);
const NOTICE = { title: 'Riding', body: 'Tap to go back' };

const reading = (timestamp: number) => ({
  timestamp,
  coords: { latitude: 41, longitude: -87, accuracy: 5, speed: -1 },
});

/** Resolves with the fixes that the receiver had finished with when the task ended. */
async function runTask(data: object | null) {
  let received: readonly Fix[] | undefined;
  expoLocation.deliverTo(async (fixes) => {
    await jest.advanceTimersByTimeAsync(0);
    received = fixes;
  });
  const [taskName, task] = jest.mocked(defineTask).mock.lastCall!;
  await task({ data, error: null, executionInfo: { eventId: '1', taskName } });
  return received;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test.each([
  ['precise', true, { granted: true, ios: { accuracy: 'full' } }],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['unasked', true, { granted: false, canAskAgain: true }],
  ['denied', true, { granted: false, canAskAgain: false }],
  ['switched_off', false, { granted: true }],
])('access is %s when the switch is %s and the permission is %j', async (access, on, given) => {
  system.hasServicesEnabledAsync.mockResolvedValue(on);
  system.getForegroundPermissionsAsync.mockResolvedValue(
    given as Location.LocationPermissionResponse,
  );
  expect(await expoLocation.readPermissions()).toEqual({ access, always: false });
});

test('records every second under a foreground service, and never pauses by itself', async () => {
  await runTask(null);
  await expoLocation.startRecording(NOTICE);
  expect(system.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    jest.mocked(defineTask).mock.lastCall![0],
    {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: NOTICE.title, killServiceOnDestroy: false },
    },
  ]);
});

test("explores under the ride's own task and service, with fewer fixes", async () => {
  await expoLocation.startRecording(NOTICE);
  await expoLocation.startRecording(NOTICE, 'exploring');
  const [riding, exploring] = system.startLocationUpdatesAsync.mock.calls;
  expect(exploring).toMatchObject([
    riding![0],
    { timeInterval: 5000, distanceInterval: 10, foregroundService: riding![1]!.foregroundService! },
  ]);
});

test('leaves a running task alone in the background, where Android would throw', async () => {
  AppState.currentState = 'background';
  system.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  await expoLocation.startRecording(NOTICE);
  expect(system.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test.each([true, false])('stops the task only if it is running (%s)', async (running) => {
  system.hasStartedLocationUpdatesAsync.mockResolvedValue(running);
  await expoLocation.stopRecording();
  expect(system.stopLocationUpdatesAsync).toHaveBeenCalledTimes(Number(running));
});

test('ends a watch that was stopped before it had begun', async () => {
  const remove = jest.fn();
  system.watchPositionAsync.mockResolvedValue({ remove });
  expoLocation.watch(jest.fn())();
  await jest.advanceTimersByTimeAsync(0);
  expect(remove).toHaveBeenCalled();
});

test('hands on readings as fixes, and an error as none', async () => {
  expect(await runTask({ locations: [{ ...reading(Date.now()), mocked: true }] })).toEqual([
    { at: Date.now(), lat: 41, lng: -87, accuracyM: 5, speedMps: null, spoofed: true },
  ]);
  expect([await runTask(null), await runTask({})]).toEqual([[], []]);
});

describe('readings stamped', () => {
  async function minutesOld(stampedMinutesAgo: number) {
    let fixes;
    for (let second = 0; second < 3; second++) {
      jest.advanceTimersByTime(SECOND_MS);
      fixes = await runTask({ locations: [reading(Date.now() - stampedMinutesAgo * MINUTE_MS)] });
    }
    return (Date.now() - fixes![0]!.at) / MINUTE_MS;
  }

  test.each([
    [10, 'active', 0],
    [-10, 'active', 0],
    [10, 'background', 10],
    [-10, 'background', 0],
  ] as const)(
    '%i minutes ago, with the app %s, are %i minutes old',
    async (stamped, state, age) => {
      AppState.currentState = state;
      expect(await minutesOld(stamped)).toBe(age);
      AppState.currentState = 'active';
      expect(await minutesOld(0)).toBe(0);
    },
  );
});
