import { useEffect } from 'react';

import { useLocalMutation } from '@/runtime/useLocalQuery';
import { useIsForeground } from '@/utils/useIsForeground';

import type { StudyRecorder } from './studyRecorder';

/** Runs `recorder` while `isStudying` and the app is in the foreground, and saves at each pause. */
export function useStudyRecording(recorder: StudyRecorder, isStudying: boolean): void {
  const isRunning = useIsForeground() && isStudying;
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
