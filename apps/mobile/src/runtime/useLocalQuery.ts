import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { QueryRunner } from '@/database/database';

import { LOCAL_QUERY_KEY } from './queryClient';
import { useRuntime } from './RuntimeContext';

/**
 * Reads SQLite for a screen. The query runs again when the screen or the app regains focus and
 * after each mutation, and not at all while another screen covers this one.
 */
export function useLocalQuery<Result>(
  key: unknown[],
  load: (db: QueryRunner) => PromiseLike<Result>,
  options?: Omit<UseQueryOptions<Result>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Result> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => database.read(load),
    subscribed: useIsFocused(),
    ...options,
  });
}

/** Writes SQLite in one transaction. A failure shows an error message. */
export function useLocalMutation<Variables, Result>(
  save: (tx: QueryRunner, variables: Variables) => PromiseLike<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { database } = useRuntime();
  return useMutation({ mutationFn: (variables) => database.write((tx) => save(tx, variables)) });
}
