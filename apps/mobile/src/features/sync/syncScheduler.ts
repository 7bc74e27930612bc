import { createStore, type StoreApi } from 'zustand';

import { ApiError } from '@/api/ApiError';

import { getBackoffDelay } from './backoff';

interface SyncSchedulerState {
  /** `failed` lasts until the retry, which is already scheduled. */
  status: 'idle' | 'syncing' | 'failed';
  /** Syncs now, or after the current run, pause or `Retry-After` period. */
  requestSync: () => void;
  /** Holds back sync until the returned function is called. */
  pauseSync: () => () => void;
}

export type SyncScheduler = StoreApi<SyncSchedulerState>;

/** Calls `runSync` one run at a time, and retries a failed run with backoff. */
export function createSyncScheduler(
  runSync: (isPaused: () => boolean) => Promise<void>,
): SyncScheduler {
  let isRequested = false;
  let isRateLimited = false;
  let pauseCount = 0;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const isPaused = (): boolean => pauseCount > 0;

  return createStore<SyncSchedulerState>((set, get) => {
    function scheduleRetry(error: unknown): void {
      const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
      failureCount += 1;
      isRateLimited = retryAfterMs > 0;
      retryTimer = setTimeout(
        () => {
          isRateLimited = false;
          get().requestSync();
        },
        retryAfterMs + getBackoffDelay(failureCount),
      );
    }

    async function startRequestedRun(): Promise<void> {
      if (!isRequested || isRateLimited || isPaused() || get().status === 'syncing') return;
      isRequested = false;
      clearTimeout(retryTimer);
      set({ status: 'syncing' });
      try {
        await runSync(isPaused);
        failureCount = 0;
        set({ status: 'idle' });
      } catch (error) {
        scheduleRetry(error);
        set({ status: 'failed' });
      }
      void startRequestedRun();
    }

    return {
      status: 'idle',
      requestSync() {
        isRequested = true;
        void startRequestedRun();
      },
      pauseSync() {
        pauseCount += 1;
        return () => {
          pauseCount -= 1;
          get().requestSync();
        };
      },
    };
  });
}
