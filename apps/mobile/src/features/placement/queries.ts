import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { Level } from '@/api/types';
import type { PlacementRow } from '@/database/schema/content';
import { useLocalQuery } from '@/runtime/useLocalQuery';

import { loadPlacementTable, loadTitleHistory, type PlacementTable } from './placementRows';

export function usePlacementTable(
  level: Level,
  year: number | null,
): UseQueryResult<PlacementTable | null> {
  return useLocalQuery(
    ['placementTable', level, year],
    (db) => loadPlacementTable(db, level, year),
    {
      placeholderData: keepPreviousData,
      // The section mounts again whenever a net becomes valid. A content update still invalidates.
      staleTime: Infinity,
    },
  );
}

export function useTitleHistory(
  row: PlacementRow,
): UseQueryResult<{ year: number; minScore: number }[]> {
  return useLocalQuery(['titleHistory', row.level, row.positionTitle], (db) =>
    loadTitleHistory(db, row),
  );
}
