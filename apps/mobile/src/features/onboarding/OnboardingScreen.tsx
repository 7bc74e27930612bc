import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Level } from '@/api/types';
import { OptionList } from '@/components/OptionList';
import { DownloadNotice } from '@/features/content/DownloadStatus';
import { useRequestReminderPermission } from '@/features/reminder/mutations';
import { Disclaimer } from '@/features/settings/Disclaimer';
import { ExamDatePicker } from '@/features/settings/ExamDatePicker';
import { DEFAULT_PROFILE, DEFAULT_REMINDER_TIME } from '@/features/settings/profile';
import { ReminderTimePicker } from '@/features/settings/ReminderTimePicker';
import { useLevelOptions } from '@/features/settings/useLevelOptions';
import { useFormatters } from '@/i18n/formatters';
import { useRuntime } from '@/runtime/RuntimeContext';

import { OnboardingStep } from './OnboardingStep';
import { PickerField } from './PickerField';

const STEPS = ['level', 'examDate', 'reminder', 'disclaimer'] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { settingsStore } = useRuntime();
  const levelOptions = useLevelOptions();
  const permissionRequest = useRequestReminderPermission();
  const [stepIndex, setStepIndex] = useState(0);
  const [level, setLevel] = useState<Level>(DEFAULT_PROFILE.level);
  const [examDate, setExamDate] = useState<string | null>(null);
  const [time, setTime] = useState(DEFAULT_REMINDER_TIME);
  const [isReminderOn, setIsReminderOn] = useState(false);

  const completeMutation = useMutation({
    async mutationFn() {
      const { updateProfile, updatePreferences } = settingsStore.getState();
      await updateProfile({ level, examDate, reminderTime: isReminderOn ? time : null });
      await updatePreferences({ isOnboardingComplete: true });
    },
  });

  function showNextStep(): void {
    setStepIndex(stepIndex + 1);
  }

  function answerReminder(isOn: boolean): void {
    setIsReminderOn(isOn);
    if (isOn) permissionRequest.mutate();
    showNextStep();
  }

  const step = STEPS[stepIndex] ?? 'level';
  const frame = {
    progress: (stepIndex + 1) / STEPS.length,
    title: t(`onboarding.${step}Title`),
    message: t(`onboarding.${step}Message`),
    onBack: stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined,
  };
  const continueAction = { label: t('common.continue'), onPress: showNextStep };

  switch (step) {
    case 'level':
      return (
        <OnboardingStep {...frame} pose="waving" action={continueAction}>
          <OptionList
            label={t('settings.level')}
            options={levelOptions}
            value={level}
            onChange={setLevel}
          />
        </OnboardingStep>
      );
    case 'examDate':
      return (
        <OnboardingStep
          {...frame}
          pose="thinking"
          action={{ ...continueAction, isDisabled: examDate === null }}
          onSkip={() => {
            setExamDate(null);
            showNextStep();
          }}
        >
          <PickerField
            emoji="calendar"
            text={examDate ? formatDate(examDate) : t('home.pickDate')}
            renderPicker={(onClose) => (
              <ExamDatePicker examDate={examDate} onChange={setExamDate} onClose={onClose} />
            )}
          />
        </OnboardingStep>
      );
    case 'reminder':
      return (
        <OnboardingStep
          {...frame}
          pose="sleeping"
          action={{ label: t('onboarding.remindMe'), onPress: () => answerReminder(true) }}
          onSkip={() => answerReminder(false)}
        >
          <PickerField
            emoji="alarm-clock"
            text={time}
            renderPicker={(onClose) => (
              <ReminderTimePicker time={time} onChange={setTime} onClose={onClose} />
            )}
          />
        </OnboardingStep>
      );
    case 'disclaimer':
      return (
        <OnboardingStep
          {...frame}
          pose="standing"
          action={{
            label: t('onboarding.start'),
            isBusy: completeMutation.isPending,
            onPress: completeMutation.mutate,
          }}
        >
          <Disclaimer />
          <DownloadNotice />
        </OnboardingStep>
      );
  }
}
