import { desc, eq } from 'drizzle-orm';

import type { Level } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { type ScoreCoefficients, scoreCoefficients } from '@/database/schema/content';

/** Returns the level's coefficients, latest year first. */
export async function loadCoefficients(
  db: QueryRunner,
  level: Level,
): Promise<ScoreCoefficients[]> {
  return db
    .select()
    .from(scoreCoefficients)
    .where(eq(scoreCoefficients.level, level))
    .orderBy(desc(scoreCoefficients.year));
}
