import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';

import { WIDGET_NAME } from '@/features/widget/widgetContent';
import { fontFamily } from '@/theme/tokens';
import { findAndroidPackages, listAndroidPermissions, runPrebuild } from '@testing/prebuild';

const PREBUILD_TIMEOUT_MS = 300_000;
const URL_SCHEMES = ['akilda', 'app.akilda'];
const BACKGROUND_AUDIO_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
];
const REMINDER_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
];
const ALLOWED_PERMISSIONS = [
  ...BACKGROUND_AUDIO_PERMISSIONS,
  ...REMINDER_PERMISSIONS,
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

const outputDirectory = mkdtempSync(join(tmpdir(), 'akilda-prebuild-'));

beforeAll(() => runPrebuild(outputDirectory), PREBUILD_TIMEOUT_MS);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readOutput(path) {
  return readFileSync(join(outputDirectory, path), 'utf8');
}

function readPlist(path) {
  return plist.parse(readOutput(path));
}

describe('the generated Android project', () => {
  const MAIN_DIRECTORY = 'android/app/src/main';
  let manifest, packages, permissions;

  beforeAll(() => {
    manifest = readOutput(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
    packages = findAndroidPackages();
    permissions = listAndroidPermissions(manifest, Object.values(packages));
  }, PREBUILD_TIMEOUT_MS);

  it('registers one widget provider, under the name that the app updates', () => {
    expect(manifest.match(/APPWIDGET_UPDATE/g)).toHaveLength(1);
    expect(manifest).toContain(`<receiver android:name=".widget.${WIDGET_NAME}"`);
    expect(readOutput(`${MAIN_DIRECTORY}/java/app/akilda/widget/${WIDGET_NAME}.java`)).toContain(
      'extends RNWidgetProvider',
    );
  });

  it('redraws the widget every 30 minutes', () => {
    const path = `${MAIN_DIRECTORY}/res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`;

    expect(readOutput(path)).toContain('android:updatePeriodMillis="1800000"');
  });

  it.each([fontFamily.semiBold, fontFamily.extraBold])('bundles the widget font %s', (name) => {
    expect(existsSync(join(outputDirectory, MAIN_DIRECTORY, `assets/fonts/${name}.ttf`))).toBe(
      true,
    );
  });

  it('links only the Android widget library', () => {
    expect(Object.keys(packages).filter((name) => name.includes('widget'))).toEqual([
      'react-native-android-widget',
    ]);
  });

  it('can play audio in the background', () => {
    expect(manifest).toMatch(
      /<service [^>]*AudioControlsService[^>]*foregroundServiceType="mediaPlayback"/,
    );
    expect(permissions).toEqual(expect.arrayContaining(BACKGROUND_AUDIO_PERMISSIONS));
  });

  it('can show the reminder, also after a reboot', () => {
    expect(permissions).toEqual(expect.arrayContaining(REMINDER_PERMISSIONS));
  });

  it.each(URL_SCHEMES)('opens %s URLs', (scheme) => {
    expect(manifest).toContain(`<data android:scheme="${scheme}"/>`);
  });

  it.each(['USE_BIOMETRIC', 'USE_FINGERPRINT'])('removes %s of androidx.biometric', (name) => {
    expect(manifest).toContain(`android:name="android.permission.${name}" tools:node="remove"`);
  });

  it.each(['fullBackupContent', 'dataExtractionRules'])(
    'keeps the database and the token out of %s',
    (attribute) => {
      const [, name] = new RegExp(`android:${attribute}="@xml/(\\w+)"`).exec(manifest);
      const path = join(packages['expo-secure-store'], `android/src/main/res/xml/${name}.xml`);

      expect(new Set(readFileSync(path, 'utf8').match(/<(include|exclude) [^>]*>/g))).toEqual(
        new Set([
          '<include domain="sharedpref" path="."/>',
          '<exclude domain="sharedpref" path="SecureStore"/>',
        ]),
      );
    },
  );

  it('requests no unneeded permission', () => {
    expect(permissions.filter((name) => !ALLOWED_PERMISSIONS.includes(name))).toEqual([]);
  });
});

describe('the generated iOS project', () => {
  const INFO_PATH = 'ios/Akilda/Info.plist';
  const EXTENSION_DIRECTORY = 'ios/ExpoWidgetsTarget';

  it('embeds the widget extension', () => {
    expect(readOutput('ios/Akilda.xcodeproj/project.pbxproj')).toContain(
      'ExpoWidgetsTarget.appex in Embed Foundation Extensions',
    );
    expect(readOutput('ios/Podfile')).toMatch(/target ['"]ExpoWidgetsTarget['"]/);
    expect(readPlist(`${EXTENSION_DIRECTORY}/Info.plist`).NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  it('declares the widget under the name that the app updates', () => {
    expect(readOutput(`${EXTENSION_DIRECTORY}/${WIDGET_NAME}.swift`)).toContain(
      `let name: String = "${WIDGET_NAME}"`,
    );
  });

  it.each([
    'ios/Akilda/Akilda.entitlements',
    `${EXTENSION_DIRECTORY}/ExpoWidgetsTarget.entitlements`,
  ])('grants the shared app group and nothing else in %s', (path) => {
    expect(readPlist(path)).toEqual({
      'com.apple.security.application-groups': ['group.app.akilda'],
    });
  });

  it('runs only audio in the background', () => {
    expect(readPlist(INFO_PATH).UIBackgroundModes).toEqual(['audio']);
  });

  it.each(URL_SCHEMES)('opens %s URLs', (scheme) => {
    expect(
      readPlist(INFO_PATH).CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes),
    ).toContain(scheme);
  });

  it('requests no protected resource, such as the microphone or the photo library', () => {
    expect(
      Object.keys(readPlist(INFO_PATH)).filter((key) => key.endsWith('UsageDescription')),
    ).toEqual([]);
  });
});
