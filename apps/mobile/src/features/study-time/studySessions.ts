import { eq, sql } from 'drizzle-orm';

import type { QueryRunner } from '@/database/database';
import { type StudySession, studySessions } from '@/database/schema/progress';
import { toLocalDate } from '@/utils/time';

import type { StudyInterval } from './studyIntervals';

/** Creates a session or updates its duration. `interval` must lie within one local day. */
export async function saveStudySession(
  tx: QueryRunner,
  { id, kind }: Pick<StudySession, 'id' | 'kind'>,
  { startedAt, endedAt }: StudyInterval,
): Promise<void> {
  const progress = {
    durationSec: Math.floor((endedAt - startedAt) / 1000),
    syncStatus: 'pending' as const,
  };
  const localDate = toLocalDate(startedAt);
  await tx
    .insert(studySessions)
    .values({ id, kind, startedAt, localDate, cardsSeen: 0, correct: 0, ...progress })
    .onConflictDoUpdate({ target: studySessions.id, set: progress });
}

/** Adds one answer to a session's counts, or takes one back when `change` is -1. */
export async function updateSessionCounts(
  tx: QueryRunner,
  sessionId: string,
  isCorrect: boolean,
  change: 1 | -1 = 1,
): Promise<void> {
  await tx
    .update(studySessions)
    .set({
      cardsSeen: sql`${studySessions.cardsSeen} + ${change}`,
      correct: sql`${studySessions.correct} + ${isCorrect ? change : 0}`,
      syncStatus: 'pending',
    })
    .where(eq(studySessions.id, sessionId));
}

/** Returns the seconds studied on each local date. Overlapping sessions count once. */
export async function loadDailyStudySeconds(db: QueryRunner): Promise<Map<string, number>> {
  const rows = await db.values<[string, number]>(sql`
    select localDate, sum(max(0, endedAt - max(startedAt, coalesce(coveredUntil, 0)))) / 1000
    from (
      select localDate, startedAt, startedAt + durationSec * 1000 as endedAt,
        max(startedAt + durationSec * 1000) over (
          partition by localDate order by startedAt
          rows between unbounded preceding and 1 preceding
        ) as coveredUntil
      from ${studySessions}
    )
    group by localDate`);
  return new Map(rows);
}
