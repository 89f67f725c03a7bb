import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppRuntime, useHasManualCenter, useIsOnline, useLocationStore } from './useAppRuntime';

/** Connects the runtime to the network status, the app's foreground state and the location. */
export function useDeviceEvents() {
  const { services, networkStore, locationStore } = useAppRuntime();
  const isPermissionGranted = useLocationStore((state) => state.permission === 'granted');
  const usesDevicePosition = !useHasManualCenter();
  const isOnline = useIsOnline();

  useEffect(
    () =>
      services.network.subscribe((isConnected) => {
        networkStore.setState({ isOnline: isConnected });
        onlineManager.setOnline(isConnected);
      }),
    [services, networkStore],
  );

  useEffect(() => {
    if (isPermissionGranted && usesDevicePosition)
      void locationStore.getState().updateOutdatedFix();
  }, [isPermissionGranted, usesDevicePosition, locationStore]);

  // A tab cannot reload without a fix, and one that failed offline often needs the network.
  useEffect(() => {
    const { failure, updateFix } = locationStore.getState();
    if (isOnline && usesDevicePosition && failure) void updateFix();
  }, [isOnline, usesDevicePosition, locationStore]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', async (status) => {
      if (status !== 'active') return;
      await locationStore.getState().checkPermission();
      if (usesDevicePosition) await locationStore.getState().updateOutdatedFix();
    });
    return () => subscription.remove();
  }, [locationStore, usesDevicePosition]);
}
