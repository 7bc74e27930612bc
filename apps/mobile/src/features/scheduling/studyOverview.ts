import { count, eq } from 'drizzle-orm';
import { countBy, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { QueryRunner } from '@/database/database';
import { cards, type Deck, decks, type Subject, subjects } from '@/database/schema/content';
import { cardStates } from '@/database/schema/progress';
import type { Profile } from '@/features/settings/profile';
import { getDayStart } from '@/utils/time';

import { loadTodaysCards } from './dueCards';
import { getNewCardAllowance, loadStartedTodayCount } from './newCards';
import { buildDeckFilter } from './studyScope';

const EXTRA_NEW_CARD_COUNT = 10;

export interface DeckProgress extends Deck {
  subject: Subject;
  cardCount: number;
  seenCount: number;
  /** Learning and review cards that are due now. */
  dueCount: number;
  isPaused: boolean;
}

export interface StudyOverview {
  /** The level's decks, in syllabus order. */
  decks: DeckProgress[];
  learningCount: number;
  reviewCount: number;
  /** Review cards that were due before today. */
  overdueCount: number;
  /** Learning cards whose step has not ended yet. */
  waitingCount: number;
  startedTodayCount: number;
  newCardAllowance: number;
}

/** Returns the subjects of `deckList`, in its order. */
export function listSubjects(deckList: { subject: Subject }[]): Subject[] {
  return uniqBy(deckList, ({ subject }) => subject.id).map(({ subject }) => subject);
}

/** Returns the new cards that `deckList` can still offer, ignoring the daily limit. */
export function countUnseenCards(deckList: DeckProgress[]): number {
  return sumBy(deckList, (deck) => (deck.isPaused ? 0 : deck.cardCount - deck.seenCount));
}

/** Returns the new cards that `deckList` offers today. */
export function countAvailableNewCards(overview: StudyOverview, deckList = overview.decks): number {
  return Math.min(overview.newCardAllowance, countUnseenCards(deckList));
}

/** Returns the new cards on offer to a candidate who wants more than the daily limit. */
export function countExtraNewCards(deckList: DeckProgress[]): number {
  return Math.min(EXTRA_NEW_CARD_COUNT, countUnseenCards(deckList));
}

export async function loadStudyOverview(
  db: QueryRunner,
  profile: Profile,
  now: number,
): Promise<StudyOverview> {
  const deckRows = await db
    .select({
      deck: decks,
      subject: subjects,
      cardCount: count(),
      seenCount: count(cardStates.cardId),
    })
    .from(decks)
    .innerJoin(subjects, eq(subjects.id, decks.subjectId))
    .innerJoin(cards, eq(cards.deckId, decks.id))
    .leftJoin(cardStates, eq(cardStates.cardId, cards.id))
    .where(buildDeckFilter(profile.level))
    .groupBy(decks.id)
    .orderBy(subjects.sortIndex, subjects.id, decks.sortIndex, decks.id);
  const { learningCards, reviewCards } = await loadTodaysCards(db, profile, now);
  const dueLearningCards = learningCards.filter((card) => card.due <= now);
  const dueCounts = countBy([...dueLearningCards, ...reviewCards], (card) => card.deckId);
  const startedTodayCount = await loadStartedTodayCount(db, now);
  const todayStart = getDayStart(now);
  return {
    decks: deckRows.map(({ deck, ...progress }) => ({
      ...deck,
      ...progress,
      dueCount: dueCounts[deck.id] ?? 0,
      isPaused: profile.pausedDeckIds.includes(deck.id),
    })),
    learningCount: dueLearningCards.length,
    reviewCount: reviewCards.length,
    overdueCount: reviewCards.filter((card) => card.due < todayStart).length,
    waitingCount: learningCards.length - dueLearningCards.length,
    startedTodayCount,
    newCardAllowance: getNewCardAllowance(profile, startedTodayCount),
  };
}
