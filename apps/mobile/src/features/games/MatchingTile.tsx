import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TouchablePanel } from '@/components/Panel';
import { Column } from '@/components/Stack';
import type { AccentName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { FeedbackMotion } from './FeedbackMotion';
import type { TileSide, TileStatus } from './matchingBoard';

const STATUS_ACCENTS: Partial<Record<TileStatus, AccentName>> = {
  selected: 'blue',
  correct: 'green',
  wrong: 'red',
};

const STATUS_ICONS = {
  selected: 'radio-button-on',
  correct: 'checkmark-circle',
  wrong: 'close-circle',
  matched: 'checkmark-circle',
} as const;

interface MatchingTileProps {
  side: TileSide;
  text: string;
  status: TileStatus;
  onPress: () => void;
}

export function MatchingTile({ side, text, status, onPress }: MatchingTileProps): ReactElement {
  const accent = STATUS_ACCENTS[status];
  const isAnswer = side === 'answer';
  const hasFeedback = status === 'correct' || status === 'wrong';
  return (
    <FeedbackMotion
      isCorrect={hasFeedback ? status === 'correct' : null}
      style={isAnswer && styles.answerCell}
    >
      <TouchablePanel
        testID={`matching-${side}`}
        role="radio"
        aria-label={text}
        aria-checked={status === 'selected'}
        accent={accent}
        disabled={status === 'matched'}
        onPress={onPress}
        style={styles.tile}
      >
        <AppText
          variant={isAnswer ? 'label' : 'small'}
          tone={accent ?? 'default'}
          isCentered={isAnswer}
        >
          {text}
        </AppText>
        {status !== 'idle' && (
          <Column style={styles.icon}>
            <Icon name={STATUS_ICONS[status]} tone={accent} size={18} />
          </Column>
        )}
      </TouchablePanel>
    </FeedbackMotion>
  );
}

const styles = StyleSheet.create({
  answerCell: { flexGrow: 1, flexBasis: '40%' },
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.sm - 2,
    borderRadius: radius.button,
  },
  icon: { position: 'absolute', top: -8, right: -6 },
});
