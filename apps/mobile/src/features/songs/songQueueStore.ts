import { createStore, type StoreApi } from 'zustand';

import type { PlaybackStore } from '@/features/media/playbackStore';

import type { Song } from './songList';

export type RepeatMode = 'off' | 'all' | 'one';

const NEXT_REPEAT_MODES: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };
/** Later in a song than this, "previous" returns to its start. */
const RESTART_THRESHOLD_MS = 3000;

interface SongQueueState {
  queue: Song[];
  repeatMode: RepeatMode;
  /** Continues `song` if it is the current one, and starts it otherwise. */
  playSong: (song: Song, queue: Song[]) => void;
  playNext: () => void;
  playPrevious: () => void;
  cycleRepeatMode: () => void;
}

export type SongQueueStore = StoreApi<SongQueueState>;

export function createSongQueueStore(playbackStore: PlaybackStore): SongQueueStore {
  const { playTrack, findPlayableUri, resume, pause, seekTo, setLooping } =
    playbackStore.getState();
  return createStore<SongQueueState>((set, get) => {
    function startSong(song: Song): void {
      playTrack({
        kind: 'song',
        id: song.id,
        mediaUrl: song.audioUrl,
        title: song.title,
        artist: song.subject.name,
        isLooping: get().repeatMode === 'one',
        onFinish: handleFinish,
      });
    }

    /** Splits the queue around the current song, without the songs that cannot play offline. */
    function splitQueue(): { earlier: Song[]; current: Song[]; later: Song[] } {
      const { queue } = get();
      const index = queue.findIndex((song) => song.id === playbackStore.getState().track?.id);
      const slicePlayable = (start: number, end?: number): Song[] =>
        queue.slice(start, end).filter((song) => findPlayableUri(song.audioUrl) !== null);
      return {
        earlier: slicePlayable(0, index),
        current: slicePlayable(index, index + 1),
        later: slicePlayable(index + 1),
      };
    }

    function handleFinish(): void {
      const { earlier, current, later } = splitQueue();
      const [nextSong] = get().repeatMode === 'off' ? later : [...later, ...earlier, ...current];
      if (nextSong) return startSong(nextSong);
      pause();
      seekTo(0);
    }

    return {
      queue: [],
      repeatMode: 'off',
      playSong(song, queue) {
        set({ queue });
        const { track } = playbackStore.getState();
        if (track?.id === song.id && track.mediaUrl === song.audioUrl) resume();
        else startSong(song);
      },
      playNext() {
        const { earlier, current, later } = splitQueue();
        const [nextSong] = [...later, ...earlier, ...current];
        if (nextSong) startSong(nextSong);
      },
      playPrevious() {
        const { earlier, later } = splitQueue();
        const previousSong = [...later, ...earlier].pop();
        const { positionMs, status } = playbackStore.getState();
        const shouldRestart = status !== 'failed' && positionMs > RESTART_THRESHOLD_MS;
        if (previousSong && !shouldRestart) startSong(previousSong);
        else seekTo(0);
      },
      cycleRepeatMode() {
        const repeatMode = NEXT_REPEAT_MODES[get().repeatMode];
        set({ repeatMode });
        setLooping(repeatMode === 'one');
      },
    };
  });
}
