import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/types';
import { isRunningInExpoGo } from 'expo';
import { NativeModules } from 'react-native';

import { FakeGoogleSignIn } from './FakeGoogleSignIn';
import { FakeHomeWidget } from './FakeHomeWidget';

/** Returns the device services, pointed at the API on the computer that serves the bundle. */
export function createPhoneServices(): Services {
  // A debug build has no `hostUri` in its config, so the host comes from the bundle's URL.
  const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  const services = createDeviceServices(`http://${hostname}:8000`, new FakeGoogleSignIn());
  // Expo Go contains neither the widget extension nor the widget provider.
  return isRunningInExpoGo() ? { ...services, homeWidget: new FakeHomeWidget() } : services;
}
