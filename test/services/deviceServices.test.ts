import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createDeviceServices } from '~/services/deviceServices';
import { GoogleMapView } from '~/services/map/GoogleMapView';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

const ANDROID_KEY_VARIABLE = 'EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY';
const IOS_KEY_VARIABLE = 'EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY';
const [OWN_KEY_VARIABLE, OTHER_KEY_VARIABLE] =
  Platform.OS === 'android'
    ? [ANDROID_KEY_VARIABLE, IOS_KEY_VARIABLE]
    : [IOS_KEY_VARIABLE, ANDROID_KEY_VARIABLE];

test("MapView is the Google map in a build with the platform's key", () => {
  Object.assign(process.env, { [OWN_KEY_VARIABLE]: 'key', [OTHER_KEY_VARIABLE]: '' });

  expect(createDeviceServices().MapView).toBe(GoogleMapView);
});

test("MapView is null in a build with only the other platform's key", () => {
  Object.assign(process.env, { [OWN_KEY_VARIABLE]: '', [OTHER_KEY_VARIABLE]: 'key' });

  expect(createDeviceServices().MapView).toBeNull();
});

test('the contact URL comes from the environment', () => {
  process.env.EXPO_PUBLIC_CONTACT_URL = 'mailto:team@example.org';

  expect(createDeviceServices().requestHeaders.api['User-Agent']).toContain(
    'mailto:team@example.org',
  );
});

test('gbifBaseUrl is the public GBIF API', () => {
  expect(createDeviceServices().gbifBaseUrl).toBe('https://api.gbif.org');
});

test('fetch passes its arguments to the global fetch', async () => {
  const globalFetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({} as Response);

  await createDeviceServices().fetch('/v1/species/1', { credentials: 'omit' });

  expect(globalFetch).toHaveBeenCalledWith('/v1/species/1', { credentials: 'omit' });
});

test('keyValueStorage writes to AsyncStorage', async () => {
  await createDeviceServices().keyValueStorage.setItem('settings', '{}');

  await expect(AsyncStorage.getItem('settings')).resolves.toBe('{}');
});

test('openUrl opens the system browser', async () => {
  await createDeviceServices().openUrl('https://www.gbif.org/species/1');

  expect(openURL).toHaveBeenCalledWith('https://www.gbif.org/species/1');
});

test("openSystemSettings opens the app's settings page", async () => {
  await createDeviceServices().openSystemSettings();

  expect(openSettings).toHaveBeenCalled();
});

test('copyText writes to the clipboard', async () => {
  await createDeviceServices().copyText('Parus major');

  expect(setStringAsync).toHaveBeenCalledWith('Parus major');
});
