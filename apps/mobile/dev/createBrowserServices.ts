import { createDeviceAudioPlayer } from '@/services/deviceAudioPlayer';
import { openDeviceSqlite } from '@/services/deviceSqlite';
import type { Services } from '@/services/types';
import { once } from 'es-toolkit/function';
import { randomUUID } from 'expo-crypto';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserTokenStore } from './browserTokenStore';
import { exposeDevTools } from './devTools';
import { FakeGoogleSignIn } from './FakeGoogleSignIn';
import { FakeHomeWidget } from './FakeHomeWidget';
import { FakeMediaCache } from './FakeMediaCache';
import { FakePhaseNotifications } from './FakePhaseNotifications';
import { FakeReminders } from './FakeReminders';

/** Returns the services for the browser preview. End-to-end tests set `apiUrl` in localStorage. */
export function createBrowserServices(): Services {
  const openSqlite = once(openDeviceSqlite);
  exposeDevTools(openSqlite);
  const fakes = { reminders: new FakeReminders(), homeWidget: new FakeHomeWidget() };
  // End-to-end tests inspect and control these.
  Object.assign(window, { fakes });
  return {
    ...fakes,
    apiUrl: localStorage.getItem('apiUrl') ?? `http://${location.hostname}:8000`,
    googleSignIn: new FakeGoogleSignIn(() => localStorage.getItem('googleSubject')),
    tokenStore: createBrowserTokenStore(),
    openSqlite,
    generateId: randomUUID,
    DateTimePicker: BrowserDateTimePicker,
    audioPlayer: createDeviceAudioPlayer(),
    mediaCache: new FakeMediaCache(),
    phaseNotifications: new FakePhaseNotifications(),
  };
}
