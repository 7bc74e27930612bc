import { and, countDistinct, eq, gte, isNull, lt, notExists, notInArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { QueryRunner } from '@/database/database';
import { cards, decks, subjects } from '@/database/schema/content';
import { cardStates, reviewLogs } from '@/database/schema/progress';
import type { Profile } from '@/features/settings/profile';
import { getDayStart } from '@/utils/time';

import { interleaveNewCards, type SubjectCandidates } from './newCardOrder';
import { buildDeckFilter, type StudyScope } from './studyScope';

/** Returns how many cards had their first rating today. Logs of every device count. */
export async function loadStartedTodayCount(db: QueryRunner, now: number): Promise<number> {
  const todayStart = getDayStart(now);
  const earlierLogs = alias(reviewLogs, 'earlier_logs');
  const hasEarlierLog = db
    .select({ cardId: earlierLogs.cardId })
    .from(earlierLogs)
    .where(and(eq(earlierLogs.cardId, reviewLogs.cardId), lt(earlierLogs.reviewedAt, todayStart)));
  const started = await db
    .select({ cardCount: countDistinct(reviewLogs.cardId) })
    .from(reviewLogs)
    .where(
      and(
        gte(reviewLogs.reviewedAt, todayStart),
        lt(reviewLogs.reviewedAt, getDayStart(now, 1)),
        notExists(hasEarlierLog),
      ),
    )
    .get();
  return started?.cardCount ?? 0;
}

/** Returns how many more new cards today's limit allows. */
export function getNewCardAllowance(profile: Profile, startedTodayCount: number): number {
  return Math.max(0, profile.newPerDay - startedTodayCount);
}

/** Returns the next `limit` new cards of `scope`, leaving out paused decks. */
export async function loadNewCardIds(
  db: QueryRunner,
  profile: Profile,
  scope: StudyScope,
  limit: number,
): Promise<string[]> {
  const candidates: SubjectCandidates[] = [];
  for (const subject of await db.select().from(subjects).orderBy(subjects.sortIndex)) {
    const rows = await db
      .select({ id: cards.id })
      .from(decks)
      .innerJoin(cards, eq(cards.deckId, decks.id))
      .leftJoin(cardStates, eq(cardStates.cardId, cards.id))
      .where(
        and(
          buildDeckFilter(profile.level, scope),
          eq(decks.subjectId, subject.id),
          notInArray(decks.id, profile.pausedDeckIds),
          isNull(cardStates.cardId),
        ),
      )
      .orderBy(decks.sortIndex, decks.id, cards.sortIndex)
      .limit(limit);
    candidates.push({ examWeight: subject.examWeight, cardIds: rows.map((row) => row.id) });
  }
  return interleaveNewCards(candidates, await db.$count(cardStates), limit);
}
