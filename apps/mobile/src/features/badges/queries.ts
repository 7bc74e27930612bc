import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/runtime/useLocalQuery';

import { type BadgeProgress, loadBadgeProgress } from './badgeProgress';

export function useBadgeProgress(): UseQueryResult<BadgeProgress[]> {
  return useLocalQuery(['badgeProgress'], (db) => loadBadgeProgress(db, Date.now()));
}
