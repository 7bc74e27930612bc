import { pick } from 'es-toolkit/object';

import type { ApiSchemas } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { defineProgressValue } from '@/database/storedValue';
import type { Profile } from '@/features/settings/profile';

import { enqueueCardReplays } from './cardReplay';
import {
  loadProfileChanges,
  PROFILE_FIELDS,
  rejectProfileChanges,
  requeueOwnProfileFields,
  storedRejectedProfileValues,
  storePulledProfile,
} from './profileSync';
import { hasSyncStatus, type RecordLists, setSyncStatus } from './syncedList';
import {
  cardStateList,
  mockExamList,
  reviewLogList,
  studySessionList,
  SYNCED_LISTS,
  userBadgeList,
} from './syncedLists';

export interface SyncRequest extends RecordLists {
  cursor: number;
  profileChanges: Partial<Profile>;
}

export const storedSyncCursor = defineProgressValue<{ epoch: string | null; cursor: number }>(
  'syncCursor',
  { epoch: null, cursor: 0 },
);

export const storedLastSyncedAt = defineProgressValue<number | null>('lastSyncedAt', null);

/** Builds the next request with up to `batchSize` records per list, and marks them `sent`. */
export async function prepareSyncRequest(tx: QueryRunner, batchSize: number): Promise<SyncRequest> {
  const reviewLogs = await reviewLogList.takeUploads(tx, batchSize);
  const mayHaveMoreLogs = reviewLogs.length === batchSize;
  return {
    cursor: (await storedSyncCursor.load(tx)).cursor,
    profileChanges: (await loadProfileChanges(tx)).queued,
    reviewLogs,
    // A state goes with or after its logs, since a log that has not been sent can be undone.
    cardStates: mayHaveMoreLogs ? [] : await cardStateList.takeUploads(tx, batchSize),
    studySessions: await studySessionList.takeUploads(tx, batchSize),
    userBadges: await userBadgeList.takeUploads(tx, batchSize),
    mockExams: await mockExamList.takeUploads(tx, batchSize),
  };
}

export function hasUploads(request: SyncRequest): boolean {
  return (
    Object.keys(request.profileChanges).length > 0 ||
    SYNCED_LISTS.some(({ name }) => request[name].length > 0)
  );
}

/** Acknowledges the uploads of `request`, and stores `page` with its cursor. */
export async function storeSyncPage(
  tx: QueryRunner,
  request: SyncRequest,
  page: ApiSchemas['SyncResponse'],
): Promise<void> {
  const loggedCardIds = page.reviewLogs.map((log) => log.cardId);
  const replayedCardIds = new Set(await enqueueCardReplays(tx, loggedCardIds));
  // A state that arrives alone adds nothing: the local one is already the replay of its logs.
  const cardStates = page.cardStates.filter((state) => replayedCardIds.has(state.cardId));
  const pulled: RecordLists = { ...page, cardStates };
  for (const list of SYNCED_LISTS) {
    await list.settleUploads(tx, request[list.name], 'synced');
    await list.storePulled(tx, pulled[list.name]);
  }
  await storePulledProfile(tx, page.profile, request.profileChanges);
  await storedSyncCursor.save(tx, { epoch: page.epoch, cursor: page.cursor });
}

/** Marks the uploads that a 422 response names as `rejected`. Returns false if it names none. */
export async function rejectUploads(
  tx: QueryRunner,
  request: SyncRequest,
  errors: ApiSchemas['ValidationError'][],
): Promise<boolean> {
  // A location is ["body", list name, index, ...] or ["body", "profileChanges", field, ...].
  const listInvalidKeys = (name: keyof SyncRequest): Set<unknown> =>
    new Set(errors.filter(({ loc }) => loc[1] === name).map(({ loc }) => loc[2]));

  const invalidFields = listInvalidKeys('profileChanges');
  const fields = PROFILE_FIELDS.filter((field) => invalidFields.has(field));
  await rejectProfileChanges(tx, pick(request.profileChanges, fields));

  let rejectedCount = fields.length;
  for (const list of SYNCED_LISTS) {
    const invalidIndexes = listInvalidKeys(list.name);
    const records = request[list.name].filter((_record, index) => invalidIndexes.has(index));
    await list.settleUploads(tx, records, 'rejected');
    rejectedCount += records.length;
  }
  return rejectedCount > 0;
}

// Both functions below use `sent`, because `pending` would make an uploaded log undoable.

export async function requeueRejectedRecords(tx: QueryRunner): Promise<void> {
  for (const { table } of SYNCED_LISTS) {
    await setSyncStatus(tx, table, 'sent', hasSyncStatus(table, ['rejected']));
  }
  await storedRejectedProfileValues.save(tx, {});
}

/** Makes the next requests upload and download everything, for a server that is in `epoch`. */
export async function resetSync(tx: QueryRunner, epoch: string): Promise<void> {
  for (const { table } of SYNCED_LISTS) {
    await setSyncStatus(tx, table, 'sent', hasSyncStatus(table, ['synced']));
  }
  await requeueOwnProfileFields(tx);
  await storedSyncCursor.save(tx, { epoch, cursor: 0 });
}
