import { sortBy } from 'es-toolkit/array';

import type { QueryRunner } from '@/database/database';
import { loadTodaysCards } from '@/features/scheduling/dueCards';
import {
  getNewCardAllowance,
  loadNewCardIds,
  loadStartedTodayCount,
} from '@/features/scheduling/newCards';
import { predictRecall } from '@/features/scheduling/scheduler';
import type { StudyScope } from '@/features/scheduling/studyScope';
import type { Profile } from '@/features/settings/profile';

export interface ReviewOptions extends StudyScope {
  /** Replaces what is left of the daily limit: 0 clears a backlog, and more studies ahead. */
  newCardLimit?: number;
}

export interface QueueEntry {
  cardId: string;
  due: number;
}

export interface ReviewQueue {
  /** Cards in a learning step, earliest first. */
  learningEntries: QueueEntry[];
  /** Due review cards with the lowest predicted recall first, then new cards. */
  upcomingCardIds: string[];
}

export async function buildReviewQueue(
  db: QueryRunner,
  profile: Profile,
  options: ReviewOptions,
  now: number,
): Promise<ReviewQueue> {
  const { learningCards, reviewCards } = await loadTodaysCards(db, profile, now, options);
  const newCardLimit =
    options.newCardLimit ?? getNewCardAllowance(profile, await loadStartedTodayCount(db, now));
  const reviewCardIds = reviewCards
    .map((card) => ({ cardId: card.cardId, recall: predictRecall(card, now) }))
    .sort((a, b) => a.recall - b.recall)
    .map((card) => card.cardId);
  return {
    learningEntries: sortBy(learningCards, ['due']),
    upcomingCardIds: [
      ...reviewCardIds,
      ...(await loadNewCardIds(db, profile, options, newCardLimit)),
    ],
  };
}

/** Returns the card to show next. Its `due` is after `now` when only waiting cards remain. */
export function getNextEntry(queue: ReviewQueue, now: number): QueueEntry | null {
  const [learningEntry] = queue.learningEntries;
  const [upcomingCardId] = queue.upcomingCardIds;
  if (learningEntry && (learningEntry.due <= now || upcomingCardId === undefined)) {
    return learningEntry;
  }
  return upcomingCardId === undefined ? null : { cardId: upcomingCardId, due: now };
}

export function removeCard(queue: ReviewQueue, cardId: string): ReviewQueue {
  return {
    learningEntries: queue.learningEntries.filter((entry) => entry.cardId !== cardId),
    upcomingCardIds: queue.upcomingCardIds.filter((id) => id !== cardId),
  };
}

/** Moves a card to the end of the learning cards. All steps are equally long, so order is kept. */
export function requeueCard(queue: ReviewQueue, entry: QueueEntry): ReviewQueue {
  const { learningEntries, upcomingCardIds } = removeCard(queue, entry.cardId);
  return { learningEntries: [...learningEntries, entry], upcomingCardIds };
}

export function countQueuedCards(queue: ReviewQueue): number {
  return queue.learningEntries.length + queue.upcomingCardIds.length;
}
