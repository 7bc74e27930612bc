import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { DownloadButton } from '@/features/media/DownloadButton';
import { usePlayableUri } from '@/features/media/useMedia';
import { formatClock } from '@/i18n/formatters';
import { spacing } from '@/theme/tokens';

import { SongCover } from './SongCover';
import type { Song } from './songList';
import { useCurrentSong } from './useCurrentSong';

export function SongRow({ song, onPress }: { song: Song; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isCurrent = useCurrentSong()?.id === song.id;
  const isPlayable = usePlayableUri(song.audioUrl) !== null;
  const accent = song.subject.color;
  return (
    <Row style={styles.row}>
      <Touchable aria-current={isCurrent} onPress={onPress} style={styles.summary}>
        <SongCover song={song} size={52} />
        <Column isFlexible>
          <AppText variant="strong" tone={isCurrent ? accent : 'default'} numberOfLines={2}>
            {song.title}
          </AppText>
          <Row gap="xs">
            {isCurrent && isPlayable && <Icon name="musical-notes" size={14} tone={accent} />}
            {!isPlayable && <Icon name="cloud-offline" size={14} tone="orange" />}
            <AppText
              variant="caption"
              tone={isPlayable ? 'secondary' : 'orange'}
              numberOfLines={1}
              style={styles.detail}
            >
              {isPlayable
                ? [formatClock(song.durationSec), song.lyrics[0]?.text].filter(Boolean).join(' · ')
                : t('media.connectToPlay')}
            </AppText>
          </Row>
        </Column>
      </Touchable>
      <DownloadButton title={song.title} mediaUrls={[song.audioUrl]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -spacing.xs, marginRight: -spacing.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  detail: { flex: 1 },
});
