import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePanelStyle } from '@/components/Panel';
import { Row } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { ReportCardButton } from '@/features/card-reports/ReportCardButton';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import type { StudyCard } from './studyCards';

interface CardFaceProps {
  studyCard: StudyCard;
  children: ReactNode;
}

export function CardHeader({ studyCard }: { studyCard: StudyCard }): ReactElement {
  return (
    <Row justify="space-between" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Tag label={`${studyCard.subjectName} · ${studyCard.deckTitle}`} accent={studyCard.accent} />
      <ReportCardButton key={studyCard.card.id} card={studyCard.card} />
    </Row>
  );
}

/** One side of a flashcard. It fills its parent, centres its content and scrolls if needed. */
export function CardFace({ studyCard, children }: CardFaceProps): ReactElement {
  return (
    <View style={[usePanelStyle(), styles.face]}>
      <View style={styles.header}>
        <CardHeader studyCard={studyCard} />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, padding: 0, borderRadius: radius.card, overflow: 'hidden' },
  header: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
