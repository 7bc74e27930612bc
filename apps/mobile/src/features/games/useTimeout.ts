import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once, `delayMs` after `trigger` changes to a truthy value. */
export function useTimeout(trigger: unknown, delayMs: number, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!trigger) return;
    const timer = setTimeout(handleTimeout, delayMs);
    return () => clearTimeout(timer);
  }, [trigger, delayMs]);
}
