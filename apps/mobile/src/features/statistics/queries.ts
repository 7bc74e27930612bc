import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useProfile } from '@/features/settings/useSettings';
import { useLocalQuery } from '@/runtime/useLocalQuery';
import { getDayStart } from '@/utils/time';

import { loadStatistics, type Statistics } from './statistics';

export function useStatistics(): UseQueryResult<Statistics> {
  const profile = useProfile();
  return useLocalQuery(['statistics', profile], (db) => loadStatistics(db, profile, Date.now()), {
    placeholderData: keepPreviousData,
    // The charts end today, so they move on at midnight.
    refetchInterval: () => getDayStart(Date.now(), 1) - Date.now(),
  });
}
