import { useTranslation } from 'react-i18next';

import { useDownloadSummary } from './useMedia';

/** Explains why `mediaUrl` does not play: it needs a connection, or its download is unreadable. */
export function usePlaybackFailureText(mediaUrl: string): { title: string; message: string } {
  const { t } = useTranslation();
  return useDownloadSummary([mediaUrl]).downloadedCount > 0
    ? { title: t('media.unreadable'), message: t('media.unreadableMessage') }
    : { title: t('media.connectToPlay'), message: t('media.connectMessage') };
}
