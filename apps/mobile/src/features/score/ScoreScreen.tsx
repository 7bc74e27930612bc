import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { MissingContentView } from '@/features/content/DownloadStatus';
import { SaveMockExamButton } from '@/features/mock-exams/SaveMockExamButton';
import { PlacementSection } from '@/features/placement/PlacementSection';

import { CalculatorForm } from './CalculatorForm';
import type { CalculatorInput } from './calculatorInput';
import { useCoefficients, useStoredCalculatorInput } from './queries';
import { ScoreBanner } from './ScoreBanner';
import { useCalculator } from './useCalculator';

function ScoreContent({ initialInput }: { initialInput: CalculatorInput }): ReactElement {
  const { t } = useTranslation();
  const calculator = useCalculator(initialInput);
  const { nets, level, input, updateInput } = calculator;
  return (
    <>
      <CalculatorForm calculator={calculator} />
      <QueryView query={useCoefficients(level)}>
        {(coefficientsByYear) => {
          const [coefficients] = coefficientsByYear;
          if (!coefficients) return <MissingContentView />;
          if (!nets)
            return (
              <MessageView
                pose="thinking"
                title={t('score.emptyTitle')}
                message={t('score.emptyMessage')}
              />
            );
          return (
            <>
              <ScoreBanner coefficients={coefficients} nets={nets} />
              <SaveMockExamButton level={level} nets={nets} />
              <PlacementSection
                estimate={{ nets, coefficients, coefficientsByYear }}
                filters={input}
                onFiltersChange={updateInput}
              />
            </>
          );
        }}
      </QueryView>
    </>
  );
}

export function ScoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mockExamsButton = (
    <Button
      variant="plain"
      label={t('mockExams.title')}
      onPress={() => navigation.navigate('MockExams')}
    />
  );
  return (
    <Screen header={<TabHeader title={t('score.title')} trailing={mockExamsButton} />}>
      <QueryView query={useStoredCalculatorInput()}>
        {(input) => <ScoreContent initialInput={input} />}
      </QueryView>
    </Screen>
  );
}
