import { Button, Flex, Tag } from 'antd';
import type { ReactElement } from 'react';

import type { RecordKind, RecordStatus, Schemas } from '@admin/api/types';
import { ConfirmButton } from '@admin/components/ConfirmButton';
import { useAction } from '@admin/components/useAction';

import { changeStatus, type StatusAction } from './requests';

const CONFIRMATIONS: Record<StatusAction, string> = {
  publish: 'Deste yayımlandı.',
  unpublish: 'Deste taslağa alındı.',
  remove: 'Kaldırıldı.',
  restore: 'Geri getirildi.',
};

const STATUS_TAGS = {
  published: { label: 'Yayında', color: 'success' },
  draft: { label: 'Taslak', color: 'warning' },
  removed: { label: 'Kaldırıldı', color: 'error' },
};

export function StatusTag({ status }: { status: RecordStatus }): ReactElement {
  return <Tag color={STATUS_TAGS[status].color}>{STATUS_TAGS[status].label}</Tag>;
}

interface RecordActionsProps {
  kind: RecordKind;
  record: Pick<Schemas['EditableRecord'], 'id' | 'version' | 'status'>;
  onEdit: () => void;
}

export function RecordActions({ kind, record, onEdit }: RecordActionsProps): ReactElement {
  const { mutate, isPending } = useAction(async (action: StatusAction) => {
    await changeStatus(kind, record, action);
    return CONFIRMATIONS[action];
  });
  const buttonProps = { type: 'link', size: 'small', disabled: isPending } as const;
  if (record.status === 'removed') {
    return (
      <Button {...buttonProps} onClick={() => mutate('restore')}>
        Geri getir
      </Button>
    );
  }
  return (
    <Flex justify="end">
      {kind === 'decks' && record.status === 'draft' && (
        <ConfirmButton
          {...buttonProps}
          question="Deste yayımlansın mı?"
          consequence="Deste ve kartları adaylara hemen açılır."
          onConfirm={() => mutate('publish')}
        >
          Yayımla
        </ConfirmButton>
      )}
      {kind === 'decks' && record.status === 'published' && (
        <ConfirmButton
          {...buttonProps}
          question="Deste taslağa alınsın mı?"
          consequence="Deste ve kartları uygulamada gizlenir."
          onConfirm={() => mutate('unpublish')}
        >
          Taslağa al
        </ConfirmButton>
      )}
      <Button {...buttonProps} onClick={onEdit}>
        Düzenle
      </Button>
      <ConfirmButton
        {...buttonProps}
        danger
        question="Kaldırılsın mı?"
        consequence="Uygulamada gizlenir. Daha sonra geri getirebilirsiniz."
        onConfirm={() => mutate('remove')}
      >
        Kaldır
      </ConfirmButton>
    </Flex>
  );
}
