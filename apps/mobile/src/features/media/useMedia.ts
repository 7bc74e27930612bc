import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/runtime/RuntimeContext';

import { type DownloadSummary, summarizeDownloads } from './downloadStore';
import type { PlaybackState } from './playbackStore';

export function usePlayback<Selected>(selector: (state: PlaybackState) => Selected): Selected {
  return useStore(useRuntime().playbackStore, selector);
}

export function useDownloadSummary(mediaUrls: string[]): DownloadSummary {
  return useStore(
    useRuntime().downloadStore,
    useShallow((state) => summarizeDownloads(state, mediaUrls)),
  );
}

/** Returns `findPlayableUri(mediaUrl)`, and follows the connection and the downloads. */
export function usePlayableUri(mediaUrl: string): string | null {
  const { downloadStore, playbackStore } = useRuntime();
  const getUri = (): string | null => playbackStore.getState().findPlayableUri(mediaUrl);
  useSyncExternalStore(onlineManager.subscribe, getUri);
  return useSyncExternalStore(downloadStore.subscribe, getUri);
}
