import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { isNotNull } from 'drizzle-orm';
import { Image } from 'expo-image';
import { create } from 'zustand';

import { resolveMediaUrl } from '@/api/client';
import { cards } from '@/database/schema/content';
import type { Runtime } from '@/runtime/createRuntime';
import { invalidateLocalQueries } from '@/runtime/queryClient';
import { useRuntime } from '@/runtime/RuntimeContext';
import { MINUTE_MS } from '@/utils/time';

import { downloadContent } from './downloadContent';

export const CONTENT_DOWNLOAD_KEY = ['contentDownload'];
const UPDATE_INTERVAL_MS = 15 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS / 2;

const useProgressStore = create(() => ({ progress: 0 }));

/** Puts the cards' pictures in the disk cache for offline use. Cached ones cause no request. */
async function prefetchCardImages({ database, services }: Runtime): Promise<void> {
  const rows = await database.read((db) =>
    db.select({ imageUrl: cards.imageUrl }).from(cards).where(isNotNull(cards.imageUrl)),
  );
  for (const { imageUrl } of rows) {
    if (imageUrl) await Image.prefetch(resolveMediaUrl(services.apiUrl, imageUrl), 'disk');
  }
}

async function updateContent(runtime: Runtime, queryClient: QueryClient): Promise<null> {
  await downloadContent(runtime.api, runtime.database, (page) => {
    useProgressStore.setState({ progress: page.version / page.latestVersion });
    void invalidateLocalQueries(queryClient);
  });
  void prefetchCardImages(runtime);
  return null;
}

export interface ContentDownload {
  status: 'downloading' | 'failed' | 'complete';
  progress: number;
  retry: () => void;
}

/** Keeps the content cache current: on start, on foreground, on reconnect and periodically. */
export function useContentDownload(): ContentDownload {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { isFetching, isError, refetch } = useQuery({
    queryKey: CONTENT_DOWNLOAD_KEY,
    queryFn: () => updateContent(runtime, queryClient),
    staleTime: MINUTE_MS,
    retryOnMount: false,
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : UPDATE_INTERVAL_MS),
  });
  const settledStatus = isError ? 'failed' : 'complete';
  return {
    status: isFetching ? 'downloading' : settledStatus,
    progress: useProgressStore((state) => state.progress),
    retry: () => void refetch({ cancelRefetch: false }),
  };
}

/** Keeps `useContentDownload` mounted for the life of the app. */
export function ContentUpdater(): null {
  useContentDownload();
  return null;
}
