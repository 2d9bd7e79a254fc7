import * as Notifications from 'expo-notifications';

import type { DeviceAlerts } from '@/lib/ports/DeviceAlerts';

const CHANNEL_ID = 'rides';

export function createExpoAlerts(): DeviceAlerts {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async ask(channelName) {
      // Android 13 shows no prompt until the app has a channel.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Notifications.requestPermissionsAsync();
    },
    async show(identifier, notice) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { ...notice, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismiss: (identifier) => Notifications.dismissNotificationAsync(identifier),
  };
}
