import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';

import { BRAND } from '@/constants/colors';
import { createFixClock, isFromFuture } from '@/domain/recording/fixClock';
import type { Fix } from '@/domain/ride/fix';
import { SECOND_MS } from '@/domain/time';
import type { LocationAccess, LocationSource, RecordingPurpose } from '@/lib/ports/LocationSource';
import { reportError } from '@/lib/utils/reportError';

/** Exploring shares it, since Android could start no other once a ride ends in the background. */
const RIDE_TASK = 'voltflock-ride';

const EFFORT: Record<RecordingPurpose, Location.LocationTaskOptions> = {
  ride: {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: SECOND_MS,
    distanceInterval: 0,
    showsBackgroundLocationIndicator: true,
  },
  // Anything below High may be 100 m off, which no ride's judge accepts.
  exploring: {
    accuracy: Location.Accuracy.High,
    timeInterval: 5 * SECOND_MS,
    distanceInterval: 10,
  },
};

const fixClock = createFixClock();

/** In the background, delivery can lag by minutes. There, only an early fix shows a wrong clock. */
function tellsTime({ timestamp }: Location.LocationObject): boolean {
  return (
    AppState.currentState === 'active' || isFromFuture(fixClock.toPhoneTime(timestamp), Date.now())
  );
}

function toFixes(locations: readonly Location.LocationObject[]): Fix[] {
  const newest = locations.at(-1);
  if (newest && tellsTime(newest)) fixClock.observe(newest.timestamp, Date.now());
  return locations.map(({ coords, timestamp, mocked }) => ({
    at: fixClock.toPhoneTime(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    spoofed: mocked === true,
  }));
}

function accessFrom(permission: Location.LocationPermissionResponse): LocationAccess {
  if (!permission.granted) return permission.canAskAgain ? 'unasked' : 'denied';
  const rough = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return rough ? 'approximate' : 'precise';
}

export const expoLocation: LocationSource = {
  async readPermissions() {
    const [switchedOn, whileUsing, always] = await Promise.all([
      Location.hasServicesEnabledAsync(),
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
    ]);
    return { access: switchedOn ? accessFrom(whileUsing) : 'switched_off', always: always.granted };
  },

  async askWhileUsing() {
    await Location.requestForegroundPermissionsAsync();
  },

  async askAlways() {
    await Location.requestBackgroundPermissionsAsync();
  },

  onPermissionsStale(listener) {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
      // Android's quick settings switch location off without the app leaving the foreground.
      ...(Platform.OS === 'android' ? [AppState.addEventListener('focus', listener)] : []),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async openSystemSettings() {
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    }
    return Linking.openSettings();
  },

  findRoughly: () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }).then(
      ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude }),
      () => null,
    ),

  watch(listener) {
    const watching = Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: 2 * SECOND_MS,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      (location) => toFixes([location]).forEach(listener),
    ).catch(reportError);
    return () => void watching.then((subscription) => subscription?.remove());
  },

  // The entry reaches this while its module loads, as it must: a wake in the background mounts
  // no screen, and the system drops a task that is undefined when its event arrives.
  deliverTo(receiver) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(RIDE_TASK, ({ data }) =>
      receiver(toFixes(data?.locations ?? [])),
    );
  },

  async startRecording(notice, purpose = 'ride') {
    // Android throws if this is called in the background, where the task is running already.
    const inFront = AppState.currentState === 'active';
    if (!inFront && (await Location.hasStartedLocationUpdatesAsync(RIDE_TASK))) return;
    await Location.startLocationUpdatesAsync(RIDE_TASK, {
      ...EFFORT[purpose],
      activityType: Location.ActivityType.OtherNavigation,
      // The native default is true, whatever the typings say.
      pausesUpdatesAutomatically: false,
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        notificationColor: BRAND.teal,
        killServiceOnDestroy: false,
      },
    });
  },

  async stopRecording() {
    if (await Location.hasStartedLocationUpdatesAsync(RIDE_TASK)) {
      await Location.stopLocationUpdatesAsync(RIDE_TASK);
    }
  },
};
