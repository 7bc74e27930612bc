import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmojiTile } from '@/components/Emoji';
import { ListGroup, SwitchRow } from '@/components/ListGroup';
import { Panel } from '@/components/Panel';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { GameModeList } from '@/features/games/GameModeList';
import { countAvailableNewCards, countExtraNewCards } from '@/features/scheduling/studyOverview';
import type { DeckProgress, StudyOverview } from '@/features/scheduling/studyOverview';
import { useProfile, useUpdateProfile } from '@/features/settings/useSettings';

interface DeckSummaryProps {
  deck: DeckProgress;
  overview: StudyOverview;
}

function ReviewAction({ deck, overview }: DeckSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newCount = countAvailableNewCards(overview, [deck]);
  const extraCount = countExtraNewCards([deck]);
  if (deck.dueCount + newCount > 0) {
    return (
      <Button
        label={t('home.startReview')}
        detail={`${t('decks.dueCount', { count: deck.dueCount })} · ${t('decks.newCount', { count: newCount })}`}
        onPress={() => navigation.navigate('Review', { deckId: deck.id })}
      />
    );
  }
  return (
    <>
      <AppText variant="small" tone="secondary" isCentered>
        {t('decks.nothingDue')}
      </AppText>
      {extraCount > 0 && (
        <Button
          label={t('home.studyExtra', { count: extraCount })}
          onPress={() =>
            navigation.navigate('Review', { deckId: deck.id, newCardLimit: extraCount })
          }
        />
      )}
    </>
  );
}

export function DeckSummary({ deck, overview }: DeckSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { pausedDeckIds } = useProfile();
  const updateProfile = useUpdateProfile();
  const { seenCount, cardCount } = deck;
  const seenLabel = t('decks.seen', { seenCount, cardCount });

  function setIsPaused(isPaused: boolean): void {
    const otherIds = pausedDeckIds.filter((id) => id !== deck.id);
    updateProfile({ pausedDeckIds: isPaused ? [...otherIds, deck.id] : otherIds });
  }

  return (
    <>
      <Panel>
        <Row gap="md">
          <EmojiTile name={deck.icon} accent={deck.subject.color} size={60} />
          <Column isFlexible>
            <AppText role="heading" variant="heading">
              {deck.title}
            </AppText>
            <AppText variant="small" tone="secondary">
              {seenLabel}
            </AppText>
          </Column>
        </Row>
        <ProgressBar
          label={seenLabel}
          progress={seenCount / cardCount}
          accent={deck.subject.color}
          height={12}
        />
        <ReviewAction deck={deck} overview={overview} />
      </Panel>
      <GameModeList source={{ deckId: deck.id }} />
      <ListGroup>
        <SwitchRow
          label={t('decks.pause')}
          description={t('decks.pauseDescription')}
          isOn={deck.isPaused}
          onChange={setIsPaused}
        />
      </ListGroup>
    </>
  );
}
