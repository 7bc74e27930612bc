import { and, eq } from 'drizzle-orm';

import type { QueryRunner } from '@/database/database';
import { cardStates, type ReviewLog, reviewLogs } from '@/database/schema/progress';
import { upsertRows } from '@/database/upsertRows';
import { applyRating, getReviewTimestamp, replayReviewLogs } from '@/features/scheduling/scheduler';

/** Stores a rating given at `now`, and the card's resulting state. */
export async function saveRating(
  tx: QueryRunner,
  rating: Omit<ReviewLog, 'reviewedAt' | 'syncStatus'>,
  now: number,
): Promise<void> {
  const previous =
    (await tx.select().from(cardStates).where(eq(cardStates.cardId, rating.cardId)).get()) ?? null;
  const reviewedAt = getReviewTimestamp(previous, now);
  const log: ReviewLog = { ...rating, reviewedAt, syncStatus: 'pending' };
  await tx.insert(reviewLogs).values(log);
  await upsertRows(tx, cardStates, [applyRating(previous, log)]);
}

/**
 * Deletes a log and derives the card's state from its remaining logs. Returns false, and changes
 * nothing, once the log has entered a sync request.
 */
export async function deleteRating(tx: QueryRunner, logId: string): Promise<boolean> {
  const [deleted] = await tx
    .delete(reviewLogs)
    .where(and(eq(reviewLogs.id, logId), eq(reviewLogs.syncStatus, 'pending')))
    .returning({ cardId: reviewLogs.cardId });
  if (!deleted) return false;
  const state = replayReviewLogs(
    await tx.select().from(reviewLogs).where(eq(reviewLogs.cardId, deleted.cardId)),
  );
  if (state) await upsertRows(tx, cardStates, [state]);
  else await tx.delete(cardStates).where(eq(cardStates.cardId, deleted.cardId));
  return true;
}
