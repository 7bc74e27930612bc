import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { resolveMediaUrl } from '@/api/client';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Stack';
import { CardVisual } from '@/features/visuals/CardVisual';
import { useRuntime } from '@/runtime/RuntimeContext';
import { radius } from '@/theme/tokens';
import { useIsShortScreen } from '@/utils/useIsShortScreen';

import type { StudyCard } from './studyCards';

const LONG_ANSWER_LENGTH = 32;

/** The back of a card: question, answer, picture, visual, explanation and source. */
export function CardAnswer({ studyCard: { card, accent } }: { studyCard: StudyCard }): ReactElement {
  const { apiUrl } = useRuntime().services;
  return (
    <Column gap="md">
      <AppText variant={useIsShortScreen() ? 'small' : 'body'} tone="secondary" isCentered>
        {card.front}
      </AppText>
      <AppText role="heading" variant={card.back.length > LONG_ANSWER_LENGTH ? 'question' : 'title'} isCentered>
        {card.back}
      </AppText>
      {card.imageUrl !== null && (
        <Image
          source={resolveMediaUrl(apiUrl, card.imageUrl)}
          alt={card.back}
          cachePolicy="disk"
          contentFit="contain"
          style={styles.image}
        />
      )}
      {card.visual !== null && <CardVisual visual={card.visual} accent={accent} />}
      <AppText variant="small" tone="secondary" isCentered>
        {card.explanation}
      </AppText>
      {card.source !== null && (
        <AppText variant="tag" tone={accent} isCentered>
          {card.source}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.panel },
});
