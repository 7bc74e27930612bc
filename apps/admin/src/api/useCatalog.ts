import { useQuery } from '@tanstack/react-query';

import { api, getData } from './client';
import type { Schemas } from './types';

const EMPTY_CATALOG: Schemas['Catalog'] = { subjects: [], decks: [], provinces: [] };
const STALE_TIME_MS = 30_000;

interface Catalog extends Readonly<Schemas['Catalog']> {
  findDeck: (id: string | null | undefined) => Schemas['DeckOption'] | undefined;
  getSubjectName: (id: string | undefined) => string | undefined;
}

export function useCatalog(): Catalog {
  const { data = EMPTY_CATALOG } = useQuery({
    queryKey: ['catalog'],
    queryFn: () => getData(api.GET('/api/catalog')),
    staleTime: STALE_TIME_MS,
  });
  return {
    ...data,
    findDeck: (id) => data.decks.find((deck) => deck.id === id),
    getSubjectName: (id) => data.subjects.find((subject) => subject.id === id)?.name,
  };
}
