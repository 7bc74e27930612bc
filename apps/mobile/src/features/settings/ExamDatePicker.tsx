import { clamp } from 'es-toolkit/math';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/runtime/RuntimeContext';
import { getDayStart, parseLocalDate, toLocalDate } from '@/utils/time';

const MAX_DAYS_AHEAD = 5 * 365;

interface ExamDatePickerProps {
  examDate: string | null;
  onChange: (examDate: string) => void;
  onClose: () => void;
}

export function ExamDatePicker({ examDate, onChange, onClose }: ExamDatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useRuntime().services;
  const [today] = useState(() => getDayStart(Date.now()));
  const lastDay = getDayStart(today, MAX_DAYS_AHEAD);
  return (
    <DateTimePicker
      mode="date"
      title={t('settings.examDate')}
      initialValue={new Date(clamp(examDate ? parseLocalDate(examDate) : today, today, lastDay))}
      minimumDate={new Date(today)}
      maximumDate={new Date(lastDay)}
      onConfirm={(date) => {
        onChange(toLocalDate(date));
        onClose();
      }}
      onDismiss={onClose}
    />
  );
}
