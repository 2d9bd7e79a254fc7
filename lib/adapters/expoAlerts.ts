import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';

import type { Alert, DeviceAlerts } from '@/lib/ports/DeviceAlerts';

async function raise(identifier: string, alert: Alert, at?: number): Promise<void> {
  const { title, body, link, channel: channelId = 'rides' } = alert;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true, data: link ? { link } : {} },
    trigger: at
      ? { channelId, type: Notifications.SchedulableTriggerInputTypes.DATE, date: at }
      : { channelId },
  });
}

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
    async readAccess() {
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
      // On Android, `granted` stays true for an app whose notifications are switched off.
      if (status === 'granted') return 'allowed';
      return canAskAgain && !granted ? 'unasked' : 'denied';
    },
    onAccessStale(listener) {
      const changes = AppState.addEventListener('change', (now) => now === 'active' && listener());
      return () => changes.remove();
    },
    async ask(channelNames) {
      // Android 13 shows no prompt until the app has a channel.
      for (const [id, name] of Object.entries(channelNames)) {
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync(id, { name, importance });
      }
      await Notifications.requestPermissionsAsync();
    },
    show: raise,
    schedule: raise,
    cancel: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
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
