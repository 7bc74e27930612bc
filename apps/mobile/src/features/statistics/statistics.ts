import { sortBy } from 'es-toolkit/array';
import { range, sum, sumBy } from 'es-toolkit/math';

import type { QueryRunner } from '@/database/database';
import type { Subject } from '@/database/schema/content';
import { type ForgottenCard, loadForgottenCards } from '@/features/games/forgottenCards';
import { loadCardsDueBefore } from '@/features/scheduling/dueCards';
import { listSubjects } from '@/features/scheduling/studyOverview';
import type { Profile } from '@/features/settings/profile';
import { loadDailyStudySeconds } from '@/features/study-time/studySessions';
import {
  countDaysUntil,
  getDayStart,
  getWeekStart,
  listLocalDates,
  toLocalDate,
} from '@/utils/time';

import {
  type DeckTotals,
  loadDeckTotals,
  loadLearnedInstants,
  loadOverallTotals,
  type ReviewTotals,
} from './reviewTotals';

const STUDY_TIME_DAY_COUNT = 30;
const LEARNED_WEEK_COUNT = 6;
const ACTIVITY_WEEK_COUNT = 15;
const FORECAST_DAY_COUNT = 7;
const RANKING_LENGTH = 3;
/** With fewer reviews than this, a deck's success rate is mostly chance. */
const MIN_RANKED_REVIEW_COUNT = 10;

export interface DatedValue {
  localDate: string;
  value: number;
}

export interface Statistics extends ReviewTotals {
  /** The time spent on all reviewed cards. */
  elapsedMs: number;
  totalStudySec: number;
  subjectTotals: (ReviewTotals & { subject: Subject })[];
  /** The last 30 days, up to today. */
  recentStudySeconds: DatedValue[];
  /** Every day from a Monday up to today. */
  activitySeconds: DatedValue[];
  /** Cards first rated Easy in each week, dated by its Monday. */
  weeklyLearnedCounts: DatedValue[];
  /** Today, which includes overdue cards, and the following days. */
  dueCounts: DatedValue[];
  weakestDecks: DeckTotals[];
  forgottenCards: ForgottenCard[];
}

export function getSuccessRate({ reviewCount, correctCount }: ReviewTotals): number {
  return correctCount / reviewCount;
}

/** Counts `instants` per period. An instant before the first period counts toward that one. */
function countByPeriod(instants: number[], periodStarts: number[]): DatedValue[] {
  return periodStarts.map((periodStart, index) => {
    const start = index === 0 ? -Infinity : periodStart;
    const end = periodStarts[index + 1] ?? Infinity;
    return {
      localDate: toLocalDate(periodStart),
      value: instants.filter((instant) => instant >= start && instant < end).length,
    };
  });
}

function sumBySubject(deckTotals: DeckTotals[]): Statistics['subjectTotals'] {
  return listSubjects(deckTotals).map((subject) => {
    const subjectDecks = deckTotals.filter((totals) => totals.subject.id === subject.id);
    return {
      subject,
      reviewCount: sumBy(subjectDecks, (totals) => totals.reviewCount),
      correctCount: sumBy(subjectDecks, (totals) => totals.correctCount),
    };
  });
}

function selectWeakestDecks(deckTotals: DeckTotals[]): DeckTotals[] {
  const candidates = deckTotals.filter(
    ({ reviewCount, correctCount }) =>
      reviewCount >= MIN_RANKED_REVIEW_COUNT && correctCount < reviewCount,
  );
  return sortBy(candidates, [getSuccessRate]).slice(0, RANKING_LENGTH);
}

function listActivitySeconds(dailyStudySeconds: Map<string, number>, now: number): DatedValue[] {
  const firstMonday = getWeekStart(now, 1 - ACTIVITY_WEEK_COUNT);
  const dayCount = 1 - countDaysUntil(toLocalDate(firstMonday), now);
  return listLocalDates(firstMonday, dayCount).map((localDate) => ({
    localDate,
    value: dailyStudySeconds.get(localDate) ?? 0,
  }));
}

async function loadWeeklyLearnedCounts(db: QueryRunner, now: number): Promise<DatedValue[]> {
  const weekStarts = range(1 - LEARNED_WEEK_COUNT, 1).map((offset) => getWeekStart(now, offset));
  return countByPeriod(await loadLearnedInstants(db, Math.min(...weekStarts)), weekStarts);
}

async function loadDueCounts(
  db: QueryRunner,
  profile: Profile,
  now: number,
): Promise<DatedValue[]> {
  const end = getDayStart(now, FORECAST_DAY_COUNT);
  const dueCards = await loadCardsDueBefore(db, profile, { now, end });
  return countByPeriod(
    dueCards.map((card) => card.due),
    range(FORECAST_DAY_COUNT).map((offset) => getDayStart(now, offset)),
  );
}

export async function loadStatistics(
  db: QueryRunner,
  profile: Profile,
  now: number,
): Promise<Statistics> {
  const dailyStudySeconds = await loadDailyStudySeconds(db);
  const activitySeconds = listActivitySeconds(dailyStudySeconds, now);
  const deckTotals = await loadDeckTotals(db, profile.level);
  return {
    ...(await loadOverallTotals(db)),
    totalStudySec: sum([...dailyStudySeconds.values()]),
    subjectTotals: sumBySubject(deckTotals),
    recentStudySeconds: activitySeconds.slice(-STUDY_TIME_DAY_COUNT),
    activitySeconds,
    weeklyLearnedCounts: await loadWeeklyLearnedCounts(db, now),
    dueCounts: await loadDueCounts(db, profile, now),
    weakestDecks: selectWeakestDecks(deckTotals),
    forgottenCards: await loadForgottenCards(db, profile.level, RANKING_LENGTH),
  };
}
