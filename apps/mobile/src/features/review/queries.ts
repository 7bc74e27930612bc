import type { UseQueryResult } from '@tanstack/react-query';

import { loadCardsDueBefore } from '@/features/scheduling/dueCards';
import { useProfile } from '@/features/settings/useSettings';
import { useLocalQuery } from '@/runtime/useLocalQuery';
import { getDayStart } from '@/utils/time';

export function useTomorrowsDueCount(): UseQueryResult<number> {
  const profile = useProfile();
  return useLocalQuery(['tomorrowsDueCount', profile], async (db) => {
    const now = Date.now();
    return (await loadCardsDueBefore(db, profile, { now, end: getDayStart(now, 2) })).length;
  });
}
