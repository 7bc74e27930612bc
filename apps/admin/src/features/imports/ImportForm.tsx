import { DownloadOutlined, InboxOutlined } from '@ant-design/icons';
import { Button, Flex, Segmented, Upload } from 'antd';
import { type ReactElement, useEffect, useState } from 'react';

import { BASE_URL } from '@admin/api/client';
import type { ImportOptions, Schemas } from '@admin/api/types';
import { getMaxMegabytes, uploadFile } from '@admin/api/upload';
import { ProgressBar } from '@admin/components/ProgressBar';
import { DeckSelect } from '@admin/components/Selects';
import { ApiForm } from '@admin/forms/ApiForm';
import { useFormState } from '@admin/forms/formState';
import { buildOptions, NumberField, SelectField } from '@admin/forms/inputs';

const KINDS = {
  placementRows: {
    accept: '.pdf,.xlsx,.csv',
    formats: 'ÖSYM’nin “En Küçük ve En Büyük Puanlar” PDF’i, Excel ya da CSV',
    explanation: 'Dosya, aynı yıl, dönem ve puan türündeki tablonun yerini alır.',
  },
  cards: {
    accept: '.xlsx,.csv',
    formats: 'Excel ya da CSV',
    explanation:
      'Kodu ya da sorusu destede olan kart güncellenir, ötekiler eklenir. Kart silinmez.',
  },
};
const KIND_OPTIONS = [
  { value: 'placementRows', label: 'Taban puan tablosu' },
  { value: 'cards', label: 'Kartlar' },
];

function PlacementOptions(): ReactElement {
  return (
    <>
      <p className="secondary form-alert">Aşağıdakileri yalnızca dosyada yazmıyorsa doldurun.</p>
      <div className="field-row">
        <NumberField path={['year']} label="Yıl" />
        <NumberField path={['round']} label="Dönem" />
        <SelectField
          path={['level']}
          label="Puan türü"
          selectProps={{ allowClear: true, options: buildOptions(['P3', 'P93', 'P94']) }}
        />
      </div>
      <NumberField
        path={['scoreYear']}
        label="Sınav yılı"
        hint="Puanları kullanılan KPSS’nin yılı. Örneğin 2024/1’de 2022, 2024/2’de 2024."
      />
    </>
  );
}

export function ImportForm({
  onJobChange,
}: {
  onJobChange: (job?: Schemas['ImportJob']) => void;
}): ReactElement {
  const form = useFormState({ kind: 'placementRows' });
  const [file, setFile] = useState<File>();
  const [percent, setPercent] = useState<number>();
  const kind = form.values.kind as ImportOptions['kind'];
  const { accept, formats, explanation } = KINDS[kind];
  // A preview describes one file with one set of options.
  useEffect(() => onJobChange(undefined), [file, form.values, onJobChange]);

  const selectFile = (selectedFile: File): false => {
    setFile(selectedFile);
    return false;
  };
  const startImport = async (options: ImportOptions): Promise<void> => {
    onJobChange(undefined);
    // A browser cannot read a selected file again after it was saved with changes.
    await file!
      .slice(0, 1)
      .arrayBuffer()
      .catch(() => {
        throw new Error('Dosya, siz seçtikten sonra değişmiş. Yeniden seçin.');
      });
    const upload = uploadFile<Schemas['ImportJob']>('/api/imports', file!, setPercent, options);
    onJobChange(await upload.finally(() => setPercent(undefined)));
  };

  return (
    <div className="panel panel-padded">
      <ApiForm form={form} submitLabel="Dosyayı denetle" isDisabled={!file} onSubmit={startImport}>
        <div className="columns">
          <Flex vertical gap={12} className="form-alert">
            <Segmented
              aria-label="Aktarılacak içerik"
              block
              options={KIND_OPTIONS}
              value={kind}
              onChange={(value) => form.setValues({ kind: value })}
            />
            <Upload.Dragger accept={accept} showUploadList={false} beforeUpload={selectFile}>
              <InboxOutlined aria-hidden className="sample-score" />
              <p className="user-text">
                <strong>{file?.name ?? 'Dosyayı buraya bırakın ya da seçmek için tıklayın'}</strong>
              </p>
              <p className="secondary small">{formats}</p>
              <p className="secondary small">
                En çok {getMaxMegabytes('/api/imports')} MB ve 100.000 satır
              </p>
            </Upload.Dragger>
            {percent !== undefined && <ProgressBar label="Yükleniyor" percent={percent} />}
          </Flex>
          <div>
            <Flex justify="space-between" align="start" gap={12} className="form-alert">
              <p>{explanation}</p>
              <Button
                icon={<DownloadOutlined aria-hidden />}
                href={`${BASE_URL}/api/templates/${kind}`}
                download
              >
                Excel şablonu
              </Button>
            </Flex>
            {kind === 'cards' ? (
              <SelectField path={['deckId']} label="Deste" component={DeckSelect} />
            ) : (
              <PlacementOptions />
            )}
          </div>
        </div>
      </ApiForm>
    </div>
  );
}
