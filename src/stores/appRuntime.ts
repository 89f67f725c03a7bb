import { createStore } from 'zustand';

import { createImageCacheStore } from './imageCacheStore';
import { createLoadStateStore } from './loadStateStore';
import { loadLocationStore } from './locationStore';
import { createMapFocusStore } from './mapFocusStore';
import { loadSavedAreaStore } from './savedAreaStore';
import { loadSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';

import { createResultCache } from '~/cache/resultCache';
import { createGbifClient } from '~/gbif/client';
import { createI18n } from '~/i18n/createI18n';
import { resolveLocale } from '~/lib/appLanguages';
import { createSavedAreaFiles } from '~/savedAreas/savedAreaFiles';
import type { Services } from '~/services/types';

/** Creates the state of one App instance and loads everything stored. Sends no request. */
export async function loadAppRuntime(services: Services) {
  const gbifClient = createGbifClient({
    fetch: services.fetch,
    baseUrl: services.gbifBaseUrl,
    headers: services.requestHeaders.api,
  });
  const resultCache = createResultCache(services.keyValueStorage);
  const { queryClient } = resultCache;
  const savedAreaFiles = createSavedAreaFiles(services.fileStorage);
  const toastStore = createToastStore();
  const { showToast } = toastStore.getState();
  const i18n = createI18n();

  const [settingsStore, locationStore, savedAreaStore] = await Promise.all([
    loadSettingsStore({
      services,
      freeStorage: resultCache.clearStorage,
      onSaveFailure: () => showToast({ message: i18n.t('settings.saveFailed'), tone: 'failure' }),
    }),
    loadLocationStore(services),
    loadSavedAreaStore({
      gbifClient,
      queryClient,
      savedAreaFiles,
      onSaved: ({ name }) =>
        showToast({ message: i18n.t('savedAreas.saved', { name }), tone: 'success' }),
      onFailed: (name) =>
        showToast({ message: i18n.t('savedAreas.notSaved', { name }), tone: 'failure' }),
    }),
    resultCache.restore(),
  ]);
  const { appLanguage } = settingsStore.getState();
  await i18n.changeLanguage(resolveLocale(appLanguage, services.getDeviceLocale().languageTags));

  return {
    services,
    gbifClient,
    resultCache,
    queryClient,
    savedAreaFiles,
    i18n,
    settingsStore,
    locationStore,
    savedAreaStore,
    toastStore,
    loadStateStore: createLoadStateStore(),
    imageCacheStore: createImageCacheStore(),
    mapFocusStore: createMapFocusStore(),
    networkStore: createStore(() => ({ isOnline: true })),

    /** Cancels every request and timer. What is stored stays. */
    dispose() {
      savedAreaStore.getState().cancelDownload();
      queryClient.clear();
    },
  };
}

export type AppRuntime = Awaited<ReturnType<typeof loadAppRuntime>>;
