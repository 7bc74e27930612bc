import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { hasStatus } from './client';

export const SESSION_KEY = 'session';

function recheckSession(error: Error): void {
  if (hasStatus(error, 401)) void queryClient.invalidateQueries({ queryKey: [SESSION_KEY] });
}

/** Every mutation refreshes every query, because lists, counts and choices depend on each other. */
export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (query.queryKey[0] !== SESSION_KEY) recheckSession(error);
    },
  }),
  mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
});
