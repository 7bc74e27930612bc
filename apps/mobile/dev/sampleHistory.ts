import type { Database } from '@/database/database';
import { cardStates, reviewLogs, studySessions } from '@/database/schema/progress';
import type { CardState, Rating, ReviewLog, StudySession } from '@/database/schema/progress';
import { upsertRows } from '@/database/upsertRows';
import { loadNewCardIds } from '@/features/scheduling/newCards';
import { applyRating } from '@/features/scheduling/scheduler';
import { DEFAULT_PROFILE } from '@/features/settings/profile';
import { getDayStart, HOUR_MS, toLocalDate } from '@/utils/time';
import { range } from 'es-toolkit/math';

import { createSeededRandom } from './seededRandom';

export interface SampleHistoryOptions {
  /** The history covers this many days and ends `breakDayCount` days before yesterday. */
  dayCount: number;
  breakDayCount?: number;
  newPerDay: number;
  /** A day with fewer logs than this is filled up with early reviews. */
  logsPerDay: number;
}

const SECONDS_PER_REVIEW = 9;
const FIRST_SIGHT_SUCCESS_RATE = 0.55;
const SUCCESS_RATE = 0.88;

/** Stores a plausible study history for the cached cards, for screenshots and benchmarks. */
export async function insertSampleHistory(
  database: Database,
  { dayCount, breakDayCount = 0, newPerDay, logsPerDay }: SampleHistoryOptions,
): Promise<void> {
  const random = createSeededRandom(1);
  const deviceId = crypto.randomUUID();
  const cardIds = await database.read((db) =>
    loadNewCardIds(db, DEFAULT_PROFILE, {}, dayCount * newPerDay),
  );
  const states = new Map<string, CardState>();

  function simulateDay(dayIndex: number, startedAt: number): ReviewLog[] {
    const logs: ReviewLog[] = [];
    function rateCard(cardId: string, rating: Rating): void {
      const log: ReviewLog = {
        id: crypto.randomUUID(),
        cardId,
        rating,
        reviewedAt: startedAt + logs.length * SECONDS_PER_REVIEW * 1000,
        elapsedMs: Math.round(SECONDS_PER_REVIEW * 1000 * (0.5 + random())),
        deviceId,
        syncStatus: 'pending',
      };
      logs.push(log);
      states.set(cardId, applyRating(states.get(cardId) ?? null, log));
    }
    function studyCard(cardId: string): void {
      const successRate = states.has(cardId) ? SUCCESS_RATE : FIRST_SIGHT_SUCCESS_RATE;
      if (random() > successRate) rateCard(cardId, 'again');
      rateCard(cardId, 'easy');
    }

    const dayEnd = getDayStart(startedAt, 1);
    const seenIds = cardIds.slice(0, (dayIndex + 1) * newPerDay);
    seenIds.filter((cardId) => (states.get(cardId)?.due ?? 0) < dayEnd).forEach(studyCard);
    while (logs.length < logsPerDay)
      studyCard(seenIds[Math.floor(random() * seenIds.length)] ?? '');
    return logs;
  }

  await database.write(async (tx) => {
    for (const dayIndex of range(dayCount)) {
      const startedAt = getDayStart(Date.now(), dayIndex - dayCount - breakDayCount) + 12 * HOUR_MS;
      const logs = simulateDay(dayIndex, startedAt);
      const session: StudySession = {
        id: crypto.randomUUID(),
        kind: 'review',
        startedAt,
        localDate: toLocalDate(startedAt),
        durationSec: logs.length * SECONDS_PER_REVIEW,
        cardsSeen: logs.length,
        correct: logs.filter((log) => log.rating === 'easy').length,
        syncStatus: 'pending',
      };
      await upsertRows(tx, reviewLogs, logs);
      await upsertRows(tx, studySessions, [session]);
    }
    await upsertRows(tx, cardStates, [...states.values()]);
  });
}
