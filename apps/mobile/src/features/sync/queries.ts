import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/runtime/useLocalQuery';

import { loadSyncSummary, type SyncSummary } from './syncSummary';

export function useSyncSummary(): UseQueryResult<SyncSummary> {
  return useLocalQuery(['syncSummary'], loadSyncSummary);
}
