import { eq } from 'drizzle-orm';

import type { Level } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { clips, type Deck, decks, type Subject, subjects } from '@/database/schema/content';
import { defineStoredValue } from '@/database/storedValue';

export type LinkedDeck = Deck & { subject: Subject };
export type Clip = typeof clips.$inferSelect & { deck: LinkedDeck | null };

export interface ClipFeed {
  clips: Clip[];
  /** The index of the clip that was last in view. */
  startIndex: number;
}

export const storedLastClipId = defineStoredValue<string | null>('lastClipId', null);

/** A clip links to its deck only if that deck is published and offered at `level`. */
export async function loadClipFeed(db: QueryRunner, level: Level): Promise<ClipFeed> {
  const rows = await db
    .select()
    .from(clips)
    .leftJoin(decks, eq(decks.id, clips.deckId))
    .leftJoin(subjects, eq(subjects.id, decks.subjectId))
    .orderBy(clips.sortIndex);
  const lastClipId = await storedLastClipId.load(db);
  const lastIndex = rows.findIndex((row) => row.clips.id === lastClipId);
  return {
    clips: rows.map(({ clips: clip, decks: deck, subjects: subject }) => ({
      ...clip,
      deck: subject && deck?.levels.includes(level) ? { ...deck, subject } : null,
    })),
    startIndex: Math.max(0, lastIndex),
  };
}
