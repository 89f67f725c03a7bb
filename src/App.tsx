import '../global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppShell } from './AppShell';

import { AppRuntimeContext } from '~/hooks/useAppRuntime';
import type { Services } from '~/services/types';
import { loadAppRuntime, type AppRuntime } from '~/stores/appRuntime';
import { FONTS } from '~/theme/fonts';

// AppShell hides the splash screen once the stored appearance has been applied.
void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const runtimePromise = loadAppRuntime(services);
    void runtimePromise.then(setRuntime);
    return () => void runtimePromise.then((loadedRuntime) => loadedRuntime.dispose());
  }, [services]);

  if (!runtime || (!areFontsLoaded && !fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppRuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>
            <I18nextProvider i18n={runtime.i18n}>
              <AppShell />
            </I18nextProvider>
          </QueryClientProvider>
        </AppRuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
