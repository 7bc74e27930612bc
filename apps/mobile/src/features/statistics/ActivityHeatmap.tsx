import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChartPanel } from '@/components/charts/ChartPanel';
import { Column, Row } from '@/components/Stack';
import { DAILY_GOAL_SEC } from '@/features/streak/streak';
import { useFormatters } from '@/i18n/formatters';
import type { Colors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { WEEK_DAY_COUNT } from '@/utils/time';

import type { DatedValue } from './statistics';

/** The study time at which each intensity starts, after the one for no study. */
const INTENSITY_THRESHOLDS_SEC = [1, DAILY_GOAL_SEC, 15 * 60, 30 * 60];
const WEEKDAY_LABEL_WIDTH = 30;
const CELL_GAP = 3;

function getCellColor(colors: Colors, studySec: number): ViewStyle {
  const intensity = INTENSITY_THRESHOLDS_SEC.filter((threshold) => studySec >= threshold).length;
  return intensity === 0
    ? { backgroundColor: colors.border, opacity: 0.6 }
    : { backgroundColor: colors.green.text, opacity: intensity / INTENSITY_THRESHOLDS_SEC.length };
}

function AxisLabel({ children }: { children?: string }): ReactElement {
  return (
    <AppText variant="caption" tone="secondary" allowFontScaling={false}>
      {children}
    </AppText>
  );
}

/** One column per week and one row per weekday. `dailySeconds` starts on a Monday. */
export function ActivityHeatmap({ dailySeconds }: { dailySeconds: DatedValue[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const weeks = chunk(dailySeconds, WEEK_DAY_COUNT);
  const countActiveDays = (days: DatedValue[]): number =>
    days.filter(({ value }) => value > 0).length;
  const weekLabels = dailySeconds
    .filter((_, index) => index % WEEK_DAY_COUNT === 0)
    .map(({ localDate }) => formatDate(localDate, 'short'));
  const descriptions = weeks.map(
    (days, index) => `${weekLabels[index]}: ${t('common.days', { count: countActiveDays(days) })}`,
  );
  const activeDayCount = countActiveDays(dailySeconds);
  return (
    <ChartPanel
      title={t('statistics.activity')}
      summary={t('statistics.activitySummary', { weekCount: weeks.length, count: activeDayCount })}
      isEmpty={activeDayCount === 0}
      emptyEmoji="calendar"
      emptyMessage={t('statistics.activityEmpty')}
    >
      <Column
        accessible
        role="img"
        aria-label={`${t('statistics.activeDaysPerWeek')}. ${descriptions.join('; ')}`}
        style={styles.grid}
      >
        {dailySeconds.slice(0, WEEK_DAY_COUNT).map(({ localDate }, weekdayIndex) => (
          <Row key={localDate} style={styles.grid}>
            <Column justify="center" style={styles.weekdayLabel}>
              {weekdayIndex % 2 === 0 && <AxisLabel>{formatDate(localDate, 'weekday')}</AxisLabel>}
            </Column>
            {range(weeks.length).map((weekIndex) => {
              const day = weeks[weekIndex]?.[weekdayIndex];
              return (
                <View
                  key={weekIndex}
                  style={[styles.cell, day && getCellColor(colors, day.value)]}
                />
              );
            })}
          </Row>
        ))}
        <Row justify="space-between" style={styles.weekLabels}>
          {[0, Math.floor(weeks.length / 2), weeks.length - 1].map((weekIndex) => (
            <AxisLabel key={weekIndex}>{weekLabels[weekIndex]}</AxisLabel>
          ))}
        </Row>
      </Column>
      <Row aria-hidden justify="flex-end" gap="xs">
        <AxisLabel>{t('common.minutes', { count: 0 })}</AxisLabel>
        {[0, ...INTENSITY_THRESHOLDS_SEC].map((studySec) => (
          <View key={studySec} style={[styles.legendCell, getCellColor(colors, studySec)]} />
        ))}
        <AxisLabel>
          {t('statistics.minutesOrMore', { minutes: Math.max(...INTENSITY_THRESHOLDS_SEC) / 60 })}
        </AxisLabel>
      </Row>
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  weekdayLabel: { width: WEEKDAY_LABEL_WIDTH },
  weekLabels: { marginLeft: WEEKDAY_LABEL_WIDTH + CELL_GAP, marginTop: spacing.xs },
  cell: { flex: 1, height: 16, borderRadius: 4 },
  legendCell: { width: 12, height: 12, borderRadius: 3 },
});
