import { clamp } from 'es-toolkit/math';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';
import { usePlayback } from '@/features/media/useMedia';
import { formatClock } from '@/i18n/formatters';
import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import type { Song } from './songList';

const THUMB_SIZE = 18;
const ACCESSIBILITY_STEP_MS = 10_000;

/** Follows the finger from the first touch, and seeks when it lifts. */
export function SeekBar({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useTheme().colors[song.subject.color].text;
  const seekTo = usePlayback((state) => state.seekTo);
  const playbackPositionMs = usePlayback((state) => state.positionMs);
  const [width, setWidth] = useState(1);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const durationMs = song.durationSec * 1000;
  const positionMs = clamp(dragPositionMs ?? playbackPositionMs, 0, durationMs);
  const getPositionMs = (x: number): number => clamp(x / width, 0, 1) * durationMs;

  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: (event) => setDragPositionMs(getPositionMs(event.x)),
    onUpdate: (event) => setDragPositionMs(getPositionMs(event.x)),
    onFinalize: (event) => {
      seekTo(getPositionMs(event.x));
      setDragPositionMs(null);
    },
  });

  return (
    <View>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label={t('songs.position')}
          aria-valuemin={0}
          aria-valuemax={song.durationSec}
          aria-valuenow={Math.floor(positionMs / 1000)}
          aria-valuetext={formatClock(positionMs / 1000)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            const stepMs = (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS;
            seekTo(clamp(positionMs + stepMs, 0, durationMs));
          }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <View style={styles.track}>
            <View
              style={[styles.fill, { backgroundColor, width: (positionMs / durationMs) * width }]}
            >
              <View style={[styles.thumb, { backgroundColor }]} />
            </View>
          </View>
        </View>
      </GestureDetector>
      <Row justify="space-between" style={styles.times}>
        <AppText variant="tag" tone="secondary">
          {formatClock(positionMs / 1000)}
        </AppText>
        <AppText variant="tag" tone="secondary">
          {formatClock(song.durationSec)}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 6, justifyContent: 'center', borderRadius: radius.pill },
  thumb: {
    position: 'absolute',
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
  },
  times: { marginTop: -spacing.sm, pointerEvents: 'none' },
}));
