import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { AccentName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { borderWidth, radius, spacing } from '@/theme/tokens';

import { Column, type StackProps } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

export function usePanelStyle(accent?: AccentName): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const backgroundColor = accent ? colors[accent].tint : colors.surface;
  const borderColor = accent ? colors[accent].edge : colors.border;
  return [styles.panel, { backgroundColor, borderColor }];
}

export function Panel({
  accent,
  style,
  ...stackProps
}: StackProps & { accent?: AccentName }): ReactElement {
  return <Column gap="md" style={[usePanelStyle(accent), style]} {...stackProps} />;
}

export function TouchablePanel({
  accent,
  style,
  ...touchableProps
}: TouchableProps & { accent?: AccentName }): ReactElement {
  return (
    <Touchable
      style={[usePanelStyle(accent), style]}
      pressedStyle={styles.pressed}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    borderWidth: borderWidth.side,
    borderBottomWidth: borderWidth.bottom,
    borderRadius: radius.panel,
    padding: spacing.lg,
  },
  pressed: { opacity: 0.8, transform: [{ translateY: 2 }] },
});
