import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Level } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { isAmong } from '@/database/isAmong';
import { cards, decks } from '@/database/schema/content';
import { cardStates } from '@/database/schema/progress';
import { loadStudyCards, type StudyCard } from '@/features/content/studyCards';
import { buildDeckFilter } from '@/features/scheduling/studyScope';

import { loadForgottenCards } from './forgottenCards';
import type { CardSource, GameOptions } from './gameModes';
import { type RandomSource, selectRoundCards } from './roundSelection';

/** A source that spans several decks contributes this many cards. One deck contributes all. */
export const SAMPLE_SIZE = 50;
const NO_LIMIT = -1;

async function loadCandidateIds(
  db: QueryRunner,
  level: Level,
  source: CardSource,
): Promise<string[]> {
  if (source.filter === 'forgotten') {
    return (await loadForgottenCards(db, level, SAMPLE_SIZE)).map((card) => card.id);
  }
  const studiedIds = db.select({ id: cardStates.cardId }).from(cardStates);
  const rows = await db
    .select({ id: cards.id })
    .from(cards)
    .innerJoin(decks, eq(decks.id, cards.deckId))
    .where(
      and(
        buildDeckFilter(level, source),
        source.filter === 'studied' ? inArray(cards.id, studiedIds) : undefined,
      ),
    )
    .orderBy(sql`random()`)
    .limit(source.deckId === undefined ? SAMPLE_SIZE : NO_LIMIT);
  return rows.map((row) => row.id);
}

export async function loadRoundCards(
  db: QueryRunner,
  level: Level,
  { mode, source }: GameOptions,
  random: RandomSource,
): Promise<StudyCard[]> {
  const cardIds = await loadCandidateIds(db, level, source);
  return selectRoundCards(mode, await loadStudyCards(db, isAmong(cards.id, cardIds)), random);
}
