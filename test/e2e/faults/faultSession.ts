import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_LOCATION } from '../../fakeGbif';
import { DEFAULT_FIX } from '../../fakeServices';
import { pullToRefresh } from '../../support/listActions';
import { advanceTime, createTestServices, restartApp } from '../../support/renderApp';
import { offsetNorth } from '../../support/smallArea';
import { openSavedAreas, selectAreaAction } from '../../support/tripActions';
import { openTab, pressControl, selectRadius } from '../../support/userActions';

import { createFaultArea } from './faultArea';

import { EMPTY_FILTERS } from '~/lib/searchQuery';
import { loadAppRuntime } from '~/stores/appRuntime';

const DEFAULT_SETTINGS = { radiusMeters: 1_000, group: 'All life' };
export const SAVED_SEARCH = { centerMeters: 0, radiusMeters: 5_000, group: 'All life' };
export const SAVED_AREA_NAME = 'Field trip';

const LIST_TEST_IDS = {
  species: 'species-list',
  gallery: 'gallery-list',
  datasets: 'dataset-list',
};
/** 'nearlyFull' holds the settings only after cache rows have made room. */
const STORAGE_CAPACITIES = { healthy: Infinity, nearlyFull: 1_500, full: 0, unreadable: Infinity };

/** Saves an area with an empty cache left behind, without rendering the app. */
async function saveArea(services) {
  const runtime = await loadAppRuntime(services);
  runtime.savedAreaStore.getState().startDownload({
    id: '1',
    name: SAVED_AREA_NAME,
    searchQuery: {
      searchCenter: DEFAULT_LOCATION,
      radiusMeters: SAVED_SEARCH.radiusMeters,
      group: 'all',
      filters: EMPTY_FILTERS,
    },
  });
  await advanceTime();
  await runtime.resultCache.clear();
  runtime.dispose();
}

/** Returns the services, the actions on the app, and a model of what the app should display. */
export async function createFaultSession() {
  const services = createTestServices({ data: createFaultArea() });
  const { gbif, location, network, keyValueStorage, fileStorage } = services;
  await saveArea(services);

  const model = {
    tab: 'map',
    settings: DEFAULT_SETTINGS,
    /** Null until this launch has a fix. The app may then use the position of any earlier one. */
    centerMeters: 0 as number | null,
  };
  let device = { centerMeters: 0, fixMode: 'immediate' };
  let storageMode = 'healthy';
  let storedSettings = DEFAULT_SETTINGS;
  let changedSettings = {};

  for (const method of ['getItem', 'multiGet'] as const) {
    const read = keyValueStorage[method];
    keyValueStorage[method] = (keys) =>
      storageMode === 'unreadable' ? Promise.reject(new Error('I/O error')) : read(keys);
  }
  const { getFix } = location;
  location.getFix = () => {
    if (device.fixMode === 'immediate') model.centerMeters = device.centerMeters;
    return getFix();
  };

  function recordSettingsChange(change) {
    model.settings = { ...model.settings, ...change };
    changedSettings = { ...changedSettings, ...change };
    const isWritable = storageMode === 'healthy' || storageMode === 'nearlyFull';
    if (isWritable) storedSettings = { ...storedSettings, ...changedSettings };
  }

  const actions = {
    selectGroup({ group }) {
      if (group === model.settings.group) return;
      fireEvent.press(screen.getByRole('radio', { name: group }));
      recordSettingsChange({ group });
    },

    async selectRadius({ radiusMeters }) {
      if (radiusMeters === model.settings.radiusMeters) return;
      await selectRadius(radiusMeters);
      recordSettingsChange({ radiusMeters });
    },

    openTab({ tab }) {
      fireEvent.press(screen.getByTestId(`tab-${tab}`));
      model.tab = tab;
    },

    async moveAndRefresh({ centerMeters, fixMode }) {
      device = { centerMeters, fixMode };
      location.setState({ fixMode, fix: { ...DEFAULT_FIX, ...offsetNorth(centerMeters) } });
      await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Refresh' })));
    },

    async pullToRefresh() {
      const testId = LIST_TEST_IDS[model.tab];
      if (testId && screen.queryByTestId(testId)) await pullToRefresh(testId);
    },

    async clearCache() {
      await openTab('about');
      await pressControl(/^Clear cached results/);
      actions.openTab(model);
    },

    async updateSavedArea() {
      await openSavedAreas();
      // A running update cannot be started again.
      if (!screen.queryByRole('progressbar')) await selectAreaAction('Update');
      await pressControl('Back');
      actions.openTab(model);
    },

    async restartApp({ elapsedHours }) {
      changedSettings = {};
      model.settings = storageMode === 'unreadable' ? DEFAULT_SETTINGS : storedSettings;
      model.centerMeters = null;
      await restartApp(services, { elapsedMs: elapsedHours * 3_600_000 });
      actions.openTab(model);
    },

    addFault({ fault, count, period }) {
      let requestCount = 0;
      gbif.addFault(fault, { count, matches: () => requestCount++ % period === 0 });
    },

    toggleNetwork: () => act(async () => network.setOnline(!network.isOnline())),

    setStorageMode({ mode }) {
      storageMode = mode;
      keyValueStorage.setCapacity(STORAGE_CAPACITIES[mode]);
      fileStorage.setFull(mode === 'full');
    },

    async removeFaults() {
      gbif.clearFaults();
      actions.setStorageMode({ mode: 'healthy' });
      await act(async () => network.setOnline(true));
    },
  };

  return { services, model, actions };
}
