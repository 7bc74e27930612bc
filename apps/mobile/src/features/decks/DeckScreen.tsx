import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Chips } from '@/components/Chips';
import { MessageView } from '@/components/MessageView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { useStudyOverview } from '@/features/scheduling/queries';
import type { DeckProgress, StudyOverview } from '@/features/scheduling/studyOverview';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme/tokens';

import { CardList } from './CardList';
import type { CardStatus } from './cardSummaries';
import { DeckSummary } from './DeckSummary';
import { useDeckCards } from './queries';

const STATUSES: CardStatus[] = ['new', 'learning', 'learned'];

function DeckContent({
  deck,
  overview,
}: {
  deck: DeckProgress;
  overview: StudyOverview;
}): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<CardStatus | null>(null);
  return (
    <QueryView query={useDeckCards(deck.id)}>
      {(cards) => {
        const filterCards = (value: CardStatus | null): typeof cards =>
          cards.filter((card) => value === null || card.status === value);
        const options = [null, ...STATUSES].map((value) => ({
          value,
          label: `${value ? t(`decks.${value}`) : t('common.all')} ${filterCards(value).length}`,
        }));
        return (
          <CardList
            cards={filterCards(status)}
            header={
              <Column gap="md">
                <DeckSummary deck={deck} overview={overview} />
                <SectionHeader title={t('decks.cards')} />
                <Chips
                  label={t('decks.cards')}
                  options={options}
                  value={status}
                  onChange={setStatus}
                />
              </Column>
            }
            emptyView={
              <AppText tone="secondary" isCentered style={{ padding: spacing.xxl }}>
                {t('decks.noCardsInFilter')}
              </AppText>
            }
          />
        );
      }}
    </QueryView>
  );
}

export function DeckScreen({ route }: RootScreenProps<'Deck'>): ReactElement {
  const { t } = useTranslation();
  const overviewQuery = useStudyOverview();
  const deck = overviewQuery.data?.decks.find(({ id }) => id === route.params.deckId);
  return (
    <Screen layout="fixed" header={<BackHeader title={deck?.subject.name ?? t('tabs.Decks')} />}>
      <QueryView query={overviewQuery}>
        {(overview) =>
          deck ? (
            <DeckContent deck={deck} overview={overview} />
          ) : (
            <MessageView
              pose="thinking"
              title={t('decks.unavailable')}
              message={t('decks.unavailableMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
