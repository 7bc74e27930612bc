import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
  type WithTimingConfig,
} from 'react-native-reanimated';

import type { AccentName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  accent?: AccentName;
  height?: number;
  /** How the bar moves to a new `progress`. */
  timing?: WithTimingConfig;
}

export function ProgressBar({
  label,
  progress,
  accent,
  height = 8,
  timing,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = clamp(progress, 0, 1) * 100;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, timing),
  }));
  const shape = { height, borderRadius: radius.pill };
  const fillColor = accent ? colors[accent].text : colors.primary;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[shape, { backgroundColor: colors.border, overflow: 'hidden' }]}
    >
      <Animated.View style={[shape, { backgroundColor: fillColor }, widthStyle]} />
    </View>
  );
}
