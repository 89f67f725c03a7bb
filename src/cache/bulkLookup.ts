import type { QueryClient } from '@tanstack/react-query';
import { memoize } from 'es-toolkit';
import PQueue from 'p-queue';

import type { LookupQueryBuilder } from './lookupQueries';
import { observeQuery } from './observeQuery';

import type { GbifClient } from '~/gbif/client';
import { getErrorKind } from '~/gbif/errors';

/**
 * Enough queries of one kind to fill their request queue. A visible row joins a query that has
 * started and inherits its low priority, so the others must not start before their turn.
 */
const MAX_STARTED_QUERY_COUNT = 8;

/**
 * Returns a function that runs one of many look-ups behind the requests of the screen. It resolves
 * to undefined for a key that GBIF does not know, and rejects on any other failure.
 */
export function createBulkLookup(
  { gbifClient, queryClient }: { gbifClient: GbifClient; queryClient: QueryClient },
  signal: AbortSignal,
) {
  const getQueue = memoize((_kind: string) => new PQueue({ concurrency: MAX_STARTED_QUERY_COUNT }));

  return async function lookUpValue<TData>(buildQuery: LookupQueryBuilder<TData>, key: string) {
    const query = buildQuery(gbifClient, key, { isBackground: true });
    try {
      return await getQueue(query.queryKey[0]).add(() => observeQuery(queryClient, query, signal));
    } catch (error) {
      if (getErrorKind(error) === 'notFound') return undefined;
      throw error;
    }
  };
}
