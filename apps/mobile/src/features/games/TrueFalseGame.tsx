import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CardStepLayout } from '@/components/CardStepLayout';
import { FadeIn } from '@/components/FadeIn';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { PopIn } from '@/components/PopIn';
import { Column, Row } from '@/components/Stack';
import { CardFace } from '@/features/content/CardFace';
import { spacing } from '@/theme/tokens';
import { playResultHaptic } from '@/utils/haptics';
import { useIsShortScreen } from '@/utils/useIsShortScreen';

import { FeedbackMotion } from './FeedbackMotion';
import type { GameProps } from './gameProps';
import { buildStatements, type Statement } from './roundSelection';
import { useRoundStep } from './useRoundStep';

function Verdict({
  statement,
  isCorrect,
}: {
  statement: Statement;
  isCorrect: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { trueStatement, explanation } = statement.studyCard.card;
  const accent = isCorrect ? 'green' : 'red';
  return (
    <FadeIn>
      <Panel accent={accent} gap="xs" style={styles.verdict}>
        <Row gap="sm">
          <PopIn>
            <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} tone={accent} size={28} />
          </PopIn>
          <AppText variant="heading" tone={accent}>
            {t(isCorrect ? 'games.correctVerdict' : 'games.wrongVerdict')}
          </AppText>
        </Row>
        <AppText variant="label" tone={accent}>
          {t(statement.isTrue ? 'games.statementIsTrue' : 'games.statementIsFalse')}
        </AppText>
        <AppText variant={statement.isTrue ? 'small' : 'strong'}>
          {statement.isTrue ? explanation : trueStatement}
        </AppText>
      </Panel>
    </FadeIn>
  );
}

interface StatementStepProps extends Pick<GameProps, 'onAnswer'> {
  statement: Statement;
  onContinue: () => void;
}

function StatementStep({ statement, onAnswer, onContinue }: StatementStepProps): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const [isCorrect, setIsCorrect] = useState<boolean | null>(null);

  function submitGuess(isTrue: boolean): void {
    const isGuessCorrect = isTrue === statement.isTrue;
    setIsCorrect(isGuessCorrect);
    playResultHaptic(isGuessCorrect);
    AccessibilityInfo.announceForAccessibility(
      t(isGuessCorrect ? 'games.correctVerdict' : 'games.wrongVerdict'),
    );
    onAnswer({ card: statement.studyCard.card, isCorrect: isGuessCorrect });
  }

  return (
    <CardStepLayout>
      <FadeIn style={styles.fill}>
        <FeedbackMotion isCorrect={isCorrect} style={styles.fill}>
          <CardFace studyCard={statement.studyCard}>
            <Column gap="lg">
              {isCorrect === null && (
                <AppText variant="label" tone="secondary" isCentered>
                  {t('games.trueFalseInstruction')}
                </AppText>
              )}
              <AppText
                testID="statement"
                role="heading"
                variant={isShortScreen && isCorrect !== null ? 'body' : 'question'}
                isCentered
              >
                {statement.text}
              </AppText>
              {isCorrect !== null && <Verdict statement={statement} isCorrect={isCorrect} />}
            </Column>
          </CardFace>
        </FeedbackMotion>
      </FadeIn>
      {isCorrect === null ? (
        <ActionRow key="guess">
          <Button
            variant="danger"
            label={t('games.false')}
            isFlexible
            onPress={() => submitGuess(false)}
          />
          <Button label={t('games.true')} isFlexible onPress={() => submitGuess(true)} />
        </ActionRow>
      ) : (
        <ActionRow key="continue">
          <Button label={t('common.continue')} isFlexible onPress={onContinue} />
        </ActionRow>
      )}
    </CardStepLayout>
  );
}

export function TrueFalseGame({ studyCards, onAnswer, onFinish }: GameProps): ReactElement | null {
  const [statements] = useState(() => buildStatements(studyCards, Math.random));
  const { item, index, advance } = useRoundStep(statements, onFinish);
  if (!item) return null;
  return <StatementStep key={index} statement={item} onAnswer={onAnswer} onContinue={advance} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  verdict: { padding: spacing.md },
});
