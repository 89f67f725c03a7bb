import { QueryObserver } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import * as fc from 'fast-check';

import { createFakeKeyValueStorage } from '../../fakeServices';
import { buildFilteredQuery, createTestClient, QUERY } from '../gbif/support';
import { PROPERTY_OPTIONS } from '../lib/propertyOptions';

import { buildRankingQuery } from '~/cache/areaQueries';
import { createResultCache } from '~/cache/resultCache';
import { areaRankingSchema } from '~/lib/ranking';

const DAY_MS = 86_400_000;
const RANKING = { totalRecordCount: 3, species: [{ key: '1', count: 3 }], datasets: [] };
const RANKING_KEY = ['ranking', QUERY];
const MEGABYTE_TITLE = 'x'.repeat(990_000);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

async function startCache(storage = createFakeKeyValueStorage()) {
  const cache = createResultCache(storage);
  await cache.restore();
  await jest.advanceTimersByTimeAsync(0);
  return { ...cache, storage };
}

async function fetchValue({ queryClient }, queryKey, value) {
  await queryClient.query({ queryKey, queryFn: async () => value });
  await jest.advanceTimersByTimeAsync(0);
}

async function startCacheWithRanking() {
  const cache = await startCache();
  await fetchValue(cache, RANKING_KEY, RANKING);
  return cache;
}

describe('persistence', () => {
  test('a restart restores the data with its fetch time', async () => {
    const fetchTime = Date.now();
    const { storage } = await startCacheWithRanking();
    jest.setSystemTime(fetchTime + DAY_MS - 1);

    const { queryClient } = await startCache(storage);

    expect(queryClient.getQueryState(RANKING_KEY)).toMatchObject({
      data: RANKING,
      dataUpdatedAt: fetchTime,
    });
  });

  test.each([
    { ...QUERY, searchCenter: { ...QUERY.searchCenter, latitude: 43.7697 } },
    { ...QUERY, radiusMeters: 2_000 },
    { ...QUERY, group: 'fungi' },
    buildFilteredQuery({ months: [5] }),
  ])('the key covers the complete search (variant %#)', async (otherQuery) => {
    const { queryClient } = await startCache();
    const { gbif, client } = createTestClient();

    for (const searchQuery of [QUERY, otherQuery, QUERY]) {
      await queryClient.query(buildRankingQuery(client, searchQuery));
    }

    expect(gbif.requests).toHaveLength(2);
  });

  test('unreadable storage starts as an empty cache', async () => {
    const { storage } = await startCacheWithRanking();
    jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('I/O error'));

    const { queryClient } = await startCache(storage);

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });
});

describe.each([
  ['older than 24 h', DAY_MS + 1],
  ['from the future, after the clock was set back', -30 * DAY_MS],
])('an entry %s', (_description, elapsedMs) => {
  test('is deleted at start-up', async () => {
    const { storage } = await startCacheWithRanking();
    jest.setSystemTime(Date.now() + elapsedMs);

    const { queryClient } = await startCache(storage);

    expect(queryClient.getQueryData(RANKING_KEY)).toBeUndefined();
    expect(storage.items.size).toBe(0);
  });

  test('is deleted by removeExpiredEntries', async () => {
    const { queryClient, storage, removeExpiredEntries } = await startCacheWithRanking();
    jest.setSystemTime(Date.now() + elapsedMs);

    removeExpiredEntries();
    await jest.advanceTimersByTimeAsync(0);

    expect(queryClient.getQueryData(RANKING_KEY)).toBeUndefined();
    expect(storage.items.size).toBe(0);
  });
});

describe('4 MB bound', () => {
  const buildKey = (index: number) => ['organizationTitle', String(index)];

  async function startFullCache() {
    const cache = await startCache();
    for (const index of range(4)) await fetchValue(cache, buildKey(index), MEGABYTE_TITLE);
    return cache;
  }

  function listCachedIndexes({ queryClient }) {
    return range(5).filter((index) => queryClient.getQueryData(buildKey(index)));
  }

  test('a write beyond 4 MB evicts the oldest entry from memory and storage', async () => {
    const cache = await startFullCache();

    await fetchValue(cache, buildKey(4), MEGABYTE_TITLE);

    expect(listCachedIndexes(cache)).toEqual([1, 2, 3, 4]);
    expect(listCachedIndexes(await startCache(cache.storage))).toEqual([1, 2, 3, 4]);
  });

  test('an entry that a screen has used again outlives newer ones', async () => {
    const cache = await startFullCache();
    const observer = new QueryObserver(cache.queryClient, { queryKey: buildKey(0) });
    const unsubscribe = observer.subscribe(() => undefined);
    unsubscribe();

    await fetchValue(cache, buildKey(4), MEGABYTE_TITLE);

    expect(listCachedIndexes(cache)).toEqual([0, 2, 3, 4]);
  });
});

describe('corrupt rows', () => {
  const ROW_PATHS = [
    'buster',
    'queryHash',
    'queryKey',
    'queryKey.0',
    'queryKey.1',
    'queryKey.1.radiusMeters',
    'state',
    'state.data',
    'state.data.species',
    'state.data.species.0.count',
    'state.dataUpdatedAt',
  ];
  const replaceRow = fc.oneof(fc.string(), fc.json()).map((text) => () => text);
  const truncateRow = fc.nat().map((length) => (row) => row.slice(0, length % row.length));
  const replaceField = fc
    .tuple(fc.constantFrom(...ROW_PATHS), fc.jsonValue())
    .map((change) => (row) => JSON.stringify(set(JSON.parse(row), ...change)));
  const corruption = fc.oneof(replaceRow, truncateRow, { arbitrary: replaceField, weight: 6 });

  test('any corrupt row is either deleted, or valid under its own key', () => {
    const property = fc.asyncProperty(corruption, async (corruptRow) => {
      const { storage } = await startCacheWithRanking();
      storage.items.forEach((row, key) => storage.items.set(key, corruptRow(row)));

      const { queryClient } = await startCache(storage);

      const queries = queryClient.getQueryCache().getAll();
      expect(queries).toHaveLength(storage.items.size);
      for (const { queryKey, state } of queries) {
        expect(queryKey).toEqual(RANKING_KEY);
        expect(areaRankingSchema.safeParse(state.data).success).toBe(true);
        expect(Math.abs(Date.now() - state.dataUpdatedAt)).toBeLessThanOrEqual(DAY_MS);
      }
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a corrupt row leaves the other rows intact', async () => {
    const { storage } = await startCacheWithRanking();
    storage.items.set('cache-["dataset","1"]', '{"state":');

    const { queryClient } = await startCache(storage);

    expect(queryClient.getQueryData(RANKING_KEY)).toEqual(RANKING);
  });
});
