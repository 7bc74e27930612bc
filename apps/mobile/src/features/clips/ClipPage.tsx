import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, Pressable, StyleSheet, View } from 'react-native';

import { resolveMediaUrl } from '@/api/client';
import { Icon } from '@/components/Icon';
import { PlaybackFailureView } from '@/features/media/PlaybackFailureView';
import { usePlayableUri } from '@/features/media/useMedia';
import { useRuntime } from '@/runtime/RuntimeContext';
import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import type { Clip } from './clipFeed';
import { ClipFooter } from './ClipFooter';
import { ClipVideo } from './ClipVideo';
import type { ClipPlayback } from './useClipPlayback';

export type PageSize = Pick<LayoutRectangle, 'width' | 'height'>;

const VIDEO_ASPECT_RATIO = 9 / 16;
/** On a tall phone the video is enlarged at most this much, which crops only its empty margins. */
const MAX_ZOOM = 1.1;

interface ClipPageProps {
  clip: Clip;
  counter: string;
  size: PageSize;
  /** Only an `active` or `preloading` page has a player. */
  stage: 'active' | 'preloading' | 'inactive';
  playback: ClipPlayback;
}

export function ClipPage({
  clip,
  counter,
  size,
  stage,
  playback: { isPlaying, isMuted, togglePlayback },
}: ClipPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { background } = useTheme().colors;
  const { apiUrl } = useRuntime().services;
  const uri = usePlayableUri(clip.videoUrl);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const [positionSec, setPositionSec] = useState(0);
  // A new download or a restored connection deserves a new attempt.
  if (failedUri !== null && failedUri !== uri) setFailedUri(null);
  const isActive = stage === 'active';
  const frameSize = {
    width: Math.min(size.width, size.height * VIDEO_ASPECT_RATIO),
    height: Math.min(size.height, (size.width / VIDEO_ASPECT_RATIO) * MAX_ZOOM),
  };
  return (
    <View testID={`clip-${stage}`} style={[styles.page, size]}>
      {uri === null || uri === failedUri ? (
        <View style={styles.failure}>
          <PlaybackFailureView mediaUrl={clip.videoUrl} onRetry={() => setFailedUri(null)} />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={t(isActive && isPlaying ? 'clips.pause' : 'clips.play', {
            title: clip.title,
          })}
          onPress={togglePlayback}
          style={[styles.frame, frameSize]}
        >
          {clip.posterUrl !== null && (
            <Image
              source={resolveMediaUrl(apiUrl, clip.posterUrl)}
              accessibilityLabel={clip.title}
              style={StyleSheet.absoluteFill}
            />
          )}
          {stage !== 'inactive' && (
            <ClipVideo
              uri={uri}
              isActive={isActive}
              shouldPlay={isActive && isPlaying}
              isMuted={isMuted}
              onTimeUpdate={setPositionSec}
              onError={() => setFailedUri(uri)}
            />
          )}
          <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
          {isActive && !isPlaying && (
            <View style={styles.playBadge}>
              <Icon name="play" size={40} tone="default" />
            </View>
          )}
        </Pressable>
      )}
      <ClipFooter clip={clip} counter={counter} positionSec={isActive ? positionSec : 0} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { overflow: 'hidden' },
  frame: { alignSelf: 'center', overflow: 'hidden' },
  failure: { flex: 1, paddingBottom: 100, paddingHorizontal: spacing.lg },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '18%' },
  playBadge: {
    position: 'absolute',
    top: '42%',
    alignSelf: 'center',
    width: 84,
    height: 84,
    paddingLeft: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
