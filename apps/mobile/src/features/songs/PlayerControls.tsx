import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { DownloadButton } from '@/features/media/DownloadButton';
import { useRuntime } from '@/runtime/RuntimeContext';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius } from '@/theme/tokens';
import { useIsShortScreen } from '@/utils/useIsShortScreen';

import type { Song } from './songList';
import { SongPlayButton } from './SongPlayButton';

function RepeatButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { repeatMode, cycleRepeatMode } = useStore(useRuntime().songQueueStore);
  const isOn = repeatMode !== 'off';
  return (
    <View style={isOn && styles.repeatOn}>
      <IconButton
        icon="repeat"
        size={28}
        tone={isOn ? 'green' : 'secondary'}
        label={t(`songs.${repeatMode}Repeat`)}
        onPress={cycleRepeatMode}
      />
      {repeatMode === 'one' && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="tag" tone="onPrimary" maxFontSizeMultiplier={1}>
            1
          </AppText>
        </View>
      )}
    </View>
  );
}

export function PlayerControls({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const { playPrevious, playNext } = useRuntime().songQueueStore.getState();
  const skipButton = { size: 32, tone: 'default' } as const;
  return (
    <Row justify="space-between">
      <RepeatButton />
      <IconButton
        {...skipButton}
        icon="play-skip-back"
        label={t('songs.previous')}
        onPress={playPrevious}
      />
      <SongPlayButton size={useIsShortScreen() ? 60 : 76} />
      <IconButton
        {...skipButton}
        icon="play-skip-forward"
        label={t('songs.next')}
        onPress={playNext}
      />
      <DownloadButton title={song.title} mediaUrls={[song.audioUrl]} />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  repeatOn: { borderRadius: radius.pill, backgroundColor: colors.green.tint },
  badge: {
    position: 'absolute',
    right: 0,
    width: 16,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
