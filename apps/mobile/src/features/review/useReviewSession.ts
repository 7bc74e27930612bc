import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showSaveError, showToast } from '@/components/Toast';
import type { Rating } from '@/database/schema/progress';
import { StudyRecorder } from '@/features/study-time/studyRecorder';
import { useStudyRecording } from '@/features/study-time/useStudyRecording';
import { useRuntime } from '@/runtime/RuntimeContext';
import { playResultHaptic } from '@/utils/haptics';

import { countQueuedCards, type ReviewOptions } from './reviewQueue';
import { type Answer, createReviewStore, type ReviewStep } from './reviewStore';

export interface ReviewSession {
  step: ReviewStep;
  answers: Answer[];
  queuedCount: number;
  recorder: StudyRecorder;
  hasLoadError: boolean;
  canUndo: boolean;
  startReview: () => void;
  revealAnswer: () => void;
  rateCard: (rating: Rating) => void;
  undoRating: () => void;
  skipWaiting: () => void;
  finishReview: () => void;
}

/** Connects a review store to the screen's life cycle, haptics and error messages. */
export function useReviewSession(options: ReviewOptions): ReviewSession {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [recorder] = useState(() => new StudyRecorder('review', runtime.services.generateId));
  const [store] = useState(() => createReviewStore(runtime, recorder, options));
  const state = useStore(store);
  useStudyRecording(recorder, state.step.kind === 'card');

  const { mutate: startReview, isError } = useMutation({ mutationFn: state.startReview });
  const { mutate: skipWaiting } = useMutation({ mutationFn: state.skipWaiting });
  useEffect(() => startReview(), [startReview]);

  return {
    step: state.step,
    answers: state.answers,
    queuedCount: countQueuedCards(state.queue),
    recorder,
    hasLoadError: isError,
    canUndo: state.undoEntry !== null,
    startReview,
    revealAnswer: state.revealAnswer,
    rateCard(rating) {
      playResultHaptic(rating === 'easy');
      state.rateCard(rating).catch(showSaveError);
    },
    undoRating() {
      state.undoRating().then((isUndone) => {
        if (!isUndone) showToast(t('review.undoUnavailable'), 'orange');
      }, showSaveError);
    },
    skipWaiting,
    finishReview: state.finishReview,
  };
}
