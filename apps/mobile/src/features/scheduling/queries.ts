import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useProfile } from '@/features/settings/useSettings';
import { useLocalQuery } from '@/runtime/useLocalQuery';

import { loadStudyOverview, type StudyOverview } from './studyOverview';

/** Counts change without any write when a learning step ends and at midnight. */
export const CLOCK_REFRESH_INTERVAL_MS = 20_000;

export function useStudyOverview(): UseQueryResult<StudyOverview> {
  const profile = useProfile();
  return useLocalQuery(
    ['studyOverview', profile],
    (db) => loadStudyOverview(db, profile, Date.now()),
    { refetchInterval: CLOCK_REFRESH_INTERVAL_MS, placeholderData: keepPreviousData },
  );
}
