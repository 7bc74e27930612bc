import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';

import { useContentDownload } from './useContentDownload';

/** Fills a screen whose content is not in the cache, with the download's progress or failure. */
export function MissingContentView(): ReactElement {
  const { t } = useTranslation();
  const { status, progress, retry } = useContentDownload();
  if (status === 'downloading') {
    return (
      <MessageView pose="waving" title={t('content.downloading')} message={t('content.offlineAfterwards')}>
        <ProgressBar label={t('content.downloading')} progress={progress} height={14} />
      </MessageView>
    );
  }
  const hasFailed = status === 'failed';
  return (
    <MessageView
      pose={hasFailed ? 'offline' : 'thinking'}
      title={t(hasFailed ? 'content.failed' : 'content.empty')}
      message={t(hasFailed ? 'content.failedMessage' : 'content.emptyMessage')}
    >
      <Button label={t('common.retry')} onPress={retry} />
    </MessageView>
  );
}

/** Reports the first download beside other content. */
export function DownloadNotice(): ReactElement {
  const { t } = useTranslation();
  const { status, progress, retry } = useContentDownload();
  switch (status) {
    case 'downloading':
      return (
        <Notice emoji="books" title={t('content.downloading')} message={t('content.offlineAfterwards')}>
          <ProgressBar label={t('content.downloading')} progress={progress} />
        </Notice>
      );
    case 'failed':
      return (
        <Notice emoji="warning" accent="orange" title={t('content.failed')} message={t('content.failedMessage')}>
          <Button variant="secondary" label={t('common.retry')} onPress={retry} />
        </Notice>
      );
    case 'complete':
      return <Notice emoji="books" title={t('content.ready')} message={t('content.readyMessage')} />;
  }
}
