import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccentName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import { AppText } from './AppText';

export function Tag({ label, accent }: { label: string; accent: AccentName }): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: useTheme().colors[accent].tint }]}>
      <AppText variant="tag" tone={accent} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    borderRadius: radius.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
