import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AccentName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { Emoji } from './Emoji';
import { usePanelStyle } from './Panel';
import { Column, Row } from './Stack';

export interface Stat {
  label: string;
  value: string;
  accent: AccentName;
  /** With an emoji the tile is a panel of its own; without, a tinted box for use inside a panel. */
  emoji?: string;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  const { colors } = useTheme();
  const panelStyle = usePanelStyle();
  return (
    <Row gap="sm" align="stretch">
      {stats.map(({ label, value, accent, emoji }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          isFlexible
          align="center"
          style={
            emoji
              ? [panelStyle, styles.panel]
              : [styles.box, { backgroundColor: colors[accent].tint }]
          }
        >
          {emoji !== undefined && <Emoji name={emoji} size={28} />}
          <AppText
            variant={value.length > 5 ? 'heading' : 'title'}
            tone={accent}
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.value}
          >
            {value}
          </AppText>
          <AppText variant="tag" tone={emoji ? 'secondary' : accent} isCentered>
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md, gap: 2 },
  box: { paddingHorizontal: 2, paddingVertical: spacing.sm, borderRadius: radius.button },
  value: { lineHeight: 32 },
});
