import { countBy, intersection, range } from 'es-toolkit';

import { createSpeciesRichArea } from '../../support/tripArea';

import { createContext, isImageUrl, loadAreas, REQUEST, waitForDownload } from './support';

import { buildSpeciesProfileQuery } from '~/cache/lookupQueries';
import { countMissingPhotos } from '~/lib/savedArea';

const isProfileUrl = ({ searchParams }: URL) => searchParams.has('speciesKey');

function listImageUrls(requests): string[] {
  return requests.filter(({ url }) => isImageUrl(url)).map(({ url }) => url.href);
}

function getQueueName(url: URL): string {
  if (isImageUrl(url)) return 'image';
  if (url.pathname !== '/v1/occurrence/search') return 'lookup';
  return url.searchParams.has('facet') ? 'facetSearch' : 'search';
}

describe('a download', () => {
  test('stores 100 profiles, the datasets, 30 gallery records and their images', async () => {
    const { fileStorage, downloadArea } = await createContext({ data: createSpeciesRichArea(101) });

    await downloadArea();

    const [area] = await loadAreas(fileStorage.files);
    const creators = area.ranking.species.map(({ key }) => area.profiles[key].photo.creator);
    expect(creators).toEqual(range(100).map(() => 'Sample photographer'));
    expect(Object.values(area.datasets)).toMatchObject([{ title: 'Sample observations' }]);
    expect(Object.values(area.organizationTitles)).toEqual(['Sample publisher']);
    expect(area.galleryRecords).toHaveLength(30);
    expect(countMissingPhotos(area)).toBe(0);
  });

  test('stays within the limit of each request queue', async () => {
    const { gbif, getState } = await createContext({ data: createSpeciesRichArea(30) });
    gbif.addFault({ type: 'delay', delayMs: 100 });
    const maxCounts = { facetSearch: 0, search: 0, lookup: 0, image: 0 };

    getState().startDownload(REQUEST);
    while (getState().download?.failure === null) {
      await jest.advanceTimersByTimeAsync(50);
      const pendingRequests = gbif.requests.filter(({ status }) => status === undefined);
      const counts = countBy(pendingRequests, ({ url }) => getQueueName(url));
      for (const name in counts) maxCounts[name] = Math.max(maxCounts[name], counts[name]);
    }

    expect(maxCounts).toEqual({ facetSearch: 2, search: 8, lookup: 8, image: 2 });
  });

  test('reports a fraction and a byte count that never decrease', async () => {
    const { runtime, downloadArea } = await createContext();
    const reports = [];
    runtime.savedAreaStore.subscribe(({ download }) => download && reports.push(download));

    await downloadArea();

    for (const field of ['fraction', 'byteCount']) {
      const values = reports.map((report) => report[field]);
      expect(values).toEqual(values.toSorted((first, second) => first - second));
    }
    expect(reports.at(-1).fraction).toBe(1);
  });

  test('completes when the cache is cleared meanwhile', async () => {
    const { gbif, runtime, getState } = await createContext();
    gbif.addFault({ type: 'delay', delayMs: 100 });
    getState().startDownload(REQUEST);
    await jest.advanceTimersByTimeAsync(250);

    await runtime.resultCache.clear();
    await waitForDownload();

    expect(Object.keys(getState().areas[0].profiles)).toHaveLength(5);
  });

  test('leaves out a dataset that GBIF no longer has', async () => {
    const { data, gbif, getState, downloadArea } = await createContext();
    gbif.setData({ datasets: data.datasets.slice(0, 1) });

    await downloadArea();

    expect(Object.keys(getState().areas[0].datasets)).toEqual([data.datasets[0].key]);
  });

  test('counts an image that the service cannot deliver as missing', async () => {
    const { gbif, getState, downloadArea } = await createContext();
    gbif.addFault({ type: 'status', status: 404 }, { matches: isImageUrl, count: 1 });

    await downloadArea();

    expect(countMissingPhotos(getState().areas[0])).toBe(1);
  });

  test.each([
    ['busy', { type: 'status', status: 503 }],
    ['network', { type: 'networkFailure' }],
    ['unexpected', { type: 'htmlBody' }],
  ])('fails as %s and leaves no file when no image arrives', async (failure, fault) => {
    const { gbif, fileStorage, getState, downloadArea } = await createContext();
    gbif.addFault(fault, { matches: isImageUrl });

    await downloadArea();

    expect(getState()).toMatchObject({ areas: [], download: { failure } });
    expect(fileStorage.files.size).toBe(0);
  });

  test('fails as timeout when the link stalls after the first image', async () => {
    const { gbif, getState, downloadArea } = await createContext({
      data: createSpeciesRichArea(30),
    });
    gbif.addFault({ type: 'delay', delayMs: 0 }, { matches: isImageUrl, count: 1 });
    gbif.addFault({ type: 'hang' }, { matches: isImageUrl });

    await downloadArea();
    await waitForDownload();

    expect(getState()).toMatchObject({ areas: [], download: { failure: 'timeout' } });
  });

  test('lets a visible row load its profile before the queued ones', async () => {
    const { gbif, runtime, getState } = await createContext({ data: createSpeciesRichArea(100) });
    gbif.addFault({ type: 'delay', delayMs: 100 }, { matches: isProfileUrl });
    getState().startDownload(REQUEST);
    await jest.advanceTimersByTimeAsync(50);
    const { species } = runtime.queryClient.getQueryData(['ranking', REQUEST.searchQuery]);
    const query = buildSpeciesProfileQuery(runtime.gbifClient, species[90].key);

    void runtime.queryClient.query(query);
    await waitForDownload();

    const requestedKeys = gbif.requests
      .filter(({ url }) => isProfileUrl(url))
      .map(({ url }) => url.searchParams.get('speciesKey'));
    expect(requestedKeys.indexOf(species[90].key)).toBe(8);
  });

  test('repeats no completed image in a retry', async () => {
    const { gbif, getState, downloadArea } = await createContext();
    // Images load in pairs, so the fifth is still in flight when the sixth fails.
    gbif.addFault({ type: 'delay', delayMs: 100 }, { matches: isImageUrl, count: 5 });
    gbif.addFault({ type: 'networkFailure' }, { matches: isImageUrl, count: 1 });
    await downloadArea();
    const completedUrls = listImageUrls(gbif.requests).slice(0, 4);
    gbif.requests.length = 0;

    await downloadArea();

    expect(getState().areas).toHaveLength(1);
    expect(completedUrls).toHaveLength(4);
    expect(intersection(completedUrls, listImageUrls(gbif.requests))).toEqual([]);
  });

  test('repeats no completed look-up in a retry', async () => {
    const { gbif, getState, downloadArea } = await createContext();
    gbif.addFault({ type: 'networkFailure' }, { matches: isImageUrl, count: 1 });
    await downloadArea();
    gbif.requests.length = 0;

    await downloadArea();

    expect(getState().areas).toHaveLength(1);
    expect(gbif.requests.filter(({ url }) => !isImageUrl(url))).toEqual([]);
  });
});

describe('cancelDownload', () => {
  async function startImageDownloads() {
    const context = await createContext();
    context.gbif.addFault({ type: 'delay', delayMs: 100 }, { matches: isImageUrl });
    context.getState().startDownload(REQUEST);
    await jest.advanceTimersByTimeAsync(150);
    return context;
  }

  test('aborts the running requests and sends none of the queued ones', async () => {
    const { gbif, getState } = await startImageDownloads();

    getState().cancelDownload();
    await waitForDownload();

    const imageRequests = gbif.requests.filter(({ url }) => isImageUrl(url));
    expect(imageRequests.map(({ isAborted }) => isAborted)).toEqual([false, false, true, true]);
  });

  test('removes the images written so far', async () => {
    const { fileStorage, getState } = await startImageDownloads();
    expect(fileStorage.files.size).toBe(2);

    getState().cancelDownload();
    await waitForDownload();

    expect(getState()).toMatchObject({ areas: [], download: null });
    expect(fileStorage.files.size).toBe(0);
  });

  test('does not disturb a download of the same area that starts at once', async () => {
    const { fileStorage, getState, downloadArea } = await startImageDownloads();

    getState().cancelDownload();
    await downloadArea();

    const imageCount = Object.keys(getState().areas[0].imageByteCounts).length;
    expect(fileStorage.files.size).toBe(imageCount + 1);
  });
});
