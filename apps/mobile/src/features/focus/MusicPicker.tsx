import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { Emoji } from '@/components/Emoji';
import { Panel } from '@/components/Panel';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { DownloadButton } from '@/features/media/DownloadButton';
import { PlayButton } from '@/features/media/PlayButton';
import { usePlayableUri, usePlayback } from '@/features/media/useMedia';
import { usePlaybackFailureText } from '@/features/media/usePlaybackFailureText';
import { createStylesHook } from '@/theme/createStylesHook';
import { borderWidth, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import type { FocusTrack } from './focusMusic';
import { useUpdateFocusPreferences } from './mutations';
import type { FocusOverview } from './queries';

function MusicHeading({ detail, isError }: { detail: string; isError?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible>
      <AppText role="heading" variant="strong">
        {t('focus.music')}
      </AppText>
      <AppText variant="small" tone={isError ? 'orange' : 'secondary'}>
        {detail}
      </AppText>
    </Column>
  );
}

function TrackControls({ track, onPlay }: { track: FocusTrack; onPlay: () => void }): ReactElement {
  const { t } = useTranslation();
  const status = usePlayback((state) =>
    state.track?.mediaUrl === track.audioUrl ? state.status : 'paused',
  );
  const pause = usePlayback((state) => state.pause);
  const isUnavailable = usePlayableUri(track.audioUrl) === null || status === 'failed';
  const failureText = usePlaybackFailureText(track.audioUrl);
  return (
    <>
      <MusicHeading
        detail={isUnavailable ? failureText.title : track.title}
        isError={isUnavailable}
      />
      <DownloadButton title={track.title} mediaUrls={[track.audioUrl]} />
      <PlayButton
        status={status}
        playLabel={t('focus.playMusic')}
        pauseLabel={t('focus.stopMusic')}
        onPlay={onPlay}
        onPause={pause}
      />
    </>
  );
}

export function MusicPicker({ overview }: { overview: FocusOverview }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const updatePreferences = useUpdateFocusPreferences();
  const track = overview.tracks.find(({ id }) => id === overview.preferences.trackId);
  const silence = { id: null, title: t('focus.silence'), icon: 'muted-speaker' };
  return (
    <Panel gap="sm" style={styles.panel}>
      <Row gap="xs" style={styles.header}>
        {track ? (
          <TrackControls track={track} onPlay={() => updatePreferences({ trackId: track.id })} />
        ) : (
          <MusicHeading detail={t('focus.pickMusic')} />
        )}
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.fill}
      >
        <Row role="radiogroup" aria-label={t('focus.music')} align="stretch" style={styles.options}>
          {[silence, ...overview.tracks].map(({ id, title, icon }) => {
            const isSelected = id === (track?.id ?? null);
            return (
              <Touchable
                key={id}
                role="radio"
                aria-checked={isSelected}
                onPress={() => updatePreferences({ trackId: id })}
                style={[styles.option, isSelected && styles.selected]}
              >
                <Emoji name={icon} size={28} />
                <AppText
                  variant="tag"
                  tone={isSelected ? 'green' : 'secondary'}
                  isCentered
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.1}
                >
                  {title}
                </AppText>
              </Touchable>
            );
          })}
        </Row>
      </ScrollView>
    </Panel>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { paddingHorizontal: 0, paddingTop: spacing.md, paddingBottom: spacing.sm },
  header: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  fill: { flexGrow: 1 },
  options: { flexGrow: 1, paddingHorizontal: spacing.sm },
  option: {
    flexGrow: 1,
    width: 64,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: borderWidth.side,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.green.tint, borderColor: colors.primary },
}));
