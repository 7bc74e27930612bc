import { Mutex } from 'async-mutex';
import { keyBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand';

import { resolveMediaUrl } from '@/api/client';
import type { CachedFile, Services } from '@/services/types';

interface PendingDownload {
  progress: number;
  controller: AbortController;
}

/** Both records are keyed by file name. */
export interface DownloadState {
  files: Record<string, CachedFile>;
  pendingDownloads: Record<string, PendingDownload>;
  /** Downloads the missing files one at a time. The first failure cancels the rest and rejects. */
  downloadFiles: (mediaUrls: string[]) => Promise<void>;
  cancelDownloads: (mediaUrls: string[]) => void;
  removeFiles: (mediaUrls: string[]) => void;
  /** Also removes the files of content that is no longer published. */
  removeAllFiles: () => void;
}

export type DownloadStore = StoreApi<DownloadState>;

/** The server names a file by the hash of its content, so equal names mean equal files. */
function getFileName(mediaUrl: string): string {
  return mediaUrl.slice(mediaUrl.lastIndexOf('/') + 1);
}

export function findCachedFile(state: DownloadState, mediaUrl: string): CachedFile | undefined {
  return state.files[getFileName(mediaUrl)];
}

export interface DownloadSummary {
  downloadedCount: number;
  byteCount: number;
  isDownloading: boolean;
  progress: number;
}

export function summarizeDownloads(state: DownloadState, mediaUrls: string[]): DownloadSummary {
  const names = mediaUrls.map(getFileName);
  const files = names.flatMap((name) => state.files[name] ?? []);
  const downloads = names.flatMap((name) => state.pendingDownloads[name] ?? []);
  return {
    downloadedCount: files.length,
    byteCount: sumBy(files, (file) => file.byteCount),
    isDownloading: downloads.length > 0,
    progress:
      (files.length + sumBy(downloads, (download) => download.progress)) /
      Math.max(1, names.length),
  };
}

export function createDownloadStore({ mediaCache, apiUrl }: Services): DownloadStore {
  const transferMutex = new Mutex();
  return createStore<DownloadState>((set, get) => {
    function setPending(name: string, download: PendingDownload): void {
      set((state) => ({ pendingDownloads: { ...state.pendingDownloads, [name]: download } }));
    }

    function clearPending(name: string): void {
      set((state) => ({ pendingDownloads: omit(state.pendingDownloads, [name]) }));
    }

    function cancelDownload(name: string): void {
      get().pendingDownloads[name]?.controller.abort();
      clearPending(name);
    }

    function removeFile(name: string): void {
      mediaCache.removeFile(name);
      set((state) => ({ files: omit(state.files, [name]) }));
    }

    async function downloadFile(mediaUrl: string): Promise<void> {
      const name = getFileName(mediaUrl);
      if (get().files[name] || get().pendingDownloads[name]) return;
      const controller = new AbortController();
      const { signal } = controller;
      const onProgress = (progress: number): void => {
        if (!signal.aborted) setPending(name, { progress, controller });
      };
      onProgress(0);
      try {
        const url = resolveMediaUrl(apiUrl, mediaUrl);
        const file = await transferMutex.runExclusive(() =>
          mediaCache.downloadFile({ url, name, onProgress, signal }),
        );
        set((state) => ({ files: { ...state.files, [name]: file } }));
        if (!signal.aborted) clearPending(name);
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    }

    return {
      files: keyBy(mediaCache.listFiles(), (file) => file.name),
      pendingDownloads: {},
      async downloadFiles(mediaUrls) {
        try {
          await Promise.all(mediaUrls.map(downloadFile));
        } catch (error) {
          get().cancelDownloads(mediaUrls);
          throw error;
        }
      },
      cancelDownloads: (mediaUrls) => mediaUrls.map(getFileName).forEach(cancelDownload),
      removeFiles: (mediaUrls) => mediaUrls.map(getFileName).forEach(removeFile),
      removeAllFiles() {
        Object.keys(get().pendingDownloads).forEach(cancelDownload);
        Object.keys(get().files).forEach(removeFile);
      },
    };
  });
}
