export const QUESTION_COUNT = 60;
export const NET_STEP = 0.25;

export type NetError = 'format' | 'range' | 'step' | 'count' | 'sum';

/** Both fields are null while the input is empty. */
export type NetResult = { net: number; error: null } | { net: null; error: NetError | null };

/** What the candidate typed for one test. */
export interface TestInput {
  net: string;
  correct: string;
  wrong: string;
}

/** Accepts a decimal comma or point, also while it is the last character typed. */
export function parseNet(text: string): NetResult {
  const normalized = text.trim().replace(',', '.');
  if (normalized === '' || normalized === '.') return { net: null, error: null };
  if (!/^-?\d*\.?\d*$/.test(normalized)) return { net: null, error: 'format' };
  const net = Number(normalized);
  if (normalized.startsWith('-') || net > QUESTION_COUNT) return { net: null, error: 'range' };
  return net % NET_STEP === 0 ? { net, error: null } : { net: null, error: 'step' };
}

/** Four wrong answers cancel a correct one, and a negative net counts as 0. */
export function parseAnswerCounts(correctText: string, wrongText: string): NetResult {
  if (![correctText, wrongText].every((text) => /^\s*\d*\s*$/.test(text)))
    return { net: null, error: 'count' };
  const [correct, wrong] = [Number(correctText), Number(wrongText)];
  if (correct + wrong > QUESTION_COUNT) return { net: null, error: 'sum' };
  if (correctText.trim() === '') return { net: null, error: null };
  return { net: Math.max(0, correct - wrong * NET_STEP), error: null };
}

export function parseTestInput(input: TestInput, usesAnswerCounts: boolean): NetResult {
  return usesAnswerCounts ? parseAnswerCounts(input.correct, input.wrong) : parseNet(input.net);
}
