import { buildMedia, buildOccurrence, buildOccurrences, createFakeGbif } from '../fakeGbif';
import { createSimulatedLink, SLOW_LINK } from '../fakeGbif/simulatedLink';

import { buildImageUrl } from '~/gbif/images';
import { extractPhotos, occurrenceMediaSchema } from '~/gbif/occurrenceSchemas';

const BASE_URL = 'https://api.gbif.test';
const SEARCH_URL = `${BASE_URL}/v1/occurrence/search?limit=10`;
/** 400 ms round trip and 300 ms server time. */
const SEARCH_LATENCY_MS = 700;
/** 10 records of 6.6 KB and the page's other fields at 750 kbit/s. */
const TRANSMISSION_MS = 705;

function createLink(occurrences = buildOccurrences(10)) {
  return createSimulatedLink(createFakeGbif({ occurrences }).fetch, SLOW_LINK);
}

beforeEach(() => jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('createSimulatedLink', () => {
  test('a search takes its latency plus the transmission of its records', async () => {
    const link = createLink();

    void link.fetch(SEARCH_URL);
    await jest.runAllTimersAsync();

    expect(link.transfers[0].endTime).toBe(SEARCH_LATENCY_MS + TRANSMISSION_MS);
  });

  test('parallel responses share the bandwidth', async () => {
    const link = createLink();

    void link.fetch(SEARCH_URL);
    void link.fetch(SEARCH_URL);
    await jest.runAllTimersAsync();

    const expectedEndTime = SEARCH_LATENCY_MS + 2 * TRANSMISSION_MS;
    expect(link.transfers.map(({ endTime }) => endTime)).toEqual([
      expectedEndTime,
      expectedEndTime,
    ]);
  });

  test('an aborted response frees its share of the bandwidth', async () => {
    const link = createLink();
    const abortController = new AbortController();
    void link.fetch(SEARCH_URL);
    link.fetch(SEARCH_URL, { signal: abortController.signal }).catch(() => undefined);

    await jest.advanceTimersByTimeAsync(SEARCH_LATENCY_MS + 200);
    abortController.abort();
    await jest.runAllTimersAsync();

    expect(link.transfers[0].endTime).toBe(SEARCH_LATENCY_MS + TRANSMISSION_MS + 100);
  });

  test('an image counts 0.2 bytes per requested pixel', async () => {
    const occurrence = buildOccurrence({ media: [buildMedia()] });
    const [photo] = extractPhotos(occurrenceMediaSchema.parse(occurrence));
    const link = createLink([occurrence]);

    const size = { widthPixels: 100, heightPixels: 50, fit: 'crop' } as const;
    void link.fetch(buildImageUrl(BASE_URL, photo, size));
    await jest.runAllTimersAsync();

    expect(link.transfers).toMatchObject([{ kind: 'image', byteCount: 1_000 }]);
  });
});
