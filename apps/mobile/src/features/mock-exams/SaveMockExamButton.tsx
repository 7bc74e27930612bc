import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Level } from '@/api/types';
import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import type { Nets } from '@/features/score/score';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useLocalMutation } from '@/runtime/useLocalQuery';
import { getDayStart, toLocalDate } from '@/utils/time';

import { saveMockExam } from './mockExams';

const MAX_AGE_DAYS = 5 * 365;

/** Asks for the mock exam's date, today by default, and saves the nets under it. */
export function SaveMockExamButton({ level, nets }: { level: Level; nets: Nets }): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker, generateId } = useRuntime().services;
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const saveMutation = useLocalMutation(saveMockExam);

  function saveOnDate(date: Date): void {
    setOpenedAt(null);
    saveMutation.mutate(
      { id: generateId(), takenOn: toLocalDate(date), level, ...nets },
      { onSuccess: () => showToast(t('mockExams.saved')) },
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('mockExams.save')}
        onPress={() => setOpenedAt(new Date())}
      />
      {openedAt && (
        <DateTimePicker
          mode="date"
          title={t('mockExams.date')}
          initialValue={openedAt}
          minimumDate={new Date(getDayStart(openedAt.getTime(), -MAX_AGE_DAYS))}
          maximumDate={openedAt}
          onConfirm={saveOnDate}
          onDismiss={() => setOpenedAt(null)}
        />
      )}
    </>
  );
}
