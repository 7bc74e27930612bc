import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type TextTone } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { Column } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { CardSheet } from '@/features/content/CardSheet';
import { spacing } from '@/theme/tokens';

interface CardPreviewListProps {
  cards: { id: string; front: string; detail: string }[];
  detailTone: TextTone;
}

/** A short list of questions, each with one more line. A tap opens the card. */
export function CardPreviewList({ cards, detailTone }: CardPreviewListProps): ReactElement {
  const [openCardId, setOpenCardId] = useState<string | null>(null);
  return (
    <>
      <ListGroup>
        {cards.map(({ id, front, detail }) => (
          <Touchable
            key={id}
            testID="card-preview"
            onPress={() => setOpenCardId(id)}
            style={styles.row}
          >
            <Column isFlexible gap="xs">
              <AppText variant="small">{front}</AppText>
              <AppText variant="label" tone={detailTone}>
                {detail}
              </AppText>
            </Column>
            <Icon name="chevron-forward" size={18} />
          </Touchable>
        ))}
      </ListGroup>
      {openCardId !== null && <CardSheet cardId={openCardId} onClose={() => setOpenCardId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
