import { createFakeGbif, FAKE_GBIF_BASE_URL } from '../fakeGbif';

const SEARCH_URL = `${FAKE_GBIF_BASE_URL}/v1/occurrence/search`;
const SPECIES_URL = `${FAKE_GBIF_BASE_URL}/v1/species/5231190`;

afterEach(() => jest.useRealTimers());

describe('fake GBIF faults', () => {
  test('a fault affects only the first `count` matching requests', async () => {
    const gbif = createFakeGbif();
    gbif.addFault(
      { type: 'status', status: 503 },
      { matches: (url) => url.pathname.endsWith('/search'), count: 1 },
    );

    for (const url of [SPECIES_URL, SEARCH_URL, SEARCH_URL]) await gbif.fetch(url);

    expect(gbif.requests.map(({ status }) => status)).toEqual([200, 503, 200]);
  });

  test('a status fault sends Retry-After', async () => {
    const gbif = createFakeGbif();
    gbif.addFault({ type: 'status', status: 429, retryAfterSeconds: 7 });

    expect((await gbif.fetch(SEARCH_URL)).headers.get('Retry-After')).toBe('7');
  });

  test.each(['htmlBody', 'truncatedJson'] as const)('%s is not valid JSON', async (type) => {
    const gbif = createFakeGbif();
    gbif.addFault({ type });

    const response = await gbif.fetch(SEARCH_URL);

    await expect(response.json()).rejects.toMatchObject({ name: 'SyntaxError' });
  });

  test('a delay withholds the response until it has elapsed', async () => {
    jest.useFakeTimers();
    const gbif = createFakeGbif();
    gbif.addFault({ type: 'delay', delayMs: 1000 });
    void gbif.fetch(SEARCH_URL);

    await jest.advanceTimersByTimeAsync(999);
    expect(gbif.requests[0]?.status).toBeUndefined();
    await jest.advanceTimersByTimeAsync(1);
    expect(gbif.requests[0]?.status).toBe(200);
  });

  test('an abort rejects a hanging request and is logged', async () => {
    const gbif = createFakeGbif();
    gbif.addFault({ type: 'hang' });
    const abortController = new AbortController();
    const response = gbif.fetch(SEARCH_URL, { signal: abortController.signal });

    abortController.abort();

    await expect(response).rejects.toThrow('aborted');
    expect(gbif.requests[0]?.isAborted).toBe(true);
  });

  test('the log holds the headers and the credentials mode', async () => {
    const gbif = createFakeGbif();

    await gbif.fetch(SEARCH_URL, { headers: { 'User-Agent': 'Test' }, credentials: 'omit' });

    expect(gbif.requests).toMatchObject([
      { headers: { 'user-agent': 'Test' }, credentials: 'omit', isAborted: false },
    ]);
  });
});
