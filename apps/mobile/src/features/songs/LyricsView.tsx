import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { usePlayback } from '@/features/media/useMedia';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { useIsShortScreen } from '@/utils/useIsShortScreen';

import { findLineIndex } from './lyrics';
import type { Song } from './songList';

/** The current line rests this far down the view, so that the next lines can be read ahead. */
const CURRENT_LINE_POSITION = 0.25;
/** After a drag, the view does not follow the song for this long. */
const MANUAL_SCROLL_TIMEOUT_MS = 4000;

/** Highlights the current line and scrolls to it. Give it a new `key` for each song. */
export function LyricsView({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const accent = song.subject.color;
  const { colors } = useTheme();
  const variant = useIsShortScreen() ? 'heading' : 'title';
  const isMotionReduced = useReducedMotion();
  const seekTo = usePlayback((state) => state.seekTo);
  const lineIndex = usePlayback((state) => findLineIndex(song.lyrics, state.positionMs));
  const scrollView = useRef<ScrollViewInstance>(null);
  const draggedAt = useRef(0);
  const [viewHeight, setViewHeight] = useState(0);
  const [lineOffsets, setLineOffsets] = useState<Record<number, number>>({});
  const scrollOffset = Math.max(
    0,
    (lineOffsets[lineIndex] ?? 0) - viewHeight * CURRENT_LINE_POSITION,
  );

  useEffect(() => {
    if (Date.now() - draggedAt.current < MANUAL_SCROLL_TIMEOUT_MS) return;
    scrollView.current?.scrollTo({ y: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollView}
      showsVerticalScrollIndicator={false}
      onLayout={(event) => setViewHeight(event.nativeEvent.layout.height)}
      onScrollBeginDrag={() => (draggedAt.current = Date.now())}
      contentContainerStyle={[styles.content, { paddingBottom: viewHeight / 2 }]}
    >
      <Row gap="sm" style={styles.line}>
        <Icon name="musical-notes" size={20} tone={lineIndex < 0 ? accent : 'secondary'} />
        <AppText variant="label" tone={lineIndex < 0 ? accent : 'secondary'} style={styles.hint}>
          {t('songs.lyricsHint')}
        </AppText>
      </Row>
      {song.lyrics.map((line, index) => {
        const isCurrent = index === lineIndex;
        return (
          <Touchable
            key={index}
            aria-current={isCurrent}
            onLayout={({ nativeEvent: { layout } }) =>
              setLineOffsets((offsets) => ({ ...offsets, [index]: layout.y }))
            }
            onPress={() => {
              draggedAt.current = 0;
              seekTo(line.startMs);
            }}
            style={[styles.line, isCurrent && { backgroundColor: colors[accent].text }]}
          >
            <AppText
              variant={variant}
              tone="secondary"
              style={isCurrent && { color: colors.background }}
            >
              {line.text}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  line: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.panel,
  },
  hint: { flex: 1 },
});
