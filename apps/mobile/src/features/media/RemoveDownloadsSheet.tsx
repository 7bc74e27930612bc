import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/Toast';

import { useFormatFileSize } from './useFormatFileSize';

interface RemoveDownloadsSheetProps {
  title: string;
  byteCount: number;
  onRemove: () => void;
  onClose: () => void;
}

export function RemoveDownloadsSheet({
  title,
  byteCount,
  onRemove,
  onClose,
}: RemoveDownloadsSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatFileSize = useFormatFileSize();
  const removal = useMutation({
    mutationFn: async () => onRemove(),
    onError: () => showToast(t('media.removeFailed'), 'red'),
    onSettled: onClose,
  });
  return (
    <ConfirmSheet
      title={title}
      message={t('media.removeMessage', { size: formatFileSize(byteCount) })}
      confirmLabel={t('media.remove')}
      onConfirm={removal.mutate}
      onClose={onClose}
    />
  );
}
