import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { resolveMediaUrl } from '@/api/client';
import type { AudioSource, AudioStatus, Services } from '@/services/types';

import { type DownloadStore, findCachedFile } from './downloadStore';

export interface Track extends Omit<AudioSource, 'uri'> {
  kind: 'song' | 'focusMusic';
  id: string;
  mediaUrl: string;
  /** The instant at which playback stops by itself, also in the background. */
  stopsAt?: number;
  onFinish?: () => void;
}

export type PlaybackStatus = 'loading' | 'playing' | 'paused' | 'failed';

/** Holds at most one track, so a song and the focus music never play together. */
export interface PlaybackState {
  track: Track | null;
  status: PlaybackStatus;
  positionMs: number;
  /** Returns the downloaded file or the stream of `mediaUrl`, or null if neither is available. */
  findPlayableUri: (mediaUrl: string) => string | null;
  playTrack: (track: Track) => void;
  /** Loads the track again if it has failed. */
  resume: () => void;
  pause: () => void;
  stop: () => void;
  seekTo: (positionMs: number) => void;
  setLooping: (isLooping: boolean) => void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export function isPlaybackActive({ status }: Pick<PlaybackState, 'status'>): boolean {
  return status === 'loading' || status === 'playing';
}

/** A player reports `paused` and `buffering` while it loads, which must not undo a request. */
function getNextStatus(
  status: PlaybackStatus,
  reportedState: 'playing' | 'paused' | 'buffering',
): PlaybackStatus {
  if (reportedState === 'playing') return 'playing';
  if (status !== 'playing') return status;
  return reportedState === 'buffering' ? 'loading' : 'paused';
}

export function createPlaybackStore(
  { audioPlayer, apiUrl }: Services,
  downloadStore: DownloadStore,
): PlaybackStore {
  return createStore<PlaybackState>((set, get) => {
    function failPlayback(): void {
      audioPlayer.stop();
      set({ status: 'failed' });
    }

    function startPlayback(): void {
      set({ status: 'loading' });
      audioPlayer.play().catch(failPlayback);
    }

    function handleStatus({ state, positionMs }: AudioStatus): void {
      const { track, status, stop } = get();
      if (!track || status === 'failed') return;
      // Android suspends JavaScript timers in the background, but still delivers these events.
      if (track.stopsAt !== undefined && Date.now() >= track.stopsAt) stop();
      else if (state === 'failed') failPlayback();
      else if (state === 'finished') track.onFinish?.();
      else set({ status: getNextStatus(status, state), positionMs });
    }

    audioPlayer.setStatusListener(handleStatus);

    return {
      track: null,
      status: 'paused',
      positionMs: 0,
      findPlayableUri(mediaUrl) {
        const file = findCachedFile(downloadStore.getState(), mediaUrl);
        if (file) return file.uri;
        return onlineManager.isOnline() ? resolveMediaUrl(apiUrl, mediaUrl) : null;
      },
      playTrack(track) {
        set({ track, positionMs: 0 });
        const uri = get().findPlayableUri(track.mediaUrl);
        if (uri === null) return failPlayback();
        const { title, artist, isLooping } = track;
        audioPlayer.load({ uri, title, artist, isLooping });
        startPlayback();
      },
      resume() {
        const { track, status, playTrack } = get();
        if (track && status === 'failed') playTrack(track);
        else if (track && status === 'paused') startPlayback();
      },
      pause() {
        const { track, status } = get();
        if (!track || status === 'failed') return;
        // Also when `paused`: a stream that is still starting may have reported that state.
        audioPlayer.pause();
        set({ status: 'paused' });
      },
      stop() {
        audioPlayer.stop();
        set({ track: null, status: 'paused', positionMs: 0 });
      },
      seekTo(positionMs) {
        if (get().status === 'failed') return;
        set({ positionMs });
        audioPlayer.seekTo(positionMs).catch(failPlayback);
      },
      setLooping(isLooping) {
        audioPlayer.setLooping(isLooping);
        set(({ track }) => ({ track: track && { ...track, isLooping } }));
      },
    };
  });
}
