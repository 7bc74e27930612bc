import { range } from 'es-toolkit/math';

export interface ValueAxis {
  min: number;
  max: number;
  /** From `min` to `max`, at equal steps. */
  ticks: number[];
}

const MAX_STEP_COUNT = 4;
const STEP_FACTORS = [1, 2, 2.5, 5, 10];

/** Returns an axis with round, whole-number ticks that covers `minValue` to `maxValue`. */
export function buildValueAxis(minValue: number, maxValue: number): ValueAxis {
  const minStep = Math.max(1, (maxValue - minValue) / MAX_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_FACTORS.map((factor) => factor * magnitude).filter(Number.isInteger);
  const step = Math.min(...steps.filter((candidate) => candidate >= minStep));
  const min = Math.floor(minValue / step) * step;
  const max = Math.max(min + step, Math.ceil(maxValue / step) * step);
  return { min, max, ticks: range(min, max + step, step) };
}
