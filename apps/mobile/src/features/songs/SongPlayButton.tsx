import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayButton } from '@/features/media/PlayButton';
import { usePlayback } from '@/features/media/useMedia';
import { useRuntime } from '@/runtime/RuntimeContext';

export function SongPlayButton({ size }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  const { resume, pause } = useRuntime().playbackStore.getState();
  return (
    <PlayButton
      status={usePlayback((state) => state.status)}
      playLabel={t('songs.play')}
      pauseLabel={t('songs.pause')}
      onPlay={resume}
      onPause={pause}
      size={size}
    />
  );
}
