import { count, eq, sql } from 'drizzle-orm';

import type { Level } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { cards, type Deck, decks, type Subject, subjects } from '@/database/schema/content';
import { reviewLogs } from '@/database/schema/progress';
import { buildDeckFilter } from '@/features/scheduling/studyScope';

export interface ReviewTotals {
  reviewCount: number;
  correctCount: number;
}

export interface DeckTotals extends ReviewTotals {
  deck: Deck;
  subject: Subject;
}

/** Counts every log, also those of removed cards and other levels. */
export async function loadOverallTotals(
  db: QueryRunner,
): Promise<ReviewTotals & { elapsedMs: number }> {
  const [[reviewCount, correctCount, elapsedMs] = [0, 0, 0]] = await db.values<
    [number, number, number]
  >(sql`select count(*), total(rating = 'easy'), total(elapsedMs) from ${reviewLogs}`);
  return { reviewCount, correctCount, elapsedMs };
}

/** Returns the level's decks that have logs, in syllabus order. */
export async function loadDeckTotals(db: QueryRunner, level: Level): Promise<DeckTotals[]> {
  // The cross join keeps `cards` as SQLite's outer loop, which then reads only covering indexes.
  const totals = db
    .select({
      deckId: cards.deckId,
      reviewCount: count().as('reviewCount'),
      correctCount: sql<number>`sum(${reviewLogs.rating} = 'easy')`.as('correctCount'),
    })
    .from(cards)
    .crossJoin(reviewLogs)
    .where(eq(reviewLogs.cardId, cards.id))
    .groupBy(cards.deckId)
    .as('totals');
  return db
    .select({
      deck: decks,
      subject: subjects,
      reviewCount: totals.reviewCount,
      correctCount: totals.correctCount,
    })
    .from(totals)
    .innerJoin(decks, eq(decks.id, totals.deckId))
    .innerJoin(subjects, eq(subjects.id, decks.subjectId))
    .where(buildDeckFilter(level))
    .orderBy(subjects.sortIndex, subjects.id, decks.sortIndex, decks.id);
}

/** Returns when each card was first rated Easy, for the instants from `since` on. */
export async function loadLearnedInstants(db: QueryRunner, since: number): Promise<number[]> {
  const rows = await db.values<[number]>(sql`
    select min(reviewedAt) as learnedAt from ${reviewLogs}
    where rating = 'easy' group by cardId having learnedAt >= ${since}`);
  return rows.map(([learnedAt]) => learnedAt);
}
