import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { createDevicePhaseNotifications } from './devicePhaseNotifications';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { DENIED: 'denied' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const { getPermission, requestPermission, openSystemSettings, replaceScheduled } =
  createDevicePhaseNotifications();
const buildNotification = (phase, delayMs) => ({
  phase,
  endsAt: Date.now() + delayMs,
  title: 'Title',
  body: 'Body',
});

function setPermissions(notificationPermission, canScheduleExactAlarms) {
  Notifications.getPermissionsAsync.mockResolvedValue(notificationPermission);
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({
    granted: canScheduleExactAlarms,
  });
}

let requestsById;

beforeEach(() => {
  jest.resetAllMocks();
  requestsById = new Map();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    requestsById.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    requestsById.delete(id),
  );
});

it('schedules a date trigger on its own channel', async () => {
  const notification = buildNotification('focus', 60_000);

  await replaceScheduled([notification]);

  const [channelId] = Notifications.setNotificationChannelAsync.mock.calls[0];
  expect([...requestsById.values()]).toMatchObject([
    {
      content: { title: 'Title' },
      trigger: { type: 'date', date: notification.endsAt, channelId },
    },
  ]);
});

it('skips a phase that has ended', async () => {
  await replaceScheduled([buildNotification('focus', -1), buildNotification('break', 60_000)]);

  expect([...requestsById.keys()]).toEqual(['break-phase-end']);
});

it('leaves other notifications scheduled', async () => {
  requestsById.set('daily-reminder', {});

  await replaceScheduled([]);

  expect([...requestsById.keys()]).toEqual(['daily-reminder']);
});

it('applies overlapping replacements in order', async () => {
  await Promise.all([replaceScheduled([buildNotification('focus', 60_000)]), replaceScheduled([])]);

  expect(requestsById.size).toBe(0);
});

it('creates the channel before it requests the permission', async () => {
  await requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it.each([
  [{ granted: false, canAskAgain: true }, true, 'undetermined'],
  [{ granted: false, canAskAgain: false }, true, 'denied'],
  [{ granted: true }, false, 'inexact'],
  [{ granted: true }, true, 'granted'],
])('reports %j with exact alarms %s as %s', async (permission, isExact, expected) => {
  setPermissions(permission, isExact);

  expect(await getPermission()).toBe(expected);
});

it('reports a blocked Android channel as denied', async () => {
  setPermissions({ granted: true }, true);
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await getPermission()).toBe('denied');
});

it('opens the app settings when notifications are denied', async () => {
  setPermissions({ granted: false, canAskAgain: false }, true);

  await openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('opens the alarm settings when only exact alarms are denied', async () => {
  setPermissions({ granted: true }, false);

  await openSystemSettings();

  expect(Notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(1);
});
