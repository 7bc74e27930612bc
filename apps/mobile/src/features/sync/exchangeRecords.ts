import { ApiError, HTTP_STATUS } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { ApiSchemas } from '@/api/types';
import type { Database, QueryRunner } from '@/database/database';
import { type AuthSession, buildAuthHeaders } from '@/features/account/authSession';
import { storedOwner } from '@/features/account/ownership';

import { replayQueuedCards } from './cardReplay';
import {
  hasUploads,
  prepareSyncRequest,
  rejectUploads,
  resetSync,
  storedLastSyncedAt,
  storedSyncCursor,
  storeSyncPage,
  type SyncRequest,
} from './syncStorage';

const MAX_BATCH_SIZE = 1000;

/** Returns whether another request must follow, even one without uploads. */
async function handleSyncPage(
  tx: QueryRunner,
  request: SyncRequest,
  page: ApiSchemas['SyncResponse'],
): Promise<boolean> {
  const { epoch, cursor } = await storedSyncCursor.load(tx);
  // The local data was erased during the request, and the same account signed in again.
  if (cursor !== request.cursor) return true;
  if (epoch !== page.epoch) {
    await resetSync(tx, page.epoch);
    return true;
  }
  await storeSyncPage(tx, request, page);
  return page.hasMore;
}

/**
 * Uploads and downloads until both sides agree, or until `canContinue` returns false. Every step
 * is one transaction, so the next call resumes after a failure or a restart.
 */
export async function exchangeRecords(
  { api, database }: { api: ApiClient; database: Database },
  session: AuthSession,
  canContinue: () => boolean,
): Promise<void> {
  /** Returns null, and writes nothing, if the local data now has another owner. */
  function writeAsOwner<Result>(
    save: (tx: QueryRunner) => Promise<Result>,
  ): Promise<Result | null> {
    return database.write(async (tx) =>
      (await storedOwner.load(tx))?.accountId === session.accountId ? save(tx) : null,
    );
  }

  let batchSize = MAX_BATCH_SIZE;
  let mustPull = true;
  while (canContinue()) {
    const request = await writeAsOwner((tx) => prepareSyncRequest(tx, batchSize));
    if (!request) return;
    if (!mustPull && !hasUploads(request)) {
      if (await replayQueuedCards(database)) continue;
      await writeAsOwner((tx) => storedLastSyncedAt.save(tx, Date.now()));
      return;
    }

    const { data, error, response } = await api.POST('/sync', {
      body: request,
      headers: buildAuthHeaders(session.token),
    });
    if (data) {
      mustPull = (await writeAsOwner((tx) => handleSyncPage(tx, request, data))) ?? false;
    } else if (response.status === HTTP_STATUS.tooLarge && batchSize > 1) {
      batchSize = Math.ceil(batchSize / 2);
    } else {
      const fieldErrors = Array.isArray(error?.detail) ? error.detail : [];
      const hasRejected = await writeAsOwner((tx) => rejectUploads(tx, request, fieldErrors));
      if (!hasRejected) throw new ApiError('POST /sync', response);
    }
  }
}
