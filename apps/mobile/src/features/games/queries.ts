import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { StudyCard } from '@/features/content/studyCards';
import { useProfile } from '@/features/settings/useSettings';
import { useRuntime } from '@/runtime/RuntimeContext';

import type { GameOptions } from './gameModes';
import { loadRoundCards } from './roundCards';

/** Draws a round once per mount. It is not a local query, which every answer would reload. */
export function useRoundCards(options: GameOptions): UseQueryResult<StudyCard[]> {
  const { database } = useRuntime();
  const { level } = useProfile();
  return useQuery({
    queryKey: ['roundCards', useId()],
    queryFn: () => database.read((db) => loadRoundCards(db, level, options, Math.random)),
    staleTime: Infinity,
    gcTime: 0,
  });
}
