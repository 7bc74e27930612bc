import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ListGroup, ListRow, SwitchRow } from '@/components/ListGroup';
import { DEFAULT_REMINDER_TIME } from '@/features/settings/profile';
import { ReminderTimePicker } from '@/features/settings/ReminderTimePicker';
import { useProfile, useUpdateProfile } from '@/features/settings/useSettings';
import { useRuntime } from '@/runtime/RuntimeContext';

import { showReminderError, useRequestReminderPermission } from './mutations';
import { useReminderPermission } from './queries';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { reminders } = useRuntime().services;
  const { reminderTime } = useProfile();
  const updateProfile = useUpdateProfile();
  const permission = useReminderPermission();
  const permissionRequest = useRequestReminderPermission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [previousTime, setPreviousTime] = useState(DEFAULT_REMINDER_TIME);
  const isOn = reminderTime !== null;

  function toggleReminder(): void {
    if (isOn) {
      setPreviousTime(reminderTime);
      updateProfile({ reminderTime: null });
    } else {
      updateProfile({ reminderTime: previousTime });
      permissionRequest.mutate();
    }
  }

  function openSystemSettings(): void {
    permissionRequest.reset();
    reminders.openSystemSettings().catch(showReminderError);
  }

  return (
    <>
      <ListGroup title={t('reminder.title')}>
        <SwitchRow emoji="bell" label={t('reminder.daily')} isOn={isOn} onChange={toggleReminder} />
        {permission === 'denied' && (
          <ListRow
            emoji="warning"
            tone="orange"
            label={t('reminder.enableInSettings')}
            description={t('reminder.needsPermission')}
            onPress={openSystemSettings}
          />
        )}
        {isOn && permission === 'undetermined' && (
          <ListRow
            emoji="warning"
            tone="orange"
            label={t('reminder.allow')}
            description={t('reminder.needsPermission')}
            onPress={() => permissionRequest.mutate()}
          />
        )}
        {isOn && (
          <ListRow
            emoji="alarm-clock"
            label={t('settings.reminderTime')}
            value={reminderTime}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListGroup>
      {isOn && isPickerOpen && (
        <ReminderTimePicker
          time={reminderTime}
          onChange={(time) => updateProfile({ reminderTime: time })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {permissionRequest.isSuccess && permissionRequest.data !== 'granted' && (
        <BottomSheet title={t('reminder.deniedTitle')} onClose={permissionRequest.reset}>
          <AppText tone="secondary">{t('reminder.deniedMessage')}</AppText>
          <Button label={t('reminder.enableInSettings')} onPress={openSystemSettings} />
          <Button
            variant="secondary"
            label={t('reminder.notNow')}
            onPress={permissionRequest.reset}
          />
        </BottomSheet>
      )}
    </>
  );
}
