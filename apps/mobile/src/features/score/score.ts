import { clamp, round } from 'es-toolkit/math';

import type { ScoreCoefficients } from '@/database/schema/content';

import { NET_STEP, QUESTION_COUNT } from './netInput';

export interface Nets {
  aptitudeNet: number;
  cultureNet: number;
}

export type Weights = Pick<ScoreCoefficients, 'base' | 'aptitudeWeight' | 'cultureWeight'>;

export const TESTS = ['aptitude', 'culture'] as const;
export const SCORE_DIGITS = 3;
const MIN_SCORE = 40;
export const MAX_SCORE = 100;

export function estimateScore(
  { base, aptitudeWeight, cultureWeight }: Weights,
  nets: Nets,
): number {
  const score = base + aptitudeWeight * nets.aptitudeNet + cultureWeight * nets.cultureNet;
  return round(clamp(score, MIN_SCORE, MAX_SCORE), SCORE_DIGITS);
}

/** ÖSYM issues a score only when both nets are at least 1. */
export function isScoreIssued({ aptitudeNet, cultureNet }: Nets): boolean {
  return aptitudeNet >= 1 && cultureNet >= 1;
}

/** Returns the fewest additional nets in one test that reach `targetScore`, or null if none do. */
export function findAdditionalNets(
  weights: Weights,
  nets: Nets,
  test: keyof Nets,
  targetScore: number,
): number | null {
  for (let net = nets[test]; net <= QUESTION_COUNT; net += NET_STEP) {
    if (estimateScore(weights, { ...nets, [test]: net }) >= targetScore) return net - nets[test];
  }
  return null;
}

export function isReachable(weights: Weights, targetScore: number): boolean {
  return (
    estimateScore(weights, { aptitudeNet: QUESTION_COUNT, cultureNet: QUESTION_COUNT }) >=
    targetScore
  );
}
