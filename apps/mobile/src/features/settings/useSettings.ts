import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/RuntimeContext';

import type { Preferences } from './preferences';
import type { Profile } from './profile';

export function useProfile(): Profile {
  return useStore(useRuntime().settingsStore, (state) => state.profile);
}

export function usePreferences(): Preferences {
  return useStore(useRuntime().settingsStore, (state) => state.preferences);
}

export function useUpdateProfile(): (changes: Partial<Profile>) => void {
  return useMutation({ mutationFn: useRuntime().settingsStore.getState().updateProfile }).mutate;
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  return useMutation({ mutationFn: useRuntime().settingsStore.getState().updatePreferences })
    .mutate;
}
