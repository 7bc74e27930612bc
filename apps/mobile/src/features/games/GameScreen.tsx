import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/navigation/types';

import { type GameOptions, REQUIRED_CARD_COUNTS } from './gameModes';
import { GameRound } from './GameRound';
import { useRoundCards } from './queries';

interface RoundLoaderProps {
  options: GameOptions;
  /** Shows the rules first, so that a short countdown does not start unannounced. */
  hasIntroduction: boolean;
  onPlayAgain: () => void;
}

function TooFewCardsView({ mode, source }: GameOptions): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirement = t(mode === 'matching' ? 'games.requiredPairs' : 'games.requiredCards', {
    count: REQUIRED_CARD_COUNTS[mode],
  });
  const advice = t(source.filter ? 'games.reviewFirst' : 'games.chooseAnother');
  return (
    <MessageView
      pose="thinking"
      title={t('games.tooFewCards')}
      message={`${requirement} ${advice}`}
    >
      <Button label={t('games.goBack')} onPress={navigation.goBack} />
    </MessageView>
  );
}

function RoundLoader({ options, hasIntroduction, onPlayAgain }: RoundLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { mode } = options;
  const [isStarted, setIsStarted] = useState(!hasIntroduction);
  const roundQuery = useRoundCards(options);
  const studyCards = roundQuery.data ?? [];
  const isPlayable = studyCards.length >= REQUIRED_CARD_COUNTS[mode];
  if (isPlayable && isStarted)
    return <GameRound mode={mode} studyCards={studyCards} onPlayAgain={onPlayAgain} />;
  return (
    <Screen
      header={<BackHeader title={t(`games.${mode}`)} />}
      footer={isPlayable && <Button label={t('games.start')} onPress={() => setIsStarted(true)} />}
    >
      <QueryView query={roundQuery}>
        {() =>
          isPlayable ? (
            <MessageView
              pose="waving"
              title={t('games.ready')}
              message={t('games.quickReviewRules')}
            />
          ) : (
            <TooFewCardsView {...options} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function GameScreen({ route: { params } }: RootScreenProps<'Game'>): ReactElement {
  const [roundIndex, setRoundIndex] = useState(0);
  return (
    <RoundLoader
      key={roundIndex}
      options={params}
      hasIntroduction={params.mode === 'quickReview' && roundIndex === 0}
      onPlayAgain={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
