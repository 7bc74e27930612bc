import { Mutex } from 'async-mutex';
import { openSettings } from 'expo-linking';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { i18n } from '@/i18n/i18n';

import { getChannelPermission, subscribeToNotificationTaps } from './deviceNotifications';
import type { Reminders } from './types';

/** Both platforms replace a scheduled notification that has the same identifier. */
const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

/** Creates or renames the Android channel. Does nothing on iOS. */
async function ensureChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminder.daily'),
    importance: AndroidImportance.DEFAULT,
  });
}

export function createDeviceReminders(): Reminders {
  // `schedule` makes two native calls, and a later `cancel` must not run between them.
  const mutex = new Mutex();
  return {
    schedule: (time) =>
      mutex.runExclusive(async () => {
        await ensureChannel();
        await scheduleNotificationAsync({
          identifier: NOTIFICATION_ID,
          content: {
            title: i18n.t('reminder.notificationTitle'),
            body: i18n.t('reminder.notificationBody'),
            sound: true,
          },
          trigger: {
            type: SchedulableTriggerInputTypes.DAILY,
            hour: Number(time.slice(0, 2)),
            minute: Number(time.slice(3)),
            channelId: CHANNEL_ID,
          },
        });
      }),
    cancel: () => mutex.runExclusive(() => cancelScheduledNotificationAsync(NOTIFICATION_ID)),
    permission: () => getChannelPermission(CHANNEL_ID),
    async requestPermission() {
      // Android 13 shows its prompt only once the app has a channel.
      await ensureChannel();
      await requestPermissionsAsync();
      return getChannelPermission(CHANNEL_ID);
    },
    openSystemSettings: openSettings,
    subscribeToTaps: (listener) => subscribeToNotificationTaps([NOTIFICATION_ID], listener),
  };
}
