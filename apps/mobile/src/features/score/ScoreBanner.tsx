import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Notice } from '@/components/Notice';
import type { ScoreCoefficients } from '@/database/schema/content';
import { useFormatters } from '@/i18n/formatters';

import { estimateScore, isScoreIssued, type Nets, SCORE_DIGITS } from './score';

export function ScoreBanner({
  coefficients,
  nets,
}: {
  coefficients: ScoreCoefficients;
  nets: Nets;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      <Banner>
        <AppText variant="label" tone="onPrimary" isCentered>
          {t('score.estimate', { level: coefficients.level })}
        </AppText>
        <AppText
          testID="estimated-score"
          aria-live="polite"
          variant="hero"
          tone="onPrimary"
          isCentered
        >
          {formatNumber(estimateScore(coefficients, nets), SCORE_DIGITS)}
        </AppText>
        <AppText variant="tag" tone="onPrimary" isCentered>
          {t('score.estimateBasis', { year: coefficients.year })}
        </AppText>
      </Banner>
      {!isScoreIssued(nets) && (
        <Notice emoji="warning" accent="orange" message={t('score.notIssued')} />
      )}
    </>
  );
}
