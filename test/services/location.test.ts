import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location } from '~/services/location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const mockedLocation = jest.mocked(Location);

function createPermissionResponse(
  status: Location.PermissionStatus,
): Location.LocationPermissionResponse {
  return { status, granted: status === 'granted', canAskAgain: false, expires: 'never' };
}

function mockPosition(accuracy: number | null): void {
  mockedLocation.getCurrentPositionAsync.mockResolvedValue({
    timestamp: 0,
    coords: {
      latitude: 42.6629,
      longitude: 21.1655,
      accuracy,
      altitude: 600,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
  });
}

test.each(Object.values(Location.PermissionStatus))(
  'getPermission returns "%s"',
  async (status) => {
    mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(
      createPermissionResponse(status),
    );

    await expect(location.getPermission()).resolves.toBe(status);
  },
);

test('requestPermission returns the answer to the foreground prompt', async () => {
  mockedLocation.requestForegroundPermissionsAsync.mockResolvedValue(
    createPermissionResponse(Location.PermissionStatus.GRANTED),
  );

  await expect(location.requestPermission()).resolves.toBe('granted');
});

test('isEnabled returns false when location services are off', async () => {
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(location.isEnabled()).resolves.toBe(false);
});

test('getFix returns only the coordinates and their accuracy', async () => {
  mockPosition(12);

  await expect(location.getFix()).resolves.toEqual({
    latitude: 42.6629,
    longitude: 21.1655,
    accuracyMeters: 12,
  });
});

test.each([null, 0, -1])('getFix treats accuracy %s as unknown', async (accuracy) => {
  mockPosition(accuracy);

  await expect(location.getFix()).resolves.toMatchObject({ accuracyMeters: null });
});

test('getFix requests a position that is available without network coverage', async () => {
  mockPosition(12);

  await location.getFix();

  expect(mockedLocation.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Platform.select({ android: Location.Accuracy.High, ios: Location.Accuracy.Balanced }),
    mayShowUserSettingsDialog: false,
  });
});
