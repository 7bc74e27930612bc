import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ListGroup';
import type { PlacementRow } from '@/database/schema/content';
import { toTurkishTitleCase } from '@/utils/turkishText';

import { FilterSheet } from './FilterSheet';
import type { PlacementFilters } from './placementAnalysis';

const FILTERS = {
  positionTitles: { emoji: 'briefcase', column: 'positionTitle' },
  provinces: { emoji: 'compass', column: 'province' },
} as const;

const FILTER_NAMES = Object.keys(FILTERS) as (keyof PlacementFilters)[];

interface FilterRowsProps {
  rows: PlacementRow[];
  filters: PlacementFilters;
  onChange: (changes: Partial<PlacementFilters>) => void;
}

export function FilterRows({ rows, filters, onChange }: FilterRowsProps): ReactElement {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState<keyof PlacementFilters | null>(null);

  function describeSelection([first, ...others]: string[]): string {
    if (first === undefined) return t('common.all');
    return others.length === 0
      ? toTurkishTitleCase(first)
      : t('placement.selected', { count: others.length + 1 });
  }

  return (
    <>
      <ListGroup>
        {FILTER_NAMES.map((name) => (
          <ListRow
            key={name}
            emoji={FILTERS[name].emoji}
            label={t(`placement.${name}`)}
            value={describeSelection(filters[name])}
            onPress={() => setOpenName(name)}
          />
        ))}
      </ListGroup>
      {openName && (
        <FilterSheet
          title={t(`placement.${openName}`)}
          values={rows.flatMap((row) => row[FILTERS[openName].column] ?? [])}
          selectedValues={filters[openName]}
          onChange={(values) => onChange({ [openName]: values })}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
}
