import * as Battery from 'expo-battery';
import { AppState, Linking, Platform } from 'react-native';

import type { PowerState } from '@/lib/ports/PowerState';

// The list of apps needs no permission. Asking for the exemption outright needs one that Play restricts.
const ANDROID_PAGES = {
  saver: 'android.settings.BATTERY_SAVER_SETTINGS',
  optimised: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
} as const;

export const expoPower: PowerState = {
  async read() {
    const [saver, optimised] = await Promise.all([
      Battery.isLowPowerModeEnabledAsync(),
      Platform.OS === 'android' ? Battery.isBatteryOptimizationEnabledAsync() : null,
    ]);
    return { saver, optimised };
  },

  onStale(listener) {
    const subscriptions = [
      Battery.addLowPowerModeListener(listener),
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  // iOS lets an app open only its own page, and some makers leave Android's pages out.
  openSettings: (limit) =>
    Platform.OS === 'android'
      ? Linking.sendIntent(ANDROID_PAGES[limit]).catch(() => Linking.openSettings())
      : Linking.openSettings(),
};
