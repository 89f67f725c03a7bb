import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { getRequestFailure } from '~/cache/retryPolicy';
import type { RequestFailure } from '~/lib/loadState';

export interface Section<TData> {
  data: TData | undefined;
  failure: RequestFailure | null;
  retry: () => void;
}

/** Loads one part of a screen, which fails and retries independently of the others. */
export function useSection<TData>(
  options: UseQueryOptions<TData>,
  isEnabled = true,
): Section<TData> {
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({ ...options, enabled: isEnabled && isFocused });
  return { data, failure: error && getRequestFailure(error), retry: () => void refetch() };
}
