import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppRuntime } from '~/stores/appRuntime';
import type { LocationState } from '~/stores/locationStore';
import type { MapFocusState } from '~/stores/mapFocusStore';
import type { SavedAreaState } from '~/stores/savedAreaStore';
import type { SettingsState } from '~/stores/settingsStore';
import type { ToastState } from '~/stores/toastStore';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime must be called below AppRuntimeContext');
  return runtime;
}

export function useServices() {
  return useAppRuntime().services;
}

export function useSettingsStore<T>(selector: (state: SettingsState) => T): T {
  return useStore(useAppRuntime().settingsStore, selector);
}

export function useLocationStore<T>(selector: (state: LocationState) => T): T {
  return useStore(useAppRuntime().locationStore, selector);
}

export function useSavedAreaStore<T>(selector: (state: SavedAreaState) => T): T {
  return useStore(useAppRuntime().savedAreaStore, selector);
}

export function useMapFocusStore<T>(selector: (state: MapFocusState) => T): T {
  return useStore(useAppRuntime().mapFocusStore, selector);
}

export function useToastStore<T>(selector: (state: ToastState) => T): T {
  return useStore(useAppRuntime().toastStore, selector);
}

export function useIsOnline(): boolean {
  return useStore(useAppRuntime().networkStore, (state) => state.isOnline);
}

/** True while a chosen search center replaces the device's position. */
export function useHasManualCenter(): boolean {
  return useSettingsStore((state) => state.manualSearchCenter !== null);
}
