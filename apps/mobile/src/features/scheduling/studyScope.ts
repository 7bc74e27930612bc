import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Level } from '@/api/types';
import { decks } from '@/database/schema/content';

/** Limits study to one deck or one subject. An empty scope is every deck of the level. */
export interface StudyScope {
  deckId?: string;
  subjectId?: string;
}

/** Returns the condition on `decks` that selects the decks of `scope` for `level`. */
export function buildDeckFilter(level: Level, scope: StudyScope = {}): SQL | undefined {
  return and(
    sql`instr(${decks.levels}, ${JSON.stringify(level)})`,
    scope.deckId === undefined ? undefined : eq(decks.id, scope.deckId),
    scope.subjectId === undefined ? undefined : eq(decks.subjectId, scope.subjectId),
  );
}
