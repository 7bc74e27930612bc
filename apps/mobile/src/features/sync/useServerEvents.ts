import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showSaveError } from '@/components/Toast';
import { useAccount } from '@/features/account/useAccount';
import { CONTENT_DOWNLOAD_KEY } from '@/features/content/useContentDownload';
import { useRuntime } from '@/runtime/RuntimeContext';

import { subscribeToServerEvents } from './serverEvents';

async function refreshContent(queryClient: QueryClient): Promise<void> {
  const filter = { queryKey: CONTENT_DOWNLOAD_KEY };
  const joinDownload = (): Promise<void> =>
    queryClient.invalidateQueries(filter, { cancelRefetch: false });
  // A running download may already be past the change, so another one follows it.
  if (queryClient.isFetching(filter) > 0) await joinDownload();
  await joinDownload();
}

/** Keeps the WebSocket open while `isEnabled`, for guests too. */
export function useServerEvents(isEnabled: boolean): void {
  const { services, syncScheduler } = useRuntime();
  const queryClient = useQueryClient();
  const { session, expireSession } = useAccount();
  useEffect(() => {
    if (!isEnabled) return;
    return subscribeToServerEvents(services.apiUrl, session?.token ?? null, {
      onRecordsChanged: syncScheduler.getState().requestSync,
      onContentChanged: () => void refreshContent(queryClient),
      onUnauthorized: () => void (session && expireSession(session).catch(showSaveError)),
    });
  }, [isEnabled, services, session, expireSession, syncScheduler, queryClient]);
}
