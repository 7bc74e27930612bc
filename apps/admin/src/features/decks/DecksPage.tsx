import { Link } from '@tanstack/react-router';
import { type ReactElement, useState } from 'react';

import { useCatalog } from '@admin/api/useCatalog';
import { EmojiTitle } from '@admin/components/Emoji';
import { SubjectSelect } from '@admin/components/Selects';
import { RecordListPage } from '@admin/features/records/RecordListPage';
import type { RecordForm } from '@admin/features/records/RecordModal';
import { SchemaFields } from '@admin/forms/SchemaFields';
import { formatNumber } from '@admin/utils/format';

const deckForm: RecordForm<'decks'> = {
  kind: 'decks',
  createTitle: 'Yeni deste',
  editTitle: 'Desteyi düzenle',
  Fields: () => (
    <SchemaFields of="DeckContent" names={['title', 'subjectId', 'icon', 'levels', 'sortIndex']} />
  ),
  blankValues: { levels: ['P3', 'P93', 'P94'], icon: 'open-book' },
};

export function DecksPage(): ReactElement {
  const { findDeck, getSubjectName } = useCatalog();
  const [subjectId, setSubjectId] = useState<string>();
  return (
    <RecordListPage
      recordForm={deckForm}
      title="Desteler"
      description="Yeni deste taslak olarak açılır; yayımlayana kadar adaylar görmez."
      filter={{ subjectId }}
      filterControls={
        <SubjectSelect
          className="filter"
          aria-label="Derse göre süz"
          placeholder="Bütün dersler"
          allowClear
          value={subjectId}
          onChange={setSubjectId}
        />
      }
      columns={[
        {
          title: 'Deste',
          render: (_, { data }) => <EmojiTitle icon={data.icon} title={data.title} />,
        },
        {
          title: 'Ders',
          render: (_, { data }) => (
            <>
              <p>{getSubjectName(data.subjectId)}</p>
              <p className="secondary small nowrap">{data.levels.join(', ')}</p>
            </>
          ),
        },
        { title: 'Sıra', render: (_, { data }) => data.sortIndex },
        {
          title: 'Kartlar',
          render: (_, { id }) => (
            <Link className="nowrap" to="/cards" search={{ deckId: id }}>
              {formatNumber(findDeck(id)?.cardCount ?? 0)} kart
            </Link>
          ),
        },
      ]}
    />
  );
}
