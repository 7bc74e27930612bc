import { and, eq, gte, inArray, lt, or } from 'drizzle-orm';

import type { QueryRunner } from '@/database/database';
import { cards, decks } from '@/database/schema/content';
import { type CardState, cardStates } from '@/database/schema/progress';
import type { Profile } from '@/features/settings/profile';
import { DAY_MS, getDayStart, parseLocalDate } from '@/utils/time';

import { getEffectiveDue, MAX_FINAL_REVIEW_DAYS, type Schedule } from './finalReview';
import { buildDeckFilter, type StudyScope } from './studyScope';

export interface ScheduledCard extends Schedule {
  deckId: string;
  isLearning: boolean;
}

type ScheduleRow = [string, string, CardState['state'], number, number, number];

/** Returns the local midnight that starts the exam day, or null unless that day is still ahead. */
export function getUpcomingExamDayStart(examDate: string | null, now: number): number | null {
  const examDayStart = examDate === null ? null : parseLocalDate(examDate);
  return examDayStart !== null && examDayStart > now ? examDayStart : null;
}

/** Returns the studied cards that come before `end`. Their `due` includes the final review. */
export async function loadCardsDueBefore(
  db: QueryRunner,
  profile: Profile,
  { now, end, scope }: { now: number; end: number; scope?: StudyScope },
): Promise<ScheduledCard[]> {
  const examDayStart = getUpcomingExamDayStart(profile.examDate, now);
  const hasFinalReviews =
    examDayStart !== null && end > examDayStart - MAX_FINAL_REVIEW_DAYS * DAY_MS;
  const deckIds = db
    .select({ id: decks.id })
    .from(decks)
    .where(buildDeckFilter(profile.level, scope));
  // Raw rows: Drizzle's row mapping would take most of the time for thousands of cards.
  const rows = (await db
    .select({
      cardId: cardStates.cardId,
      deckId: cards.deckId,
      state: cardStates.state,
      due: cardStates.due,
      stability: cardStates.stability,
      lastReview: cardStates.lastReview,
    })
    .from(cardStates)
    .innerJoin(cards, eq(cards.id, cardStates.cardId))
    .where(
      and(
        inArray(cards.deckId, deckIds),
        or(
          lt(cardStates.due, end),
          hasFinalReviews ? gte(cardStates.due, examDayStart) : undefined,
        ),
      ),
    )
    .values()) as ScheduleRow[];

  return rows
    .map(([cardId, deckId, state, due, stability, lastReview]) => {
      const card = { cardId, deckId, isLearning: state !== 'review', due, stability, lastReview };
      if (!card.isLearning) card.due = getEffectiveDue(card, examDayStart);
      return card;
    })
    .filter((card) => card.due < end);
}

export interface TodaysCards {
  /** Learning cards, each due at its exact time, which may be later today. */
  learningCards: ScheduledCard[];
  /** Review cards, each due for the whole day. */
  reviewCards: ScheduledCard[];
}

export async function loadTodaysCards(
  db: QueryRunner,
  profile: Profile,
  now: number,
  scope?: StudyScope,
): Promise<TodaysCards> {
  const todayStart = getDayStart(now);
  const dueCards = await loadCardsDueBefore(db, profile, { now, end: getDayStart(now, 1), scope });
  return {
    learningCards: dueCards.filter((card) => card.isLearning),
    // A card rated Easy today never returns today, even on a 25-hour day.
    reviewCards: dueCards.filter((card) => !card.isLearning && card.lastReview < todayStart),
  };
}
