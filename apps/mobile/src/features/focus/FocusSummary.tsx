import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FadeIn } from '@/components/FadeIn';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { type Stat, StatTiles } from '@/components/StatTiles';
import { EarnedBadges } from '@/features/badges/EarnedBadges';
import { useStreak } from '@/features/streak/queries';
import { useFormatters } from '@/i18n/formatters';

import { FocusHeader } from './FocusHeader';
import type { FocusRun } from './focusRun';
import { useFocusAction, useStartFocusRun } from './mutations';

interface FocusSummaryProps {
  run: FocusRun;
  todaysFocusSec: number;
}

/** Shows a closed run, whose focus time has been logged in full. */
export function FocusSummary({ run, todaysFocusSec }: FocusSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const { data: streak = 0 } = useStreak();
  const startRun = useStartFocusRun();
  const performAction = useFocusAction();
  const stats: Stat[] = [
    {
      label: t('focus.thisRun'),
      value: formatDuration(run.focusMs / 1000),
      accent: 'green',
      emoji: 'tomato',
    },
    {
      label: t('focus.today'),
      value: formatDuration(todaysFocusSec),
      accent: 'purple',
      emoji: 'stopwatch',
    },
    { label: t('focus.streak'), value: formatNumber(streak), accent: 'orange', emoji: 'fire' },
  ];
  const footer = (
    <>
      <Button label={t('focus.startAgain')} onPress={startRun} />
      <Button variant="plain" label={t('focus.done')} onPress={() => performAction('dismiss')} />
    </>
  );
  return (
    <Screen header={<FocusHeader />} footer={footer}>
      <MessageView
        pose="celebrating"
        title={t('focus.completeTitle')}
        message={t('focus.completeMessage')}
      />
      <FadeIn index={1}>
        <StatTiles stats={stats} />
      </FadeIn>
      <EarnedBadges />
    </Screen>
  );
}
