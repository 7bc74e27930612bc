import { useState } from 'react';

import type { Level } from '@/api/types';
import { showSaveError } from '@/components/Toast';
import { useProfile } from '@/features/settings/useSettings';
import { useRuntime } from '@/runtime/RuntimeContext';

import { type CalculatorInput, storedCalculatorInput } from './calculatorInput';
import { parseTestInput } from './netInput';
import type { Nets } from './score';

export interface Calculator {
  input: CalculatorInput;
  level: Level;
  /** Null until both tests have a valid input. */
  nets: Nets | null;
  updateInput: (changes: Partial<CalculatorInput>) => void;
}

/** Holds what is typed, and stores it without making the screen wait or reload. */
export function useCalculator(initialInput: CalculatorInput): Calculator {
  const { database } = useRuntime();
  const profileLevel = useProfile().level;
  const [input, setInput] = useState(initialInput);
  const aptitudeNet = parseTestInput(input.aptitude, input.usesAnswerCounts).net;
  const cultureNet = parseTestInput(input.culture, input.usesAnswerCounts).net;
  return {
    input,
    level: input.level ?? profileLevel,
    nets: aptitudeNet === null || cultureNet === null ? null : { aptitudeNet, cultureNet },
    updateInput(changes) {
      const nextInput = { ...input, ...changes };
      setInput(nextInput);
      database.write((tx) => storedCalculatorInput.save(tx, nextInput)).catch(showSaveError);
    },
  };
}
