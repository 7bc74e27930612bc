import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/runtime/RuntimeContext';

interface ReminderTimePickerProps {
  /** "HH:mm". */
  time: string;
  onChange: (time: string) => void;
  onClose: () => void;
}

export function ReminderTimePicker({
  time,
  onChange,
  onClose,
}: ReminderTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useRuntime().services;
  return (
    <DateTimePicker
      mode="time"
      title={t('settings.reminderTime')}
      // The picker needs a date, and only its time of day is read.
      initialValue={parseISO(`2025-01-01T${time}`)}
      onConfirm={(date) => {
        onChange(lightFormat(date, 'HH:mm'));
        onClose();
      }}
      onDismiss={onClose}
    />
  );
}
