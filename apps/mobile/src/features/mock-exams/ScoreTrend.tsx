import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Level } from '@/api/types';
import { ChartPanel } from '@/components/charts/ChartPanel';
import { LineChart } from '@/components/charts/LineChart';
import { SCORE_DIGITS } from '@/features/score/score';
import { useFormatters } from '@/i18n/formatters';

import type { ScoredMockExam } from './mockExams';

/** Draws the scores of one level, since those of different levels are not comparable. */
export function ScoreTrend({
  level,
  exams,
}: {
  level: Level;
  exams: ScoredMockExam[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const formatScore = (score: number): string => formatNumber(score, SCORE_DIGITS);
  const points = exams.flatMap((exam) =>
    exam.level === level && exam.score !== null
      ? { label: formatDate(exam.takenOn, 'short'), value: exam.score }
      : [],
  );
  const title = t('mockExams.trendTitle', { level });
  return (
    <ChartPanel
      title={title}
      summary={t('mockExams.trendSummary', {
        first: formatScore(points[0]?.value ?? 0),
        last: formatScore(points.at(-1)?.value ?? 0),
      })}
      isEmpty={points.length < 2}
      emptyEmoji="chart-increasing"
      emptyMessage={t('mockExams.trendNeedsMore')}
    >
      <LineChart
        title={title}
        points={points}
        formatValue={formatScore}
        formatTick={(value) => formatNumber(value)}
        accent="green"
        startsAtZero={false}
      />
    </ChartPanel>
  );
}
