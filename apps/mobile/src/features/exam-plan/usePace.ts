import { countUnseenCards, type StudyOverview } from '@/features/scheduling/studyOverview';
import { useExamCountdown } from '@/features/settings/useExamCountdown';
import { useProfile } from '@/features/settings/useSettings';

import { calculatePace, type Pace } from './pace';

/** Returns null without an upcoming exam. */
export function usePace(overview: StudyOverview): Pace | null {
  const { newPerDay } = useProfile();
  const countdown = useExamCountdown();
  if (countdown.kind !== 'upcoming') return null;
  const unseenCount = countUnseenCards(overview.decks);
  const remainingCount = unseenCount === 0 ? 0 : unseenCount + overview.startedTodayCount;
  return calculatePace({ daysUntilExam: countdown.dayCount, remainingCount, newPerDay });
}
