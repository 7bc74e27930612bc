import { Mutex } from 'async-mutex';
import { openSettings } from 'expo-linking';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getExactAlarmPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { i18n } from '@/i18n/i18n';

import { getChannelPermission, subscribeToNotificationTaps } from './deviceNotifications';
import type { PhaseNotificationPermission, PhaseNotifications } from './types';

const CHANNEL_ID = 'focus-phases';
const NOTIFICATION_IDS = { focus: 'focus-phase-end', break: 'break-phase-end' };
/** iOS rounds a trigger down to a whole second, and throws if that second has passed. */
const MIN_DELAY_MS = 2000;

/** Creates or renames the Android channel. Does nothing on iOS. */
async function ensureChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('focus.title'),
    importance: AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PhaseNotificationPermission> {
  const permission = await getChannelPermission(CHANNEL_ID);
  if (permission !== 'granted') return permission;
  return (await getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

export function createDevicePhaseNotifications(): PhaseNotifications {
  // A quick pause and resume must not interleave their cancellations and schedules.
  const mutex = new Mutex();
  return {
    getPermission,
    async requestPermission() {
      // Android 13 shows its prompt only once the app has a channel.
      await ensureChannel();
      await requestPermissionsAsync();
    },
    async openSystemSettings() {
      if ((await getPermission()) === 'inexact') await requestExactAlarmPermissionsAsync();
      else await openSettings();
    },
    replaceScheduled: (notifications) =>
      mutex.runExclusive(async () => {
        for (const id of Object.values(NOTIFICATION_IDS))
          await cancelScheduledNotificationAsync(id);
        if (notifications.length > 0) await ensureChannel();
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
    subscribeToTaps: (listener) =>
      subscribeToNotificationTaps(Object.values(NOTIFICATION_IDS), listener),
  };
}
