import { dateDiffInDays, default_w, fsrs, Rating as FsrsRating } from 'ts-fsrs';

import type { CardState, Rating, ReviewLog } from '@/database/schema/progress';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

export const LEARNING_STEP_MS = 10 * MINUTE_MS;

// Easy is the only way to say "recalled", so it must not carry FSRS's bonus: w[3] takes Good's
// initial stability from w[2], and the bonus factor w[16] is 1.
const WEIGHTS = Object.assign([...default_w], { 3: default_w[2], 16: 1 });

const algorithm = fsrs({ w: WEIGHTS, request_retention: 0.9, enable_fuzz: false });

type RatingEvent = Pick<ReviewLog, 'cardId' | 'rating' | 'reviewedAt'>;

function getNextStateName(previous: CardState | null, rating: Rating): CardState['state'] {
  if (rating === 'easy') return 'review';
  return previous === null || previous.state === 'learning' ? 'learning' : 'relearning';
}

/** Returns a card's state after one rating. `previous` is null for a new card. */
export function applyRating(
  previous: CardState | null,
  { cardId, rating, reviewedAt }: RatingEvent,
): CardState {
  // FSRS counts UTC days, so every device derives the same state in any time zone.
  const elapsedDays = previous
    ? dateDiffInDays(new Date(previous.lastReview), new Date(reviewedAt))
    : 0;
  const { stability, difficulty } = algorithm.next_state(
    previous,
    elapsedDays,
    rating === 'easy' ? FsrsRating.Easy : FsrsRating.Again,
  );
  const intervalMs =
    rating === 'easy' ? algorithm.next_interval(stability, elapsedDays) * DAY_MS : LEARNING_STEP_MS;
  const isLapse = rating === 'again' && previous?.state === 'review';
  return {
    cardId,
    state: getNextStateName(previous, rating),
    due: reviewedAt + intervalMs,
    stability,
    difficulty,
    reps: (previous?.reps ?? 0) + 1,
    lapses: (previous?.lapses ?? 0) + (isLapse ? 1 : 0),
    lastReview: reviewedAt,
    syncStatus: 'pending',
  };
}

/** Returns the timestamp for a new log, which follows the last one even if the clock went back. */
export function getReviewTimestamp(previous: CardState | null, now: number): number {
  return previous ? Math.max(now, previous.lastReview + 1) : now;
}

/** Derives a card's state from all its logs, in any order. Returns null without logs. */
export function replayReviewLogs(logs: (RatingEvent & { id: string })[]): CardState | null {
  return [...logs]
    .sort((a, b) => a.reviewedAt - b.reviewedAt || (a.id < b.id ? -1 : 1))
    .reduce<CardState | null>(applyRating, null);
}

/** Returns the probability that the candidate recalls the card at `instant`. */
export function predictRecall(
  { stability, lastReview }: Pick<CardState, 'stability' | 'lastReview'>,
  instant: number,
): number {
  return algorithm.forgetting_curve(Math.max(0, instant - lastReview) / DAY_MS, stability);
}
