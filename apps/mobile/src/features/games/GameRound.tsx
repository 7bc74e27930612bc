import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Emoji } from '@/components/Emoji';
import { PopIn } from '@/components/PopIn';
import { Screen } from '@/components/Screen';
import { StudyHeader } from '@/components/ScreenHeader';
import { Row } from '@/components/Stack';
import type { StudyCard } from '@/features/content/studyCards';
import { spacing } from '@/theme/tokens';
import { useAndroidBack } from '@/utils/useAndroidBack';

import { type GameMode, QUICK_REVIEW_LIMIT_MS } from './gameModes';
import { GameResult } from './GameResult';
import { countCombo } from './gameScore';
import { MatchingGame } from './MatchingGame';
import { RecallGame } from './RecallGame';
import { TrueFalseGame } from './TrueFalseGame';
import { useGameSession } from './useGameSession';

const MIN_VISIBLE_COMBO = 2;

interface GameRoundProps {
  mode: GameMode;
  studyCards: StudyCard[];
  onPlayAgain: () => void;
}

function ComboCounter({ combo }: { combo: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <PopIn key={combo}>
      <Row
        accessible
        role="img"
        aria-label={t('games.combo', { count: combo })}
        style={{ paddingRight: spacing.sm }}
      >
        <Emoji name="sparkles" size={20} />
        <AppText variant="strong" tone="orange">
          ×{combo}
        </AppText>
      </Row>
    </PopIn>
  );
}

/** One round, from its first card to its result. */
export function GameRound({ mode, studyCards, onPlayAgain }: GameRoundProps): ReactElement {
  const navigation = useNavigation();
  const { answers, recorder, isFinished, recordAnswer, finishGame } = useGameSession();
  const hasResultAhead = answers.length > 0 && !isFinished;
  useAndroidBack(hasResultAhead ? finishGame : undefined);
  if (isFinished) {
    // Free practice may end at any card, whereas leaving a game forfeits its remaining cards.
    const totalCount = mode === 'practice' ? answers.length : studyCards.length;
    return (
      <GameResult
        answers={answers}
        totalCount={totalCount}
        durationSec={recorder.getDurationSec()}
        onPlayAgain={onPlayAgain}
      />
    );
  }

  const combo = countCombo(answers);
  const gameProps = { studyCards, onAnswer: recordAnswer, onFinish: finishGame };
  const header = (
    <StudyHeader
      completedCount={answers.length}
      totalCount={studyCards.length}
      onClose={hasResultAhead ? finishGame : navigation.goBack}
      trailing={combo >= MIN_VISIBLE_COMBO && <ComboCounter combo={combo} />}
    />
  );
  return (
    <Screen header={header} layout="fixed">
      {mode === 'matching' && <MatchingGame {...gameProps} />}
      {mode === 'trueFalse' && <TrueFalseGame {...gameProps} />}
      {mode === 'quickReview' && <RecallGame {...gameProps} timeLimitMs={QUICK_REVIEW_LIMIT_MS} />}
      {mode === 'practice' && <RecallGame {...gameProps} />}
    </Screen>
  );
}
