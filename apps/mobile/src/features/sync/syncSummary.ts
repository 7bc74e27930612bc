import type { QueryRunner } from '@/database/database';
import type { SyncStatus } from '@/database/schema/progress';

import { loadProfileChanges } from './profileSync';
import { hasSyncStatus, QUEUED_STATUSES, type SyncedList } from './syncedList';
import { cardStateList, SYNCED_LISTS } from './syncedLists';
import { storedLastSyncedAt } from './syncStorage';

export interface SyncSummary {
  lastSyncedAt: number | null;
  pendingCount: number;
  rejectedCount: number;
}

/** States are derived from logs, so counting them would count each rating twice. */
const COUNTED_LISTS = SYNCED_LISTS.filter((list) => list !== cardStateList);

export async function countRecords(
  db: QueryRunner,
  statuses: SyncStatus[],
  lists: SyncedList[] = COUNTED_LISTS,
): Promise<number> {
  let recordCount = 0;
  for (const { table } of lists)
    recordCount += await db.$count(table, hasSyncStatus(table, statuses));
  return recordCount;
}

export async function loadSyncSummary(db: QueryRunner): Promise<SyncSummary> {
  const { queued, rejected } = await loadProfileChanges(db);
  return {
    lastSyncedAt: await storedLastSyncedAt.load(db),
    pendingCount: (await countRecords(db, QUEUED_STATUSES)) + Object.keys(queued).length,
    rejectedCount:
      (await countRecords(db, ['rejected'], SYNCED_LISTS)) + Object.keys(rejected).length,
  };
}
