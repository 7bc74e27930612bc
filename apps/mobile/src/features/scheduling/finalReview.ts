import { clamp } from 'es-toolkit/math';

import type { CardState } from '@/database/schema/progress';
import { DAY_MS } from '@/utils/time';

export const MAX_FINAL_REVIEW_DAYS = 28;
const MIN_FINAL_REVIEW_DAYS = 3;
const STABILITY_SHARE = 0.25;

export type Schedule = Pick<CardState, 'cardId' | 'due' | 'stability' | 'lastReview'>;

/** FNV-1a, which gives the same number for an id on every device. */
function hashCardId(cardId: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < cardId.length; index += 1) {
    hash = Math.imul(hash ^ cardId.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/**
 * Returns when a review card is shown next. A card that would next come on or after the exam gets
 * one final review before it, unless it was already reviewed within its final-review window.
 *
 * @param examDayStart The local midnight that starts an upcoming exam day, or null.
 */
export function getEffectiveDue(schedule: Schedule, examDayStart: number | null): number {
  if (examDayStart === null || schedule.due < examDayStart) return schedule.due;
  const windowDays = Math.round(
    clamp(STABILITY_SHARE * schedule.stability, MIN_FINAL_REVIEW_DAYS, MAX_FINAL_REVIEW_DAYS),
  );
  if (schedule.lastReview >= examDayStart - windowDays * DAY_MS) return schedule.due;
  const daysBeforeExam = 1 + (hashCardId(schedule.cardId) % windowDays);
  // Noon stays within the intended day across a daylight-saving change.
  return examDayStart - daysBeforeExam * DAY_MS + DAY_MS / 2;
}
