import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { formatClock } from '@/i18n/formatters';
import { useNow } from '@/utils/useNow';

interface WaitingStepProps {
  due: number;
  cardCount: number;
  onContinue: () => void;
  onFinish: () => void;
}

/** Counts down to the next learning card, and continues when it is due. */
export function WaitingStep({
  due,
  cardCount,
  onContinue,
  onFinish,
}: WaitingStepProps): ReactElement {
  const { t } = useTranslation();
  const remainingSec = Math.ceil((due - useNow(1000)) / 1000);
  const isDue = remainingSec <= 0;
  useEffect(() => {
    if (isDue) onContinue();
  }, [isDue, onContinue]);
  return (
    <>
      <MessageView
        pose="sleeping"
        title={t('review.waitingTitle')}
        message={t('review.waitingMessage', { count: cardCount })}
      >
        <AppText role="timer" variant="hero" tone="orange" isCentered>
          {formatClock(remainingSec)}
        </AppText>
      </MessageView>
      <Button label={t('review.reviewNow')} onPress={onContinue} />
      <Button variant="secondary" label={t('review.finish')} onPress={onFinish} />
    </>
  );
}
