import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FadeIn } from '@/components/FadeIn';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { type Stat, StatTiles } from '@/components/StatTiles';
import { EarnedBadges } from '@/features/badges/EarnedBadges';
import { useStudyOverview } from '@/features/scheduling/queries';
import { countAvailableNewCards } from '@/features/scheduling/studyOverview';
import { countCorrectAnswers } from '@/features/study-time/answerCounts';
import type { StudyRecorder } from '@/features/study-time/studyRecorder';
import { useFormatters } from '@/i18n/formatters';
import { spacing } from '@/theme/tokens';

import { useTomorrowsDueCount } from './queries';
import type { Answer } from './reviewStore';

interface ReviewSummaryProps {
  answers: Answer[];
  recorder: StudyRecorder;
  undoButton: ReactNode;
}

/** Says what is left today or, when nothing is, what tomorrow brings. */
function useSummaryText(): { title: string; message?: string } {
  const { t } = useTranslation();
  const { data: overview } = useStudyOverview();
  const { data: tomorrowCount } = useTomorrowsDueCount();
  if (!overview || tomorrowCount === undefined) return { title: t('review.wellDone') };
  const remainingCount =
    overview.learningCount +
    overview.waitingCount +
    overview.reviewCount +
    countAvailableNewCards(overview);
  if (remainingCount > 0) {
    return {
      title: t('review.wellDone'),
      message: t('review.remainingToday', { count: remainingCount }),
    };
  }
  return {
    title: t('review.doneForToday'),
    message:
      tomorrowCount > 0
        ? t('review.dueTomorrow', { count: tomorrowCount })
        : t('review.nothingTomorrow'),
  };
}

export function ReviewSummary({ answers, recorder, undoButton }: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatDuration, formatPercent } = useFormatters();
  const navigation = useNavigation();
  const summaryText = useSummaryText();
  const footer = <Button label={t('common.continue')} onPress={navigation.goBack} />;
  if (answers.length === 0) {
    return (
      <Screen footer={footer}>
        <MessageView pose="sleeping" title={t('home.caughtUp')} message={t('review.emptyQueue')} />
      </Screen>
    );
  }

  const cardCount = uniqBy(answers, (answer) => answer.cardId).length;
  const accuracy = countCorrectAnswers(answers) / answers.length;
  const stats: Stat[] = [
    {
      label: t('review.cards'),
      value: formatNumber(cardCount),
      accent: 'blue',
      emoji: 'card-index-dividers',
    },
    {
      label: t('review.time'),
      value: formatDuration(recorder.getDurationSec()),
      accent: 'purple',
      emoji: 'stopwatch',
    },
    {
      label: t('review.accuracy'),
      value: formatPercent(accuracy),
      accent: 'green',
      emoji: 'bullseye',
    },
  ];
  const header = (
    <Row justify="flex-end" style={{ padding: spacing.sm }}>
      {undoButton}
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <MessageView pose="celebrating" {...summaryText} />
      <FadeIn index={1}>
        <StatTiles stats={stats} />
      </FadeIn>
      <EarnedBadges saveSession={(tx) => recorder.saveSessions(tx)} />
    </Screen>
  );
}
