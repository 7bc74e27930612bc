import { type ApiClient, createApiClient } from '@/api/client';
import { type Database, openDatabase, type QueryRunner } from '@/database/database';
import { defineStoredValue } from '@/database/storedValue';
import { type AccountStore, createAccountStore } from '@/features/account/accountStore';
import { createDownloadStore, type DownloadStore } from '@/features/media/downloadStore';
import { createPlaybackStore, type PlaybackStore } from '@/features/media/playbackStore';
import { createSettingsStore, type SettingsStore } from '@/features/settings/settingsStore';
import { createSongQueueStore, type SongQueueStore } from '@/features/songs/songQueueStore';
import { syncAccount } from '@/features/sync/syncAccount';
import { createSyncScheduler, type SyncScheduler } from '@/features/sync/syncScheduler';
import type { Services } from '@/services/types';

/** The objects that live as long as the app does. */
export interface Runtime {
  services: Services;
  database: Database;
  api: ApiClient;
  settingsStore: SettingsStore;
  downloadStore: DownloadStore;
  playbackStore: PlaybackStore;
  songQueueStore: SongQueueStore;
  accountStore: AccountStore;
  syncScheduler: SyncScheduler;
  deviceId: string;
}

const storedDeviceId = defineStoredValue<string | null>('deviceId', null);

async function ensureDeviceId(tx: QueryRunner, generateId: () => string): Promise<string> {
  const existingId = await storedDeviceId.load(tx);
  if (existingId) return existingId;
  const deviceId = generateId();
  await storedDeviceId.save(tx, deviceId);
  return deviceId;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const database = await openDatabase(await services.openSqlite());
  const downloadStore = createDownloadStore(services);
  const playbackStore = createPlaybackStore(services, downloadStore);
  const api = createApiClient(services.apiUrl);
  const settingsStore = await createSettingsStore(database);
  const accountStore = await createAccountStore({ api, database, services, settingsStore });
  return {
    services,
    database,
    api,
    settingsStore,
    downloadStore,
    playbackStore,
    songQueueStore: createSongQueueStore(playbackStore),
    accountStore,
    syncScheduler: createSyncScheduler((isPaused) =>
      syncAccount({ api, database, accountStore, settingsStore }, isPaused),
    ),
    deviceId: await database.write((tx) => ensureDeviceId(tx, services.generateId)),
  };
}
