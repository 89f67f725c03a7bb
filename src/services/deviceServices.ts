import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { getDeviceLocale } from './deviceLocale';
import { fileStorage } from './fileStorage';
import { clearImageCache } from './imageCache';
import { location } from './location';
import { GoogleMapView } from './map/GoogleMapView';
import { network } from './network';
import { printHtml } from './printing';
import { createRequestHeaders } from './requestHeaders';
import { shareFile, shareText } from './sharing';
import type { Services } from './types';

export function createDeviceServices(): Services {
  // app.config.ts passes the same variables to the native map SDKs.
  const googleMapsApiKey = Platform.select({
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY,
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY,
  });

  return {
    fetch: (url, init) => fetch(url, init),
    gbifBaseUrl: 'https://api.gbif.org',
    requestHeaders: createRequestHeaders(process.env.EXPO_PUBLIC_CONTACT_URL),
    location,
    network,
    keyValueStorage: AsyncStorage,
    fileStorage,
    getDeviceLocale,
    async openUrl(url) {
      await openURL(url);
    },
    openSystemSettings: openSettings,
    async copyText(text) {
      await setStringAsync(text);
    },
    shareText,
    shareFile,
    printHtml,
    clearImageCache,
    MapView: googleMapsApiKey ? GoogleMapView : null,
  };
}
