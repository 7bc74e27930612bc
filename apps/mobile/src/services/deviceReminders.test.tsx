import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { ReminderUpdater } from '@/features/reminder/ReminderUpdater';
import { createRuntime } from '@/runtime/createRuntime';
import { createQueryClient } from '@/runtime/queryClient';
import { RuntimeContext } from '@/runtime/RuntimeContext';
import { createTestServices } from '@testing/createTestRuntime';

import { createDeviceReminders } from './deviceReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { DENIED: 'denied' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
/** The system's scheduled notifications, by identifier. */
const scheduled = new Map();

beforeEach(() => {
  jest.clearAllMocks();
  scheduled.clear();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduled.set(request.identifier ?? Symbol(), request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    scheduled.delete(id),
  );
});

function getTriggers() {
  return [...scheduled.values()].map(({ trigger }) => trigger);
}

/** Starts the app's reminder logic on the database of `services`. */
async function launchApp(services) {
  const runtime = await createRuntime({ ...services, reminders: createDeviceReminders() });
  const queryClient = createQueryClient(jest.fn());
  const { unmount } = await render(
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <ReminderUpdater />
      </QueryClientProvider>
    </RuntimeContext>,
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return {
    setTime: (reminderTime) =>
      act(() => runtime.settingsStore.getState().updateProfile({ reminderTime })),
    async quit() {
      await unmount();
      queryClient.clear();
    },
  };
}

it('keeps exactly one daily trigger after a change of time and three restarts', async () => {
  const services = createTestServices();
  let app = await launchApp(services);
  await app.setTime('20:00');
  await app.setTime('21:00');

  for (let restartCount = 0; restartCount < 3; restartCount += 1) {
    await app.quit();
    Notifications.scheduleNotificationAsync.mockClear();
    app = await launchApp(services);
    await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  }
  await app.quit();

  expect(getTriggers()).toMatchObject([{ type: 'daily', hour: 21, minute: 0 }]);
});

it('schedules on the channel that it creates', async () => {
  await createDeviceReminders().schedule('08:05');

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(getTriggers()).toEqual([{ type: 'daily', hour: 8, minute: 5, channelId }]);
});

it('leaves other notifications scheduled when it cancels', async () => {
  const reminders = createDeviceReminders();
  scheduled.set('other', {});
  await reminders.schedule('20:00');

  await reminders.cancel();

  expect([...scheduled.keys()]).toEqual(['other']);
});

it('applies a cancel that starts while schedule is still running', async () => {
  const reminders = createDeviceReminders();

  await Promise.all([reminders.schedule('20:00'), reminders.cancel()]);

  expect(getTriggers()).toEqual([]);
});

it('creates the channel before it requests permission', async () => {
  await createDeviceReminders().requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('reports taps on the reminder only', async () => {
  const reminders = createDeviceReminders();
  const listener = jest.fn();
  await reminders.schedule('20:00');
  reminders.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  for (const identifier of [...scheduled.keys(), 'other'])
    emitResponse({ notification: { request: { identifier } } });

  expect(listener).toHaveBeenCalledTimes(1);
});
