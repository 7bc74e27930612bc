import type { QueryRunner } from '@/database/database';
import { loadQuotes } from '@/features/quotes/quotes';
import { isStreakDay } from '@/features/streak/streak';
import { loadDailyStudySeconds } from '@/features/study-time/studySessions';

import type { WidgetRecords } from './types';

/** Omits the durations, so that the result changes once a day rather than with each rating. */
export async function loadWidgetRecords(db: QueryRunner): Promise<WidgetRecords> {
  const dailyStudySeconds = await loadDailyStudySeconds(db);
  return {
    streakDates: [...dailyStudySeconds.keys()].filter((date) =>
      isStreakDay(dailyStudySeconds, date),
    ),
    quotes: await loadQuotes(db),
  };
}
