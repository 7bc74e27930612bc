import { eq } from 'drizzle-orm';

import type { Level } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { cards, decks, type Subject, subjects } from '@/database/schema/content';
import { cardStates } from '@/database/schema/progress';
import { predictRecall } from '@/features/scheduling/scheduler';
import { buildDeckFilter } from '@/features/scheduling/studyScope';

export interface SubjectReadiness {
  subject: Subject;
  cardCount: number;
  seenCount: number;
  /** The expected number of the subject's cards recalled. */
  recalledCount: number;
}

/** Predicts recall at `instant` if no card were reviewed before it. An unseen card counts as 0. */
export async function loadReadiness(
  db: QueryRunner,
  level: Level,
  instant: number,
): Promise<SubjectReadiness[]> {
  const rows = (await db
    .select({
      subjectId: decks.subjectId,
      stability: cardStates.stability,
      lastReview: cardStates.lastReview,
    })
    .from(decks)
    .innerJoin(cards, eq(cards.deckId, decks.id))
    .leftJoin(cardStates, eq(cardStates.cardId, cards.id))
    .where(buildDeckFilter(level))
    .values()) as ([string, number, number] | [string, null, null])[];
  const subjectRows = await db.select().from(subjects).orderBy(subjects.sortIndex);
  const readinessById = new Map(
    subjectRows.map((subject) => [
      subject.id,
      { subject, cardCount: 0, seenCount: 0, recalledCount: 0 },
    ]),
  );
  for (const [subjectId, stability, lastReview] of rows) {
    const readiness = readinessById.get(subjectId);
    if (!readiness) continue;
    readiness.cardCount += 1;
    if (stability === null) continue;
    readiness.seenCount += 1;
    readiness.recalledCount += predictRecall({ stability, lastReview }, instant);
  }
  return [...readinessById.values()].filter((readiness) => readiness.cardCount > 0);
}
