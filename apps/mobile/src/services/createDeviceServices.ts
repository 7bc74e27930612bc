import { randomUUID } from 'expo-crypto';

import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { openDeviceSqlite } from './deviceSqlite';
import { deviceTokenStore } from './deviceTokenStore';
import type { GoogleSignIn, Services } from './types';

export function createDeviceServices(apiUrl: string, googleSignIn: GoogleSignIn): Services {
  return {
    apiUrl,
    googleSignIn,
    tokenStore: deviceTokenStore,
    openSqlite: openDeviceSqlite,
    generateId: randomUUID,
    DateTimePicker: DeviceDateTimePicker,
  };
}
