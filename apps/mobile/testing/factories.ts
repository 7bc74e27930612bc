import type { ApiSchemas, ContentPage } from '@/api/types';

type Builder<Name extends keyof ApiSchemas> = (
  overrides?: Partial<ApiSchemas[Name]>,
) => ApiSchemas[Name];

export const buildSubject: Builder<'Subject'> = (overrides) => ({
  id: 'history',
  name: 'Tarih',
  section: 'culture',
  examWeight: 27,
  color: 'purple',
  icon: 'scroll',
  sortIndex: 0,
  ...overrides,
});

export const buildDeck: Builder<'Deck'> = (overrides) => ({
  id: 'deck',
  subjectId: 'history',
  title: 'Kongreler',
  icon: 'scroll',
  levels: ['P3', 'P93', 'P94'],
  sortIndex: 0,
  version: 1,
  ...overrides,
});

export const buildCard: Builder<'Card'> = ({ id = 'card-0', ...overrides } = {}) => ({
  id,
  deckId: 'deck',
  front: `Question of ${id}`,
  back: `Answer of ${id}`,
  explanation: 'Explanation',
  trueStatement: `True statement of ${id}`,
  falseStatement: `False statement of ${id}`,
  source: null,
  imageUrl: null,
  visual: null,
  sortIndex: 0,
  version: 1,
  ...overrides,
});

export const buildContentPage: Builder<'ContentPage'> = (overrides) => ({
  epoch: 'epoch-1',
  version: 1,
  latestVersion: 1,
  hasMore: false,
  subjects: [],
  decks: [],
  cards: [],
  badges: [],
  quotes: [],
  scoreCoefficients: [],
  placementRows: [],
  songs: [],
  clips: [],
  focusTracks: [],
  removedRecords: [],
  ...overrides,
});

/** Returns one subject with one deck, whose cards are `card-0`, `card-1` and so on. */
export function buildDeckContent(
  cardCount: number,
): Pick<ContentPage, 'subjects' | 'decks' | 'cards'> {
  return {
    subjects: [buildSubject()],
    decks: [buildDeck()],
    cards: Array.from({ length: cardCount }, (_, sortIndex) =>
      buildCard({ id: `card-${sortIndex}`, sortIndex }),
    ),
  };
}
