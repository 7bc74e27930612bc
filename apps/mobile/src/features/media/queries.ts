import type { UseQueryResult } from '@tanstack/react-query';

import { clips, focusTracks, songs } from '@/database/schema/content';
import { useLocalQuery } from '@/runtime/useLocalQuery';

export type MediaCategory = 'songs' | 'clips' | 'focusMusic';

export function useMediaUrls(): UseQueryResult<Record<MediaCategory, string[]>> {
  const toUrls = (rows: { url: string }[]): string[] => rows.map((row) => row.url);
  return useLocalQuery(['mediaUrls'], async (db) => ({
    songs: toUrls(await db.select({ url: songs.audioUrl }).from(songs)),
    clips: toUrls(await db.select({ url: clips.videoUrl }).from(clips)),
    focusMusic: toUrls(await db.select({ url: focusTracks.audioUrl }).from(focusTracks)),
  }));
}
