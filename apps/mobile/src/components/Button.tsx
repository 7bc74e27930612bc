import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { useFormatters } from '@/i18n/formatters';
import type { Colors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { borderWidth, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { AppText, getToneColor, type TextTone } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

export interface ButtonProps {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares a row's width with its siblings. */
  isFlexible?: boolean;
}

const TONES: Record<ButtonVariant, TextTone> = {
  primary: 'onPrimary',
  secondary: 'default',
  danger: 'red',
  plain: 'blue',
};

function getSurfaceStyle(colors: Colors, variant: ButtonVariant): ViewStyle {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.primary, borderColor: colors.primaryEdge };
    case 'secondary':
      return {
        backgroundColor: colors.surface,
        borderColor: colors.border,
        borderWidth: borderWidth.side,
      };
    case 'danger':
      return { backgroundColor: colors.red.tint, borderColor: colors.red.edge };
    case 'plain':
      return { borderColor: 'transparent', minHeight: MIN_TOUCH_SIZE };
  }
}

export function Button({
  label,
  detail,
  onPress,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  isFlexible = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { toUpperCase } = useFormatters();
  const tone = TONES[variant];
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={isBusy}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      style={[styles.button, getSurfaceStyle(colors, variant), isFlexible && styles.flexible]}
      pressedStyle={variant === 'plain' ? undefined : styles.pressed}
    >
      {isBusy ? (
        <ActivityIndicator aria-label={label} color={getToneColor(colors, tone)} />
      ) : (
        <AppText
          variant={variant === 'plain' ? 'label' : 'strong'}
          tone={tone}
          isCentered
          style={styles.label}
        >
          {toUpperCase(label)}
        </AppText>
      )}
      {detail !== undefined && (
        <AppText variant="tag" tone={tone}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderBottomWidth: borderWidth.bottom,
  },
  flexible: { flex: 1 },
  pressed: { borderBottomWidth: borderWidth.side, transform: [{ translateY: 2 }] },
  label: { letterSpacing: 0.5 },
});
