import { and, asc, eq, type SQL, sql } from 'drizzle-orm';

import type { Level } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { cards, decks } from '@/database/schema/content';
import { cardStates } from '@/database/schema/progress';
import { buildDeckFilter } from '@/features/scheduling/studyScope';
import { splitSearchTerms } from '@/utils/turkishText';

export const MAX_SEARCH_RESULTS = 100;

export type CardStatus = 'new' | 'learning' | 'learned';

export interface CardSummary {
  id: string;
  front: string;
  back: string;
  deckTitle: string;
  status: CardStatus;
}

const CARD_STATUS = sql<CardStatus>`case
  when ${cardStates.state} is null then 'new'
  when ${cardStates.state} = 'review' then 'learned'
  else 'learning' end`;

async function loadCardSummaries(
  db: QueryRunner,
  { filter, order, limit = -1 }: { filter: SQL | undefined; order: SQL; limit?: number },
): Promise<CardSummary[]> {
  return db
    .select({
      id: cards.id,
      front: cards.front,
      back: cards.back,
      deckTitle: decks.title,
      status: CARD_STATUS,
    })
    .from(cards)
    .innerJoin(decks, eq(decks.id, cards.deckId))
    .leftJoin(cardStates, eq(cardStates.cardId, cards.id))
    .where(filter)
    .orderBy(order)
    .limit(limit);
}

/** Returns the level's cards that contain every term of `query`, earliest match first. */
export async function searchCards(
  db: QueryRunner,
  level: Level,
  query: string,
): Promise<CardSummary[]> {
  const positions = splitSearchTerms(query).map((term) => sql`instr(${cards.searchText}, ${term})`);
  const [firstPosition] = positions;
  if (!firstPosition) return [];
  const filter = and(buildDeckFilter(level), ...positions);
  return loadCardSummaries(db, { filter, order: firstPosition, limit: MAX_SEARCH_RESULTS });
}

export function loadDeckCards(db: QueryRunner, deckId: string): Promise<CardSummary[]> {
  return loadCardSummaries(db, { filter: eq(cards.deckId, deckId), order: asc(cards.sortIndex) });
}
