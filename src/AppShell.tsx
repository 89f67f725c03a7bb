import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { ErrorFallback } from '~/components/ui/ErrorFallback';
import { ToastOverlay } from '~/components/ui/ToastOverlay';
import { useAppLanguage } from '~/hooks/useAppLanguage';
import { useSettingsStore } from '~/hooks/useAppRuntime';
import { useCacheExpiry } from '~/hooks/useCacheExpiry';
import { useDeviceEvents } from '~/hooks/useDeviceEvents';
import { RootNavigator } from '~/navigation/RootNavigator';
import { useTheme } from '~/theme/theme';

/** Applies the theme, and hosts the navigator with its error screen and toast. */
export function AppShell() {
  const appearance = useSettingsStore((state) => state.appearance);
  const { isDark, colors, variables } = useTheme();
  const isAppearanceApplied = appearance === 'system' || isDark === (appearance === 'dark');
  useAppLanguage();
  useCacheExpiry();
  useDeviceEvents();

  useLayoutEffect(() => colorScheme.set(appearance), [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  useEffect(() => {
    if (isAppearanceApplied) hideSplashScreen();
  }, [isAppearanceApplied]);

  return (
    <View className="flex-1" style={variables}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={ErrorFallback}>
        <RootNavigator />
      </ErrorBoundary>
      <ToastOverlay />
    </View>
  );
}
