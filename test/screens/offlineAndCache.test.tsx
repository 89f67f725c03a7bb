import { screen } from '@testing-library/react-native';

import { buildOccurrences } from '../fakeGbif';
import { createFakeNetworkService, DEFAULT_FIX } from '../fakeServices';
import { changeNetworkStatus, returnToForeground } from '../support/deviceEvents';
import { pullToRefresh } from '../support/listActions';
import { advanceTime, restartApp } from '../support/renderApp';
import { createSmallAreaServices, renderTab } from '../support/renderTab';
import { clearRequestLog, isGalleryUrl, isRankingUrl, listRequests } from '../support/requestLog';
import { offsetNorth, SMALL_AREA_LABELS, SPECIES_KEYS } from '../support/smallArea';
import { saveArea } from '../support/tripActions';
import { getItemLabels, openTab, pressControl, selectGroup } from '../support/userActions';

const HOUR_MS = 3_600_000;
const OFFLINE_BANNER = /^Offline — showing saved results from/;
const OFFLINE_TITLE = 'You’re offline';

function listCacheKeys({ keyValueStorage }) {
  return [...keyValueStorage.items.keys()].filter((key) => key.startsWith('cache-'));
}

async function refreshFromNorth({ location }, distanceMeters: number) {
  location.setState({ fix: { ...DEFAULT_FIX, ...offsetNorth(distanceMeters) } });
  await pressControl('Refresh');
}

async function clearCache() {
  await openTab('about');
  await pressControl(/^Clear cached results/);
}

describe('offline', () => {
  test('a failed request shows the offline state although the phone reports a connection', async () => {
    const services = createSmallAreaServices();
    services.gbif.addFault({ type: 'networkFailure' });

    await renderTab('species', services);

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });

  test('the banner offers Retry when only a failed request reported the loss', async () => {
    const { gbif } = await renderTab('species');
    gbif.addFault({ type: 'networkFailure' }, { count: 1 });
    await pullToRefresh('species-list');
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('reconnecting loads the visible tab only', async () => {
    const network = createFakeNetworkService({ isOnline: false });
    const services = await renderTab('gallery', createSmallAreaServices({ network }));
    await openTab('species');

    await changeNetworkStatus(services, { isOnline: true });

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
    expect(listRequests(services.gbif, isGalleryUrl)).toEqual([]);
  });

  test('reconnecting repeats a fix that failed while offline', async () => {
    const network = createFakeNetworkService({ isOnline: false });
    const services = createSmallAreaServices({ network });
    services.location.setState({ fixMode: 'failing' });
    await renderTab('species', services);
    services.location.setState({ fixMode: 'immediate' });

    await changeNetworkStatus(services, { isOnline: true });

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });

  test('the nearest cached search that contains the user is labelled with its distance', async () => {
    const services = await renderTab('species');
    await refreshFromNorth(services, 1_100);
    await changeNetworkStatus(services, { isOnline: false });

    await refreshFromNorth(services, 300);

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText('From a search 300 m away')).toBeOnTheScreen();
  });

  test('a cached search that does not contain the user is not shown', async () => {
    const services = await renderTab('species');
    await changeNetworkStatus(services, { isOnline: false });

    await refreshFromNorth(services, 1_100);

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });

  test('a cached search of another group is not shown', async () => {
    const services = await renderTab('species');
    await changeNetworkStatus(services, { isOnline: false });

    await selectGroup('Plants');

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });

  test('a saved area stays on screen while a failed search is repeated', async () => {
    const services = await renderTab('species');
    await saveArea('Trip');
    const removeFault = services.gbif.addFault({ type: 'networkFailure' });
    await restartApp(services, { elapsedMs: 25 * HOUR_MS });
    await openTab('species');
    removeFault();
    services.gbif.addFault({ type: 'hang' });

    await pressControl('Retry');

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
    expect(screen.getByText(/^Saved area “Trip”/)).toBeOnTheScreen();
  });

  test('without a fix, the last position is used and offline outranks the location error', async () => {
    const services = await renderTab('species');
    await changeNetworkStatus(services, { isOnline: false });
    services.location.setState({ fixMode: 'failing' });

    await restartApp(services);
    await openTab('species');

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.queryByText(/couldn’t get a position/)).toBeNull();
  });
});

describe('expiry', () => {
  test.each([
    [23, 0],
    [25, 1],
  ])('a relaunch after %i h sends %i ranking requests', async (hours, expectedCount) => {
    const services = await renderTab('species');
    clearRequestLog(services.gbif);

    await restartApp(services, { elapsedMs: hours * HOUR_MS });

    expect(listRequests(services.gbif, isRankingUrl)).toHaveLength(expectedCount);
  });

  test('returning to the app after 25 h reloads the visible list', async () => {
    const { gbif } = await renderTab('species');
    gbif.setData({ occurrences: buildOccurrences(9, { speciesKey: SPECIES_KEYS.daisy }) });

    await returnToForeground({ elapsedMs: 25 * HOUR_MS });

    expect(getItemLabels('species-item')).toEqual(['Daisy, Bellis perennis, 9 records']);
  });

  test('offline, expired results leave the screen and the storage', async () => {
    const services = await renderTab('species');
    await changeNetworkStatus(services, { isOnline: false });

    await returnToForeground({ elapsedMs: 25 * HOUR_MS });

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
    expect(listCacheKeys(services)).toEqual([]);
  });

  test('a displayed nearby search leaves the screen when it expires', async () => {
    const services = await renderTab('datasets');
    await changeNetworkStatus(services, { isOnline: false });
    await refreshFromNorth(services, 300);

    jest.setSystemTime(Date.now() + 24 * HOUR_MS);
    await advanceTime(60_000);

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });
});

describe('Clear cached results', () => {
  test('leaves only the settings in the storage, and clears the image cache', async () => {
    const { keyValueStorage, actionLog } = await renderTab('species');
    await selectGroup('Plants');

    await clearCache();

    expect([...keyValueStorage.items.keys()]).toEqual(['settings']);
    expect(actionLog.imageCacheClearCount).toBe(1);
    expect(screen.getByText('Cached results cleared')).toBeOnTheScreen();
  });

  test('reloads nothing until a data tab is opened, which reuses the fix', async () => {
    const { gbif, location } = await renderTab('species');
    clearRequestLog(gbif);

    await clearCache();
    await advanceTime(60_000);
    expect(gbif.requests).toEqual([]);

    await openTab('species');
    expect(listRequests(gbif, isRankingUrl)).toHaveLength(1);
    expect(location.callCounts.getFix).toBe(1);
  });

  test('discards a response that is still in flight', async () => {
    const services = createSmallAreaServices();
    services.gbif.addFault({ type: 'delay', delayMs: 5_000 });
    await renderTab('species', services);

    await clearCache();
    await advanceTime(5_000);

    expect(listCacheKeys(services)).toEqual([]);
  });

  test('reports a failure', async () => {
    const services = await renderTab('species');
    jest.spyOn(services.keyValueStorage, 'multiRemove').mockRejectedValue(new Error('I/O error'));

    await clearCache();

    expect(screen.getByText('Couldn’t clear everything, try again')).toBeOnTheScreen();
  });
});

describe('failing storage', () => {
  test('results display while the storage is full', async () => {
    const services = createSmallAreaServices();
    services.keyValueStorage.setFull(true);

    await renderTab('species', services);

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });

  test('a setting is saved after evicting the cache when the storage is full', async () => {
    const services = await renderTab('species');
    const { items, setCapacity } = services.keyValueStorage;
    setCapacity([...items.values()].join('').length);

    await selectGroup('Plants');
    await restartApp(services);

    expect(screen.getByRole('radio', { name: 'Plants' })).toBeChecked();
  });

  test('results display when every stored value is corrupt', async () => {
    const services = await renderTab('species');
    const { items } = services.keyValueStorage;
    items.forEach((value, key) => items.set(key, value.slice(0, -10)));

    await restartApp(services);
    await openTab('species');

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });
});
