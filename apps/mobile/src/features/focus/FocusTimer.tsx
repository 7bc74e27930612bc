import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { KeepAwake } from '@/features/media/KeepAwake';
import { useFormatters } from '@/i18n/formatters';
import { useNow } from '@/utils/useNow';

import { FocusHeader } from './FocusHeader';
import { type FocusRun, getFocusProgress } from './focusRun';
import { MusicPicker } from './MusicPicker';
import { useFocusAction } from './mutations';
import { NotificationNotice } from './NotificationNotice';
import type { FocusOverview } from './queries';
import { TimerDial } from './TimerDial';

/** Shorter than a second, so that the clock never appears to skip one. */
const REFRESH_INTERVAL_MS = 250;

interface FocusTimerProps {
  run: FocusRun;
  overview: FocusOverview;
}

export function FocusTimer({ run, overview }: FocusTimerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const performAction = useFocusAction();
  const isScreenFocused = useIsFocused();
  const progress = getFocusProgress(run, useNow(REFRESH_INTERVAL_MS));
  // A complete run stays at the end of its break until the next checkpoint closes it.
  const phase = progress.phase === 'focus' ? 'focus' : 'break';
  const isPaused = run.resumedAt === null;
  // A focus phase must be paused before it can be ended, so that a stray tap cannot end it.
  const footer = (
    <Row gap="sm" align="stretch">
      {(isPaused || phase === 'break') && (
        <Button
          isFlexible
          variant="secondary"
          label={t(phase === 'break' ? 'focus.skipBreak' : 'focus.end')}
          onPress={() => performAction('end')}
        />
      )}
      <Button
        isFlexible
        variant={isPaused ? 'primary' : 'secondary'}
        label={t(isPaused ? 'focus.resume' : 'focus.pause')}
        onPress={() => performAction(isPaused ? 'resume' : 'pause')}
      />
    </Row>
  );
  return (
    <Screen header={<FocusHeader todaysFocusSec={overview.todaysFocusSec} />} footer={footer}>
      {isScreenFocused && !isPaused && <KeepAwake />}
      <TimerDial {...progress} phase={phase} state={isPaused ? 'paused' : 'running'} />
      {phase === 'focus' ? (
        <>
          <AppText variant="small" tone="secondary" isCentered>
            {t('focus.breakFollows', { duration: formatDuration(run.breakMs / 1000) })}
          </AppText>
          <MusicPicker overview={overview} />
        </>
      ) : (
        <Notice
          emoji="check-mark-button"
          title={t('focus.logged', { duration: formatDuration(run.focusMs / 1000) })}
          message={t('focus.breakAdvice')}
        />
      )}
      <NotificationNotice />
    </Screen>
  );
}
