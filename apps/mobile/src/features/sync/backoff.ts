import { MINUTE_MS } from '@/utils/time';

const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Returns the delay after `failureCount` consecutive failures. Jitter removes up to half of it. */
export function getBackoffDelay(failureCount: number, random: () => number = Math.random): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (1 - random() / 2);
}
