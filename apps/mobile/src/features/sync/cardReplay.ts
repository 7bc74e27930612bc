import { sql } from 'drizzle-orm';
import { groupBy, keyBy, union } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { Database, QueryRunner } from '@/database/database';
import { isAmong } from '@/database/isAmong';
import { cardStates, type Rating, reviewLogs } from '@/database/schema/progress';
import { defineProgressValue } from '@/database/storedValue';
import { upsertRows } from '@/database/upsertRows';
import { replayReviewLogs } from '@/features/scheduling/scheduler';

/** Bounds how long one transaction delays a rating or a screen's query. */
const CARDS_PER_TRANSACTION = 100;

/** The cards that received logs since their last replay. It is stored, to survive a restart. */
const storedReplayQueue = defineProgressValue<string[]>('replayQueue', []);

/** Adds `cardIds` to the replay queue, and returns all the queued ids. */
export async function enqueueCardReplays(tx: QueryRunner, cardIds: string[]): Promise<string[]> {
  const queuedIds = union(await storedReplayQueue.load(tx), cardIds);
  await storedReplayQueue.save(tx, queuedIds);
  return queuedIds;
}

async function replayCards(tx: QueryRunner, cardIds: string[]): Promise<void> {
  const logRows = await tx.values<[string, string, Rating, number]>(
    sql`select id, cardId, rating, reviewedAt from ${reviewLogs}
        where ${isAmong(reviewLogs.cardId, cardIds)}`,
  );
  const logs = logRows.map(([id, cardId, rating, reviewedAt]) => ({
    id,
    cardId,
    rating,
    reviewedAt,
  }));
  const storedStates = keyBy(
    await tx.select().from(cardStates).where(isAmong(cardStates.cardId, cardIds)),
    (state) => state.cardId,
  );
  const changedStates = Object.values(groupBy(logs, (log) => log.cardId))
    .flatMap((cardLogs) => replayReviewLogs(cardLogs) ?? [])
    .filter(
      (state) => !isEqual(state, { ...storedStates[state.cardId], syncStatus: state.syncStatus }),
    );
  await upsertRows(tx, cardStates, changedStates);
}

/** Returns false if the queue was empty. */
function replayNextCards(database: Database): Promise<boolean> {
  return database.write(async (tx) => {
    const queuedIds = await storedReplayQueue.load(tx);
    if (queuedIds.length === 0) return false;
    await replayCards(tx, queuedIds.slice(0, CARDS_PER_TRANSACTION));
    await storedReplayQueue.save(tx, queuedIds.slice(CARDS_PER_TRANSACTION));
    return true;
  });
}

/** Queues an upload of each state that the replay changes. Returns whether any card was queued. */
export async function replayQueuedCards(database: Database): Promise<boolean> {
  let hasReplayed = false;
  while (await replayNextCards(database)) hasReplayed = true;
  return hasReplayed;
}
