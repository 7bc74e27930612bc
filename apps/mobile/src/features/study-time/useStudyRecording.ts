import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLocalMutation } from '@/runtime/useLocalQuery';
import { useIsForeground } from '@/utils/useIsForeground';

import type { StudyRecorder } from './studyRecorder';

/** Runs `recorder` while `isStudying` and its screen is visible, and saves at each pause. */
export function useStudyRecording(recorder: StudyRecorder, isStudying: boolean): void {
  const isFocused = useIsFocused();
  const isRunning = useIsForeground() && isFocused && isStudying;
  const { mutate: saveSessions } = useLocalMutation<void, void>((tx) => recorder.saveSessions(tx));
  useEffect(() => {
    if (!isRunning) return;
    recorder.resume(Date.now());
    return () => {
      recorder.pause(Date.now());
      saveSessions();
    };
  }, [isRunning, recorder, saveSessions]);
}
