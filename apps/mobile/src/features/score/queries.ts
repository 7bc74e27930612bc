import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { Level } from '@/api/types';
import type { ScoreCoefficients } from '@/database/schema/content';
import { useLocalQuery } from '@/runtime/useLocalQuery';

import { type CalculatorInput, storedCalculatorInput } from './calculatorInput';
import { loadCoefficients } from './coefficients';

export function useStoredCalculatorInput(): UseQueryResult<CalculatorInput> {
  return useLocalQuery(['calculatorInput'], storedCalculatorInput.load, { gcTime: 0 });
}

export function useCoefficients(level: Level): UseQueryResult<ScoreCoefficients[]> {
  return useLocalQuery(['coefficients', level], (db) => loadCoefficients(db, level), {
    placeholderData: keepPreviousData,
  });
}
