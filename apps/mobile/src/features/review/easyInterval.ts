import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { StudyCard } from '@/features/content/studyCards';
import { getUpcomingExamDayStart } from '@/features/scheduling/dueCards';
import { getEffectiveDue } from '@/features/scheduling/finalReview';
import { applyRating, getReviewTimestamp } from '@/features/scheduling/scheduler';

/** Returns the days until the card returns if it is rated Easy at `now`, final review included. */
export function getEasyIntervalDays(
  { card, state }: StudyCard,
  examDate: string | null,
  now: number,
): number {
  const reviewedAt = getReviewTimestamp(state, now);
  const nextState = applyRating(state, { cardId: card.id, rating: 'easy', reviewedAt });
  return differenceInCalendarDays(
    getEffectiveDue(nextState, getUpcomingExamDayStart(examDate, now)),
    now,
  );
}
