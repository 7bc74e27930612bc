import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { SearchField } from '@/components/TextField';
import type { PlacementRow } from '@/database/schema/content';

import { PAGE_SIZE, type PlacementAnalysis, searchInstitutions } from './placementAnalysis';
import { PlacementListRow } from './PlacementListRow';

interface PlacementListsProps {
  analysis: PlacementAnalysis;
  onOpenRow: (row: PlacementRow) => void;
}

function RowPages({
  rows,
  onOpenRow,
}: { rows: PlacementRow[] } & Pick<PlacementListsProps, 'onOpenRow'>): ReactElement {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const nextPageSize = Math.min(PAGE_SIZE, rows.length - shownCount);
  return (
    <>
      <ListGroup>
        {rows.slice(0, shownCount).map((row) => (
          <PlacementListRow key={row.id} row={row} isReached onPress={onOpenRow} />
        ))}
      </ListGroup>
      {nextPageSize > 0 && (
        <Button
          variant="secondary"
          label={t('placement.showMore', { count: nextPageSize })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** The nearest targets, then the rows that the score reached, a page at a time. */
export const PlacementLists = memo(function PlacementLists({
  analysis,
  onOpenRow,
}: PlacementListsProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { targetRows, reachedRows } = analysis;
  const rows = searchInstitutions(reachedRows, query);
  return (
    <>
      {reachedRows.length === 0 && (
        <Notice
          emoji="seedling"
          accent="orange"
          title={t('placement.noneReached')}
          message={t('placement.noneReachedMessage')}
        />
      )}
      {targetRows.length > 0 && (
        <>
          <SectionHeader title={t('placement.targets')} />
          <ListGroup>
            {targetRows.map((row) => (
              <PlacementListRow key={row.id} row={row} isReached={false} onPress={onOpenRow} />
            ))}
          </ListGroup>
        </>
      )}
      {reachedRows.length > 0 && (
        <>
          <SectionHeader
            title={t('placement.reached')}
            detail={t('placement.rowCount', { count: rows.length })}
          />
          <SearchField label={t('placement.searchInstitution')} value={query} onChange={setQuery} />
          {rows.length === 0 ? (
            <Notice emoji="magnifying-glass-tilted-left" message={t('placement.noInstitution')} />
          ) : (
            // A different result starts again at its first page.
            <RowPages key={`${rows[0]?.id}:${rows.length}`} rows={rows} onOpenRow={onOpenRow} />
          )}
        </>
      )}
    </>
  );
});
