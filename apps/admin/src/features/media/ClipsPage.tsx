import { Flex } from 'antd';
import type { ReactElement } from 'react';

import { useCatalog } from '@admin/api/useCatalog';
import { RecordListPage } from '@admin/features/records/RecordListPage';
import type { RecordForm } from '@admin/features/records/RecordModal';
import { SchemaFields } from '@admin/forms/SchemaFields';
import { UploadField } from '@admin/forms/UploadField';
import { formatDuration } from '@admin/utils/format';

function ClipFields(): ReactElement {
  return (
    <>
      <SchemaFields of="Clip" names={['title', 'deckId']} />
      <UploadField type="video" />
      <SchemaFields of="Clip" names={['sortIndex']} />
    </>
  );
}

const clipForm: RecordForm<'clips'> = {
  kind: 'clips',
  createTitle: 'Yeni klip',
  editTitle: 'Klibi düzenle',
  Fields: ClipFields,
};

export function ClipsPage(): ReactElement {
  const { findDeck } = useCatalog();
  return (
    <RecordListPage
      recordForm={clipForm}
      title="Klipler"
      description="Kısa, dikey konu videoları. Bir klip, adayı ilgili desteye götürebilir."
      columns={[
        {
          title: 'Klip',
          render: (_, { data }) => (
            <Flex align="center" gap={12}>
              {data.posterUrl && <img className="thumbnail" src={data.posterUrl} alt="" />}
              <strong>{data.title}</strong>
            </Flex>
          ),
        },
        { title: 'Bağlı deste', render: (_, { data }) => findDeck(data.deckId)?.title ?? '—' },
        { title: 'Süre', render: (_, { data }) => formatDuration(data.durationSec) },
        { title: 'Sıra', render: (_, { data }) => data.sortIndex },
      ]}
    />
  );
}
