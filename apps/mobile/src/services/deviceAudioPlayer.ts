import { once } from 'es-toolkit/function';
import {
  createAudioPlayer,
  type AudioStatus as NativeAudioStatus,
  setAudioModeAsync,
} from 'expo-audio';

import type { AudioPlayer, AudioStatus } from './types';

const STATUS_INTERVAL_MS = 200;
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };

function getPlaybackState(status: NativeAudioStatus): AudioStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  if (status.playing) return 'playing';
  return status.isBuffering ? 'buffering' : 'paused';
}

export function createDeviceAudioPlayer(): AudioPlayer {
  let statusListener: ((status: AudioStatus) => void) | undefined;
  let isPlayRequested = false;
  let isOnLockScreen = false;

  // One native player serves every source, because Android refuses to start a second playback
  // service from the background.
  const getPlayer = once(() => {
    const player = createAudioPlayer(null, {
      updateInterval: STATUS_INTERVAL_MS,
      // Otherwise iOS deactivates the session between two songs, and under a clip that starts.
      keepAudioSessionActive: true,
    });
    player.addListener('playbackStatusUpdate', (status) =>
      statusListener?.({ state: getPlaybackState(status), positionMs: status.currentTime * 1000 }),
    );
    return player;
  });

  function pause(): void {
    isPlayRequested = false;
    getPlayer().pause();
  }

  return {
    load({ uri, title, artist, isLooping }) {
      const player = getPlayer();
      player.replace({ uri });
      player.loop = isLooping;
      // On Android, a second activation would release and rebuild the media session.
      if (isOnLockScreen) player.updateLockScreenMetadata({ title, artist });
      else player.setActiveForLockScreen(true, { title, artist }, LOCK_SCREEN_OPTIONS);
      isOnLockScreen = true;
    },
    async play() {
      isPlayRequested = true;
      // Set on every play: expo-video leaves the iOS session mixable, which hides the lock-screen
      // controls.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      });
      if (isPlayRequested) getPlayer().play();
    },
    pause,
    stop() {
      pause();
      getPlayer().clearLockScreenControls();
      isOnLockScreen = false;
    },
    // The default tolerance on iOS is infinite, which could land on another lyric line.
    seekTo: (positionMs) => getPlayer().seekTo(positionMs / 1000, 0, 0),
    setLooping(isLooping) {
      getPlayer().loop = isLooping;
    },
    setStatusListener(listener) {
      statusListener = listener;
    },
  };
}
