import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.akilda';
const BACKGROUND_COLOR = '#121C21';

const config: ExpoConfig = {
  name: 'Akılda',
  slug: 'akilda',
  // Google redirects to `<applicationId>:/oauthredirect` after sign-in.
  scheme: ['akilda', APPLICATION_ID],
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#58CC02' },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
