import { uniq } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { MessageView } from '@/components/MessageView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { SCORE_DIGITS } from '@/features/score/score';
import { useFormatters } from '@/i18n/formatters';
import type { RootScreenProps } from '@/navigation/types';
import { useLocalMutation, useLocalQuery } from '@/runtime/useLocalQuery';
import { spacing } from '@/theme/tokens';

import { deleteMockExam, loadMockExams, type ScoredMockExam } from './mockExams';
import { ScoreTrend } from './ScoreTrend';

function MockExamRow({ exam }: { exam: ScoredMockExam }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useLocalMutation(deleteMockExam);
  const date = formatDate(exam.takenOn);
  return (
    <Row gap="xs" style={{ paddingVertical: spacing.sm, marginRight: -spacing.sm }}>
      <Column isFlexible>
        <AppText variant="strong">{date}</AppText>
        <AppText variant="small" tone="secondary">
          {t('mockExams.nets', {
            level: exam.level,
            aptitude: formatNumber(exam.aptitudeNet),
            culture: formatNumber(exam.cultureNet),
          })}
        </AppText>
      </Column>
      {exam.score !== null && <Tag label={formatNumber(exam.score, SCORE_DIGITS)} accent="green" />}
      <IconButton
        icon="trash-outline"
        size={20}
        label={t('mockExams.deleteEntry', { date })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('mockExams.deleteTitle')}
          message={t('mockExams.deleteMessage', { date })}
          confirmLabel={t('mockExams.delete')}
          isBusy={deleteMutation.isPending}
          onConfirm={() => deleteMutation.mutate(exam.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

export function MockExamsScreen({ navigation }: RootScreenProps<'MockExams'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('mockExams.title')} />}>
      <QueryView query={useLocalQuery(['mockExams'], loadMockExams)}>
        {(exams) =>
          exams.length === 0 ? (
            <MessageView
              pose="thinking"
              title={t('mockExams.emptyTitle')}
              message={t('mockExams.emptyMessage')}
            >
              <Button label={t('score.title')} onPress={navigation.goBack} />
            </MessageView>
          ) : (
            <>
              {uniq(exams.map((exam) => exam.level)).map((level) => (
                <ScoreTrend key={level} level={level} exams={exams} />
              ))}
              <ListGroup title={t('mockExams.listTitle')}>
                {[...exams].reverse().map((exam) => (
                  <MockExamRow key={exam.id} exam={exam} />
                ))}
              </ListGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
