import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { Column, Row } from '@/components/Stack';
import { StatTiles } from '@/components/StatTiles';
import { useFormatters } from '@/i18n/formatters';
import { toTurkishTitleCase } from '@/utils/turkishText';

import type { PlacementAnalysis } from './placementAnalysis';
import { ScoreHistogram } from './ScoreHistogram';

export function AnalysisPanel({
  analysis,
  score,
}: {
  analysis: PlacementAnalysis;
  score: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { reachedPostCount, postCount, topTitles } = analysis;
  return (
    <Panel>
      <StatTiles
        stats={[
          {
            label: t('placement.reachedPosts'),
            value: formatNumber(reachedPostCount),
            accent: 'green',
          },
          {
            label: t('placement.share', { total: formatNumber(postCount) }),
            value: formatPercent(reachedPostCount / postCount),
            accent: 'blue',
          },
        ]}
      />
      <ScoreHistogram bins={analysis.bins} score={score} />
      <AppText variant="caption" tone="secondary">
        {t('placement.histogramLegend')}
      </AppText>
      {topTitles.length > 0 && (
        <Column gap="xs">
          <AppText variant="label">{t('placement.topTitles')}</AppText>
          {topTitles.map((title) => (
            <Row key={title.positionTitle} gap="sm">
              <AppText variant="small" tone="secondary" style={{ flex: 1 }}>
                {toTurkishTitleCase(title.positionTitle)}
              </AppText>
              <AppText variant="label">{t('placement.posts', { count: title.postCount })}</AppText>
            </Row>
          ))}
        </Column>
      )}
    </Panel>
  );
}
