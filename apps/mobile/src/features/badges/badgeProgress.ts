import { eq, max } from 'drizzle-orm';

import type { QueryRunner } from '@/database/database';
import { badges } from '@/database/schema/content';
import { cardStates, studySessions, userBadges } from '@/database/schema/progress';
import { calculateLongestStreak, calculateStreak } from '@/features/streak/streak';
import { loadDailyStudySeconds } from '@/features/study-time/studySessions';

export type Badge = typeof badges.$inferSelect;

export interface BadgeProgress extends Badge {
  /** Null while the badge is locked. */
  earnedAt: number | null;
  /** The progress toward `threshold`, in its unit, and never above it. */
  value: number;
}

/** Returns every badge in display order. */
export async function loadBadgeProgress(db: QueryRunner, now: number): Promise<BadgeProgress[]> {
  const dailyStudySeconds = await loadDailyStudySeconds(db);
  const longestSession = await db
    .select({ durationSec: max(studySessions.durationSec) })
    .from(studySessions)
    .get();
  const currentValues: Record<Badge['kind'], number> = {
    streak: calculateStreak(dailyStudySeconds, now),
    cards: await db.$count(cardStates),
    duration: Math.floor((longestSession?.durationSec ?? 0) / 60),
  };
  // A streak that reached a threshold still counts if it ended before the badge was granted.
  const bestValues = { ...currentValues, streak: calculateLongestStreak(dailyStudySeconds) };
  const rows = await db
    .select({ badge: badges, earnedAt: userBadges.earnedAt })
    .from(badges)
    .leftJoin(userBadges, eq(userBadges.badgeId, badges.id))
    .orderBy(badges.sortIndex, badges.id);
  return rows.map(({ badge, earnedAt }) => ({
    ...badge,
    earnedAt,
    value: bestValues[badge.kind] >= badge.threshold ? badge.threshold : currentValues[badge.kind],
  }));
}

/** Stores each locked badge whose threshold is reached, and returns those badges. */
export async function grantBadges(tx: QueryRunner, now: number): Promise<BadgeProgress[]> {
  const reachedBadges = (await loadBadgeProgress(tx, now)).filter(
    ({ earnedAt, value, threshold }) => earnedAt === null && value >= threshold,
  );
  for (const { id } of reachedBadges) {
    await tx.insert(userBadges).values({ badgeId: id, earnedAt: now, syncStatus: 'pending' });
  }
  return reachedBadges.map((badge) => ({ ...badge, earnedAt: now }));
}
