import { Mutex } from 'async-mutex';
import { openSettings } from 'expo-linking';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getExactAlarmPermissionsAsync,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import type { PhaseNotificationPermission, PhaseNotifications } from './mediaServices';

const CHANNEL_ID = 'focus-phases';
const NOTIFICATION_IDS = { focus: 'focus-phase-end', break: 'break-phase-end' };
/** iOS rounds a trigger down to a whole second, and throws if that second has passed. */
const MIN_DELAY_MS = 2000;

/** A quick pause and resume must not interleave their cancellations and schedules. */
const scheduleMutex = new Mutex();

/** Does nothing on iOS. */
async function ensureChannel(name: string): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
}

async function getPermission(): Promise<PhaseNotificationPermission> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return (await getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

export const devicePhaseNotifications: PhaseNotifications = {
  getPermission,
  async requestPermission(channelName) {
    // Android 13 shows its prompt only once the app has a channel.
    await ensureChannel(channelName);
    await requestPermissionsAsync();
  },
  async openSystemSettings() {
    if ((await getPermission()) === 'inexact') await requestExactAlarmPermissionsAsync();
    else await openSettings();
  },
  replaceScheduled: (notifications, channelName) =>
    scheduleMutex.runExclusive(async () => {
      for (const id of Object.values(NOTIFICATION_IDS)) await cancelScheduledNotificationAsync(id);
      if (notifications.length > 0) await ensureChannel(channelName);
      for (const { phase, endsAt, title, body } of notifications) {
        if (endsAt < Date.now() + MIN_DELAY_MS) continue;
        await scheduleNotificationAsync({
          identifier: NOTIFICATION_IDS[phase],
          content: { title, body, sound: true },
          trigger: {
            type: SchedulableTriggerInputTypes.DATE,
            date: endsAt,
            channelId: CHANNEL_ID,
            delivery: 'alarmClock',
          },
        });
      }
    }),
};
