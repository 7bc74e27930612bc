import { union } from 'es-toolkit/array';

import type { Level } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { defineStoredValue } from '@/database/storedValue';

/** The settings that follow the candidate's account across devices. */
export interface Profile {
  level: Level;
  /** A local date. */
  examDate: string | null;
  /** "HH:mm", or null when the reminder is off. */
  reminderTime: string | null;
  newPerDay: number;
  theme: 'auto' | 'light' | 'dark';
  widgetTheme: number;
  pausedDeckIds: string[];
}

export const LEVELS: Level[] = ['P3', 'P93', 'P94'];
export const MAX_NEW_PER_DAY = 200;
export const DEFAULT_REMINDER_TIME = '20:00';

export const DEFAULT_PROFILE: Profile = {
  level: 'P3',
  examDate: null,
  reminderTime: null,
  newPerDay: 20,
  theme: 'dark',
  widgetTheme: 1,
  pausedDeckIds: [],
};

export const storedProfile = defineStoredValue('profile', DEFAULT_PROFILE);

/** The fields that changed on this device and have not reached the server. */
export const storedChangedProfileFields = defineStoredValue<(keyof Profile)[]>(
  'changedProfileFields',
  [],
);

export async function saveProfileChanges(
  tx: QueryRunner,
  changes: Partial<Profile>,
): Promise<void> {
  await storedProfile.save(tx, { ...(await storedProfile.load(tx)), ...changes });
  const changedFields = Object.keys(changes) as (keyof Profile)[];
  await storedChangedProfileFields.save(
    tx,
    union(await storedChangedProfileFields.load(tx), changedFields),
  );
}
