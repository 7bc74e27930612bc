import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { throttle } from 'es-toolkit/function';
import { useEffect, useSyncExternalStore } from 'react';

import { useAccount, useSessionExpiryToast, useSignInRetry } from '@/features/account/useAccount';
import type { Runtime } from '@/runtime/createRuntime';
import { invalidateLocalQueries } from '@/runtime/queryClient';
import { useRuntime } from '@/runtime/RuntimeContext';
import { MINUTE_MS } from '@/utils/time';
import { useIsForeground } from '@/utils/useIsForeground';

import { loadSyncSummary } from './syncSummary';
import { useServerEvents } from './useServerEvents';

const UPLOAD_THROTTLE_MS = 3000;

/** Leaves a failed sync to its backoff, and sends no request when nothing is pending. */
async function uploadPendingRecords({ database, syncScheduler }: Runtime): Promise<void> {
  const { pendingCount } = await database.read(loadSyncSummary);
  const { status, requestSync } = syncScheduler.getState();
  if (pendingCount > 0 && status !== 'failed') requestSync();
}

/** Uploads soon after each mutation, and every minute for writes that use none. */
function useLocalChangeUpload(isEnabled: boolean): void {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isEnabled) return;
    // After a failed read, the sync itself reports the failure and retries.
    const { requestSync } = runtime.syncScheduler.getState();
    const upload = throttle(
      () => void uploadPendingRecords(runtime).catch(requestSync),
      UPLOAD_THROTTLE_MS,
    );
    const timer = setInterval(upload, MINUTE_MS);
    const unsubscribe = queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') upload();
    });
    return () => {
      unsubscribe();
      clearInterval(timer);
      upload.cancel();
    };
  }, [isEnabled, runtime, queryClient]);
}

/** Starts a sync on every occasion for one, and refreshes the screens after it. */
export function SyncTriggers(): null {
  const { syncScheduler } = useRuntime();
  const queryClient = useQueryClient();
  const isSignedIn = useAccount().session !== null;
  const isForeground = useIsForeground();
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

  // This runs on start, sign-in, foreground, background and reconnect.
  useEffect(() => {
    if (isSignedIn && isOnline) syncScheduler.getState().requestSync();
  }, [isSignedIn, isForeground, isOnline, syncScheduler]);

  useEffect(
    () =>
      syncScheduler.subscribe(({ status }) => {
        if (status !== 'syncing') void invalidateLocalQueries(queryClient);
      }),
    [syncScheduler, queryClient],
  );

  useLocalChangeUpload(isSignedIn);
  useServerEvents(isForeground && isOnline);
  useSignInRetry(isForeground && isOnline);
  useSessionExpiryToast();
  return null;
}
