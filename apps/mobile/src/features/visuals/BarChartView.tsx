import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { getFormatters } from '@/i18n/formatters';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import { getEntryAccent } from './EntryBox';
import type { VisualProps } from './types';

/** Cards are Turkish in every interface language, and Turkish puts % and ‰ first: %45 oy. */
function formatValue(value: number, unit: string): string {
  const number = getFormatters('tr').formatNumber(value);
  return /^[%‰]/.test(unit) ? `${unit.charAt(0)}${number}${unit.slice(1)}` : `${number} ${unit}`;
}

export function BarChartView(props: VisualProps<'barChart'>): ReactElement {
  const { colors } = useTheme();
  const { bars, unit } = props.visual;
  const maxValue = Math.max(...bars.map((bar) => bar.value)) || 1;
  return (
    <Column gap="sm" style={styles.chart}>
      {bars.map(({ label, value }, index) => {
        const accent = getEntryAccent(props, label);
        const backgroundColor = colors[props.accent][accent ? 'text' : 'edge'];
        return (
          <View key={index}>
            <Row gap="sm">
              <AppText variant={accent ? 'label' : 'small'} tone={accent} style={styles.label}>
                {label}
              </AppText>
              <AppText variant="tag" tone={accent ?? 'secondary'}>
                {formatValue(value, unit)}
              </AppText>
            </Row>
            <View
              style={[styles.bar, { backgroundColor, width: `${(100 * value) / maxValue}%` }]}
            />
          </View>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: spacing.xs },
  label: { flex: 1 },
  bar: { height: 12, minWidth: 3, borderRadius: radius.pill },
});
