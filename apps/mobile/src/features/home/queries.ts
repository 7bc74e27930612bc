import { useLocalQuery } from '@/runtime/useLocalQuery';

import { DEFAULT_SECONDS_PER_CARD, loadSecondsPerCard } from './secondsPerCard';

export function useSecondsPerCard(): number {
  return useLocalQuery(['secondsPerCard'], loadSecondsPerCard).data ?? DEFAULT_SECONDS_PER_CARD;
}
