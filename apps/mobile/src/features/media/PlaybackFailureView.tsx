import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';

import { usePlayableUri } from './useMedia';
import { usePlaybackFailureText } from './usePlaybackFailureText';

interface PlaybackFailureViewProps {
  mediaUrl: string;
  onRetry: () => void;
}

/** Offers a retry only when there is a file or a connection to try. */
export function PlaybackFailureView({ mediaUrl, onRetry }: PlaybackFailureViewProps): ReactElement {
  const { t } = useTranslation();
  const canRetry = usePlayableUri(mediaUrl) !== null;
  return (
    <MessageView pose="offline" {...usePlaybackFailureText(mediaUrl)}>
      {canRetry && <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />}
    </MessageView>
  );
}
