import { CheckOutlined } from '@ant-design/icons';
import { Button, Flex, Tag } from 'antd';
import type { ReactElement } from 'react';

import { api, getData } from '@admin/api/client';
import type { Schemas } from '@admin/api/types';
import { useCatalog } from '@admin/api/useCatalog';
import { useAction } from '@admin/components/useAction';
import { RecordActions, StatusTag } from '@admin/features/records/RecordActions';
import { formatInstant, formatNumber } from '@admin/utils/format';

import type { ReportedCard } from './queries';

const REASON_LABELS: Record<Schemas['ReceivedReport']['reason'], string> = {
  wrongAnswer: 'Cevap yanlış',
  outdated: 'Bilgi eskimiş',
  typo: 'Yazım hatası',
  other: 'Başka bir sorun',
};

interface ReportedCardPanelProps {
  reportedCard: ReportedCard;
  isResolved: boolean;
  onEdit: () => void;
}

export function ReportedCardPanel({
  reportedCard,
  isResolved,
  onEdit,
}: ReportedCardPanelProps): ReactElement {
  const { card, reports, reportCount } = reportedCard;
  const deck = useCatalog().findDeck(card.data.deckId);
  const resolve = useAction(async () => {
    const lastSequenceNumber = Math.max(...reports.map((report) => report.sequenceNumber));
    await getData(
      api.POST('/api/reports/resolutions', { body: { cardId: card.id, lastSequenceNumber } }),
    );
    return 'Bildirimler çözüldü olarak işaretlendi.';
  });
  return (
    <Flex component="article" vertical gap={12} className="panel panel-padded">
      <Flex justify="space-between" align="center" gap={8} wrap>
        <Flex align="center" gap={8} className="secondary">
          <strong>{formatNumber(reportCount)} bildirim</strong> · {deck?.title}
          {card.status !== 'published' && <StatusTag status={card.status} />}
        </Flex>
        <Flex align="center" gap={12}>
          <RecordActions kind="cards" record={card} onEdit={onEdit} />
          {!isResolved && (
            <Button
              icon={<CheckOutlined aria-hidden />}
              loading={resolve.isPending}
              onClick={() => resolve.mutate()}
            >
              Çözüldü
            </Button>
          )}
        </Flex>
      </Flex>
      <div className="columns">
        <Flex vertical gap={4} className="user-text">
          <p>{card.data.front}</p>
          <h2>{card.data.back}</h2>
          <p className="secondary small">{card.data.explanation}</p>
        </Flex>
        <ul className="report-list" tabIndex={0} aria-label="Bildirimler">
          {reports.map((report) => (
            <li key={report.sequenceNumber}>
              <Tag color="warning">{REASON_LABELS[report.reason]}</Tag>{' '}
              <span className="secondary small">
                {formatInstant(report.createdAt)}
                {report.cardVersion < card.version && ' · kart o zamandan beri değişti'}
              </span>
              <p className="user-text">{report.comment}</p>
            </li>
          ))}
        </ul>
      </div>
    </Flex>
  );
}
