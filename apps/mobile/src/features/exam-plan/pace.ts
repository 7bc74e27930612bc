import { MAX_FINAL_REVIEW_DAYS } from '@/features/scheduling/finalReview';
import { MAX_NEW_PER_DAY } from '@/features/settings/profile';

const FINAL_REVIEW_SHARE = 0.25;

export type Pace =
  | { kind: 'onTrack' }
  | { kind: 'behind'; requiredPerDay: number }
  /** Even the highest daily limit covers only `reachableCount` cards. */
  | { kind: 'outOfReach'; reachableCount: number };

interface PaceInput {
  /** At least 1. */
  daysUntilExam: number;
  /** The cards that were unseen when today began. */
  remainingCount: number;
  newPerDay: number;
}

/**
 * Says whether the remaining cards fit before the final review, which takes the last quarter of
 * the time left and at most four weeks.
 */
export function calculatePace({ daysUntilExam, remainingCount, newPerDay }: PaceInput): Pace {
  const finalReviewDays = Math.min(
    MAX_FINAL_REVIEW_DAYS,
    Math.floor(daysUntilExam * FINAL_REVIEW_SHARE),
  );
  const learningDays = daysUntilExam - finalReviewDays;
  const requiredPerDay = Math.ceil(remainingCount / learningDays);
  if (requiredPerDay <= newPerDay) return { kind: 'onTrack' };
  if (requiredPerDay <= MAX_NEW_PER_DAY) return { kind: 'behind', requiredPerDay };
  return { kind: 'outOfReach', reachableCount: MAX_NEW_PER_DAY * learningDays };
}
