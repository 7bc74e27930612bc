import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { groupBy } from 'es-toolkit/array';
import { eq } from 'drizzle-orm';

import type { Database } from '@/database/database';
import { cards, decks } from '@/database/schema/content';
import { cardStates, reviewLogs, studySessions } from '@/database/schema/progress';
import type { ReviewLog, StudySession } from '@/database/schema/progress';
import { upsertRows } from '@/database/upsertRows';
import { replayReviewLogs } from '@/features/scheduling/scheduler';
import { HOUR_MS, toLocalDate } from '@/utils/time';

import { createSeededRandom } from './seededRandom';

export interface SampleHistoryOptions {
  /** The history covers this many days and ends `breakDayCount` days before yesterday. */
  dayCount: number;
  breakDayCount?: number;
  newPerDay: number;
  logsPerDay: number;
}

const SECONDS_PER_REVIEW = 9;
const SUCCESS_RATE = 0.84;

/** Stores a plausible study history for the cached cards, for screenshots and benchmarks. */
export async function insertSampleHistory(
  database: Database,
  { dayCount, breakDayCount = 0, newPerDay, logsPerDay }: SampleHistoryOptions,
): Promise<void> {
  const random = createSeededRandom(1);
  const deviceId = crypto.randomUUID();
  const cardRows = await database.read((db) =>
    db
      .select({ id: cards.id })
      .from(cards)
      .innerJoin(decks, eq(decks.id, cards.deckId))
      .orderBy(decks.sortIndex, cards.sortIndex),
  );
  const logs: ReviewLog[] = [];
  const sessions: StudySession[] = [];

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const day = addDays(startOfDay(Date.now()), dayIndex - dayCount - breakDayCount);
    const startedAt = day.getTime() + 12 * HOUR_MS;
    const seenCount = Math.min((dayIndex + 1) * newPerDay, cardRows.length);
    const logCount = Math.max(newPerDay, Math.round(logsPerDay * (0.6 + 0.8 * random())));
    const dayLogs = Array.from({ length: logCount }, (_, index): ReviewLog => {
      const cardIndex = index < newPerDay ? seenCount - 1 - index : random() * seenCount;
      return {
        id: crypto.randomUUID(),
        cardId: cardRows[Math.floor(cardIndex)]?.id ?? '',
        rating: random() < SUCCESS_RATE ? 'easy' : 'again',
        reviewedAt: startedAt + index * SECONDS_PER_REVIEW * 1000,
        elapsedMs: Math.round(SECONDS_PER_REVIEW * 1000 * (0.5 + random())),
        deviceId,
        syncStatus: 'pending',
      };
    });
    logs.push(...dayLogs);
    sessions.push({
      id: crypto.randomUUID(),
      kind: 'review',
      startedAt,
      localDate: toLocalDate(startedAt),
      durationSec: logCount * SECONDS_PER_REVIEW,
      cardsSeen: logCount,
      correct: dayLogs.filter((log) => log.rating === 'easy').length,
      syncStatus: 'pending',
    });
  }

  const states = Object.values(groupBy(logs, (log) => log.cardId)).flatMap(
    (cardLogs) => replayReviewLogs(cardLogs) ?? [],
  );
  await database.write(async (tx) => {
    await upsertRows(tx, reviewLogs, logs);
    await upsertRows(tx, cardStates, states);
    await upsertRows(tx, studySessions, sessions);
  });
}
