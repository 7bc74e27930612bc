import { clamp } from 'es-toolkit/math';
import { createStore, type StoreApi } from 'zustand';

import type { QueryRunner } from '@/database/database';
import type { Rating } from '@/database/schema/progress';
import { loadStudyCard, type StudyCard } from '@/features/content/studyCards';
import { LEARNING_STEP_MS } from '@/features/scheduling/scheduler';
import { storedProfile } from '@/features/settings/profile';
import type { StudyRecorder } from '@/features/study-time/studyRecorder';
import { updateSessionCounts } from '@/features/study-time/studySessions';
import type { Runtime } from '@/runtime/createRuntime';
import { MINUTE_MS } from '@/utils/time';

import { deleteRating, saveRating } from './mutations';
import { buildReviewQueue, getNextEntry, removeCard, requeueCard } from './reviewQueue';
import type { ReviewOptions, ReviewQueue } from './reviewQueue';

/** A longer pause on one card is a distraction, and would distort the average time per card. */
const MAX_ELAPSED_MS = MINUTE_MS;

export type ReviewStep =
  | { kind: 'loading' }
  | { kind: 'card'; studyCard: StudyCard; shownAt: number; isRevealed: boolean }
  | { kind: 'waiting'; due: number }
  | { kind: 'finished' };

export interface Answer {
  cardId: string;
  isCorrect: boolean;
}

interface UndoEntry {
  logId: string;
  sessionId: string;
  answer: Answer;
  queue: ReviewQueue;
}

interface ReviewState {
  step: ReviewStep;
  queue: ReviewQueue;
  answers: Answer[];
  undoEntry: UndoEntry | null;
}

export interface ReviewActions {
  startReview: () => Promise<void>;
  revealAnswer: () => void;
  rateCard: (rating: Rating) => Promise<void>;
  /** Resolves to false when the rating has already been synced. */
  undoRating: () => Promise<boolean>;
  /** Shows the next learning card, whether or not its step has ended. */
  skipWaiting: () => Promise<void>;
  finishReview: () => void;
}

export type ReviewStore = StoreApi<ReviewState & ReviewActions>;

/** Loads the next card's current text, and drops cards that were removed in the meantime. */
async function loadNextStep(
  db: QueryRunner,
  queue: ReviewQueue,
  canWait = true,
): Promise<Pick<ReviewState, 'step' | 'queue'>> {
  const now = Date.now();
  const entry = getNextEntry(queue, now);
  if (!entry) return { queue, step: { kind: 'finished' } };
  if (canWait && entry.due > now) return { queue, step: { kind: 'waiting', due: entry.due } };
  const studyCard = await loadStudyCard(db, entry.cardId);
  if (!studyCard) return loadNextStep(db, removeCard(queue, entry.cardId), canWait);
  return { queue, step: { kind: 'card', studyCard, shownAt: now, isRevealed: false } };
}

/** Creates the state of one review session. It changes only after the database has. */
export function createReviewStore(
  { database, services, deviceId }: Runtime,
  recorder: StudyRecorder,
  options: ReviewOptions,
): ReviewStore {
  let isSaving = false;

  async function runWrite<Result>(save: (tx: QueryRunner) => Promise<Result>): Promise<Result> {
    isSaving = true;
    try {
      return await database.write(save);
    } finally {
      isSaving = false;
    }
  }

  return createStore<ReviewState & ReviewActions>((set, get) => ({
    step: { kind: 'loading' },
    queue: { learningEntries: [], upcomingCardIds: [] },
    answers: [],
    undoEntry: null,

    async startReview() {
      set(
        await database.read(async (db) => {
          const profile = await storedProfile.load(db);
          return loadNextStep(db, await buildReviewQueue(db, profile, options, Date.now()));
        }),
      );
    },

    revealAnswer() {
      const { step } = get();
      if (step.kind === 'card') set({ step: { ...step, isRevealed: true } });
    },

    async rateCard(rating) {
      const { step, queue, answers } = get();
      if (isSaving || step.kind !== 'card' || !step.isRevealed) return;
      const now = Date.now();
      const logId = services.generateId();
      const cardId = step.studyCard.card.id;
      const answer = { cardId, isCorrect: rating === 'easy' };
      const elapsedMs = clamp(now - step.shownAt, 0, MAX_ELAPSED_MS);
      const nextQueue = answer.isCorrect
        ? removeCard(queue, cardId)
        : requeueCard(queue, { cardId, due: now + LEARNING_STEP_MS });
      const saved = await runWrite(async (tx) => {
        await saveRating(tx, { id: logId, cardId, rating, elapsedMs, deviceId }, now);
        const sessionId = await recorder.recordAnswer(tx, now, answer.isCorrect);
        return {
          ...(await loadNextStep(tx, nextQueue)),
          answers: [...answers, answer],
          undoEntry: { logId, sessionId, answer, queue },
        };
      });
      // The review may have been closed during the write.
      set(get().step.kind === 'finished' ? { ...saved, step: get().step } : saved);
    },

    async undoRating() {
      const { undoEntry, answers } = get();
      if (isSaving || !undoEntry) return true;
      const { logId, sessionId, answer, queue } = undoEntry;
      const restored = await runWrite(async (tx) => {
        if (!(await deleteRating(tx, logId))) return null;
        await updateSessionCounts(tx, sessionId, answer.isCorrect, -1);
        const cardOnlyQueue = { learningEntries: [], upcomingCardIds: [answer.cardId] };
        const { step } = await loadNextStep(tx, cardOnlyQueue);
        // The step is `finished` only if the card was removed after its rating.
        const next = step.kind === 'card' ? { step, queue } : await loadNextStep(tx, queue);
        return { ...next, answers: answers.slice(0, -1) };
      });
      set({ ...restored, undoEntry: null });
      return restored !== null;
    },

    async skipWaiting() {
      const next = await database.read((db) => loadNextStep(db, get().queue, false));
      if (get().step.kind === 'waiting') set(next);
    },

    finishReview() {
      set({ step: { kind: 'finished' } });
    },
  }));
}
