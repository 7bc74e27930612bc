import { eq } from 'drizzle-orm';

import type { QueryRunner } from '@/database/database';
import { mockExams } from '@/database/schema/progress';
import { loadCoefficients } from '@/features/score/coefficients';
import { estimateScore, type Weights } from '@/features/score/score';
import { LEVELS } from '@/features/settings/profile';

export type MockExam = Omit<typeof mockExams.$inferSelect, 'isDeleted' | 'syncStatus'>;

/** `score` is null until the level's coefficients have been downloaded. */
export type ScoredMockExam = MockExam & { score: number | null };

export async function saveMockExam(tx: QueryRunner, mockExam: MockExam): Promise<void> {
  await tx.insert(mockExams).values({ ...mockExam, isDeleted: false, syncStatus: 'pending' });
}

export async function deleteMockExam(tx: QueryRunner, id: string): Promise<void> {
  await tx
    .update(mockExams)
    .set({ isDeleted: true, syncStatus: 'pending' })
    .where(eq(mockExams.id, id));
}

/** Returns the log, oldest first. Scores use today's coefficients, so that they are comparable. */
export async function loadMockExams(db: QueryRunner): Promise<ScoredMockExam[]> {
  const latestCoefficients = new Map<string, Weights | undefined>();
  for (const level of LEVELS) latestCoefficients.set(level, (await loadCoefficients(db, level))[0]);
  const rows = await db
    .select()
    .from(mockExams)
    .where(eq(mockExams.isDeleted, false))
    .orderBy(mockExams.takenOn);
  return rows.map((row) => {
    const coefficients = latestCoefficients.get(row.level);
    return { ...row, score: coefficients ? estimateScore(coefficients, row) : null };
  });
}
