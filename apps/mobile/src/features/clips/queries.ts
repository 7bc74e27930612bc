import type { UseQueryResult } from '@tanstack/react-query';

import { useProfile } from '@/features/settings/useSettings';
import { useLocalQuery } from '@/runtime/useLocalQuery';

import { type ClipFeed, loadClipFeed } from './clipFeed';

export function useClipFeed(): UseQueryResult<ClipFeed> {
  const { level } = useProfile();
  return useLocalQuery(['clipFeed', level], (db) => loadClipFeed(db, level));
}
