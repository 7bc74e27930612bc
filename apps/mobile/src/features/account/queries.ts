import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/runtime/useLocalQuery';

import { findOwnerConflict, type OwnerConflict, type SignIn } from './ownership';

/** Never cached: an old count could hide ratings that the candidate is about to erase. */
export function useOwnerConflict(signIn: SignIn): UseQueryResult<OwnerConflict | null> {
  return useLocalQuery(
    ['ownerConflict', signIn.profile.id],
    (db) => findOwnerConflict(db, signIn),
    { gcTime: 0 },
  );
}
