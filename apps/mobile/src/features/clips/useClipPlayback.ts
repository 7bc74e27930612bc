import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { isPlaybackActive } from '@/features/media/playbackStore';
import { usePlayback } from '@/features/media/useMedia';
import { useIsForeground } from '@/utils/useIsForeground';

export interface ClipPlayback {
  isPlaying: boolean;
  isMuted: boolean;
  play: () => void;
  togglePlayback: () => void;
  toggleMute: () => void;
}

/** Lets the feed play only while it is visible and no song or focus music plays. */
export function useClipPlayback(): ClipPlayback {
  const [isPaused, setIsPaused] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const isScreenFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isAudioActive = usePlayback(isPlaybackActive);
  const pauseAudio = usePlayback((state) => state.pause);
  useFocusEffect(pauseAudio);
  const isPlaying = isScreenFocused && isForeground && !isPaused && !isAudioActive;

  function play(): void {
    pauseAudio();
    setIsPaused(false);
  }

  return {
    isPlaying,
    isMuted,
    play,
    togglePlayback: isPlaying ? () => setIsPaused(true) : play,
    toggleMute: () => setIsMuted(!isMuted),
  };
}
