import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { AccentName, Colors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { fontFamily, fontSize } from '@/theme/tokens';

export type TextTone = 'default' | 'secondary' | 'onPrimary' | AccentName;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
  isCentered?: boolean;
}

export const MAX_FONT_SCALE = 1.4;
/** The limit for a word or number in a narrow column, which would otherwise break in two. */
export const COMPACT_FONT_SCALE = 1.1;

export function getToneColor(colors: Colors, tone: TextTone): string {
  if (tone === 'default') return colors.text;
  if (tone === 'secondary') return colors.textSecondary;
  if (tone === 'onPrimary') return colors.onPrimary;
  return colors[tone].text;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const color = getToneColor(useTheme().colors, tone);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variants[variant], { color }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}

const variants = StyleSheet.create({
  hero: { fontFamily: fontFamily.extraBold, fontSize: fontSize.hero, lineHeight: 56 },
  display: { fontFamily: fontFamily.extraBold, fontSize: fontSize.title, lineHeight: 42 },
  title: { fontFamily: fontFamily.extraBold, fontSize: fontSize.xxl, lineHeight: 32 },
  question: { fontFamily: fontFamily.bold, fontSize: fontSize.xl, lineHeight: 28 },
  heading: { fontFamily: fontFamily.extraBold, fontSize: fontSize.lg, lineHeight: 24 },
  strong: { fontFamily: fontFamily.extraBold, fontSize: fontSize.md, lineHeight: 22 },
  body: { fontFamily: fontFamily.semiBold, fontSize: fontSize.md, lineHeight: 22 },
  label: { fontFamily: fontFamily.extraBold, fontSize: fontSize.sm, lineHeight: 20 },
  small: { fontFamily: fontFamily.semiBold, fontSize: fontSize.sm, lineHeight: 20 },
  tag: { fontFamily: fontFamily.extraBold, fontSize: fontSize.xs, lineHeight: 16 },
  caption: { fontFamily: fontFamily.medium, fontSize: fontSize.xs, lineHeight: 16 },
});
