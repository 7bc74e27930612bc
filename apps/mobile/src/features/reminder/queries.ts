import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/runtime/RuntimeContext';
import type { NotificationPermission } from '@/services/types';

export const REMINDER_PERMISSION_KEY = ['reminderPermission'];

/** Reads the permission again each time the app returns to the foreground. */
export function useReminderPermission(): NotificationPermission | undefined {
  const { reminders } = useRuntime().services;
  return useQuery({ queryKey: REMINDER_PERMISSION_KEY, queryFn: () => reminders.permission() })
    .data;
}
