import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { OptionList } from '@/components/OptionList';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import type { Card } from '@/database/schema/content';

import { useReportCard } from './mutations';
import type { CardReport } from './reportQueue';

const REASONS = ['wrongAnswer', 'outdated', 'typo', 'other'] as const;
const MAX_COMMENT_LENGTH = 500;
const EMPTY_DRAFT: { reason: CardReport['reason'] | null; comment: string } = {
  reason: null,
  comment: '',
};

/** The draft outlives the sheet, so closing it by accident loses nothing. */
export function ReportCardButton({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [{ reason, comment }, setDraft] = useState(EMPTY_DRAFT);
  const reportCard = useReportCard();

  const finish = (): void => {
    setIsOpen(false);
    setDraft(EMPTY_DRAFT);
    showToast(t('cardReports.thanks'));
  };
  const submit = (): void => {
    if (reason === null) return;
    const report = {
      cardId: card.id,
      cardVersion: card.version,
      reason,
      comment: comment.trim() || null,
    };
    reportCard.mutate(report, { onSuccess: finish });
  };

  return (
    <>
      <IconButton
        icon="flag-outline"
        size={20}
        tone="secondary"
        label={t('cardReports.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('cardReports.title')} onClose={() => setIsOpen(false)}>
          <OptionList
            label={t('cardReports.reason')}
            options={REASONS.map((value) => ({ value, label: t(`cardReports.${value}`) }))}
            value={reason}
            onChange={(value) => setDraft({ reason: value, comment })}
          />
          <TextField
            label={t('cardReports.comment')}
            placeholder={t('cardReports.anonymous')}
            multiline
            maxLength={MAX_COMMENT_LENGTH}
            value={comment}
            onChangeText={(text) => setDraft({ reason, comment: text })}
          />
          <Button
            label={t('cardReports.send')}
            isDisabled={reason === null}
            isBusy={reportCard.isPending}
            onPress={submit}
          />
        </BottomSheet>
      )}
    </>
  );
}
