import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/ThemeProvider';
import { borderWidth, MIN_TOUCH_SIZE, radius } from '@/theme/tokens';

import { isPlaybackActive, type PlaybackStatus } from './playbackStore';

interface PlayButtonProps {
  status: PlaybackStatus;
  playLabel: string;
  pauseLabel: string;
  onPlay: () => void;
  onPause: () => void;
  size?: number;
}

/** A round button that starts or pauses playback. */
export function PlayButton({
  status,
  playLabel,
  pauseLabel,
  onPlay,
  onPause,
  size = MIN_TOUCH_SIZE,
}: PlayButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isActive = isPlaybackActive({ status });
  return (
    <Touchable
      aria-label={isActive ? pauseLabel : playLabel}
      aria-busy={status === 'loading'}
      onPress={isActive ? onPause : onPlay}
      // The triangle's visual centre lies left of its box's centre.
      style={[styles.button, { width: size, height: size, paddingLeft: isActive ? 0 : size / 16 }]}
      pressedStyle={styles.pressed}
    >
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon name={isActive ? 'pause' : 'play'} size={size / 2} tone="onPrimary" />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderBottomWidth: borderWidth.bottom,
    borderColor: colors.primaryEdge,
    backgroundColor: colors.primary,
  },
  pressed: { borderBottomWidth: borderWidth.side, transform: [{ translateY: 2 }] },
}));
