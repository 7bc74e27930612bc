import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/i18n/formatters';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { ProgressRing } from './ProgressRing';
import { RemoveDownloadsSheet } from './RemoveDownloadsSheet';
import { useDownloadSummary } from './useMedia';

interface DownloadButtonProps {
  /** Names the files for screen readers and in the confirmation. */
  title: string;
  mediaUrls: string[];
}

/** Downloads `mediaUrls`, cancels their download, or removes them once they are all stored. */
export function DownloadButton({ title, mediaUrls }: DownloadButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { colors } = useTheme();
  const { downloadFiles, cancelDownloads, removeFiles } = useRuntime().downloadStore.getState();
  const { downloadedCount, byteCount, isDownloading, progress } = useDownloadSummary(mediaUrls);
  const [isConfirming, setIsConfirming] = useState(false);
  const download = useMutation({
    mutationFn: downloadFiles,
    onError: () => showToast(t('media.downloadFailed'), 'red'),
  });

  if (isDownloading) {
    return (
      <Touchable
        aria-label={t('media.cancelDownload', { title, percent: formatPercent(progress) })}
        onPress={() => cancelDownloads(mediaUrls)}
        style={styles.button}
      >
        <ProgressRing progress={progress} size={26} thickness={3} color={colors.green.text}>
          <Icon name="stop" size={11} tone="green" />
        </ProgressRing>
      </Touchable>
    );
  }
  if (downloadedCount < mediaUrls.length) {
    return (
      <IconButton
        icon="arrow-down-circle-outline"
        size={28}
        label={t('media.download', { title })}
        onPress={() => download.mutate(mediaUrls)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="checkmark-circle"
        size={28}
        tone="green"
        label={t('media.removeDownload', { title })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RemoveDownloadsSheet
          title={title}
          byteCount={byteCount}
          onRemove={() => removeFiles(mediaUrls)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
