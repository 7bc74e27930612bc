import { randomUUID } from 'node:crypto';

import type { ContentPage } from '@/api/types';
import { saveContentPage } from '@/features/content/contentStorage';
import { createRuntime, type Runtime } from '@/runtime/createRuntime';
import type { Services } from '@/services/types';

import { FakeAudioPlayer } from '../dev/FakeAudioPlayer';
import { FakeGoogleSignIn } from '../dev/FakeGoogleSignIn';
import { FakeHomeWidget } from '../dev/FakeHomeWidget';
import { FakeMediaCache } from '../dev/FakeMediaCache';
import { FakePhaseNotifications } from '../dev/FakePhaseNotifications';
import { FakeReminders } from '../dev/FakeReminders';
import { FakeTokenStore } from '../dev/FakeTokenStore';

import { buildContentPage } from './factories';
import { openNodeSqlite } from './nodeSqlite';

export function createTestServices(overrides: Partial<Services> = {}): Services {
  const connection = openNodeSqlite();
  return {
    apiUrl: 'http://127.0.0.1:8000',
    googleSignIn: new FakeGoogleSignIn(),
    tokenStore: new FakeTokenStore(),
    openSqlite: async () => connection,
    generateId: randomUUID,
    reminders: new FakeReminders(),
    homeWidget: new FakeHomeWidget(),
    DateTimePicker: () => null,
    audioPlayer: new FakeAudioPlayer(),
    mediaCache: new FakeMediaCache(),
    phaseNotifications: new FakePhaseNotifications(),
    ...overrides,
  };
}

/** Stores `content` as a later download page would. */
export async function saveContent(runtime: Runtime, content: Partial<ContentPage>): Promise<void> {
  await runtime.database.write((tx) => saveContentPage(tx, buildContentPage(content), 1));
}

/** Creates the app's runtime on an in-memory database that holds `content`. */
export async function createTestRuntime(
  content: Partial<ContentPage> = {},
  services: Partial<Services> = {},
): Promise<Runtime> {
  const runtime = await createRuntime(createTestServices(services));
  await saveContent(runtime, content);
  return runtime;
}
