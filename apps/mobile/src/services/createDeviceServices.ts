import { randomUUID } from 'expo-crypto';

import { createDeviceAudioPlayer } from './deviceAudioPlayer';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { createDeviceHomeWidget } from './deviceHomeWidget';
import { createDeviceReminders } from './deviceReminders';
import { deviceMediaCache } from './deviceMediaCache';
import { devicePhaseNotifications } from './devicePhaseNotifications';
import { openDeviceSqlite } from './deviceSqlite';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    openSqlite: openDeviceSqlite,
    generateId: randomUUID,
    reminders: createDeviceReminders(),
    homeWidget: createDeviceHomeWidget(),
    DateTimePicker: DeviceDateTimePicker,
    audioPlayer: createDeviceAudioPlayer(),
    mediaCache: deviceMediaCache,
    phaseNotifications: devicePhaseNotifications,
  };
}
