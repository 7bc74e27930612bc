import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { MessageView } from '@/components/MessageView';
import { QueryView } from '@/components/QueryView';

import { CardList } from './CardList';
import { MAX_SEARCH_RESULTS } from './cardSummaries';
import { useCardSearch } from './queries';

export function CardSearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useCardSearch(query)}>
      {(cards) => {
        const countKey =
          cards.length === MAX_SEARCH_RESULTS ? 'decks.firstResults' : 'decks.resultCount';
        const header = (
          <AppText variant="small" tone="secondary">
            {t(countKey, { count: cards.length })}
          </AppText>
        );
        return (
          <CardList
            cards={cards}
            showsDeckTitle
            header={cards.length > 0 ? header : null}
            emptyView={
              <MessageView
                pose="thinking"
                title={t('decks.noResults')}
                message={t('decks.noResultsMessage')}
              />
            }
          />
        );
      }}
    </QueryView>
  );
}
