import type { Level } from '@/api/types';
import { defineProgressValue } from '@/database/storedValue';

import type { TestInput } from './netInput';

export interface CalculatorInput {
  /** Null follows the profile's level. */
  level: Level | null;
  usesAnswerCounts: boolean;
  aptitude: TestInput;
  culture: TestInput;
  /** An empty filter allows every value. */
  provinces: string[];
  positionTitles: string[];
}

const EMPTY_TEST_INPUT: TestInput = { net: '', correct: '', wrong: '' };

export const storedCalculatorInput = defineProgressValue<CalculatorInput>('calculatorInput', {
  level: null,
  usesAnswerCounts: false,
  aptitude: EMPTY_TEST_INPUT,
  culture: EMPTY_TEST_INPUT,
  provinces: [],
  positionTitles: [],
});
