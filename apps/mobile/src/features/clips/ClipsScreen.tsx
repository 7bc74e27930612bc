import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Stack';
import { MissingContentView } from '@/features/content/DownloadStatus';
import { darkColors } from '@/theme/colors';
import { ThemeContext, THEMES } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import type { PageSize } from './ClipPage';
import { ClipPager } from './ClipPager';
import { useClipFeed } from './queries';
import { useClipPlayback } from './useClipPlayback';

/** Dark in both themes, like the videos. */
export function ClipsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const query = useClipFeed();
  const [pageSize, setPageSize] = useState<PageSize | null>(null);
  const playback = useClipPlayback();
  // A cached feed may hold an outdated `startIndex`.
  const isReady = pageSize !== null && query.isFetchedAfterMount;
  return (
    <ThemeContext value={THEMES.dark}>
      {isScreenFocused && <StatusBar style="light" />}
      <View
        style={styles.screen}
        onLayout={({ nativeEvent: { layout } }) => {
          // A covered screen may be measured as empty.
          if (layout.height > 0) setPageSize({ width: layout.width, height: layout.height });
        }}
      >
        <QueryView query={query}>
          {(feed) =>
            feed.clips.length === 0 ? (
              <MissingContentView />
            ) : (
              isReady && (
                // Scroll offsets are multiples of the height, so a new height needs a new list.
                <ClipPager
                  key={pageSize.height}
                  feed={feed}
                  pageSize={pageSize}
                  playback={playback}
                />
              )
            )
          }
        </QueryView>
        <Row justify="space-between" style={[styles.header, { top: insets.top + spacing.sm }]}>
          <View style={styles.button}>
            <IconButton
              icon="arrow-back"
              tone="default"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          </View>
          <View style={styles.button}>
            <IconButton
              icon={playback.isMuted ? 'volume-mute' : 'volume-high'}
              tone="default"
              label={t(playback.isMuted ? 'clips.unmute' : 'clips.mute')}
              onPress={playback.toggleMute}
            />
          </View>
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  header: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
  button: { borderRadius: radius.pill, backgroundColor: darkColors.scrim },
});
