import { createFakeGbif, DEFAULT_LOCATION } from '../../fakeGbif';
import { createFakeFileStorage, createFakeServices } from '../../fakeServices';
import { createTripArea } from '../../support/tripArea';

import { EMPTY_FILTERS } from '~/lib/searchQuery';
import { createSavedAreaFiles } from '~/savedAreas/savedAreaFiles';
import { loadAppRuntime } from '~/stores/appRuntime';

export const REQUEST = {
  id: 'trip',
  name: 'Trip',
  searchQuery: {
    searchCenter: DEFAULT_LOCATION,
    radiusMeters: 1_000,
    group: 'all',
    filters: EMPTY_FILTERS,
  },
};

export const isImageUrl = ({ pathname }: URL) => pathname.startsWith('/v1/image/');

beforeEach(() => {
  // Response bodies are Node streams, which need the real task queues.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

/** Longer than a request's timeout and its retry. */
export const waitForDownload = () => jest.advanceTimersByTimeAsync(60_000);

/** Loads the app's stores without rendering, on a fake GBIF and a fake file storage. */
export async function createContext({
  data = createTripArea(),
  fileStorage = createFakeFileStorage(),
} = {}) {
  const gbif = createFakeGbif(data);
  const runtime = await loadAppRuntime(createFakeServices({ gbif, fileStorage }));
  const { getState } = runtime.savedAreaStore;

  async function downloadArea(request = REQUEST) {
    getState().startDownload(request);
    await waitForDownload();
  }

  return { data, gbif, fileStorage, runtime, getState, downloadArea };
}

/** Returns the areas that the next launch finds. */
export function loadAreas(files: Map<string, string | Uint8Array>) {
  return createSavedAreaFiles(createFakeFileStorage(files)).loadAreas();
}
