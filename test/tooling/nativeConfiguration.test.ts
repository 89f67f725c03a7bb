import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';

const PROJECT_ROOT = path.join(__dirname, '..', '..');
const INTERFACE_LANGUAGES = ['de', 'en', 'es', 'fr', 'nl', 'pt'];

/** Applies the config plugins in memory and returns the resulting native configuration. */
function introspectConfig(apiKeys: { android: string; ios: string }) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY: apiKeys.android,
        EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY: apiKeys.ios,
      },
    },
  );
  const config: ExpoConfig = JSON.parse(output);
  const { android, ios } = config._internal?.modResults;
  const androidManifest: AndroidConfig.Manifest.AndroidManifest = android.manifest;
  const infoPlist: InfoPlist = ios.infoPlist;
  return { config, android, androidManifest, infoPlist };
}

function getAndroidMapsApiKey(androidManifest: AndroidConfig.Manifest.AndroidManifest) {
  return AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    androidManifest,
    'com.google.android.geo.API_KEY',
  );
}

const { config, android, androidManifest, infoPlist } = introspectConfig({ android: '', ios: '' });

describe('Android', () => {
  const permissions = androidManifest.manifest['uses-permission']?.map(({ $ }) => $) ?? [];

  test('the app requests only foreground location, network and haptics', () => {
    const requestedPermissions = permissions
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name']);

    expect(requestedPermissions.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test.each(['ACCESS_WIFI_STATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'the manifest removes %s, which Gradle would merge from a library',
    (name) => {
      expect(permissions).toContainEqual(
        expect.objectContaining({
          'android:name': `android.permission.${name}`,
          'tools:node': 'remove',
        }),
      );
    },
  );

  test('backup is off', () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);

    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each([
    ['colors', '#F5EBD9'],
    ['colorsNight', '#1F1814'],
  ])('the splash background in %s is %s', (resourceName, expectedColor) => {
    expect(android[resourceName].resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: expectedColor,
    });
  });
});

describe('iOS', () => {
  test('location while in use is the only purpose string that a release shows', () => {
    const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(purposeKeys.sort()).toEqual([
      // expo-dev-client removes this key from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // App Store Connect requires this key; the app never requests the permission.
      'NSMotionUsageDescription',
    ]);
  });

  test('the app has no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('the saved areas are not exposed to the Files app', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });

  test('AsyncStorage is excluded from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('the app declares the interface languages', () => {
    expect([...(infoPlist.CFBundleLocalizations as string[])].sort()).toEqual(INTERFACE_LANGUAGES);
  });

  test.each(INTERFACE_LANGUAGES)('the location prompt has a text in "%s"', (language) => {
    expect(config.locales?.[language]).toEqual({
      ios: { NSLocationWhenInUseUsageDescription: expect.stringContaining('Nearwild') },
    });
  });

  test('the privacy manifest declares location, unlinked and without tracking', () => {
    expect(config.ios?.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
        },
      ],
    });
  });
});

describe('Google Maps keys', () => {
  test('a build without keys configures neither map SDK', () => {
    expect(getAndroidMapsApiKey(androidManifest)).toBeNull();
    expect(infoPlist).not.toHaveProperty('GMSApiKey');
  });

  test('each platform receives its own key from the environment', () => {
    const result = introspectConfig({ android: 'android-key', ios: 'ios-key' });

    expect(getAndroidMapsApiKey(result.androidManifest)).toBe('android-key');
    expect(result.infoPlist.GMSApiKey).toBe('ios-key');
  });
});
