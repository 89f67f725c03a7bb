import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

import { getRequestFailure } from '~/cache/retryPolicy';
import type { RequestFailure } from '~/lib/loadState';

export interface SectionQueryResult<TData> {
  data: TData | undefined;
  failure: RequestFailure | null;
  /** Repeats every failed request of the screen, because one outage usually fails them all. */
  retry: () => void;
}

/** Loads one part of a screen, which fails independently of the others. */
export function useSectionQuery<TData>(
  options: UseQueryOptions<TData>,
  isEnabled = true,
): SectionQueryResult<TData> {
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const { data, error } = useQuery({ ...options, enabled: isEnabled && isFocused });
  return {
    data,
    failure: error && getRequestFailure(error),
    retry: () =>
      void queryClient.refetchQueries(
        { type: 'active', predicate: ({ state }) => state.status === 'error' },
        { cancelRefetch: false },
      ),
  };
}
