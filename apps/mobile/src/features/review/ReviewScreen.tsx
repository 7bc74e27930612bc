import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ErrorView, LoadingView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { StudyHeader } from '@/components/ScreenHeader';
import { countCorrectAnswers } from '@/features/study-time/answerCounts';
import { useSyncPause } from '@/features/sync/useSyncPause';
import type { RootScreenProps } from '@/navigation/types';
import { useAndroidBack } from '@/utils/useAndroidBack';

import { CardStep } from './CardStep';
import { ReviewSummary } from './ReviewSummary';
import { useReviewSession } from './useReviewSession';
import { WaitingStep } from './WaitingStep';

export function ReviewScreen({ route, navigation }: RootScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const session = useReviewSession(route.params);
  useSyncPause();
  const { step, answers } = session;
  const hasSummaryAhead = answers.length > 0 && step.kind !== 'finished';
  const closeReview = hasSummaryAhead ? session.finishReview : navigation.goBack;
  useAndroidBack(hasSummaryAhead ? session.finishReview : undefined);

  const undoButton = (
    <IconButton
      icon="arrow-undo"
      label={t('review.undo')}
      onPress={session.undoRating}
      isDisabled={!session.canUndo}
    />
  );
  if (step.kind === 'finished') {
    return (
      <ReviewSummary
        answers={answers}
        recorder={session.recorder}
        undoButton={session.canUndo && undoButton}
      />
    );
  }

  const completedCount = countCorrectAnswers(answers);
  const header = (
    <StudyHeader
      completedCount={completedCount}
      totalCount={completedCount + session.queuedCount}
      onClose={closeReview}
      trailing={undoButton}
    />
  );
  return (
    <Screen header={header} layout={step.kind === 'card' ? 'fixed' : 'scroll'}>
      {step.kind === 'loading' &&
        (session.hasLoadError ? <ErrorView onRetry={session.startReview} /> : <LoadingView />)}
      {step.kind === 'waiting' && (
        <WaitingStep
          due={step.due}
          cardCount={session.queuedCount}
          onContinue={session.skipWaiting}
          onFinish={closeReview}
        />
      )}
      {step.kind === 'card' && (
        <CardStep
          key={`${step.studyCard.card.id}:${answers.length}`}
          step={step}
          onReveal={session.revealAnswer}
          onRate={session.rateCard}
        />
      )}
    </Screen>
  );
}
