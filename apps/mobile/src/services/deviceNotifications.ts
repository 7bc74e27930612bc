import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationResponse,
  PermissionStatus,
  setNotificationHandler,
} from 'expo-notifications';

import type { NotificationPermission } from './types';

/** Without a handler, a notification that arrives in the foreground is dropped. */
export function enableForegroundNotifications(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export async function getChannelPermission(channelId: string): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  // Android 13 reports the status `denied` before its first prompt, so `canAskAgain` decides.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  // Android can block the app's notifications, or one channel, while the permission is granted.
  const channel = await getNotificationChannelAsync(channelId);
  const isBlocked =
    status === PermissionStatus.DENIED || channel?.importance === AndroidImportance.NONE;
  return isBlocked ? 'denied' : 'granted';
}

export function subscribeToNotificationTaps(
  notificationIds: string[],
  listener: () => void,
): () => void {
  function handleResponse(response: NotificationResponse | null): void {
    if (!response || !notificationIds.includes(response.notification.request.identifier)) return;
    // Otherwise a later subscription would report the same tap again.
    clearLastNotificationResponse();
    listener();
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  // A tap that launches the app is emitted before any listener exists.
  handleResponse(getLastNotificationResponse());
  return () => subscription.remove();
}
