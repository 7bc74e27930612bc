import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Emoji } from '@/components/Emoji';
import { Column } from '@/components/Stack';
import { ProgressRing } from '@/features/media/ProgressRing';
import { formatClock } from '@/i18n/formatters';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import { PHASE_APPEARANCE } from './phaseAppearance';

interface TimerDialProps {
  phase: 'focus' | 'break';
  state: 'idle' | 'running' | 'paused';
  remainingSec: number;
  progress: number;
}

export function TimerDial({ phase, state, remainingSec, progress }: TimerDialProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { emoji, accent: phaseAccent } = PHASE_APPEARANCE[phase];
  const accent = state === 'paused' ? 'orange' : phaseAccent;
  // The idle dial leaves room for the phase lengths below it.
  const size = clamp(useWindowDimensions().height * (state === 'idle' ? 0.3 : 0.36), 170, 310);
  const thickness = size / 18;
  const faceSize = size - thickness * 3.4;
  const label = t(state === 'running' ? `focus.${phase}Phase` : `focus.${state}`);
  const time = formatClock(remainingSec);
  return (
    <Column align="center" justify="center" style={styles.container}>
      <ProgressRing
        progress={progress}
        size={size}
        thickness={thickness}
        color={accent === 'green' ? colors.primary : colors[accent].text}
      >
        <View
          accessible
          role="timer"
          aria-label={`${label}, ${t('focus.remaining', { time })}`}
          style={[
            styles.face,
            { width: faceSize, height: faceSize, backgroundColor: colors[accent].tint },
          ]}
        >
          <Emoji name={emoji} size={size / 6} />
          <AppText
            variant="hero"
            maxFontSizeMultiplier={1}
            style={[styles.time, { fontSize: size * 0.22, lineHeight: size * 0.28 }]}
          >
            {time}
          </AppText>
          <AppText
            variant={size < 220 ? 'tag' : 'strong'}
            tone={accent}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        </View>
      </ProgressRing>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xs },
  face: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  time: { fontVariant: ['tabular-nums'] },
});
