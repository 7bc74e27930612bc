import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/runtime/RuntimeContext';
import { MINUTE_MS } from '@/utils/time';

import { sendQueuedReports } from './reportQueue';

export const SEND_REPORTS_KEY = ['sendCardReports'];
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** Sends queued reports on start, on foreground, on reconnect and periodically after a failure. */
export function CardReportSender(): null {
  const { api, database } = useRuntime();
  useQuery({
    queryKey: SEND_REPORTS_KEY,
    queryFn: () => sendQueuedReports(api, database).then(() => null),
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
  });
  return null;
}
