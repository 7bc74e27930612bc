import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createDeviceGoogleSignIn } from '@/services/deviceGoogleSignIn';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');
}

const googleClientId = Platform.select({
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});
if (!googleClientId) {
  const name = `EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`;
  throw new Error(`${name} must be set when the app is bundled.`);
}

const services = createDeviceServices(apiUrl, createDeviceGoogleSignIn(googleClientId));

registerRootComponent(() => createElement(App, { services }));
