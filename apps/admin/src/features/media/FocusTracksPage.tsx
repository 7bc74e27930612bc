import type { ReactElement } from 'react';

import { EmojiTitle } from '@admin/components/Emoji';
import { RecordListPage } from '@admin/features/records/RecordListPage';
import type { RecordForm } from '@admin/features/records/RecordModal';
import { SchemaFields } from '@admin/forms/SchemaFields';
import { UploadField } from '@admin/forms/UploadField';
import { formatDuration } from '@admin/utils/format';

function FocusTrackFields(): ReactElement {
  return (
    <>
      <SchemaFields of="FocusTrack" names={['title', 'icon']} />
      <UploadField type="audio" />
      <SchemaFields of="FocusTrack" names={['sortIndex']} />
    </>
  );
}

const focusTrackForm: RecordForm<'focusTracks'> = {
  kind: 'focusTracks',
  createTitle: 'Yeni müzik',
  editTitle: 'Müziği düzenle',
  Fields: FocusTrackFields,
};

export function FocusTracksPage(): ReactElement {
  return (
    <RecordListPage
      recordForm={focusTrackForm}
      title="Odak müzikleri"
      description="Odak modunda, süre bitene kadar baştan tekrar çalar."
      columns={[
        {
          title: 'Müzik',
          render: (_, { data }) => <EmojiTitle icon={data.icon} title={data.title} />,
        },
        { title: 'Süre', render: (_, { data }) => formatDuration(data.durationSec) },
        { title: 'Sıra', render: (_, { data }) => data.sortIndex },
      ]}
    />
  );
}
