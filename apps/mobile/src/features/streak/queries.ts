import type { UseQueryResult } from '@tanstack/react-query';

import { CLOCK_REFRESH_INTERVAL_MS } from '@/features/scheduling/queries';
import { loadDailyStudySeconds } from '@/features/study-time/studySessions';
import { useLocalQuery } from '@/runtime/useLocalQuery';

import { calculateStreak } from './streak';
import { buildStreakDetails, type StreakDetails } from './streakDetails';

export function useStreak(): UseQueryResult<number> {
  return useLocalQuery(
    ['streak'],
    async (db) => calculateStreak(await loadDailyStudySeconds(db), Date.now()),
    { refetchInterval: CLOCK_REFRESH_INTERVAL_MS },
  );
}

export function useStreakDetails(): UseQueryResult<StreakDetails> {
  return useLocalQuery(
    ['streakDetails'],
    async (db) => buildStreakDetails(await loadDailyStudySeconds(db), Date.now()),
    { refetchInterval: CLOCK_REFRESH_INTERVAL_MS },
  );
}
