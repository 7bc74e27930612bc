import * as schema from '@/database/schema/progress';

import { defineSyncedList, type SyncedList } from './syncedList';

function formatInstant(instant: number): string {
  return new Date(instant).toISOString();
}

export const reviewLogList = defineSyncedList({
  name: 'reviewLogs',
  table: schema.reviewLogs,
  key: 'id',
  uploadOrder: schema.reviewLogs.reviewedAt,
  toRecord: ({ syncStatus, ...log }) => ({ ...log, reviewedAt: formatInstant(log.reviewedAt) }),
  toRow: (log) => ({ ...log, reviewedAt: Date.parse(log.reviewedAt) }),
  // A log never changes locally, so the server's copy differs only by a corrected timestamp.
  resolveConflict: (_local, pulled) => pulled,
});

export const cardStateList = defineSyncedList({
  name: 'cardStates',
  table: schema.cardStates,
  key: 'cardId',
  uploadOrder: schema.cardStates.lastReview,
  toRecord: ({ syncStatus, ...state }) => ({
    ...state,
    due: formatInstant(state.due),
    lastReview: formatInstant(state.lastReview),
    updatedAt: formatInstant(state.lastReview),
  }),
  toRow: ({ updatedAt, state, due, lastReview, ...fields }) =>
    state === 'new' || lastReview === null
      ? null
      : { ...fields, state, due: Date.parse(due), lastReview: Date.parse(lastReview) },
  // The replay that follows the pull replaces the local state with that of both sides' logs.
  resolveConflict: (local) => local,
});

export const studySessionList = defineSyncedList({
  name: 'studySessions',
  table: schema.studySessions,
  key: 'id',
  uploadOrder: schema.studySessions.startedAt,
  toRecord: ({ syncStatus, ...session }) => ({
    ...session,
    startedAt: formatInstant(session.startedAt),
  }),
  toRow: (session) => ({ ...session, startedAt: Date.parse(session.startedAt) }),
  // The server's start is final, and may be a correction of the local one.
  resolveConflict: (local, pulled) =>
    local.durationSec >= pulled.durationSec
      ? { ...local, startedAt: pulled.startedAt, localDate: pulled.localDate }
      : pulled,
});

export const userBadgeList = defineSyncedList({
  name: 'userBadges',
  table: schema.userBadges,
  key: 'badgeId',
  uploadOrder: schema.userBadges.earnedAt,
  toRecord: ({ badgeId, earnedAt }) => ({ badgeId, earnedAt: formatInstant(earnedAt) }),
  toRow: ({ badgeId, earnedAt }) => ({ badgeId, earnedAt: Date.parse(earnedAt) }),
  resolveConflict: (local, pulled) => (local.earnedAt < pulled.earnedAt ? local : pulled),
});

export const mockExamList = defineSyncedList({
  name: 'mockExams',
  table: schema.mockExams,
  key: 'id',
  uploadOrder: schema.mockExams.takenOn,
  toRecord: ({ syncStatus, ...exam }) => exam,
  toRow: (exam) => exam,
  // The local change reaches the server last, so it wins there too.
  resolveConflict: (local) => local,
});

export const SYNCED_LISTS: SyncedList[] = [
  reviewLogList,
  cardStateList,
  studySessionList,
  userBadgeList,
  mockExamList,
];
