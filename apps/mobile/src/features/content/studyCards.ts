import { eq, type SQL } from 'drizzle-orm';

import type { QueryRunner } from '@/database/database';
import { type Card, cards, decks, type Subject, subjects } from '@/database/schema/content';
import { type CardState, cardStates } from '@/database/schema/progress';

/** A card with what a screen shows around it. */
export interface StudyCard {
  card: Card;
  deckTitle: string;
  subjectName: string;
  accent: Subject['color'];
  /** Null for a new card. */
  state: CardState | null;
}

/** Returns the cards that match `filter`, a condition on cards, decks, subjects or card states. */
export async function loadStudyCards(db: QueryRunner, filter: SQL | undefined): Promise<StudyCard[]> {
  return db
    .select({
      card: cards,
      deckTitle: decks.title,
      subjectName: subjects.name,
      accent: subjects.color,
      state: cardStates,
    })
    .from(cards)
    .innerJoin(decks, eq(decks.id, cards.deckId))
    .innerJoin(subjects, eq(subjects.id, decks.subjectId))
    .leftJoin(cardStates, eq(cardStates.cardId, cards.id))
    .where(filter);
}

/** Returns null for a card that has been removed. */
export async function loadStudyCard(db: QueryRunner, cardId: string): Promise<StudyCard | null> {
  const [studyCard] = await loadStudyCards(db, eq(cards.id, cardId));
  return studyCard ?? null;
}
