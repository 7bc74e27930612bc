import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Easing } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Emoji } from '@/components/Emoji';
import { PopIn } from '@/components/PopIn';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { formatClock } from '@/i18n/formatters';

import { REFRESH_INTERVAL_MS, useElapsedMs } from './useElapsedMs';
import { useTimeout } from './useTimeout';

const WARNING_SEC = 2;
const COUNTDOWN_TIMING = { duration: REFRESH_INTERVAL_MS, easing: Easing.linear };

export function Stopwatch(): ReactElement {
  return (
    <Row gap="xs">
      <Emoji name="stopwatch" size={22} />
      <AppText role="timer" variant="heading" tone="purple" style={styles.digits}>
        {formatClock(useElapsedMs() / 1000)}
      </AppText>
    </Row>
  );
}

/** Counts down from its mount, and calls `onTimeout` at zero. */
export function Countdown({
  durationMs,
  onTimeout,
}: {
  durationMs: number;
  onTimeout: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const remainingMs = Math.max(0, durationMs - useElapsedMs());
  const remainingSec = Math.ceil(remainingMs / 1000);
  const accent = remainingSec > WARNING_SEC ? 'orange' : 'red';
  useTimeout(remainingMs === 0, 0, onTimeout);
  return (
    <Row gap="sm">
      <Emoji name="high-voltage" size={26} />
      <Column isFlexible>
        <ProgressBar
          label={t('games.remainingTime')}
          progress={remainingMs / durationMs}
          accent={accent}
          height={10}
          timing={COUNTDOWN_TIMING}
        />
      </Column>
      <PopIn key={remainingSec}>
        <AppText role="timer" variant="title" tone={accent} isCentered style={styles.seconds}>
          {remainingSec}
        </AppText>
      </PopIn>
    </Row>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  seconds: { minWidth: 24 },
});
