import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { hashKey, QueryClient, type Query } from '@tanstack/react-query';

import { createBoundedStorage } from './boundedStorage';
import { CACHE_FORMAT_VERSION, getPersistedSchema } from './persistedSchemas';
import { getRetryDelayMs, shouldRetryRequest } from './retryPolicy';

import type { KeyValueStorage } from '~/services/types';

const MAX_AGE_MS = 24 * 60 * 60 * 1_000;
/** Leaves a third of Android's 6 MB AsyncStorage database for its overhead and the settings. */
const MAX_BYTE_COUNT = 4_000_000;
const PERSISTER_PREFIX = 'cache';
const ROW_KEY_PREFIX = `${PERSISTER_PREFIX}-`;

/** A fetch time far in the future means that the clock was corrected, so the age is unknown. */
function isOutdated(fetchedAt: number): boolean {
  return Math.abs(Date.now() - fetchedAt) > MAX_AGE_MS;
}

/** The persister deletes a row for which this throws. */
function parseRow(value: string): PersistedQuery {
  const row: PersistedQuery = JSON.parse(value);
  if (hashKey(row.queryKey) !== row.queryHash || isOutdated(row.state.dataUpdatedAt)) {
    throw new Error(`Cache row ${row.queryHash} has an invalid queryKey or dataUpdatedAt`);
  }
  if (!getPersistedSchema(row.queryKey[0])?.safeParse(row.state.data).success) {
    throw new Error(`Cache row ${row.queryHash} does not match the schema of its query kind`);
  }
  return row;
}

function getWriteTime(value: string): number {
  return Number(/"dataUpdatedAt":(\d+)/.exec(value)?.[1] ?? 0);
}

/** Creates the query client with its 24 h persistence, one storage row a query. */
export function createResultCache(keyValueStorage: KeyValueStorage) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MAX_AGE_MS,
        gcTime: MAX_AGE_MS,
        // The reported network status can be wrong, so a request is always attempted.
        networkMode: 'always',
        refetchOnReconnect: true,
        refetchOnWindowFocus: false,
        retry: shouldRetryRequest,
        retryDelay: getRetryDelayMs,
      },
    },
  });
  const queryCache = queryClient.getQueryCache();
  const getRowKey = (query: Query) => ROW_KEY_PREFIX + query.queryHash;

  const storage = createBoundedStorage({
    storage: keyValueStorage,
    keyPrefix: ROW_KEY_PREFIX,
    maxByteCount: MAX_BYTE_COUNT,
    getWriteTime,
    onEvict(rowKey) {
      const query = queryCache.get(rowKey.slice(ROW_KEY_PREFIX.length));
      if (query?.getObserversCount() === 0) queryCache.remove(query);
    },
  });
  const persister = experimental_createQueryPersister({
    storage,
    prefix: PERSISTER_PREFIX,
    buster: CACHE_FORMAT_VERSION,
    maxAge: MAX_AGE_MS,
    deserialize: parseRow,
  });

  queryCache.subscribe((event) => {
    if (event.type === 'observerAdded') storage.markUsed(getRowKey(event.query));
    const isFetched =
      event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (isFetched && getPersistedSchema(event.query.queryKey[0])) {
      void persister.persistQuery(event.query);
    }
  });

  /** Empties the matching queries. An observed query is reset, so that its screen is notified. */
  function discardQueries(predicate: (query: Query) => boolean) {
    queryClient.removeQueries({
      predicate: (query) => predicate(query) && query.getObserversCount() === 0,
    });
    void queryClient.resetQueries({ predicate });
  }

  return {
    queryClient,
    getByteCount: storage.getByteCount,
    clearStorage: storage.clear,

    /** Loads the stored rows into memory. Unreadable storage is treated as an empty cache. */
    restore: () => persister.restoreQueries(queryClient).catch(() => undefined),

    removeExpiredEntries() {
      const isExpired = ({ state }: Query) =>
        state.data !== undefined && isOutdated(state.dataUpdatedAt);
      for (const query of queryCache.findAll({ predicate: isExpired })) {
        storage.removeItem(getRowKey(query));
      }
      discardQueries(isExpired);
    },

    async clear() {
      discardQueries(() => true);
      await storage.clear();
    },
  };
}
