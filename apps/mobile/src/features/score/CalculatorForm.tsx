import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/Chips';
import { SwitchRow } from '@/components/ListGroup';
import { Column, Row } from '@/components/Stack';
import { NumberField } from '@/components/TextField';
import { useLevelOptions } from '@/features/settings/useLevelOptions';
import { useProfile } from '@/features/settings/useSettings';
import { useFormatters } from '@/i18n/formatters';

import { parseTestInput, QUESTION_COUNT, type TestInput } from './netInput';
import { TESTS } from './score';
import type { Calculator } from './useCalculator';

function TestFields({
  test,
  calculator,
}: {
  test: (typeof TESTS)[number];
  calculator: Calculator;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { input, updateInput } = calculator;
  const { net, error } = parseTestInput(input[test], input.usesAnswerCounts);
  const errorMessage = error === null ? undefined : t(`score.${error}Error`);
  const bindField = (
    field: keyof TestInput,
  ): { value: string; onChangeText: (text: string) => void } => ({
    value: input[test][field],
    onChangeText: (text) => updateInput({ [test]: { ...input[test], [field]: text } }),
  });

  if (!input.usesAnswerCounts) {
    return (
      <NumberField
        label={t(`score.${test}Net`)}
        inputMode="decimal"
        maxLength={6}
        suffix={`/ ${QUESTION_COUNT}`}
        error={errorMessage}
        {...bindField('net')}
      />
    );
  }
  const testName = t(`score.${test}`);
  return (
    <Column gap="xs">
      <AppText variant="label">{testName}</AppText>
      <NumberField
        label={t('score.correct')}
        aria-label={`${testName}: ${t('score.correct')}`}
        maxLength={3}
        {...bindField('correct')}
      />
      <NumberField
        label={t('score.wrong')}
        aria-label={`${testName}: ${t('score.wrong')}`}
        maxLength={3}
        error={errorMessage}
        {...bindField('wrong')}
      />
      {net !== null && (
        <AppText variant="label" tone="green">
          {t('score.netValue', { net: formatNumber(net) })}
        </AppText>
      )}
    </Column>
  );
}

export function CalculatorForm({ calculator }: { calculator: Calculator }): ReactElement {
  const { t } = useTranslation();
  const profileLevel = useProfile().level;
  const { input, level, updateInput } = calculator;
  return (
    <Column>
      <Column gap="md">
        <SegmentedControl
          label={t('settings.level')}
          options={useLevelOptions()}
          value={level}
          onChange={(value) => updateInput({ level: value === profileLevel ? null : value })}
        />
        <Row gap="md" align="flex-start">
          {TESTS.map((test) => (
            <Column key={test} isFlexible>
              <TestFields test={test} calculator={calculator} />
            </Column>
          ))}
        </Row>
      </Column>
      <SwitchRow
        label={t('score.useAnswerCounts')}
        tone="secondary"
        isOn={input.usesAnswerCounts}
        onChange={(usesAnswerCounts) => updateInput({ usesAnswerCounts })}
      />
    </Column>
  );
}
