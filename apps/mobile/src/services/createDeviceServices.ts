import { randomUUID } from 'expo-crypto';

import { createDeviceAudioPlayer } from './deviceAudioPlayer';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { createDeviceHomeWidget } from './deviceHomeWidget';
import { deviceMediaCache } from './deviceMediaCache';
import { devicePhaseNotifications } from './devicePhaseNotifications';
import { createDeviceReminders } from './deviceReminders';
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
    reminders: createDeviceReminders(),
    homeWidget: createDeviceHomeWidget(),
    DateTimePicker: DeviceDateTimePicker,
    audioPlayer: createDeviceAudioPlayer(),
    mediaCache: deviceMediaCache,
    phaseNotifications: devicePhaseNotifications,
  };
}
