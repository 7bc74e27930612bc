import { Mutex } from 'async-mutex';
import { openSettings } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { ReminderPermission, Reminders } from '@/features/reminder/types';
import { i18n } from '@/i18n/i18n';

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

async function getPermission(): Promise<ReminderPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  // Android 13 reports the status `denied` before its first prompt, so `canAskAgain` decides.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  // Android can block the app's notifications, or this channel, while the permission is granted.
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  const isBlocked =
    status === PermissionStatus.DENIED || channel?.importance === AndroidImportance.NONE;
  return isBlocked ? 'denied' : 'granted';
}

/** Also sets the app's one notification handler, which shows every notification in the foreground. */
export function createDeviceReminders(): Reminders {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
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
    permission: getPermission,
    async requestPermission() {
      // Android 13 shows its prompt only once the app has a channel.
      await ensureChannel();
      await requestPermissionsAsync();
      return getPermission();
    },
    openSystemSettings: openSettings,
    subscribeToTaps(listener) {
      const subscription = addNotificationResponseReceivedListener(({ notification }) => {
        if (notification.request.identifier === NOTIFICATION_ID) listener();
      });
      return () => subscription.remove();
    },
  };
}
