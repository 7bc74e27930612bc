import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmojiTile } from '@/components/Emoji';
import { IconButton } from '@/components/IconButton';
import { ActivityBar } from '@/features/media/ActivityBar';
import { formatClock } from '@/i18n/formatters';
import { useNow } from '@/utils/useNow';

import { type FocusRun, getFocusProgress, isRunClosed } from './focusRun';
import { useFocusAction } from './mutations';
import { PHASE_APPEARANCE } from './phaseAppearance';
import { useFocusRun } from './queries';

function RunBar({ run }: { run: FocusRun }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const performAction = useFocusAction();
  const { phase, remainingSec, progress } = getFocusProgress(run, useNow(1000));
  if (phase === 'complete') return null;
  const { accent, emoji } = PHASE_APPEARANCE[phase];
  const isPaused = run.resumedAt === null;
  return (
    <ActivityBar
      artwork={<EmojiTile name={emoji} accent={accent} />}
      title={t('focus.remaining', { time: formatClock(remainingSec) })}
      subtitle={t(isPaused ? 'focus.paused' : `focus.${phase}Phase`)}
      accent={accent}
      progress={progress}
      openHint={t('focus.openTimer')}
      onOpen={() => navigation.navigate('Focus')}
    >
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        tone={accent}
        label={t(isPaused ? 'focus.resume' : 'focus.pause')}
        onPress={() => performAction(isPaused ? 'resume' : 'pause')}
      />
    </ActivityBar>
  );
}

/** Shows the timer above the tabs. Renders nothing without an unfinished run. */
export function FocusBar(): ReactElement | null {
  const { data: run } = useFocusRun();
  return run && !isRunClosed(run) ? <RunBar run={run} /> : null;
}
