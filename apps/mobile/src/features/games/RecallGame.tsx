import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CardStepLayout } from '@/components/CardStepLayout';
import { FadeIn } from '@/components/FadeIn';
import { Column } from '@/components/Stack';
import { Flashcard } from '@/features/content/Flashcard';
import type { StudyCard } from '@/features/content/studyCards';
import { playResultHaptic } from '@/utils/haptics';

import { FeedbackMotion } from './FeedbackMotion';
import type { GameProps } from './gameProps';
import { Countdown } from './GameTimers';
import { useRoundStep } from './useRoundStep';

interface RecallStepProps extends Pick<GameProps, 'onAnswer'> {
  studyCard: StudyCard;
  timeLimitMs: number | undefined;
  onContinue: () => void;
}

function RecallStep({
  studyCard,
  timeLimitMs,
  onAnswer,
  onContinue,
}: RecallStepProps): ReactElement {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<'question' | 'answer' | 'timeout'>('question');

  function revealAnswer(): void {
    if (phase === 'question') setPhase('answer');
  }

  function submitAnswer(isCorrect: boolean): void {
    playResultHaptic(isCorrect);
    onAnswer({ card: studyCard.card, isCorrect });
  }

  function handleTimeout(): void {
    setPhase('timeout');
    AccessibilityInfo.announceForAccessibility(t('games.timeout'));
    submitAnswer(false);
  }

  function gradeCard(isRecalled: boolean): void {
    if (phase === 'answer') submitAnswer(isRecalled);
    onContinue();
  }

  return (
    <CardStepLayout>
      {timeLimitMs !== undefined && (
        <Column justify="center" style={styles.timer}>
          {phase === 'question' ? (
            <Countdown durationMs={timeLimitMs} onTimeout={handleTimeout} />
          ) : (
            <AppText variant="heading" tone={phase === 'timeout' ? 'red' : 'green'} isCentered>
              {t(phase === 'timeout' ? 'games.timeout' : 'games.inTime')}
            </AppText>
          )}
        </Column>
      )}
      <FadeIn style={styles.fill}>
        <FeedbackMotion isCorrect={phase === 'timeout' ? false : null} style={styles.fill}>
          <Flashcard
            studyCard={studyCard}
            isRevealed={phase !== 'question'}
            onReveal={revealAnswer}
            onSwipe={gradeCard}
          />
        </FeedbackMotion>
      </FadeIn>
      {phase === 'question' && (
        <ActionRow>
          <Button label={t('review.showAnswer')} isFlexible onPress={revealAnswer} />
        </ActionRow>
      )}
      {phase === 'answer' && (
        <ActionRow>
          <Button
            variant="danger"
            label={t('games.forgot')}
            isFlexible
            onPress={() => gradeCard(false)}
          />
          <Button label={t('games.recalled')} isFlexible onPress={() => gradeCard(true)} />
        </ActionRow>
      )}
      {phase === 'timeout' && (
        <ActionRow>
          <Button
            variant="secondary"
            label={t('common.continue')}
            isFlexible
            onPress={onContinue}
          />
        </ActionRow>
      )}
    </CardStepLayout>
  );
}

/** Self-graded flashcards. A card that is not revealed within `timeLimitMs` counts as missed. */
export function RecallGame({
  studyCards,
  timeLimitMs,
  onAnswer,
  onFinish,
}: GameProps & { timeLimitMs?: number }): ReactElement | null {
  const { item, index, advance } = useRoundStep(studyCards, onFinish);
  if (!item) return null;
  return (
    <RecallStep
      key={index}
      studyCard={item}
      timeLimitMs={timeLimitMs}
      onAnswer={onAnswer}
      onContinue={advance}
    />
  );
}

const styles = StyleSheet.create({
  timer: { minHeight: 32 },
  fill: { flex: 1 },
});
