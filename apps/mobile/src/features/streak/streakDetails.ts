import { getWeekStart, listLocalDates, toLocalDate, WEEK_DAY_COUNT } from '@/utils/time';

import { calculateLongestStreak, calculateStreak, isStreakDay } from './streak';

export interface StreakDay {
  localDate: string;
  /** `pending` is today, until it reaches the daily goal. */
  status: 'studied' | 'missed' | 'pending' | 'upcoming';
}

export interface StreakDetails {
  streak: number;
  longestStreak: number;
  todaySec: number;
  /** This week, from Monday. */
  weekDays: StreakDay[];
}

export function buildStreakDetails(
  dailyStudySeconds: Map<string, number>,
  now: number,
): StreakDetails {
  const today = toLocalDate(now);
  function getStatus(localDate: string): StreakDay['status'] {
    if (isStreakDay(dailyStudySeconds, localDate)) return 'studied';
    if (localDate === today) return 'pending';
    return localDate < today ? 'missed' : 'upcoming';
  }
  return {
    streak: calculateStreak(dailyStudySeconds, now),
    longestStreak: calculateLongestStreak(dailyStudySeconds),
    todaySec: dailyStudySeconds.get(today) ?? 0,
    weekDays: listLocalDates(getWeekStart(now), WEEK_DAY_COUNT).map((localDate) => ({
      localDate,
      status: getStatus(localDate),
    })),
  };
}
