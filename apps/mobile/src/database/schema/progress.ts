import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Level } from '@/api/types';

// The candidate's own records. Instants are milliseconds since the Unix epoch.

const syncColumns = {
  /** Every local write sets `pending`. A `sent` record is in a request without a response yet. */
  syncStatus: text({ enum: ['pending', 'sent', 'synced', 'rejected'] }).notNull(),
};

export const reviewLogs = sqliteTable(
  'review_logs',
  {
    id: text().primaryKey(),
    cardId: text().notNull(),
    rating: text({ enum: ['again', 'easy'] }).notNull(),
    reviewedAt: integer().notNull(),
    elapsedMs: integer().notNull(),
    deviceId: text().notNull(),
    ...syncColumns,
  },
  (table) => [
    index('review_logs_by_card').on(table.cardId, table.reviewedAt, table.rating),
    index('review_logs_by_time').on(table.reviewedAt),
    index('review_logs_by_sync_status').on(table.syncStatus),
  ],
);

/** A card without a row here is new. */
export const cardStates = sqliteTable(
  'card_states',
  {
    cardId: text().primaryKey(),
    state: text({ enum: ['learning', 'review', 'relearning'] }).notNull(),
    due: integer().notNull(),
    stability: real().notNull(),
    difficulty: real().notNull(),
    reps: integer().notNull(),
    lapses: integer().notNull(),
    lastReview: integer().notNull(),
    ...syncColumns,
  },
  (table) => [index('card_states_by_due').on(table.due)],
);

export const studySessions = sqliteTable(
  'study_sessions',
  {
    id: text().primaryKey(),
    kind: text({ enum: ['review', 'game', 'focus'] }).notNull(),
    startedAt: integer().notNull(),
    localDate: text().notNull(),
    durationSec: integer().notNull(),
    cardsSeen: integer().notNull(),
    correct: integer().notNull(),
    ...syncColumns,
  },
  (table) => [
    index('study_sessions_by_date').on(table.localDate, table.startedAt, table.durationSec),
  ],
);

export const userBadges = sqliteTable('user_badges', {
  badgeId: text().primaryKey(),
  earnedAt: integer().notNull(),
  ...syncColumns,
});

export const mockExams = sqliteTable('mock_exams', {
  id: text().primaryKey(),
  takenOn: text().notNull(),
  level: text().$type<Level>().notNull(),
  aptitudeNet: real().notNull(),
  cultureNet: real().notNull(),
  /** A deleted entry stays as a tombstone, so that the deletion reaches other devices. */
  isDeleted: integer({ mode: 'boolean' }).notNull(),
  ...syncColumns,
});

export type ReviewLog = typeof reviewLogs.$inferSelect;
export type Rating = ReviewLog['rating'];
export type CardState = typeof cardStates.$inferSelect;
export type StudySession = typeof studySessions.$inferSelect;
export type SyncStatus = ReviewLog['syncStatus'];
