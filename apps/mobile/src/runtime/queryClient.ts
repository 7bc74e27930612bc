import { MutationCache, QueryClient } from '@tanstack/react-query';

/** Local queries start with this key. Every successful mutation invalidates all of them. */
export const LOCAL_QUERY_KEY = 'local';

export function invalidateLocalQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
}

export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess: () => void invalidateLocalQueries(queryClient),
      // A mutation with its own `onError` shows its own message.
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.options.onError) onMutationError(error);
      },
    }),
  });
  return queryClient;
}
