import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { StatTiles } from '@/components/StatTiles';
import { ReadinessPanel } from '@/features/exam-plan/ReadinessPanel';
import { StreakPill } from '@/features/streak/StreakPill';
import { useFormatters } from '@/i18n/formatters';

import { ActivityHeatmap } from './ActivityHeatmap';
import { PracticeSuggestions } from './PracticeSuggestions';
import { useStatistics } from './queries';
import { getSuccessRate, type Statistics } from './statistics';
import {
  DueForecastChart,
  LearnedCardsChart,
  StudyTimeChart,
  SubjectSuccessChart,
} from './StatisticsCharts';

const NO_VALUE = '–';

function TotalTiles({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatDuration } = useFormatters();
  const { reviewCount, elapsedMs, totalStudySec } = statistics;
  const hasReviews = reviewCount > 0;
  return (
    <>
      <StatTiles
        stats={[
          {
            label: t('statistics.totalReviews'),
            value: formatNumber(reviewCount),
            accent: 'blue',
            emoji: 'card-index-dividers',
          },
          {
            label: t('statistics.successRate'),
            value: hasReviews ? formatPercent(getSuccessRate(statistics)) : NO_VALUE,
            accent: 'green',
            emoji: 'bullseye',
          },
        ]}
      />
      <StatTiles
        stats={[
          {
            label: t('statistics.totalTime'),
            value: formatDuration(totalStudySec),
            accent: 'purple',
            emoji: 'stopwatch',
          },
          {
            label: t('statistics.timePerCard'),
            value: hasReviews ? formatDuration(elapsedMs / reviewCount / 1000) : NO_VALUE,
            accent: 'orange',
            emoji: 'high-voltage',
          },
        ]}
      />
    </>
  );
}

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<TabHeader title={t('tabs.Statistics')} trailing={<StreakPill />} />}>
      <QueryView query={useStatistics()}>
        {(statistics) => (
          <>
            <TotalTiles statistics={statistics} />
            <ListGroup>
              <ListRow
                emoji="trophy"
                label={t('badges.title')}
                onPress={() => navigation.navigate('Badges')}
              />
            </ListGroup>
            <ReadinessPanel />
            <SubjectSuccessChart subjectTotals={statistics.subjectTotals} />
            <StudyTimeChart dailySeconds={statistics.recentStudySeconds} />
            <LearnedCardsChart weeklyCounts={statistics.weeklyLearnedCounts} />
            <DueForecastChart dailyCounts={statistics.dueCounts} />
            <ActivityHeatmap dailySeconds={statistics.activitySeconds} />
            <PracticeSuggestions
              weakestDecks={statistics.weakestDecks}
              forgottenCards={statistics.forgottenCards}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
