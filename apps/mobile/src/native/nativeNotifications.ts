import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../services/notifications';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that arrives while the app is in the foreground is not shown.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function upsertChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export const nativeNotifications: Notifications = {
  async hasPermission() {
    const { granted } = await ExpoNotifications.getPermissionsAsync();
    return granted;
  },

  async requestPermission(channelName) {
    await upsertChannel(channelName);
    const { granted } = await ExpoNotifications.requestPermissionsAsync();
    return granted;
  },

  async replaceReminders(reminders, channelName) {
    if (reminders.length > 0) await upsertChannel(channelName);
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    for (const { hour, minute, title, body } of reminders) {
      await ExpoNotifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          hour,
          minute,
        },
      });
    }
  },
};
