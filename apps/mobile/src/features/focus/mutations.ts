import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/Toast';
import { i18n } from '@/i18n/i18n';
import type { Runtime } from '@/runtime/createRuntime';
import { useRuntime } from '@/runtime/RuntimeContext';

import { playFocusMusic, stopFocusMusic } from './focusMusic';
import { getFocusProgress } from './focusRun';
import {
  applyFocusAction,
  type FocusAction,
  type FocusPreferences,
  storedFocusPreferences,
} from './focusStorage';

export function showNotificationError(): void {
  showToast(i18n.t('focus.notificationFailed'), 'red');
}

/** Applies `action`, and starts or stops the music to match. */
export async function performFocusAction(runtime: Runtime, action: FocusAction): Promise<void> {
  const now = Date.now();
  const run = await runtime.database.write((tx) =>
    applyFocusAction(tx, action, now, runtime.services.generateId),
  );
  if (action === 'checkpoint') return;
  const isFocusing = run && run.resumedAt !== null && getFocusProgress(run, now).phase === 'focus';
  if (isFocusing) await playFocusMusic(runtime);
  else stopFocusMusic(runtime);
}

export function useFocusAction(): (action: FocusAction) => void {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (action: FocusAction) => performFocusAction(runtime, action) })
    .mutate;
}

/** Starts a run at once. The permission prompt, if the system shows one, does not delay it. */
export function useStartFocusRun(): () => void {
  const { phaseNotifications } = useRuntime().services;
  const performAction = useFocusAction();
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => phaseNotifications.requestPermission(),
    onError: showNotificationError,
  });
  return () => {
    performAction('start');
    requestPermission();
  };
}

/** Saves `changes`, and plays the track if they choose one. */
export function useUpdateFocusPreferences(): (changes: Partial<FocusPreferences>) => void {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(changes: Partial<FocusPreferences>) {
      await runtime.database.write(async (tx) =>
        storedFocusPreferences.save(tx, { ...(await storedFocusPreferences.load(tx)), ...changes }),
      );
      if (changes.trackId !== undefined) await playFocusMusic(runtime);
    },
  }).mutate;
}
