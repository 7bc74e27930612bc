import { useRuntime } from '@/runtime/RuntimeContext';
import { useLocalMutation } from '@/runtime/useLocalQuery';

import { requeueRejectedRecords } from './syncStorage';

/** Syncs on the candidate's request, which also offers the rejected records again. */
export function useManualSync(): () => void {
  const { requestSync } = useRuntime().syncScheduler.getState();
  const { mutate } = useLocalMutation<void, void>(requeueRejectedRecords);
  return () => mutate(undefined, { onSuccess: requestSync });
}
