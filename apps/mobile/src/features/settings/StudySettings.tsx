import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import { IntegerRow } from '@/components/IntegerRow';
import { ListGroup, ListRow } from '@/components/ListGroup';
import { useFormatters } from '@/i18n/formatters';

import { ExamDatePicker } from './ExamDatePicker';
import { MAX_NEW_PER_DAY } from './profile';
import { useLevelOptions } from './useLevelOptions';
import { useProfile, useUpdateProfile } from './useSettings';

export function StudySettings(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { level, newPerDay, examDate } = useProfile();
  const updateProfile = useUpdateProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListGroup title={t('settings.study')}>
        <ChoiceRow
          emoji="graduation-cap"
          label={t('settings.level')}
          options={useLevelOptions()}
          value={level}
          onChange={(value) => updateProfile({ level: value })}
        />
        <IntegerRow
          emoji="card-index-dividers"
          label={t('settings.newPerDay')}
          description={t('settings.newPerDayDescription')}
          unit={t('settings.cardUnit')}
          value={newPerDay}
          min={0}
          max={MAX_NEW_PER_DAY}
          presets={[10, 20, 30, 40, 60]}
          onChange={(value) => updateProfile({ newPerDay: value })}
        />
        <ListRow
          emoji="calendar"
          label={t('settings.examDate')}
          value={examDate ? formatDate(examDate) : t('settings.notSet')}
          onPress={() => setIsPickerOpen(true)}
        />
        {examDate !== null && (
          <ListRow
            emoji="wastebasket"
            label={t('settings.removeExamDate')}
            onPress={() => updateProfile({ examDate: null })}
          />
        )}
      </ListGroup>
      {isPickerOpen && (
        <ExamDatePicker
          examDate={examDate}
          onChange={(date) => updateProfile({ examDate: date })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
