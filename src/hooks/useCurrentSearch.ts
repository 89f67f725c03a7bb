import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useShallow } from 'zustand/react/shallow';

import { useHasManualCenter, useLocationStore, useSettingsStore } from './useAppRuntime';

import { buildSearchQuery } from '~/stores/currentSearch';

export const DEBOUNCE_MS = 400;

function useSearchCriteria() {
  return useSettingsStore(
    useShallow(({ radiusMeters, group, filters }) => ({ radiusMeters, group, filters })),
  );
}

/** Returns the search that the header shows, or null without a position. */
export function useSearchQuery() {
  const criteria = useSearchCriteria();
  const manualSearchCenter = useSettingsStore((state) => state.manualSearchCenter);
  const position = useLocationStore(
    useShallow(({ permission, fix, lastPosition }) => ({ permission, fix, lastPosition })),
  );
  return useMemo(
    () => buildSearchQuery({ ...criteria, manualSearchCenter }, position),
    [criteria, manualSearchCenter, position],
  );
}

/** True while the permission screen replaces the data tabs. */
export function useNeedsLocationPermission(): boolean {
  const hasManualCenter = useHasManualCenter();
  const isGranted = useLocationStore((state) => state.permission === 'granted');
  return !hasManualCenter && !isGranted;
}

/**
 * Returns the current search and whether this screen may send it. `searchQuery` changes at once, so
 * the old request is cancelled and its results leave the screen; only `canFetch` is debounced.
 */
export function useCurrentSearch() {
  const searchQuery = useSearchQuery();
  const criteria = useSearchCriteria();
  const [debouncedCriteria] = useDebounce(criteria, DEBOUNCE_MS);
  const isFocused = useIsFocused();
  const hasManualCenter = useHasManualCenter();
  const hasFix = useLocationStore((state) => state.fix !== null);
  const failure = useLocationStore((state) => state.failure);
  const locationFailure = hasManualCenter ? null : failure;
  const hasCurrentCenter = hasManualCenter || hasFix;
  const isDebouncing = criteria !== debouncedCriteria;

  return {
    searchQuery,
    locationFailure,
    hasCurrentCenter,
    isDebouncing,
    isAwaitingFix: !hasCurrentCenter && locationFailure === null,
    canFetch: isFocused && hasCurrentCenter && !isDebouncing,
  };
}

export type CurrentSearch = ReturnType<typeof useCurrentSearch>;
