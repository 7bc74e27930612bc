import { CLOCK_REFRESH_INTERVAL_MS } from '@/features/scheduling/queries';
import { useLocalQuery } from '@/runtime/useLocalQuery';
import { useNow } from '@/utils/useNow';

import { getQuoteOfDay, loadQuotes } from './quotes';

export function useQuoteOfDay(): string | undefined {
  const { data: quotes = [] } = useLocalQuery(['quotes'], loadQuotes);
  return getQuoteOfDay(quotes, useNow(CLOCK_REFRESH_INTERVAL_MS));
}
