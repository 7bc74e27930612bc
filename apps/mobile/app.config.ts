import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.akilda';
const BACKGROUND_COLOR = '#121C21';
const WIDGET = {
  name: 'Countdown',
  title: 'Akılda',
  description: 'Sınava kalan süre, serin ve günün sözü',
};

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
    // Without it, Android 12 and later may announce the end of a focus phase minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#58CC02' },
    // Expo's template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    // No options: setting one to false would remove expo-audio's iOS background mode.
    'expo-video',
    'expo-font',
    // Its backup rules also keep the database and the token out of Android's backups.
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#478700',
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widget`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            name: WIDGET.name,
            displayName: WIDGET.title,
            description: WIDGET.description,
            ios: {
              supportedFamilies: ['systemMedium', 'systemSmall'],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    // expo-widgets cannot redraw an Android widget while the app is closed.
    [
      'react-native-android-widget',
      {
        fonts: [
          require.resolve('@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf'),
          require.resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
        ],
        widgets: [
          {
            name: WIDGET.name,
            label: WIDGET.title,
            description: WIDGET.description,
            minWidth: '250dp',
            minHeight: '110dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
  ],
};

export default config;
