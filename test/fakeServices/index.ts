import { createFakeGbif } from '../fakeGbif';

import { createFakeFileStorage } from './fileStorage';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeLocationService } from './location';
import { createFakeNetworkService, restrictFetchToOnline } from './network';
import { createFakeSystemActions } from './systemActions';

import type { DeviceLocale } from '~/lib/settings';
import type { Services } from '~/services/types';

export * from './fileStorage';
export * from './keyValueStorage';
export * from './location';
export * from './network';
export * from './systemActions';

const DEFAULT_LOCALE: DeviceLocale = { languageTags: ['en-IE'], measurementSystem: 'metric' };

/** Returns every member of `Services` except MapView, plus `gbif` and `actionLog`. */
export function createFakeServices({
  gbif = createFakeGbif(),
  location = createFakeLocationService(),
  network = createFakeNetworkService(),
  keyValueStorage = createFakeKeyValueStorage(),
  fileStorage = createFakeFileStorage(),
  locale = DEFAULT_LOCALE,
} = {}) {
  const services = {
    fetch: restrictFetchToOnline(gbif.fetch, network),
    gbifBaseUrl: gbif.baseUrl,
    requestHeaders: { api: {}, image: {} },
    location,
    network,
    keyValueStorage,
    fileStorage,
    getDeviceLocale: () => locale,
    ...createFakeSystemActions(),
  } satisfies Omit<Services, 'MapView'>;
  return { ...services, gbif };
}
