import { CLOCK_REFRESH_INTERVAL_MS } from '@/features/scheduling/queries';
import { useNow } from '@/utils/useNow';

import { type ExamCountdown, getExamCountdown } from './examCountdown';
import { useProfile } from './useSettings';

export function useExamCountdown(): ExamCountdown {
  return getExamCountdown(useProfile().examDate, useNow(CLOCK_REFRESH_INTERVAL_MS));
}
