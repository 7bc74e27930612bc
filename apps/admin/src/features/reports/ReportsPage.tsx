import { Pagination, Segmented, Skeleton } from 'antd';
import { type ReactElement, useState } from 'react';

import type { ContentRecord } from '@admin/api/types';
import { EmptyMessage, QueryError } from '@admin/components/Message';
import { Page } from '@admin/components/Page';
import { cardForm } from '@admin/features/cards/cardForm';
import { RecordModal } from '@admin/features/records/RecordModal';

import { useReportedCards } from './queries';
import { ReportedCardPanel } from './ReportedCardPanel';

const PAGE_SIZE = 10;
const STATUS_OPTIONS = [
  { value: false, label: 'Bekleyenler' },
  { value: true, label: 'Çözülenler' },
];

export function ReportsPage(): ReactElement {
  const [{ page, isResolved }, setView] = useState({ page: 1, isResolved: false });
  const [editedCard, setEditedCard] = useState<ContentRecord<'cards'>>();
  const query = useReportedCards({ page, isResolved, pageSize: PAGE_SIZE });
  const isEmpty = query.data?.cards.length === 0;
  if (isEmpty && page > 1) setView({ page: page - 1, isResolved });
  return (
    <Page
      title="Hata bildirimleri"
      description="Adayların kartlarda gördüğü hatalar. En çok bildirilen kart en üsttedir."
      actions={
        <Segmented
          aria-label="Görünüm"
          options={STATUS_OPTIONS}
          value={isResolved}
          onChange={(value) => setView({ page: 1, isResolved: value })}
        />
      }
    >
      <QueryError query={query} />
      {query.isPending && <Skeleton active />}
      {isEmpty && (
        <div className="panel">
          <EmptyMessage
            text={isResolved ? 'Henüz çözülen bildirim yok.' : 'Bekleyen bildirim yok.'}
          />
        </div>
      )}
      {query.data?.cards.map((item) => (
        <ReportedCardPanel
          key={item.card.id}
          reportedCard={item}
          isResolved={isResolved}
          onEdit={() => setEditedCard(item.card)}
        />
      ))}
      <Pagination
        align="end"
        hideOnSinglePage
        showSizeChanger={false}
        current={page}
        pageSize={PAGE_SIZE}
        total={query.data?.totalCount}
        onChange={(nextPage) => setView({ page: nextPage, isResolved })}
      />
      {editedCard && (
        <RecordModal
          recordForm={cardForm}
          record={editedCard}
          onClose={() => setEditedCard(undefined)}
        />
      )}
    </Page>
  );
}
