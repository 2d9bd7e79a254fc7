import { addEventListener, type NetInfoState } from '@react-native-community/netinfo';
import { getRandomValues } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Accelerometer } from 'expo-sensors';

import { cryptoRandomness } from '../cryptoRandomness';
import { createExpoAlerts } from '../expoAlerts';
import { expoMotion } from '../expoMotion';
import { createNetInfoMonitor } from '../netInfo';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test('an alert for later is handed to the system with its time and channel', async () => {
  await createExpoAlerts().schedule('soon', { title: 'Soon', body: '', channel: 'activity' }, 5000);
  expect(jest.mocked(Notifications).scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    identifier: 'soon',
    trigger: { type: 'date', date: 5000, channelId: 'activity' },
  });
});

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }],
  ['unasked', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('alerts are %s when the system says %j', async (access, answer) => {
  jest.mocked(Notifications).getPermissionsAsync.mockResolvedValue(answer as never);
  expect(await createExpoAlerts().readAccess()).toBe(access);
});

test('alerts make their channel before asking, and are shown in it under their id', async () => {
  const system = jest.mocked(Notifications);
  const alerts = createExpoAlerts();
  await alerts.ask({ activity: 'Activity', rides: 'Rides' });
  await alerts.show('ride', { title: 'Still riding?', body: 'Ride on' });
  await alerts.dismiss('ride');

  const channel = system.setNotificationChannelAsync.mock;
  const [askedAt] = system.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channel.invocationCallOrder[0]).toBeLessThan(askedAt!);
  expect(system.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    identifier: 'ride',
    content: { title: 'Still riding?', body: 'Ride on' },
    trigger: { channelId: channel.lastCall?.[0] },
  });
  expect(system.dismissNotificationAsync).toHaveBeenCalledWith('ride');
});

test('motion is the total over all three axes, until it is stopped', () => {
  const [remove, listener] = [jest.fn(), jest.fn()];
  jest.spyOn(Accelerometer, 'setUpdateInterval').mockReturnValue();
  const sensor = jest.spyOn(Accelerometer, 'addListener').mockReturnValue({ remove });
  const stop = expoMotion.watch(listener);
  sensor.mock.lastCall![0]({ x: 2, y: -3, z: 6, timestamp: 0 });
  stop();
  expect(listener).toHaveBeenCalledWith(expect.closeTo(7));
  expect(remove).toHaveBeenCalled();
});

test('the phone is online unless the system knows that it is not', () => {
  const seen: boolean[] = [];
  createNetInfoMonitor().watch((online) => seen.push(online));
  const [report] = jest.mocked(addEventListener).mock.lastCall!;
  for (const isConnected of [null, false, true]) {
    report({ isConnected, isInternetReachable: false } as NetInfoState);
  }
  expect(seen).toEqual([true, false, true]);
});

test("a hotspot's Wi-Fi counts as mobile data", () => {
  const seen: boolean[] = [];
  createNetInfoMonitor().watchMobileData((onMobileData) => seen.push(onMobileData));
  const [report] = jest.mocked(addEventListener).mock.lastCall!;
  for (const [type, isConnectionExpensive] of [
    ['wifi', false],
    ['wifi', true],
    ['cellular', false],
  ]) {
    report({ type, details: { isConnectionExpensive } } as NetInfoState);
  }
  expect(seen).toEqual([false, true, true]);
});

test.each([
  [0, 0],
  [255, 1 - 2 ** -32],
])('random bytes of %i give the fraction %d', (byte, fraction) => {
  jest.mocked(getRandomValues).mockImplementation((bytes) => bytes.fill(byte));
  expect(cryptoRandomness.fraction()).toBe(fraction);
});
