import { randomUUID } from 'expo-crypto';

import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { openDeviceSqlite } from './deviceSqlite';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    openSqlite: openDeviceSqlite,
    generateId: randomUUID,
    DateTimePicker: DeviceDateTimePicker,
  };
}
