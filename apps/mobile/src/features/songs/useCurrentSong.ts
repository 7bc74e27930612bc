import { useStore } from 'zustand';

import { usePlayback } from '@/features/media/useMedia';
import { useRuntime } from '@/runtime/RuntimeContext';

import type { Song } from './songList';

/** Returns the song that is loaded in the player, whether it plays or not. */
export function useCurrentSong(): Song | undefined {
  const songId = usePlayback(({ track }) => (track?.kind === 'song' ? track.id : null));
  return useStore(useRuntime().songQueueStore, ({ queue }) =>
    queue.find((song) => song.id === songId),
  );
}
