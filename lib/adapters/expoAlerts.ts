import * as Notifications from 'expo-notifications';

import type { DeviceAlerts } from '@/lib/ports/DeviceAlerts';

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
    async ask(channelNames) {
      // Android 13 shows no prompt until the app has a channel.
      for (const [id, name] of Object.entries(channelNames)) {
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync(id, { name, importance });
      }
      await Notifications.requestPermissionsAsync();
    },
    async show(identifier, { title, body, link, channel = 'rides' }) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, data: link ? { link } : {} },
        trigger: { channelId: channel },
      });
    },
    dismiss: (identifier) => Notifications.dismissNotificationAsync(identifier),
    onOpen(listener) {
      function open(tap: Notifications.NotificationResponse | null): void {
        const link = tap?.notification.request.content.data?.link;
        if (typeof link !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(link);
      }
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
