import { useIsMutating } from '@tanstack/react-query';
import { useBlocker } from '@tanstack/react-router';
import { App, Button, Modal } from 'antd';
import { isEqual } from 'es-toolkit/predicate';
import { type ComponentType, type ReactElement, useState } from 'react';

import { hasStatus } from '@admin/api/client';
import type { RecordKind } from '@admin/api/types';
import { useAction } from '@admin/components/useAction';
import { ApiForm } from '@admin/forms/ApiForm';
import { type FormValues, useFormState } from '@admin/forms/formState';
import { UPLOAD_KEY } from '@admin/forms/UploadField';

import { mergeEdits } from './mergeEdits';
import { fetchRecord, saveRecord } from './requests';

export interface RecordForm<Kind extends RecordKind> {
  kind: Kind;
  createTitle: string;
  editTitle: string;
  Fields: ComponentType;
  blankValues?: FormValues;
  isWide?: boolean;
}

interface RecordModalProps {
  recordForm: RecordForm<RecordKind>;
  /** Undefined for a new record. */
  record?: { id: string; version: number; data: FormValues };
  presetValues?: FormValues;
  onClose: () => void;
}

export function RecordModal({
  recordForm,
  record,
  presetValues,
  onClose,
}: RecordModalProps): ReactElement {
  const { kind, createTitle, editTitle, Fields, blankValues, isWide } = recordForm;
  const { message, modal } = App.useApp();
  const [stored, setStored] = useState(record);
  const original = stored?.data ?? { ...blankValues, ...presetValues };
  const form = useFormState(original);
  const isUploading = useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;
  const isEdited = !isEqual(form.values, original);

  const confirmDiscard = async (): Promise<boolean> =>
    !isEdited ||
    modal.confirm({
      title: 'Kaydetmeden çıkılsın mı?',
      content: 'Yaptığınız değişiklikler kaybolacak.',
      okText: 'Kaydetmeden çık',
      okButtonProps: { danger: true },
      cancelText: 'Düzenlemeye dön',
    });
  useBlocker({ shouldBlockFn: async () => !(await confirmDiscard()), disabled: !isEdited });
  const requestClose = async (): Promise<void> => {
    if (await confirmDiscard()) onClose();
  };

  const save = async (values: FormValues): Promise<void> => {
    await saveRecord(kind, stored, values);
    void message.success('Kaydedildi.');
    onClose();
  };
  const loadLatest = useAction(async (id: string) => {
    const latest = await fetchRecord(kind, id);
    const { values, conflicts } = mergeEdits(original, form.values, latest.data);
    setStored(latest);
    form.setValues(values);
    form.setErrors(conflicts);
    return 'Güncel kayıt açıldı. Gözden geçirip yeniden kaydedin.';
  });

  return (
    <Modal
      open
      title={record ? editTitle : createTitle}
      width={isWide ? 1080 : 600}
      centered
      footer={null}
      onCancel={requestClose}
    >
      <ApiForm
        form={form}
        submitLabel="Kaydet"
        isDisabled={isUploading}
        onSubmit={save}
        onCancel={requestClose}
        renderErrorAction={(error, dismissError) =>
          stored &&
          hasStatus(error, 409) && (
            <Button onClick={() => loadLatest.mutate(stored.id, { onSuccess: dismissError })}>
              Güncel kayıtla birleştir
            </Button>
          )
        }
      >
        <div className="record-fields">
          <Fields />
        </div>
      </ApiForm>
    </Modal>
  );
}
