import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { BarChart } from '@/components/charts/BarChart';
import { ChartPanel } from '@/components/charts/ChartPanel';
import { LineChart } from '@/components/charts/LineChart';
import { Emoji } from '@/components/Emoji';
import { Row } from '@/components/Stack';
import { useFormatters } from '@/i18n/formatters';
import { spacing } from '@/theme/tokens';

import { type DatedValue, getSuccessRate, type Statistics } from './statistics';

function sumValues(series: DatedValue[]): number {
  return sumBy(series, ({ value }) => value);
}

export function SubjectSuccessChart({
  subjectTotals,
}: Pick<Statistics, 'subjectTotals'>): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const title = t('statistics.subjectSuccess');
  const points = subjectTotals.map(({ subject, ...totals }) => ({
    label: subject.name,
    value: getSuccessRate(totals) * 100,
    accent: subject.color,
    emoji: subject.icon,
  }));
  return (
    <ChartPanel
      title={title}
      summary={t('statistics.subjectSuccessSummary')}
      isEmpty={points.length === 0}
      emptyEmoji="bullseye"
      emptyMessage={t('statistics.subjectSuccessEmpty')}
    >
      <BarChart
        title={title}
        points={points}
        maxValue={100}
        formatValue={(percent) => formatPercent(percent / 100)}
      />
      <Row aria-hidden justify="center" style={styles.legend}>
        {points.map(({ label, accent, emoji }) => (
          <Row key={label} gap="xs">
            <Emoji name={emoji} size={16} />
            <AppText variant="tag" tone={accent}>
              {label}
            </AppText>
          </Row>
        ))}
      </Row>
    </ChartPanel>
  );
}

export function StudyTimeChart({ dailySeconds }: { dailySeconds: DatedValue[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber } = useFormatters();
  const title = t('statistics.studyMinutes');
  const totalSec = sumValues(dailySeconds);
  return (
    <ChartPanel
      title={title}
      summary={t('statistics.studyMinutesSummary', {
        total: formatDuration(totalSec),
        average: formatDuration(totalSec / dailySeconds.length),
      })}
      isEmpty={totalSec === 0}
      emptyEmoji="stopwatch"
      emptyMessage={t('statistics.studyMinutesEmpty')}
    >
      <LineChart
        title={title}
        accent="purple"
        points={dailySeconds.map(({ localDate, value }) => ({
          label: formatDate(localDate, 'short'),
          value: value / 60,
        }))}
        formatValue={(minutes) => formatDuration(minutes * 60)}
        formatTick={formatNumber}
      />
    </ChartPanel>
  );
}

export function LearnedCardsChart({ weeklyCounts }: { weeklyCounts: DatedValue[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const title = t('statistics.learnedCards');
  const count = sumValues(weeklyCounts);
  return (
    <ChartPanel
      title={title}
      summary={t('statistics.learnedCardsSummary', {
        weekCount: weeklyCounts.length,
        count,
        total: formatNumber(count),
      })}
      isEmpty={count === 0}
      emptyEmoji="seedling"
      emptyMessage={t('statistics.learnedCardsEmpty')}
    >
      <BarChart
        title={title}
        points={weeklyCounts.map(({ localDate, value }) => ({
          label: formatDate(localDate, 'short'),
          value,
          accent: 'green',
        }))}
        formatValue={formatNumber}
      />
    </ChartPanel>
  );
}

export function DueForecastChart({ dailyCounts }: { dailyCounts: DatedValue[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const title = t('statistics.forecast');
  const count = sumValues(dailyCounts);
  return (
    <ChartPanel
      title={title}
      summary={t('statistics.forecastSummary', { count, total: formatNumber(count) })}
      isEmpty={count === 0}
      emptyEmoji="spiral-calendar"
      emptyMessage={t('statistics.forecastEmpty')}
    >
      <BarChart
        title={title}
        points={dailyCounts.map(({ localDate, value }, index) => ({
          label: formatDate(localDate, 'weekday'),
          value,
          accent: index === 0 ? 'orange' : 'blue',
        }))}
        formatValue={formatNumber}
      />
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
