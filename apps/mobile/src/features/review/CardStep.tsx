import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CardStepLayout } from '@/components/CardStepLayout';
import { IconButton } from '@/components/IconButton';
import { Panel } from '@/components/Panel';
import type { Rating } from '@/database/schema/progress';
import { Flashcard } from '@/features/content/Flashcard';
import { LEARNING_STEP_MS } from '@/features/scheduling/scheduler';
import { usePreferences, useProfile, useUpdatePreferences } from '@/features/settings/useSettings';
import { useFormatters } from '@/i18n/formatters';
import { spacing } from '@/theme/tokens';

import { getEasyIntervalDays } from './easyInterval';
import type { ReviewStep } from './reviewStore';

interface CardStepProps {
  step: Extract<ReviewStep, { kind: 'card' }>;
  onReveal: () => void;
  onRate: (rating: Rating) => void;
}

export function CardStep({ step, onReveal, onRate }: CardStepProps): ReactElement {
  const { t } = useTranslation();
  const { isRatingHintDismissed } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { studyCard, isRevealed, shownAt } = step;
  const againInterval = useFormatters().formatDuration(LEARNING_STEP_MS / 1000);
  const easyDays = getEasyIntervalDays(studyCard, useProfile().examDate, shownAt);

  function dismissHint(): void {
    if (!isRatingHintDismissed) updatePreferences({ isRatingHintDismissed: true });
  }

  function rateCard(rating: Rating): void {
    onRate(rating);
    dismissHint();
  }

  return (
    <CardStepLayout>
      <Flashcard
        studyCard={studyCard}
        isRevealed={isRevealed}
        onReveal={onReveal}
        onSwipe={(isRecalled) => rateCard(isRecalled ? 'easy' : 'again')}
      />
      {isRevealed && !isRatingHintDismissed && (
        <Panel accent="blue" gap="xs" style={styles.hint}>
          <AppText variant="small" style={styles.hintText}>
            {t('review.ratingHint')}
          </AppText>
          <IconButton icon="close" label={t('review.dismissHint')} onPress={dismissHint} />
        </Panel>
      )}
      {isRevealed ? (
        <ActionRow key="rate">
          <Button
            variant="danger"
            label={t('review.again')}
            detail={againInterval}
            isFlexible
            onPress={() => rateCard('again')}
          />
          <Button
            label={t('review.easy')}
            detail={t('common.days', { count: easyDays })}
            isFlexible
            onPress={() => rateCard('easy')}
          />
        </ActionRow>
      ) : (
        <ActionRow key="reveal">
          <Button label={t('review.showAnswer')} isFlexible onPress={onReveal} />
        </ActionRow>
      )}
    </CardStepLayout>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: 0,
  },
  hintText: { flex: 1 },
});
