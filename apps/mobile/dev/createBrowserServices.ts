import { openDeviceSqlite } from '@/services/deviceSqlite';
import type { Services } from '@/services/types';
import { once } from 'es-toolkit/function';
import { randomUUID } from 'expo-crypto';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserTokenStore } from './browserTokenStore';
import { exposeDevTools } from './devTools';
import { createFakeGoogleSignIn } from './fakeGoogleSignIn';

/** Returns the services for the browser preview. End-to-end tests set `apiUrl` in localStorage. */
export function createBrowserServices(): Services {
  const openSqlite = once(openDeviceSqlite);
  exposeDevTools(openSqlite);
  return {
    apiUrl: localStorage.getItem('apiUrl') ?? `http://${location.hostname}:8000`,
    googleSignIn: createFakeGoogleSignIn(() => localStorage.getItem('googleSubject')),
    tokenStore: browserTokenStore,
    openSqlite,
    generateId: randomUUID,
    DateTimePicker: BrowserDateTimePicker,
  };
}
