import {
  countAvailableNewCards,
  countExtraNewCards,
  type StudyOverview,
} from '@/features/scheduling/studyOverview';

/** With this many overdue cards, Home proposes clearing them before any new card. */
const BACKLOG_THRESHOLD = 60;
/** Most new cards are rated Repeat at first, and are shown a second time. */
const SHOWINGS_PER_NEW_CARD = 2;

export type TodayPlan =
  | { kind: 'backlog' | 'due' | 'new'; durationSec: number }
  | { kind: 'waiting' }
  | { kind: 'extra'; cardCount: number }
  | { kind: 'complete' };

/** Chooses what Home proposes, and estimates how long it takes. */
export function getTodayPlan(overview: StudyOverview, secondsPerCard: number): TodayPlan {
  const dueCount = overview.learningCount + overview.reviewCount;
  if (overview.overdueCount >= BACKLOG_THRESHOLD) {
    return { kind: 'backlog', durationSec: dueCount * secondsPerCard };
  }
  const showingCount = dueCount + countAvailableNewCards(overview) * SHOWINGS_PER_NEW_CARD;
  if (showingCount > 0) {
    return { kind: dueCount > 0 ? 'due' : 'new', durationSec: showingCount * secondsPerCard };
  }
  if (overview.waitingCount > 0) return { kind: 'waiting' };
  const cardCount = countExtraNewCards(overview.decks);
  return cardCount > 0 ? { kind: 'extra', cardCount } : { kind: 'complete' };
}
