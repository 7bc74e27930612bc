import { useEffect, useRef, useState } from 'react';

import { useIsForeground } from '@/utils/useIsForeground';

export const REFRESH_INTERVAL_MS = 100;

/** Returns the time spent in the foreground since mount, computed from timestamps. */
export function useElapsedMs(): number {
  const isForeground = useIsForeground();
  const [elapsedMs, setElapsedMs] = useState(0);
  const elapsedAtPauseMs = useRef(0);
  useEffect(() => {
    if (!isForeground) return;
    const resumedAt = Date.now();
    const getElapsedMs = (): number =>
      elapsedAtPauseMs.current + Math.max(0, Date.now() - resumedAt);
    const timer = setInterval(() => setElapsedMs(getElapsedMs()), REFRESH_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      elapsedAtPauseMs.current = getElapsedMs();
    };
  }, [isForeground]);
  return elapsedMs;
}
