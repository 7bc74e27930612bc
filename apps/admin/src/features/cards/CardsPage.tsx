import { DownloadOutlined } from '@ant-design/icons';
import { getRouteApi, useNavigate } from '@tanstack/react-router';
import { Button } from 'antd';
import type { ReactElement } from 'react';

import { BASE_URL } from '@admin/api/client';
import { useCatalog } from '@admin/api/useCatalog';
import { DeckSelect } from '@admin/components/Selects';
import { RecordListPage } from '@admin/features/records/RecordListPage';

import { cardForm } from './cardForm';
import { VISUAL_KINDS } from './visualKinds';

const route = getRouteApi('/shell/cards');

export function CardsPage(): ReactElement {
  const { deckId } = route.useSearch();
  const navigate = useNavigate();
  const { findDeck } = useCatalog();
  return (
    <RecordListPage
      recordForm={cardForm}
      title="Kartlar"
      description="Düzeltmeler adaylara hemen ulaşır; tekrar takvimleri korunur."
      filter={{ deckId }}
      filterControls={
        <DeckSelect
          className="filter-wide"
          aria-label="Desteye göre süz"
          placeholder="Bütün desteler"
          allowClear
          value={deckId}
          onChange={(id?: string) => void navigate({ to: '/cards', search: { deckId: id } })}
        />
      }
      actions={
        deckId && (
          <Button
            icon={<DownloadOutlined aria-hidden />}
            href={`${BASE_URL}/api/exports/cards/${encodeURIComponent(deckId)}`}
            download
          >
            Desteyi Excel’e aktar
          </Button>
        )
      }
      columns={[
        {
          title: 'Soru ve cevap',
          render: (_, { data }) => (
            <div className="user-text">
              <p>{data.front}</p>
              <strong>{data.back}</strong>
            </div>
          ),
        },
        {
          title: 'Deste ve görsel',
          width: 220,
          render: (_, { data }) => (
            <div className="small">
              <p>{findDeck(data.deckId)?.title}</p>
              <p className="secondary">
                {data.visual ? VISUAL_KINDS[data.visual.kind].label : 'Görsel yok'}
              </p>
            </div>
          ),
        },
      ]}
    />
  );
}
