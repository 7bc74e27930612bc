import { useEffect } from 'react';

import { useRuntime } from '@/runtime/RuntimeContext';
import { useIsForeground } from '@/utils/useIsForeground';

/**
 * Holds back sync while the calling screen is in the foreground, and syncs when it leaves. A
 * rating can be undone only until it is uploaded.
 */
export function useSyncPause(): void {
  const { syncScheduler } = useRuntime();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) return syncScheduler.getState().pauseSync();
  }, [isForeground, syncScheduler]);
}
