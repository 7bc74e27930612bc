import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { focusTracks } from '@/database/schema/content';
import { LOCAL_QUERY_KEY } from '@/runtime/queryClient';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useLocalQuery } from '@/runtime/useLocalQuery';
import type { PhaseNotificationPermission } from '@/services/types';

import type { FocusTrack } from './focusMusic';
import type { FocusRun } from './focusRun';
import {
  type FocusPreferences,
  loadTodaysFocusSeconds,
  storedFocusPreferences,
  storedFocusRun,
} from './focusStorage';

/** Unlike `useLocalQuery`, it also works outside a screen. */
export function useFocusRun(): UseQueryResult<FocusRun | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'focusRun'],
    queryFn: () => database.read(storedFocusRun.load),
  });
}

export interface FocusOverview {
  preferences: FocusPreferences;
  tracks: FocusTrack[];
  todaysFocusSec: number;
}

export function useFocusOverview(): UseQueryResult<FocusOverview> {
  return useLocalQuery(['focusOverview'], async (db) => ({
    preferences: await storedFocusPreferences.load(db),
    tracks: await db.select().from(focusTracks).orderBy(focusTracks.sortIndex),
    todaysFocusSec: await loadTodaysFocusSeconds(db, Date.now()),
  }));
}

/** Checks again after each mutation, and when the app returns from the system's settings. */
export function usePhaseNotificationPermission(): PhaseNotificationPermission | undefined {
  const { phaseNotifications } = useRuntime().services;
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'phaseNotificationPermission'],
    queryFn: () => phaseNotifications.getPermission(),
  }).data;
}
