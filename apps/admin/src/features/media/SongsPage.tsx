import type { ReactElement } from 'react';

import { useCatalog } from '@admin/api/useCatalog';
import { RecordListPage } from '@admin/features/records/RecordListPage';
import type { RecordForm } from '@admin/features/records/RecordModal';
import { SchemaFields } from '@admin/forms/SchemaFields';
import { UploadField } from '@admin/forms/UploadField';
import { formatDuration } from '@admin/utils/format';

import { LyricsText, LyricsTiming } from './LyricsEditor';

function SongFields(): ReactElement {
  return (
    <div className="columns">
      <div>
        <SchemaFields of="Song" names={['title', 'subjectId']} />
        <UploadField type="audio" hasPreview={false} />
        <LyricsText />
        <SchemaFields of="Song" names={['sortIndex']} />
      </div>
      <LyricsTiming />
    </div>
  );
}

const songForm: RecordForm<'songs'> = {
  kind: 'songs',
  createTitle: 'Yeni şarkı',
  editTitle: 'Şarkıyı düzenle',
  Fields: SongFields,
  blankValues: { lyrics: [] },
  isWide: true,
};

export function SongsPage(): ReactElement {
  const { getSubjectName } = useCatalog();
  return (
    <RecordListPage
      recordForm={songForm}
      title="Şarkılar"
      description="Sözler, uygulamada şarkıyla birlikte dize dize akar."
      columns={[
        { title: 'Şarkı', render: (_, { data }) => <strong>{data.title}</strong> },
        { title: 'Ders', render: (_, { data }) => getSubjectName(data.subjectId) },
        { title: 'Süre', render: (_, { data }) => formatDuration(data.durationSec) },
        { title: 'Sözler', render: (_, { data }) => `${data.lyrics.length} dize` },
        { title: 'Sıra', render: (_, { data }) => data.sortIndex },
      ]}
    />
  );
}
