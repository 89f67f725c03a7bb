import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationService } from './types';

/**
 * Android uses GPS, the only source outside network coverage, from High upward. iOS uses it at any
 * level, and High would delay the fix until it is accurate to 10 m.
 */
const FIX_ACCURACY =
  Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced;

export const location: LocationService = {
  async getPermission() {
    const { status } = await Location.getForegroundPermissionsAsync();
    return status;
  },

  async requestPermission() {
    const { status } = await Location.requestForegroundPermissionsAsync();
    return status;
  },

  isEnabled: () => Location.hasServicesEnabledAsync(),

  async getFix() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: FIX_ACCURACY,
      // Android's dialog asks for network location, and declining it rejects even a GPS fix.
      mayShowUserSettingsDialog: false,
    });
    const { latitude, longitude, accuracy } = coords;
    // An unknown accuracy is 0 on Android and negative on iOS.
    const accuracyMeters = accuracy !== null && accuracy > 0 ? accuracy : null;
    return { latitude, longitude, accuracyMeters };
  },
};
