import { count, desc, eq } from 'drizzle-orm';

import type { Level } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { cards, decks } from '@/database/schema/content';
import { reviewLogs } from '@/database/schema/progress';
import { buildDeckFilter } from '@/features/scheduling/studyScope';

export interface ForgottenCard {
  id: string;
  front: string;
  againCount: number;
}

/** Returns the level's `limit` cards that were rated Repeat most often. */
export async function loadForgottenCards(
  db: QueryRunner,
  level: Level,
  limit: number,
): Promise<ForgottenCard[]> {
  const againCounts = db
    .select({ cardId: reviewLogs.cardId, againCount: count().as('againCount') })
    .from(reviewLogs)
    .where(eq(reviewLogs.rating, 'again'))
    .groupBy(reviewLogs.cardId)
    .as('againCounts');
  return db
    .select({ id: cards.id, front: cards.front, againCount: againCounts.againCount })
    .from(againCounts)
    .innerJoin(cards, eq(cards.id, againCounts.cardId))
    .innerJoin(decks, eq(decks.id, cards.deckId))
    .where(buildDeckFilter(level))
    .orderBy(desc(againCounts.againCount), cards.id)
    .limit(limit);
}
