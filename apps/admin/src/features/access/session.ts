import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, getData } from '@admin/api/client';
import { SESSION_KEY } from '@admin/api/queryClient';
import type { Schemas } from '@admin/api/types';

/** After the session ends, the result has a 401 error and keeps the editor as its data. */
export function useSession(): UseQueryResult<Schemas['Editor']> {
  return useQuery({
    queryKey: [SESSION_KEY],
    queryFn: () => getData(api.GET('/api/session')),
    refetchOnMount: false,
  });
}
