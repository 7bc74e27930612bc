import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Mascot } from '@/components/Mascot';
import { QueryView } from '@/components/QueryView';
import { Screen, SCREEN_LIST_PROPS } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { Column, Row } from '@/components/Stack';
import { MissingContentView } from '@/features/content/DownloadStatus';
import { DownloadButton } from '@/features/media/DownloadButton';
import { useFormatters } from '@/i18n/formatters';
import { useRuntime } from '@/runtime/RuntimeContext';
import { spacing } from '@/theme/tokens';
import { useIsShortScreen } from '@/utils/useIsShortScreen';

import { MiniPlayer } from './MiniPlayer';
import { useSongs } from './queries';
import type { Song } from './songList';
import { SongRow } from './SongRow';

function SongBanner({ songs }: { songs: Song[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const duration = formatDuration(sumBy(songs, (song) => song.durationSec));
  return (
    <Banner>
      <Row gap="sm">
        <Column isFlexible gap="xs">
          <AppText variant="tag" tone="onPrimary">
            {t('songs.count', { count: songs.length })} · {duration}
          </AppText>
          <AppText variant="title" tone="onPrimary">
            {t('songs.headline')}
          </AppText>
          <AppText variant="small" tone="onPrimary">
            {t('songs.noVocalsMessage')}
          </AppText>
        </Column>
        <Mascot pose="listening" size={useIsShortScreen() ? 72 : 104} />
      </Row>
    </Banner>
  );
}

function SongList({ songs }: { songs: Song[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { songQueueStore, playbackStore } = useRuntime();
  const subjects = uniqBy(songs, (song) => song.subjectId).map((song) => song.subject);

  function openSong(song: Song): void {
    songQueueStore.getState().playSong(song, songs);
    navigation.navigate('SongPlayer');
  }

  function playAll(): void {
    const { findPlayableUri } = playbackStore.getState();
    const song = songs.find(({ audioUrl }) => findPlayableUri(audioUrl) !== null) ?? songs[0];
    if (song) openSong(song);
  }

  return (
    <FlashList
      {...SCREEN_LIST_PROPS}
      data={subjects}
      keyExtractor={(subject) => subject.id}
      ListHeaderComponent={
        <Column gap="md">
          <SongBanner songs={songs} />
          <Button variant="secondary" label={t('songs.playAll')} onPress={playAll} />
        </Column>
      }
      renderItem={({ item: subject }) => {
        const subjectSongs = songs.filter((song) => song.subjectId === subject.id);
        return (
          <Column gap="sm" style={styles.section}>
            <SectionHeader
              title={subject.name}
              detail={t('songs.count', { count: subjectSongs.length })}
            />
            <ListGroup>
              {subjectSongs.map((song) => (
                <SongRow key={song.id} song={song} onPress={() => openSong(song)} />
              ))}
            </ListGroup>
          </Column>
        );
      }}
    />
  );
}

export function SongListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSongs();
  const mediaUrls = query.data?.map((song) => song.audioUrl) ?? [];
  const downloadButton = mediaUrls.length > 0 && (
    <DownloadButton title={t('songs.allSongs')} mediaUrls={mediaUrls} />
  );
  return (
    <Screen
      layout="fixed"
      header={<BackHeader title={t('media.songs')} trailing={downloadButton} />}
    >
      <QueryView query={query}>
        {(songs) => (songs.length === 0 ? <MissingContentView /> : <SongList songs={songs} />)}
      </QueryView>
      <MiniPlayer />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.lg } });
