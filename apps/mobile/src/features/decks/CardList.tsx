import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchablePanel } from '@/components/Panel';
import { SCREEN_LIST_PROPS } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { CardSheet } from '@/features/content/CardSheet';
import type { AccentName } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import type { CardStatus, CardSummary } from './cardSummaries';

const STATUS_ACCENTS: Record<CardStatus, AccentName> = {
  new: 'blue',
  learning: 'orange',
  learned: 'green',
};

interface CardListProps {
  cards: CardSummary[];
  header: ReactElement | null;
  emptyView: ReactElement;
  showsDeckTitle?: boolean;
}

/** A virtualised list of cards. A tap opens the card. */
export function CardList({
  cards,
  header,
  emptyView,
  showsDeckTitle = false,
}: CardListProps): ReactElement {
  const { t } = useTranslation();
  const [openCardId, setOpenCardId] = useState<string | null>(null);
  return (
    <>
      <FlashList
        {...SCREEN_LIST_PROPS}
        data={cards}
        keyExtractor={(card) => card.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
        renderItem={({ item: card }) => (
          <TouchablePanel
            testID="card-row"
            onPress={() => setOpenCardId(card.id)}
            style={styles.row}
          >
            {showsDeckTitle && (
              <AppText variant="tag" tone="secondary">
                {card.deckTitle}
              </AppText>
            )}
            <AppText variant="small">{card.front}</AppText>
            <Row gap="sm">
              <AppText variant="label" style={styles.answer}>
                {card.back}
              </AppText>
              <Tag label={t(`decks.${card.status}`)} accent={STATUS_ACCENTS[card.status]} />
            </Row>
          </TouchablePanel>
        )}
      />
      {openCardId !== null && <CardSheet cardId={openCardId} onClose={() => setOpenCardId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, marginTop: spacing.sm, paddingVertical: spacing.md },
  answer: { flex: 1 },
});
