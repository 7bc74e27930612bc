import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import type { AccentName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

interface ActivityBarProps {
  artwork: ReactNode;
  title: string;
  subtitle: string;
  accent: AccentName;
  /** From 0 to 1. */
  progress: number;
  openHint: string;
  onOpen: () => void;
  /** Buttons at the right edge. */
  children: ReactNode;
}

/** A bar above the tabs for something that goes on while other screens are open. */
export function ActivityBar({
  artwork,
  title,
  subtitle,
  accent,
  progress,
  openHint,
  onOpen,
  children,
}: ActivityBarProps): ReactElement {
  const { tint, text } = useTheme().colors[accent];
  return (
    <View style={[styles.bar, { backgroundColor: tint }]}>
      <Row style={styles.content}>
        <Touchable accessibilityHint={openHint} onPress={onOpen} style={styles.summary}>
          {artwork}
          <Column isFlexible>
            <AppText variant="label" numberOfLines={1}>
              {title}
            </AppText>
            <AppText variant="tag" tone={accent} numberOfLines={1}>
              {subtitle}
            </AppText>
          </Column>
        </Touchable>
        {children}
      </Row>
      <View
        style={{ height: 3, width: `${Math.min(1, progress) * 100}%`, backgroundColor: text }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.sm,
    marginVertical: spacing.xs,
    borderRadius: radius.panel,
    overflow: 'hidden',
  },
  content: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: 5,
  },
});
