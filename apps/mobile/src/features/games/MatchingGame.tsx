import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView } from 'react-native';
import Animated, { FadeOut, LinearTransition } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import type { Card } from '@/database/schema/content';
import { createStylesHook } from '@/theme/createStylesHook';
import { borderWidth, spacing } from '@/theme/tokens';
import { playResultHaptic } from '@/utils/haptics';

import type { GameProps } from './gameProps';
import { Stopwatch } from './GameTimers';
import { EMPTY_BOARD, getTileStatus, selectTile, type TileSide } from './matchingBoard';
import { MatchingTile } from './MatchingTile';
import { shuffleItems } from './roundSelection';
import { useTimeout } from './useTimeout';

const FEEDBACK_DURATION_MS = 450;

/** Questions fill the width, since they can be long; the answers stay in reach below them. */
export function MatchingGame({ studyCards, onAnswer, onFinish }: GameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cards = studyCards.map(({ card }) => card);
  const [answerCards] = useState(() => shuffleItems(cards, Math.random));
  const [board, setBoard] = useState(EMPTY_BOARD);
  useTimeout(board.attempt, FEEDBACK_DURATION_MS, () =>
    setBoard((current) => ({ ...current, attempt: null })),
  );
  useTimeout(board.matchedIds.length === cards.length, FEEDBACK_DURATION_MS, onFinish);

  function pressTile(side: TileSide, card: Card): void {
    const nextBoard = selectTile(board, side, card.id);
    setBoard(nextBoard);
    if (!nextBoard.attempt) return;
    const { isMatch } = nextBoard.attempt;
    playResultHaptic(isMatch);
    AccessibilityInfo.announceForAccessibility(t(isMatch ? 'games.matched' : 'games.notMatched'));
    if (isMatch) onAnswer({ card, isCorrect: !board.missedIds.includes(card.id) });
  }

  function renderTile(side: TileSide, card: Card): ReactElement {
    return (
      <MatchingTile
        key={card.id}
        side={side}
        text={side === 'question' ? card.front : card.back}
        status={getTileStatus(board, side, card.id)}
        onPress={() => pressTile(side, card)}
      />
    );
  }

  const openCards = cards.filter((card) => getTileStatus(board, 'question', card.id) !== 'matched');
  return (
    <>
      <Row gap="sm" style={styles.instruction}>
        <Column isFlexible>
          <AppText variant="label" tone="secondary">
            {t('games.matchingInstruction')}
          </AppText>
        </Column>
        <Stopwatch />
      </Row>
      <ScrollView
        role="radiogroup"
        aria-label={t('games.questions')}
        contentContainerStyle={styles.questions}
      >
        {openCards.map((card) => (
          <Animated.View
            key={card.id}
            exiting={FadeOut.duration(150)}
            layout={LinearTransition.duration(200)}
          >
            {renderTile('question', card)}
          </Animated.View>
        ))}
      </ScrollView>
      <ScrollView alwaysBounceVertical={false} style={styles.answerPanel}>
        <Row
          role="radiogroup"
          aria-label={t('games.answers')}
          gap="sm"
          align="stretch"
          style={styles.answers}
        >
          {answerCards.map((card) => renderTile('answer', card))}
        </Row>
      </ScrollView>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  instruction: { paddingHorizontal: spacing.lg },
  questions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  answers: { flexWrap: 'wrap', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // Long answers in large type scroll, instead of pushing the questions off the screen.
  answerPanel: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '55%',
    borderTopWidth: borderWidth.side,
    borderColor: colors.border,
  },
}));
