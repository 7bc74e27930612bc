import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { SectionHeader } from '@/components/SectionHeader';
import { StatTiles } from '@/components/StatTiles';
import type { ReviewOptions } from '@/features/review/reviewQueue';
import { countAvailableNewCards, type StudyOverview } from '@/features/scheduling/studyOverview';
import { useFormatters } from '@/i18n/formatters';

import { useSecondsPerCard } from './queries';
import { getTodayPlan, type TodayPlan } from './todayPlan';

interface PlanContent {
  title: string;
  message?: string;
  actions: { label: string; options: ReviewOptions }[];
}

function usePlanContent(plan: TodayPlan, overview: StudyOverview): PlanContent {
  const { t } = useTranslation();
  const newCount = countAvailableNewCards(overview);
  const startAction = { label: t('home.startReview'), options: {} };
  const title = t('home.caughtUp');
  switch (plan.kind) {
    case 'backlog':
      return {
        title: t('home.backlogTitle'),
        message: t('home.backlogMessage', { count: overview.overdueCount }),
        actions: [
          { label: t('home.clearBacklog'), options: { newCardLimit: 0 } },
          ...(newCount > 0 ? [{ label: t('home.includeNewCards'), options: {} }] : []),
        ],
      };
    case 'due':
      return { title: t('home.todaysReview'), actions: [startAction] };
    case 'new':
      return {
        title,
        message: t('home.newAvailable', { count: newCount }),
        actions: [startAction],
      };
    case 'waiting':
      return {
        title,
        message: t('review.waitingMessage', { count: overview.waitingCount }),
        actions: [startAction],
      };
    case 'extra':
      return {
        title,
        message: t('home.limitReached'),
        actions: [
          {
            label: t('home.studyExtra', { count: plan.cardCount }),
            options: { newCardLimit: plan.cardCount },
          },
        ],
      };
    case 'complete':
      return { title, message: t('home.noNewCards'), actions: [] };
  }
}

export function TodayPanel({ overview }: { overview: StudyOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatDuration } = useFormatters();
  const navigation = useNavigation();
  const plan = getTodayPlan(overview, useSecondsPerCard());
  const { title, message, actions } = usePlanContent(plan, overview);
  const estimate =
    'durationSec' in plan
      ? t('home.estimate', { duration: formatDuration(Math.max(60, plan.durationSec)) })
      : undefined;
  return (
    <Panel>
      <SectionHeader title={title} detail={estimate} />
      <StatTiles
        stats={[
          {
            label: t('decks.learning'),
            value: formatNumber(overview.learningCount),
            accent: 'orange',
          },
          { label: t('home.due'), value: formatNumber(overview.reviewCount), accent: 'green' },
          {
            label: t('decks.new'),
            value: formatNumber(countAvailableNewCards(overview)),
            accent: 'blue',
          },
        ]}
      />
      {message !== undefined && (
        <AppText variant="small" tone="secondary" isCentered>
          {message}
        </AppText>
      )}
      {actions.map(({ label, options }, index) => (
        <Button
          key={label}
          label={label}
          variant={index === 0 ? 'primary' : 'plain'}
          onPress={() => navigation.navigate('Review', options)}
        />
      ))}
    </Panel>
  );
}
