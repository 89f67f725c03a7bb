import type { Query, QueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';

import type { QueryKind } from './queryKinds';

import { searchQuerySchema, type SearchQuery } from '~/lib/searchQuery';

export interface CachedSearch<TData> {
  searchQuery: SearchQuery;
  data: TData;
  fetchedAt: number;
}

/** Lists the cached results of one area query kind, such as 'ranking'. */
export function listCachedSearches<TData>(
  queryClient: QueryClient,
  kind: QueryKind,
): CachedSearch<TData>[] {
  return queryClient.getQueriesData<TData>({ queryKey: [kind] }).flatMap(([queryKey, data]) => {
    const searchQuery = searchQuerySchema.safeParse(queryKey[1]).data;
    const fetchedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    return searchQuery && data && fetchedAt ? { searchQuery, data, fetchedAt } : [];
  });
}

/** Marks the results of `searchQuery` and all failed queries stale, and refetches the visible ones. */
export async function invalidateSearch(queryClient: QueryClient, searchQuery: SearchQuery) {
  const predicate = ({ queryKey, state }: Query) =>
    isEqual(queryKey[1], searchQuery) ||
    queryKey[0] === 'tieOrder' ||
    queryKey[0] === 'pins' ||
    state.status === 'error';
  await queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
}
