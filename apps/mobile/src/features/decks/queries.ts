import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useProfile } from '@/features/settings/useSettings';
import { useLocalQuery } from '@/runtime/useLocalQuery';

import { type CardSummary, loadDeckCards, searchCards } from './cardSummaries';

export function useCardSearch(query: string): UseQueryResult<CardSummary[]> {
  const { level } = useProfile();
  return useLocalQuery(['cardSearch', level, query], (db) => searchCards(db, level, query), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useDeckCards(deckId: string): UseQueryResult<CardSummary[]> {
  return useLocalQuery(['deckCards', deckId], (db) => loadDeckCards(db, deckId));
}
