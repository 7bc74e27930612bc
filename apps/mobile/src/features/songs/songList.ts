import { eq } from 'drizzle-orm';

import type { QueryRunner } from '@/database/database';
import { songs, type Subject, subjects } from '@/database/schema/content';

export type Song = typeof songs.$inferSelect & { subject: Subject };

/** Returns the songs grouped by subject, in the order in which they are listed and played. */
export async function loadSongs(db: QueryRunner): Promise<Song[]> {
  const rows = await db
    .select()
    .from(songs)
    .innerJoin(subjects, eq(subjects.id, songs.subjectId))
    .orderBy(subjects.sortIndex, subjects.id, songs.sortIndex);
  return rows.map((row) => ({ ...row.songs, subject: row.subjects }));
}
