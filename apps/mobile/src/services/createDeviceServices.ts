import { randomUUID } from 'expo-crypto';

import { createDeviceAudioPlayer } from './deviceAudioPlayer';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { createDeviceHomeWidget } from './deviceHomeWidget';
import { createDeviceMediaCache } from './deviceMediaCache';
import { enableForegroundNotifications } from './deviceNotifications';
import { createDevicePhaseNotifications } from './devicePhaseNotifications';
import { createDeviceReminders } from './deviceReminders';
import { openDeviceSqlite } from './deviceSqlite';
import { createDeviceTokenStore } from './deviceTokenStore';
import type { GoogleSignIn, Services } from './types';

export function createDeviceServices(apiUrl: string, googleSignIn: GoogleSignIn): Services {
  enableForegroundNotifications();
  return {
    apiUrl,
    googleSignIn,
    tokenStore: createDeviceTokenStore(),
    openSqlite: openDeviceSqlite,
    generateId: randomUUID,
    reminders: createDeviceReminders(),
    homeWidget: createDeviceHomeWidget(),
    DateTimePicker: DeviceDateTimePicker,
    audioPlayer: createDeviceAudioPlayer(),
    mediaCache: createDeviceMediaCache(),
    phaseNotifications: createDevicePhaseNotifications(),
  };
}
