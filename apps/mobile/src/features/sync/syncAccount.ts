import { isUnauthorizedError } from '@/api/ApiError';
import type { Runtime } from '@/runtime/createRuntime';

import { exchangeRecords } from './exchangeRecords';

type SyncDependencies = Pick<Runtime, 'api' | 'database' | 'accountStore' | 'settingsStore'>;

/** Runs one sync of the signed-in account. A 401 ends the sign-in; other failures are thrown. */
export async function syncAccount(
  runtime: SyncDependencies,
  isPaused: () => boolean = () => false,
): Promise<void> {
  const { accountStore, settingsStore } = runtime;
  const { session, renewSession, expireSession } = accountStore.getState();
  if (!session) return;
  const canContinue = (): boolean => !isPaused() && accountStore.getState().session === session;
  try {
    await exchangeRecords(runtime, session, canContinue);
    await renewSession(session);
  } catch (error) {
    if (!isUnauthorizedError(error)) throw error;
    await expireSession(session);
  } finally {
    await settingsStore.getState().reloadSettings();
  }
}
