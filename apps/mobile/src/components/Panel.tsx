import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import type { AccentName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { borderWidth, radius, spacing } from '@/theme/tokens';

import { Column, type StackProps } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

export function usePanelStyle(accent?: AccentName): ViewStyle {
  const { colors } = useTheme();
  return {
    backgroundColor: accent ? colors[accent].tint : colors.surface,
    borderColor: accent ? colors[accent].edge : colors.border,
    borderWidth: borderWidth.side,
    borderBottomWidth: borderWidth.bottom,
    borderRadius: radius.panel,
    padding: spacing.lg,
  };
}

export function Panel({
  accent,
  style,
  ...stackProps
}: StackProps & { accent?: AccentName }): ReactElement {
  return <Column gap="md" style={[usePanelStyle(accent), style]} {...stackProps} />;
}

const PRESSED_STYLE: ViewStyle = { opacity: 0.8, transform: [{ translateY: 2 }] };

export function TouchablePanel({
  accent,
  style,
  ...touchableProps
}: TouchableProps & { accent?: AccentName }): ReactElement {
  return (
    <Touchable
      style={[usePanelStyle(accent), style]}
      pressedStyle={PRESSED_STYLE}
      {...touchableProps}
    />
  );
}
