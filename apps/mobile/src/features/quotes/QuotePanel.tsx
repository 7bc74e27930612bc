import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';

import { useQuoteOfDay } from './queries';

export function QuotePanel(): ReactElement | null {
  const quote = useQuoteOfDay();
  return quote === undefined ? null : <Notice emoji="light-bulb" message={quote} />;
}
