import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palettes from './src/theme/palettes.json';

const APPLICATION_ID = 'org.nearwild.app';

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

/** The text of the iOS location prompt in each interface language. Android supplies its own. */
const LOCATION_PERMISSION_TEXTS = {
  en: 'Nearwild uses your location to show the animals, plants and fungi recorded near you.',
  es: 'Nearwild usa tu ubicación para mostrar los animales, las plantas y los hongos registrados cerca de ti.',
  fr: 'Nearwild utilise votre position pour afficher les animaux, les plantes et les champignons observés près de vous.',
  de: 'Nearwild verwendet deinen Standort, um Tiere, Pflanzen und Pilze zu zeigen, die in deiner Nähe erfasst wurden.',
  pt: 'O Nearwild usa a sua localização para mostrar os animais, as plantas e os fungos registrados perto de você.',
  nl: 'Nearwild gebruikt je locatie om de dieren, planten en schimmels te tonen die bij jou in de buurt zijn waargenomen.',
};

/** Apple's reason codes for the APIs that React Native and the native modules call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Nearwild',
  slug: 'nearwild',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: palettes.light.accent,
  icon: './assets/icons/icon.png',
  locales: Object.fromEntries(
    Object.entries(LOCATION_PERMISSION_TEXTS).map(([language, text]) => [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: text } },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    icon: {
      light: './assets/icons/icon.png',
      dark: './assets/icons/ios-dark.png',
      tinted: './assets/icons/ios-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      // Apple counts coordinates with three or more decimals as precise; GBIF receives four.
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
      ],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/android-foreground.png',
      backgroundImage: './assets/icons/android-background.png',
      monochromeImage: './assets/icons/android-monochrome.png',
    },
    // Declared by the project template or by a library, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-dev-client',
    [
      'expo-localization',
      { supportedLocales: Object.keys(LOCATION_PERMISSION_TEXTS), supportsRTL: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXTS.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. expo-location links Core Motion, and App Store Connect rejects such a
        // binary without this text (ITMS-90683).
        motionUsagePermission: 'Nearwild does not use motion or fitness data.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 180,
        backgroundColor: palettes.light.cream,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: palettes.dark.cream },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    './plugins/withBackupExclusion',
    './plugins/withRequestConcurrency',
  ],
};

export default config;
