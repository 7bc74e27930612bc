import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';
import type { PlacementRow } from '@/database/schema/content';
import { MissingContentView } from '@/features/content/DownloadStatus';
import { estimateScore } from '@/features/score/score';

import { AnalysisPanel } from './AnalysisPanel';
import { FilterRows } from './FilterRows';
import { analyzePlacements, filterRows, type PlacementFilters } from './placementAnalysis';
import { PlacementLists } from './PlacementLists';
import type { PlacementTable } from './placementRows';
import { PlacementSheet } from './PlacementSheet';
import { usePlacementTable } from './queries';
import type { Estimate } from './types';

interface PlacementSectionProps {
  estimate: Estimate;
  filters: PlacementFilters;
  onFiltersChange: (changes: Partial<PlacementFilters>) => void;
}

function PlacementResults({
  table,
  estimate,
  filters,
  onFiltersChange,
}: PlacementSectionProps & { table: PlacementTable }): ReactElement {
  const { t } = useTranslation();
  const [openRow, setOpenRow] = useState<PlacementRow | null>(null);
  const { provinces, positionTitles } = filters;
  // The score shows first; the long lists follow without blocking the next keystroke.
  const score = useDeferredValue(estimateScore(estimate.coefficients, estimate.nets));
  const analysis = useMemo(
    () => analyzePlacements(filterRows(table.rows, { provinces, positionTitles }), score),
    [table, provinces, positionTitles, score],
  );
  if (analysis.postCount === 0) {
    return (
      <Notice
        emoji="magnifying-glass-tilted-left"
        title={t('placement.noRows')}
        message={t('placement.noRowsMessage')}
      >
        <Button
          variant="secondary"
          label={t('placement.clearFilters')}
          onPress={() => onFiltersChange({ provinces: [], positionTitles: [] })}
        />
      </Notice>
    );
  }
  return (
    <>
      <AnalysisPanel analysis={analysis} score={score} />
      <Notice emoji="light-bulb" message={t('placement.caveat')} />
      <PlacementLists analysis={analysis} onOpenRow={setOpenRow} />
      {openRow && (
        <PlacementSheet row={openRow} estimate={estimate} onClose={() => setOpenRow(null)} />
      )}
    </>
  );
}

export function PlacementSection(props: PlacementSectionProps): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState<number | null>(null);
  return (
    <QueryView query={usePlacementTable(props.estimate.coefficients.level, year)}>
      {(table) =>
        table ? (
          <>
            <SectionHeader title={t('placement.title')} />
            <Chips
              label={t('placement.year')}
              options={table.years.map((value) => ({ value, label: String(value) }))}
              value={table.year}
              onChange={setYear}
            />
            <FilterRows
              rows={table.rows}
              filters={props.filters}
              onChange={props.onFiltersChange}
            />
            <PlacementResults {...props} table={table} />
          </>
        ) : (
          <MissingContentView />
        )
      }
    </QueryView>
  );
}
