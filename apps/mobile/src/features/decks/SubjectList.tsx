import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { sumBy } from 'es-toolkit/math';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { ListGroup } from '@/components/ListGroup';
import { SCREEN_LIST_PROPS } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import type { Subject } from '@/database/schema/content';
import { type DeckProgress, listSubjects } from '@/features/scheduling/studyOverview';
import { useFormatters } from '@/i18n/formatters';
import { spacing } from '@/theme/tokens';

import { DeckRow } from './DeckRow';

function SubjectSection({
  subject,
  decks,
}: {
  subject: Subject;
  decks: DeckProgress[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  return (
    <Column gap="xs" style={styles.section}>
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {subject.name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {t('decks.cardTotal', { total: formatNumber(sumBy(decks, (deck) => deck.cardCount)) })}
          </AppText>
        </Column>
        <Button
          variant="plain"
          label={t('decks.studySubject')}
          onPress={() => navigation.navigate('Review', { subjectId: subject.id })}
        />
      </Row>
      <ListGroup>
        {decks.map((deck) => (
          <DeckRow
            key={deck.id}
            deck={deck}
            onPress={() => navigation.navigate('Deck', { deckId: deck.id })}
          />
        ))}
      </ListGroup>
    </Column>
  );
}

export function SubjectList({ decks }: { decks: DeckProgress[] }): ReactElement {
  const { t } = useTranslation();
  const [subjectId, setSubjectId] = useState<string | null>(null);
  const subjects = listSubjects(decks);
  const selectedSubject = subjects.find((subject) => subject.id === subjectId);
  const options = [
    { value: null, label: t('common.all') },
    ...subjects.map((subject) => ({ value: subject.id, label: subject.name })),
  ];
  return (
    <>
      <View style={styles.chips}>
        <Chips
          label={t('decks.subject')}
          options={options}
          value={selectedSubject?.id ?? null}
          onChange={setSubjectId}
        />
      </View>
      <FlashList
        {...SCREEN_LIST_PROPS}
        key={subjectId}
        data={selectedSubject ? [selectedSubject] : subjects}
        extraData={decks}
        keyExtractor={(subject) => subject.id}
        renderItem={({ item: subject }) => (
          <SubjectSection
            subject={subject}
            decks={decks.filter((deck) => deck.subjectId === subject.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  section: { marginTop: spacing.md },
});
