import { range } from 'es-toolkit';

import { createStubClient, createTestClient, OPTIONS, QUERY, SPARROW_KEY } from './support';

import type { GbifClient } from '~/gbif/client';
import { getErrorKind } from '~/gbif/errors';
import { fetchImageBytes } from '~/gbif/images';
import { fetchAreaRanking } from '~/gbif/ranking';
import { fetchCommonNames, fetchSpeciesProfile, fetchSpeciesTaxon } from '~/gbif/species';

const PHOTO = { occurrenceKey: 1, mediaHash: '0'.repeat(32), creator: null, license: null };
const IMAGE_SIZE = { widthPixels: 10, heightPixels: 10, fit: 'crop' } as const;

/** Starts a ranking request. Resolves to its error kind, or to 'resolved'. */
function startRanking(client: GbifClient, options = OPTIONS) {
  return fetchAreaRanking(client, QUERY, options).then(() => 'resolved', getErrorKind);
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 10) }));
afterEach(() => jest.useRealTimers());

test('a request sends the configured headers and no credentials', async () => {
  const { gbif, client } = createTestClient();
  await fetchSpeciesTaxon(client, SPARROW_KEY, OPTIONS);
  expect(gbif.requests).toMatchObject([
    { headers: { 'user-agent': 'Nearwild/test' }, credentials: 'omit' },
  ]);
});

describe('errors', () => {
  test.each([
    [{ type: 'status', status: 429 }, 'busy'],
    [{ type: 'status', status: 503 }, 'busy'],
    [{ type: 'status', status: 404 }, 'notFound'],
    [{ type: 'status', status: 400 }, 'rejected'],
    [{ type: 'networkFailure' }, 'network'],
    [{ type: 'htmlBody' }, 'invalidResponse'],
    [{ type: 'truncatedJson' }, 'invalidResponse'],
  ] as const)('the fault %j rejects as %s', async (fault, expectedKind) => {
    const { gbif, client } = createTestClient();
    gbif.addFault(fault);
    expect(await startRanking(client)).toBe(expectedKind);
  });

  test('JSON of another shape rejects as invalidResponse', async () => {
    const client = createStubClient(() => new Response('{"message":"Maintenance"}'));
    expect(await startRanking(client)).toBe('invalidResponse');
  });

  test('getErrorKind returns null for another error', () => {
    expect(getErrorKind(new Error('Unrelated'))).toBeNull();
  });
});

describe('timeout', () => {
  test('a request without a response is aborted after 15 s', async () => {
    const { gbif, client } = createTestClient();
    gbif.addFault({ type: 'hang' });
    const outcome = startRanking(client);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(gbif.requests[0]?.isAborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(gbif.requests[0]?.isAborted).toBe(true);
    expect(await outcome).toBe('timeout');
  });

  test('a body that never ends rejects as timeout', async () => {
    const client = createStubClient(() =>
      Object.assign(new Response(), { text: () => new Promise(() => {}) }),
    );
    const outcome = startRanking(client);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await outcome).toBe('timeout');
  });

  test('time spent in the queue does not count', async () => {
    const { gbif, client } = createTestClient();
    gbif.addFault({ type: 'delay', delayMs: 10_000 });
    const outcomes = range(3).map(() => startRanking(client));
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await outcomes[2]).toBe('resolved');
  });

  test('a completed request leaves no timer', async () => {
    await startRanking(createTestClient().client);
    jest.runAllTicks();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('abort', () => {
  test('aborting a request in flight aborts its fetch', async () => {
    const { gbif, client } = createTestClient();
    gbif.addFault({ type: 'hang' });
    const controller = new AbortController();
    const outcome = startRanking(client, { signal: controller.signal });

    controller.abort();
    await jest.advanceTimersByTimeAsync(0);
    expect(await outcome).toBe('aborted');
    expect(gbif.requests[0]?.isAborted).toBe(true);
  });

  test('aborting a queued request rejects at once and never calls fetch', async () => {
    const { gbif, client } = createTestClient();
    gbif.addFault({ type: 'hang' });
    range(2).forEach(() => startRanking(client));
    const controller = new AbortController();
    const outcome = startRanking(client, { signal: controller.signal });

    controller.abort();
    expect(await outcome).toBe('aborted');
    await jest.advanceTimersByTimeAsync(30_000);
    expect(gbif.requests).toHaveLength(2);
  });

  test('an already aborted signal never calls fetch', async () => {
    const { gbif, client } = createTestClient();
    const controller = new AbortController();
    controller.abort();
    expect(await startRanking(client, { signal: controller.signal })).toBe('aborted');
    expect(gbif.requests).toEqual([]);
  });
});

describe('queues', () => {
  test.each<[string, number, (client: GbifClient) => Promise<unknown>]>([
    ['facet searches', 2, (client) => fetchAreaRanking(client, QUERY, OPTIONS)],
    ['record searches', 8, (client) => fetchSpeciesProfile(client, SPARROW_KEY, OPTIONS)],
    ['name requests', 3, (client) => fetchCommonNames(client, SPARROW_KEY, OPTIONS)],
    [
      'background name requests',
      8,
      (client) => fetchCommonNames(client, SPARROW_KEY, { ...OPTIONS, isBackground: true }),
    ],
    ['taxon look-ups', 34, (client) => fetchSpeciesTaxon(client, SPARROW_KEY, OPTIONS)],
    ['image downloads', 2, (client) => fetchImageBytes(client, PHOTO, IMAGE_SIZE, OPTIONS)],
  ])('%s run %i at a time', async (_, expectedCount, startRequest) => {
    const { gbif, client } = createTestClient();
    gbif.addFault({ type: 'hang' });
    range(50).forEach(() => startRequest(client));
    await jest.advanceTimersByTimeAsync(1_000);
    expect(gbif.requests).toHaveLength(expectedCount);
  });

  test('a foreground request starts before queued background requests', async () => {
    const { gbif, client } = createTestClient();
    gbif.addFault({ type: 'delay', delayMs: 1_000 });
    range(10).forEach(() => startRanking(client, { ...OPTIONS, isBackground: true }));
    fetchAreaRanking(client, { ...QUERY, group: 'fungi' }, OPTIONS);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(gbif.requests[2]?.url.searchParams.get('kingdomKey')).toBe('5');
  });
});

describe('Retry-After', () => {
  test.each([
    [null, 2_000],
    ['1', 2_000],
    ['10', 10_000],
    ['3600', 30_000],
    ['Sun, 10 Jan 2027 00:00:12 GMT', 12_000],
    ['Sat, 09 Jan 2027 00:00:00 GMT', 2_000],
    ['soon', 2_000],
  ])('the value %s gives retryDelayMs %i', async (retryAfter, retryDelayMs) => {
    const headers: HeadersInit = retryAfter === null ? {} : { 'Retry-After': retryAfter };
    const client = createStubClient(() => new Response('', { status: 429, headers }));
    await expect(fetchAreaRanking(client, QUERY, OPTIONS)).rejects.toMatchObject({ retryDelayMs });
  });

  test('overlapping values pause every queue until the longest has elapsed', async () => {
    const { gbif, client } = createTestClient();
    gbif.addFault({ type: 'status', status: 429, retryAfterSeconds: 10 }, { count: 1 });
    gbif.addFault({ type: 'status', status: 429, retryAfterSeconds: 5 }, { count: 1 });
    await Promise.all([startRanking(client), startRanking(client)]);
    fetchSpeciesTaxon(client, SPARROW_KEY, OPTIONS);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(gbif.requests).toHaveLength(2);
    await jest.advanceTimersByTimeAsync(1);
    expect(gbif.requests).toHaveLength(3);
  });

  test('a busy status without the header does not pause the queues', async () => {
    const { gbif, client } = createTestClient();
    gbif.addFault({ type: 'status', status: 503 }, { count: 1 });
    await startRanking(client);
    expect(await startRanking(client)).toBe('resolved');
  });
});
