import { takeRightWhile } from 'es-toolkit/array';

import type { Card } from '@/database/schema/content';

export interface GameAnswer {
  card: Card;
  isCorrect: boolean;
}

/** The share of a round's cards that each star needs. */
export const STAR_THRESHOLDS = [0.3, 0.6, 0.9];

/** Counts the correct answers since the last mistake. */
export function countCombo(answers: GameAnswer[]): number {
  return takeRightWhile(answers, (answer) => answer.isCorrect).length;
}

export function countStars(correctCount: number, totalCount: number): number {
  return STAR_THRESHOLDS.filter((threshold) => correctCount / totalCount >= threshold).length;
}
