import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/types';
import Constants from 'expo-constants';

import { createFakeGoogleSignIn } from './fakeGoogleSignIn';

/** Returns the device services, pointed at the API on the computer that serves the bundle. */
export function createPhoneServices(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? '127.0.0.1'}`);
  return createDeviceServices(`http://${hostname}:8000`, createFakeGoogleSignIn());
}
