import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/Toast';
import { i18n } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { NotificationPermission } from '@/services/types';

import { REMINDER_PERMISSION_KEY } from './queries';

export function showReminderError(): void {
  showToast(i18n.t('reminder.failed'), 'red');
}

/** Shows the system prompt. Call it only in response to a tap that asks for the reminder. */
export function useRequestReminderPermission(): UseMutationResult<
  NotificationPermission,
  Error,
  void
> {
  const { reminders } = useRuntime().services;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => reminders.requestPermission(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: REMINDER_PERMISSION_KEY }),
    onError: showReminderError,
  });
}
