import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, getData } from '@admin/api/client';
import type { ContentRecord, Schemas } from '@admin/api/types';

const REFRESH_INTERVAL_MS = 60_000;

export type ReportedCard = Omit<Schemas['ReportedCard'], 'card'> & { card: ContentRecord<'cards'> };

interface ReportedCardPage {
  cards: ReportedCard[];
  totalCount: number;
}

export function useReportedCards(query: {
  page?: number;
  pageSize: number;
  isResolved?: boolean;
}): UseQueryResult<ReportedCardPage> {
  return useQuery({
    queryKey: ['reports', query],
    queryFn: async () =>
      (await getData(api.GET('/api/reports', { params: { query } }))) as ReportedCardPage,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
