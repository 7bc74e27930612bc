import { desc } from 'drizzle-orm';
import { meanBy } from 'es-toolkit/math';

import type { QueryRunner } from '@/database/database';
import { reviewLogs } from '@/database/schema/progress';

export const DEFAULT_SECONDS_PER_CARD = 12;
const SAMPLE_SIZE = 50;

/** Returns the mean time of the latest ratings, or a typical time until there are enough. */
export async function loadSecondsPerCard(db: QueryRunner): Promise<number> {
  const logs = await db
    .select({ elapsedMs: reviewLogs.elapsedMs })
    .from(reviewLogs)
    .orderBy(desc(reviewLogs.reviewedAt))
    .limit(SAMPLE_SIZE);
  if (logs.length < SAMPLE_SIZE) return DEFAULT_SECONDS_PER_CARD;
  return meanBy(logs, (log) => log.elapsedMs) / 1000;
}
