import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmojiTile } from '@/components/Emoji';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import type { DeckProgress } from '@/features/scheduling/studyOverview';
import { spacing } from '@/theme/tokens';

export function DeckRow({
  deck,
  onPress,
}: {
  deck: DeckProgress;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { seenCount, cardCount, dueCount } = deck;
  const seenLabel = t('decks.seen', { seenCount, cardCount });
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <EmojiTile name={deck.icon} accent={deck.subject.color} />
      <Column isFlexible gap="xs">
        <AppText variant="strong">{deck.title}</AppText>
        <ProgressBar
          label={seenLabel}
          progress={seenCount / cardCount}
          accent={deck.subject.color}
        />
        <Row style={styles.counts}>
          <AppText variant="caption" tone="secondary" style={styles.seen}>
            {seenLabel}
          </AppText>
          <AppText variant="tag" tone={dueCount > 0 ? 'green' : 'secondary'}>
            {t('decks.dueCount', { count: dueCount })}
          </AppText>
          <AppText variant="tag" tone={deck.isPaused ? 'orange' : 'blue'}>
            {deck.isPaused
              ? t('decks.paused')
              : t('decks.newCount', { count: cardCount - seenCount })}
          </AppText>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  counts: { flexWrap: 'wrap', columnGap: spacing.sm },
  seen: { flexGrow: 1 },
});
