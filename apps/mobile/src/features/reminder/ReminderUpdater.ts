import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/settings/useSettings';
import { useRuntime } from '@/runtime/RuntimeContext';

import { showReminderError } from './mutations';
import { useReminderPermission } from './queries';

/** Derives the scheduled reminder from the profile, whether onboarding, Settings or sync wrote it. */
export function ReminderUpdater(): null {
  const { reminders } = useRuntime().services;
  const { reminderTime } = useProfile();
  const permission = useReminderPermission();
  // The notification's text is fixed when it is scheduled, so a new language schedules it again.
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (permission === undefined) return;
    const update =
      reminderTime !== null && permission === 'granted'
        ? reminders.schedule(reminderTime)
        : reminders.cancel();
    update.catch(showReminderError);
  }, [reminders, reminderTime, permission, language]);
  return null;
}
