import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useAppRuntime, useSavedAreaStore } from './useAppRuntime';

import type { LookupQueryBuilder } from '~/cache/lookupQueries';
import { getErrorKind } from '~/gbif/errors';
import { findSavedValue, type SavedArea } from '~/lib/savedArea';

/** How long a visible row waits before it repeats a failed look-up. */
const FAILED_LOOKUP_INTERVAL_MS = 30_000;

interface LookupOptions<TData> {
  buildQuery: LookupQueryBuilder<TData>;
  selectSavedValues: (area: SavedArea) => Record<string, TData>;
  key: string | null;
  isEnabled: boolean;
}

/** Loads a value by key while the screen is focused. A saved area supplies it in the meantime. */
export function useLookup<TData>(options: LookupOptions<TData>) {
  const { buildQuery, selectSavedValues, key, isEnabled } = options;
  const { gbifClient } = useAppRuntime();
  const isFocused = useIsFocused();
  const savedData = useSavedAreaStore(({ areas }) =>
    key === null ? undefined : findSavedValue(areas, (area) => selectSavedValues(area)[key]),
  );
  const query = useQuery({
    ...buildQuery(gbifClient, key ?? ''),
    enabled: key !== null && isEnabled && isFocused,
    refetchInterval: ({ state: { error } }) =>
      error && getErrorKind(error) !== 'notFound' ? FAILED_LOOKUP_INTERVAL_MS : false,
  });
  const data: TData | undefined = query.data ?? savedData;
  // errorUpdateCount stays set during a retry, so the row does not return to its skeleton.
  const hasFailed = data === undefined && query.errorUpdateCount > 0;

  return { data, hasFailed, isLoading: key !== null && data === undefined && !hasFailed };
}
