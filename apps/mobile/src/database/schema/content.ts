import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas, Level, Visual } from '@/api/types';

// The cache of the server's reference content. It has no foreign keys: a download page may hold
// a record whose parent arrives in a later page.

export const subjects = sqliteTable('subjects', {
  id: text().primaryKey(),
  name: text().notNull(),
  section: text().$type<ApiSchemas['Subject']['section']>().notNull(),
  examWeight: integer().notNull(),
  color: text().$type<ApiSchemas['Subject']['color']>().notNull(),
  icon: text().notNull(),
  sortIndex: integer().notNull(),
});

export const decks = sqliteTable('decks', {
  id: text().primaryKey(),
  subjectId: text().notNull(),
  title: text().notNull(),
  icon: text().notNull(),
  levels: text({ mode: 'json' }).$type<Level[]>().notNull(),
  sortIndex: integer().notNull(),
  version: integer().notNull(),
});

export const cards = sqliteTable(
  'cards',
  {
    id: text().primaryKey(),
    deckId: text().notNull(),
    sortIndex: integer().notNull(),
    /** `front`, `back` and `explanation` after `normalizeSearchText`. */
    searchText: text().notNull(),
    front: text().notNull(),
    back: text().notNull(),
    explanation: text().notNull(),
    trueStatement: text().notNull(),
    falseStatement: text().notNull(),
    source: text(),
    imageUrl: text(),
    visual: text({ mode: 'json' }).$type<Visual>(),
    version: integer().notNull(),
  },
  (table) => [
    index('cards_by_deck').on(table.deckId, table.sortIndex, table.id),
    // Lets a join from card_states find the deck without reading the card's text.
    index('cards_deck_by_id').on(table.id, table.deckId),
  ],
);

export const badges = sqliteTable('badges', {
  id: text().primaryKey(),
  kind: text().$type<ApiSchemas['Badge']['kind']>().notNull(),
  threshold: integer().notNull(),
  title: text().notNull(),
  icon: text().notNull(),
  sortIndex: integer().notNull(),
});

export const quotes = sqliteTable('quotes', {
  id: text().primaryKey(),
  /** "MM-DD". */
  date: text().notNull(),
  text: text().notNull(),
});

export const scoreCoefficients = sqliteTable('score_coefficients', {
  id: text().primaryKey(),
  year: integer().notNull(),
  level: text().$type<Level>().notNull(),
  base: real().notNull(),
  aptitudeWeight: real().notNull(),
  cultureWeight: real().notNull(),
  evidence: text().notNull(),
});

export const placementRows = sqliteTable(
  'placement_rows',
  {
    id: text().primaryKey(),
    year: integer().notNull(),
    round: integer().notNull(),
    level: text().$type<Level>().notNull(),
    scoreYear: integer().notNull(),
    positionTitle: text().notNull(),
    institution: text().notNull(),
    province: text(),
    minScore: real().notNull(),
    quota: integer().notNull(),
  },
  (table) => [index('placement_rows_by_score').on(table.level, table.year, table.minScore)],
);

export const songs = sqliteTable('songs', {
  id: text().primaryKey(),
  subjectId: text().notNull(),
  title: text().notNull(),
  audioUrl: text().notNull(),
  durationSec: integer().notNull(),
  lyrics: text({ mode: 'json' }).$type<ApiSchemas['Song']['lyrics']>().notNull(),
  sortIndex: integer().notNull(),
});

export const clips = sqliteTable('clips', {
  id: text().primaryKey(),
  title: text().notNull(),
  videoUrl: text().notNull(),
  posterUrl: text(),
  deckId: text(),
  durationSec: integer().notNull(),
  sortIndex: integer().notNull(),
});

export const focusTracks = sqliteTable('focus_tracks', {
  id: text().primaryKey(),
  title: text().notNull(),
  icon: text().notNull(),
  audioUrl: text().notNull(),
  durationSec: integer().notNull(),
  sortIndex: integer().notNull(),
});

export type Subject = typeof subjects.$inferSelect;
export type Deck = typeof decks.$inferSelect;
export type Card = typeof cards.$inferSelect;
export type ScoreCoefficients = typeof scoreCoefficients.$inferSelect;
export type PlacementRow = typeof placementRows.$inferSelect;
