import { getDayStart, parseLocalDate, toLocalDate } from '@/utils/time';

export const DAILY_GOAL_SEC = 5 * 60;

export function isStreakDay(dailyStudySeconds: Map<string, number>, localDate: string): boolean {
  return (dailyStudySeconds.get(localDate) ?? 0) >= DAILY_GOAL_SEC;
}

/** Counts consecutive study days. A streak that ran through yesterday stays until today ends. */
export function calculateStreak(dailyStudySeconds: Map<string, number>, now: number): number {
  const isStudied = (daysAgo: number): boolean =>
    isStreakDay(dailyStudySeconds, toLocalDate(getDayStart(now, -daysAgo)));
  let earlierDayCount = 0;
  while (isStudied(earlierDayCount + 1)) earlierDayCount += 1;
  return earlierDayCount + (isStudied(0) ? 1 : 0);
}

export function calculateLongestStreak(dailyStudySeconds: Map<string, number>): number {
  const streakDates = [...dailyStudySeconds.keys()]
    .filter((localDate) => isStreakDay(dailyStudySeconds, localDate))
    .sort();
  const streaksByEndDate = new Map<string, number>();
  for (const localDate of streakDates) {
    const previousDate = toLocalDate(getDayStart(parseLocalDate(localDate), -1));
    streaksByEndDate.set(localDate, (streaksByEndDate.get(previousDate) ?? 0) + 1);
  }
  return Math.max(0, ...streaksByEndDate.values());
}
