import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

const TIME_UPDATE_INTERVAL_SEC = 0.25;

interface ClipVideoProps {
  uri: string;
  /** False for the clip that only preloads. */
  isActive: boolean;
  shouldPlay: boolean;
  isMuted: boolean;
  onTimeUpdate: (positionSec: number) => void;
  onError: () => void;
}

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

function rewindPlayer(player: VideoPlayer): void {
  player.currentTime = 0;
}

/** Owns one native player, which it releases when it unmounts. */
export function ClipVideo({
  uri,
  isActive,
  shouldPlay,
  isMuted,
  onTimeUpdate,
  onError,
}: ClipVideoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A download that completes during playback must not restart the clip.
  const [initialUri] = useState(uri);
  const player = useVideoPlayer(initialUri, (createdPlayer) => {
    createdPlayer.loop = true;
    createdPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  });
  // The event only triggers a render. The code reads `player.status`, because the first change may
  // come before the subscription.
  const statusChange = useEvent(player, 'statusChange');
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTimeUpdate(currentTime));

  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  useEffect(() => {
    if (!shouldPlay) player.pause();
    else if (player.status === 'readyToPlay') player.play();
  }, [player, shouldPlay, statusChange]);
  useEffect(() => {
    if (!isActive) rewindPlayer(player);
  }, [player, isActive]);
  useEffect(() => {
    if (player.status === 'error') onError();
  }, [player, statusChange, onError]);

  return (
    <View style={styles.container}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="cover"
        playsInline
        allowsVideoFrameAnalysis={false}
        // On Android, a SurfaceView that is scaled to cover draws outside its bounds.
        surfaceType="textureView"
        style={styles.video}
      />
      {shouldPlay && player.status !== 'readyToPlay' && (
        <ActivityIndicator size="large" aria-label={t('common.loading')} color={colors.text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
