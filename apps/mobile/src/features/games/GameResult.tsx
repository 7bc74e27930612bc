import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { Emoji } from '@/components/Emoji';
import { FadeIn } from '@/components/FadeIn';
import { Icon } from '@/components/Icon';
import { MessageView } from '@/components/MessageView';
import { PopIn } from '@/components/PopIn';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Row } from '@/components/Stack';
import { type Stat, StatTiles } from '@/components/StatTiles';
import { EarnedBadges } from '@/features/badges/EarnedBadges';
import { countCorrectAnswers } from '@/features/study-time/answerCounts';
import { formatClock, useFormatters } from '@/i18n/formatters';

import { CardPreviewList } from './CardPreviewList';
import { countStars, type GameAnswer, STAR_THRESHOLDS } from './gameScore';

const STAR_SIZE = 40;

interface GameResultProps {
  answers: GameAnswer[];
  /** The cards that the score is out of. */
  totalCount: number;
  durationSec: number;
  onPlayAgain: () => void;
}

function StarRating({ starCount }: { starCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('games.stars', { count: starCount })}
      gap="sm"
      justify="center"
    >
      {STAR_THRESHOLDS.map((threshold, index) => (
        <PopIn key={threshold} index={index}>
          {index < starCount ? (
            <Emoji name="star" size={STAR_SIZE} />
          ) : (
            <Icon name="star-outline" size={STAR_SIZE - 4} />
          )}
        </PopIn>
      ))}
    </Row>
  );
}

export function GameResult({
  answers,
  totalCount,
  durationSec,
  onPlayAgain,
}: GameResultProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();
  const correctCount = countCorrectAnswers(answers);
  const starCount = countStars(correctCount, totalCount);
  const titles = [t('games.noStars'), t('games.oneStar'), t('games.twoStars')];
  const missedCards = answers
    .filter((answer) => !answer.isCorrect)
    .map(({ card }) => ({ ...card, detail: card.back }));
  const stats: Stat[] = [
    {
      label: t('games.score'),
      value: `${correctCount}/${totalCount}`,
      accent: 'blue',
      emoji: 'trophy',
    },
    {
      label: t('review.time'),
      value: formatClock(durationSec),
      accent: 'purple',
      emoji: 'stopwatch',
    },
    {
      label: t('review.accuracy'),
      value: formatPercent(correctCount / answers.length),
      accent: 'green',
      emoji: 'bullseye',
    },
  ];
  const footer = (
    <ActionRow>
      <Button variant="secondary" label={t('review.finish')} onPress={navigation.goBack} />
      <Button label={t('games.playAgain')} isFlexible onPress={onPlayAgain} />
    </ActionRow>
  );
  return (
    <Screen footer={footer}>
      <MessageView
        pose={starCount > 1 ? 'celebrating' : 'waving'}
        title={titles[starCount] ?? t('games.threeStars')}
      >
        <StarRating starCount={starCount} />
      </MessageView>
      <FadeIn index={1}>
        <StatTiles stats={stats} />
      </FadeIn>
      <EarnedBadges />
      {missedCards.length > 0 && (
        <>
          <SectionHeader title={t('games.missedCards')} />
          <CardPreviewList cards={missedCards} detailTone="green" />
        </>
      )}
    </Screen>
  );
}
