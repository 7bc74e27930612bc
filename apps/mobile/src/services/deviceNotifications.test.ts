import * as Notifications from 'expo-notifications';

import {
  enableForegroundNotifications,
  getChannelPermission,
  subscribeToNotificationTaps,
} from './deviceNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2 },
  PermissionStatus: { DENIED: 'denied' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function setLaunchTap(identifier) {
  let response = { notification: { request: { identifier } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => response);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (response = null));
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
});

it.each([
  [
    'iOS before its prompt',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  [
    'Android 13 before its prompt',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['an app that Android blocks', { ...GRANTED, status: 'denied' }, 'denied'],
  ['a grant', GRANTED, 'granted'],
])('maps the permission of %s', async (_name, response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await getChannelPermission('channel')).toBe(expected);
});

it('reports a blocked Android channel as denied', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await getChannelPermission('channel')).toBe('denied');
});

it('reports the tap that launched the app to one subscription', () => {
  const listener = jest.fn();
  setLaunchTap('focus');

  subscribeToNotificationTaps(['focus'], listener);
  subscribeToNotificationTaps(['focus'], listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('leaves the tap that launched the app to the subscription with its id', () => {
  const listener = jest.fn();
  setLaunchTap('focus');

  subscribeToNotificationTaps(['reminder'], jest.fn());
  subscribeToNotificationTaps(['focus'], listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('shows notifications while the app is in the foreground', async () => {
  enableForegroundNotifications();

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});
