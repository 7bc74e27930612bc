import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { ListGroup, ListRow } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Column } from '@/components/Stack';
import { type Stat, StatTiles } from '@/components/StatTiles';
import type { PlacementRow } from '@/database/schema/content';
import {
  estimateScore,
  findAdditionalNets,
  isReachable,
  SCORE_DIGITS,
  TESTS,
} from '@/features/score/score';
import { useFormatters } from '@/i18n/formatters';
import { spacing } from '@/theme/tokens';
import { toTurkishTitleCase } from '@/utils/turkishText';

import { PlacementDetails } from './PlacementListRow';
import { useTitleHistory } from './queries';
import type { Estimate } from './types';

/** ÖSYM publishes minimum scores with five decimals. */
const PUBLISHED_DIGITS = 5;

interface RowProps {
  row: PlacementRow;
  estimate: Estimate;
}

function DistanceNotice({ row, estimate: { coefficients, nets } }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (estimateScore(coefficients, nets) >= row.minScore) {
    return <Notice emoji="check-mark-button" accent="green" message={t('placement.rowReached')} />;
  }
  if (!isReachable(coefficients, row.minScore)) {
    return <Notice emoji="warning" accent="orange" message={t('placement.outOfReach')} />;
  }
  const options = TESTS.flatMap((test) => {
    const additionalNets = findAdditionalNets(coefficients, nets, `${test}Net`, row.minScore);
    return additionalNets === null
      ? []
      : t('placement.additionalNets', {
          test: t(`score.${test}`),
          net: formatNumber(additionalNets),
        });
  });
  return (
    <Notice
      emoji="bullseye"
      accent="orange"
      title={t('placement.toReach')}
      message={
        options.length > 0 ? options.join(`\n${t('placement.or')} `) : t('placement.needsBothTests')
      }
    />
  );
}

function ScoreComparison({ row, estimate }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const examCoefficients = estimate.coefficientsByYear.find(({ year }) => year === row.scoreYear);
  const score = estimateScore(estimate.coefficients, estimate.nets);
  const stats: Stat[] = [
    {
      label: t('placement.minScore'),
      value: formatNumber(row.minScore, PUBLISHED_DIGITS),
      accent: 'purple',
    },
    {
      label: t('placement.yourEstimate'),
      value: formatNumber(score, SCORE_DIGITS),
      accent: 'blue',
    },
  ];
  const examScore = examCoefficients && estimateScore(examCoefficients, estimate.nets);
  return (
    <>
      <StatTiles stats={stats} />
      <DistanceNotice row={row} estimate={estimate} />
      {examScore !== undefined && (
        <Notice
          emoji="calendar"
          message={t(
            examScore >= row.minScore ? 'placement.sameNetsEnough' : 'placement.sameNetsShort',
            {
              year: row.scoreYear,
              score: formatNumber(examScore, SCORE_DIGITS),
            },
          )}
        />
      )}
    </>
  );
}

export function PlacementSheet({
  row,
  estimate,
  onClose,
}: RowProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <BottomSheet title={toTurkishTitleCase(row.positionTitle)} onClose={onClose}>
      <Column style={{ paddingHorizontal: spacing.xs }}>
        <PlacementDetails row={row} />
      </Column>
      <ScoreComparison row={row} estimate={estimate} />
      <QueryView query={useTitleHistory(row)}>
        {(history) => (
          <ListGroup title={t('placement.titleHistory')}>
            {history.map(({ year, minScore }) => (
              <ListRow
                key={year}
                label={String(year)}
                value={formatNumber(minScore, SCORE_DIGITS)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </BottomSheet>
  );
}
