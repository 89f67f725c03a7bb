import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppRuntime, useIsOnline, useLocation, useSettings } from './useAppRuntime';

import { resolveLocale } from '~/lib/appLanguages';

/** An entry outlives its 24 h by at most this interval while the app stays in the foreground. */
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** Connects the runtime to the network status, the app's foreground state and the location. */
export function useDeviceEvents() {
  const { services, resultCache, networkStore, locationStore, i18n } = useAppRuntime();
  const isPermissionGranted = useLocation((state) => state.permission === 'granted');
  const usesDevicePosition = useSettings((state) => state.manualSearchCenter === null);
  const isOnline = useIsOnline();
  const appLanguage = useSettings((state) => state.appLanguage);

  useEffect(
    () =>
      services.network.subscribe((isConnected) => {
        networkStore.setState({ isOnline: isConnected });
        onlineManager.setOnline(isConnected);
      }),
    [services, networkStore],
  );

  useEffect(() => {
    if (isPermissionGranted && usesDevicePosition) void locationStore.getState().locateIfOutdated();
  }, [isPermissionGranted, usesDevicePosition, locationStore]);

  // A tab cannot reload without a fix, and one that failed offline often needs the network.
  useEffect(() => {
    const { failure, locate } = locationStore.getState();
    if (isOnline && usesDevicePosition && failure) void locate();
  }, [isOnline, usesDevicePosition, locationStore]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', async (status) => {
      if (status !== 'active') return;
      resultCache.removeExpiredEntries();
      await locationStore.getState().checkPermission();
      if (usesDevicePosition) await locationStore.getState().locateIfOutdated();
    });
    return () => subscription.remove();
  }, [resultCache, locationStore, usesDevicePosition]);

  useEffect(() => {
    const timer = setInterval(resultCache.removeExpiredEntries, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [resultCache]);

  useEffect(() => {
    const locale = resolveLocale(appLanguage, services.getDeviceLocale().languageTags);
    if (locale !== i18n.language) void i18n.changeLanguage(locale);
  }, [appLanguage, services, i18n]);
}
