import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListGroup, ListRow } from '@/components/ListGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { CardPreviewList } from '@/features/games/CardPreviewList';
import { useFormatters } from '@/i18n/formatters';

import { getSuccessRate, type Statistics } from './statistics';

/** The weakest decks and the most forgotten cards, each with a way to practise them. */
export function PracticeSuggestions({
  weakestDecks,
  forgottenCards,
}: Pick<Statistics, 'weakestDecks' | 'forgottenCards'>): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();
  return (
    <>
      {weakestDecks.length > 0 && (
        <>
          <SectionHeader title={t('statistics.weakestDecks')} />
          <ListGroup>
            {weakestDecks.map(({ deck, subject, ...totals }) => (
              <ListRow
                key={deck.id}
                emoji={deck.icon}
                label={deck.title}
                description={t('statistics.deckSuccess', {
                  subject: subject.name,
                  percent: formatPercent(getSuccessRate(totals)),
                })}
                value={t('statistics.practiceDeck')}
                onPress={() =>
                  navigation.navigate('Game', { mode: 'practice', source: { deckId: deck.id } })
                }
              />
            ))}
          </ListGroup>
        </>
      )}
      {forgottenCards.length > 0 && (
        <>
          <SectionHeader title={t('games.forgottenCards')} />
          <CardPreviewList
            cards={forgottenCards.map((card) => ({
              ...card,
              detail: t('statistics.againCount', { count: card.againCount }),
            }))}
            detailTone="red"
          />
          <Button
            label={t('statistics.practiceForgotten')}
            onPress={() =>
              navigation.navigate('Game', { mode: 'practice', source: { filter: 'forgotten' } })
            }
          />
        </>
      )}
    </>
  );
}
