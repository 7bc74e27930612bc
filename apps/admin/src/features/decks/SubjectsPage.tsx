import type { ReactElement } from 'react';

import { EmojiTitle } from '@admin/components/Emoji';
import { RecordListPage } from '@admin/features/records/RecordListPage';
import type { RecordForm } from '@admin/features/records/RecordModal';
import { VALUE_LABELS } from '@admin/forms/labels';
import { SchemaFields } from '@admin/forms/SchemaFields';

const subjectForm: RecordForm<'subjects'> = {
  kind: 'subjects',
  createTitle: 'Yeni ders',
  editTitle: 'Dersi düzenle',
  Fields: () => (
    <SchemaFields
      of="Subject"
      names={['name', 'section', 'examWeight', 'color', 'icon', 'sortIndex']}
    />
  ),
  blankValues: { icon: 'open-book' },
};

export function SubjectsPage(): ReactElement {
  return (
    <RecordListPage
      recordForm={subjectForm}
      title="Dersler"
      description="Yeni kartlar, derslerin sınavdaki soru sayısıyla orantılı gelir."
      columns={[
        {
          title: 'Ders',
          render: (_, { data }) => <EmojiTitle icon={data.icon} title={data.name} />,
        },
        { title: 'Bölüm', render: (_, { data }) => VALUE_LABELS[data.section] },
        { title: 'Soru sayısı', render: (_, { data }) => data.examWeight },
        { title: 'Renk', render: (_, { data }) => VALUE_LABELS[data.color] },
        { title: 'Sıra', render: (_, { data }) => data.sortIndex },
      ]}
    />
  );
}
