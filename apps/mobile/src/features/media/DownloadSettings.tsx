import { sumBy } from 'es-toolkit/math';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { EmojiName } from '@/components/Emoji';
import { ListGroup, ListRow } from '@/components/ListGroup';
import { Column, Row } from '@/components/Stack';
import { useRuntime } from '@/runtime/RuntimeContext';

import { DownloadButton } from './DownloadButton';
import { type MediaCategory, useMediaUrls } from './queries';
import { RemoveDownloadsSheet } from './RemoveDownloadsSheet';
import { useFormatFileSize } from './useFormatFileSize';
import { useDownloadSummary } from './useMedia';

const CATEGORIES: { category: MediaCategory; emoji: EmojiName }[] = [
  { category: 'songs', emoji: 'headphone' },
  { category: 'clips', emoji: 'clapper-board' },
  { category: 'focusMusic', emoji: 'tomato' },
];

interface CategoryRowProps {
  title: string;
  emoji: EmojiName;
  mediaUrls: string[];
}

function CategoryRow({ title, emoji, mediaUrls }: CategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const formatFileSize = useFormatFileSize();
  const { downloadedCount, byteCount } = useDownloadSummary(mediaUrls);
  const description =
    downloadedCount === 0
      ? t('media.notDownloaded')
      : t('media.downloadedCount', {
          downloadedCount,
          totalCount: mediaUrls.length,
          size: formatFileSize(byteCount),
        });
  return (
    <Row>
      <Column isFlexible>
        <ListRow emoji={emoji} label={title} description={description} />
      </Column>
      {mediaUrls.length > 0 && <DownloadButton title={title} mediaUrls={mediaUrls} />}
    </Row>
  );
}

/** The group of Settings that downloads and removes media. */
export function DownloadSettings(): ReactElement {
  const { t } = useTranslation();
  const formatFileSize = useFormatFileSize();
  const { downloadStore } = useRuntime();
  const { data: urlsByCategory } = useMediaUrls();
  const byteCount = useStore(downloadStore, (state) =>
    sumBy(Object.values(state.files), (file) => file.byteCount),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListGroup title={t('media.downloads')}>
        {CATEGORIES.map(({ category, emoji }) => (
          <CategoryRow
            key={category}
            title={t(`media.${category}`)}
            emoji={emoji}
            mediaUrls={urlsByCategory?.[category] ?? []}
          />
        ))}
        {byteCount > 0 && (
          <ListRow
            emoji="wastebasket"
            label={t('media.removeAll')}
            value={formatFileSize(byteCount)}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListGroup>
      {isConfirming && (
        <RemoveDownloadsSheet
          title={t('media.removeAll')}
          byteCount={byteCount}
          onRemove={downloadStore.getState().removeAllFiles}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
