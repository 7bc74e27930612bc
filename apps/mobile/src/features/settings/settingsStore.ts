import { createStore, type StoreApi } from 'zustand';

import type { Database, QueryRunner } from '@/database/database';

import { type Preferences, storedPreferences } from './preferences';
import { type Profile, saveProfileChanges, storedProfile } from './profile';

interface Settings {
  profile: Profile;
  preferences: Preferences;
}

/** Mirrors the stored settings. An update shows only after it has been written. */
interface SettingsState extends Settings {
  updateProfile: (changes: Partial<Profile>) => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
  reloadSettings: () => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

async function loadSettings(db: QueryRunner): Promise<Settings> {
  return { profile: await storedProfile.load(db), preferences: await storedPreferences.load(db) };
}

export async function createSettingsStore(database: Database): Promise<SettingsStore> {
  const settings = await database.read(loadSettings);
  return createStore<SettingsState>((set, get) => ({
    ...settings,
    async updateProfile(changes) {
      await database.write((tx) => saveProfileChanges(tx, changes));
      await get().reloadSettings();
    },
    async updatePreferences(changes) {
      await database.write(async (tx) =>
        storedPreferences.save(tx, { ...(await storedPreferences.load(tx)), ...changes }),
      );
      await get().reloadSettings();
    },
    async reloadSettings() {
      set(await database.read(loadSettings));
    },
  }));
}
