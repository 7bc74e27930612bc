import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ActivityBar } from '@/features/media/ActivityBar';
import { usePlayback } from '@/features/media/useMedia';
import { usePlaybackFailureText } from '@/features/media/usePlaybackFailureText';

import { findLineIndex } from './lyrics';
import { SongCover } from './SongCover';
import type { Song } from './songList';
import { SongPlayButton } from './SongPlayButton';
import { useCurrentSong } from './useCurrentSong';

function SongBar({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stop = usePlayback((state) => state.stop);
  const hasFailed = usePlayback((state) => state.status === 'failed');
  const positionSec = usePlayback((state) => Math.floor(state.positionMs / 1000));
  const line = usePlayback((state) => song.lyrics[findLineIndex(song.lyrics, state.positionMs)]);
  const failureText = usePlaybackFailureText(song.audioUrl);
  return (
    <ActivityBar
      artwork={<SongCover song={song} size={44} />}
      title={song.title}
      subtitle={hasFailed ? failureText.title : (line?.text ?? song.subject.name)}
      accent={song.subject.color}
      progress={positionSec / song.durationSec}
      openHint={t('songs.openPlayer')}
      onOpen={() => navigation.navigate('SongPlayer')}
    >
      <SongPlayButton />
      <IconButton icon="close" label={t('songs.stop')} onPress={stop} />
    </ActivityBar>
  );
}

/** Shows the current song and its current line. Renders nothing without a song. */
export function MiniPlayer(): ReactElement | null {
  const song = useCurrentSong();
  return song ? <SongBar song={song} /> : null;
}
