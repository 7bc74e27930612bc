import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { KeepAwake } from '@/features/media/KeepAwake';
import { PlaybackFailureView } from '@/features/media/PlaybackFailureView';
import { usePlayback } from '@/features/media/useMedia';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { useIsShortScreen } from '@/utils/useIsShortScreen';

import { LyricsView } from './LyricsView';
import { PlayerControls } from './PlayerControls';
import { SeekBar } from './SeekBar';
import { SongCover } from './SongCover';
import type { Song } from './songList';
import { useCurrentSong } from './useCurrentSong';

function SongHeader({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  return (
    <Row gap="md" style={styles.header}>
      <SongCover song={song} size={isShortScreen ? 52 : 76} />
      <Column isFlexible>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {song.title}
        </AppText>
        <AppText variant="small" tone={song.subject.color}>
          {song.subject.name} · {t('songs.noVocals')}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-down"
        size={28}
        tone="default"
        label={t('songs.minimize')}
        onPress={navigation.goBack}
      />
    </Row>
  );
}

function SongPlayer({ song }: { song: Song }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const status = usePlayback((state) => state.status);
  const resume = usePlayback((state) => state.resume);
  return (
    <LinearGradient
      colors={[colors[song.subject.color].tint, colors.background]}
      locations={[0, 0.45]}
      style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {status === 'playing' && <KeepAwake />}
      <SongHeader song={song} />
      {status === 'failed' ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.failure}>
          <PlaybackFailureView mediaUrl={song.audioUrl} onRetry={resume} />
        </ScrollView>
      ) : (
        <View style={styles.fill}>
          <LyricsView key={song.id} song={song} />
          <LinearGradient
            colors={[`${colors.background}00`, colors.background]}
            style={styles.fade}
          />
        </View>
      )}
      <Column gap="xs" style={styles.controls}>
        {status !== 'failed' && <SeekBar song={song} />}
        <PlayerControls song={song} />
      </Column>
    </LinearGradient>
  );
}

export function SongPlayerScreen(): ReactElement | null {
  const navigation = useNavigation();
  const song = useCurrentSong();
  useEffect(() => {
    if (!song) navigation.goBack();
  }, [song, navigation]);
  return song ? <SongPlayer song={song} /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingLeft: spacing.xxl, paddingRight: spacing.md, paddingVertical: spacing.lg },
  failure: { flexGrow: 1 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 48, pointerEvents: 'none' },
  controls: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
});
