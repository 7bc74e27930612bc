import { useState } from 'react';

import { StudyRecorder } from '@/features/study-time/studyRecorder';
import { useStudyRecording } from '@/features/study-time/useStudyRecording';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useLocalMutation } from '@/runtime/useLocalQuery';

import type { GameAnswer } from './gameScore';

export interface GameSession {
  answers: GameAnswer[];
  recorder: StudyRecorder;
  /** True once the answers and the study time have been written. */
  isFinished: boolean;
  recordAnswer: (answer: GameAnswer) => void;
  finishGame: () => void;
}

/** Logs one round as study time. It writes no review log and no card state. */
export function useGameSession(): GameSession {
  const { generateId } = useRuntime().services;
  const [recorder] = useState(() => new StudyRecorder('game', generateId));
  const [answers, setAnswers] = useState<GameAnswer[]>([]);
  const { mutate: saveAnswer } = useLocalMutation((tx, isCorrect: boolean) =>
    recorder.recordAnswer(tx, Date.now(), isCorrect),
  );
  // Writes run in order, so the last answer is counted before this one closes the session.
  const finishMutation = useLocalMutation<void, void>((tx) => {
    recorder.pause(Date.now());
    return recorder.saveSessions(tx);
  });
  const isFinished = finishMutation.isSuccess || finishMutation.isError;
  useStudyRecording(recorder, !isFinished);
  return {
    answers,
    recorder,
    isFinished,
    recordAnswer(answer) {
      setAnswers((previous) => [...previous, answer]);
      saveAnswer(answer.isCorrect);
    },
    finishGame: () => finishMutation.mutate(),
  };
}
