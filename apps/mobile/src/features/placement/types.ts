import type { ScoreCoefficients } from '@/database/schema/content';
import type { Nets } from '@/features/score/score';

/** The candidate's nets, with the latest coefficients and those of every exam of the level. */
export interface Estimate {
  nets: Nets;
  coefficients: ScoreCoefficients;
  coefficientsByYear: ScoreCoefficients[];
}
