import { screen } from '@testing-library/react-native';

import { createFakeFileStorage, createFakeNetworkService, DEFAULT_FIX } from '../fakeServices';
import { restartApp } from '../support/renderApp';
import { offsetNorth } from '../support/smallArea';
import {
  DAY_MS,
  getPhotoUri,
  renderSpeciesTab,
  restartOffline,
  saveArea,
} from '../support/tripActions';
import { TRIP_LABELS } from '../support/tripArea';
import {
  getItemLabels,
  openTab,
  pressControl,
  selectGroup,
  selectRadius,
} from '../support/userActions';
import manifest from '../unit/savedAreas/manifestVersion1.json';

const SAVED_AREA_NOTICE = 'Saved area “Trip” · 1 km · All life';

async function renderWithSavedArea() {
  const services = await renderSpeciesTab();
  await saveArea('Trip');
  return services;
}

function setFixNorth({ location }, distanceMeters: number) {
  location.setState({ fix: { ...DEFAULT_FIX, ...offsetNorth(distanceMeters) } });
}

describe('the order of fallbacks', () => {
  test('1: the exact entry', async () => {
    const services = await renderWithSavedArea();

    await restartOffline(services, { elapsedMs: 0 });

    expect(screen.getByText(/^Offline — showing saved results/)).toBeOnTheScreen();
    expect(screen.queryByText(/Saved area|From a search/)).toBeNull();
  });

  test('2: a cached search that contains the user', async () => {
    const services = await renderWithSavedArea();
    setFixNorth(services, 300);

    await restartOffline(services, { elapsedMs: 0 });

    expect(screen.getByText('From a search 300 m away')).toBeOnTheScreen();
  });

  test('3: a saved area that contains the user, with its name and date', async () => {
    const services = await renderWithSavedArea();
    setFixNorth(services, 300);

    await restartOffline(services, { elapsedMs: 400 * DAY_MS });

    expect(screen.getByText(SAVED_AREA_NOTICE)).toBeOnTheScreen();
    expect(screen.getByText('Offline — showing saved results from 10 Jan 2027')).toBeOnTheScreen();
  });

  test('4: the offline state, which leads to the saved areas', async () => {
    const services = await renderWithSavedArea();
    setFixNorth(services, 1_100);

    await restartOffline(services);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Saved areas' })).toBeOnTheScreen();
  });
});

test('a saved area answers other criteria, labelled with its own', async () => {
  await restartOffline(await renderWithSavedArea());

  await selectRadius(10_000);
  await selectGroup('Fungi');

  expect(screen.getByText(SAVED_AREA_NOTICE)).toBeOnTheScreen();
});

test('without a fix, the last position selects the saved area', async () => {
  const services = await renderWithSavedArea();
  services.location.setState({ fixMode: 'deferred' });

  await restartOffline(services);

  expect(getItemLabels('species-item')).toEqual(Object.values(TRIP_LABELS));
});

test('failing requests select the saved area while the phone reports a network', async () => {
  const services = await renderWithSavedArea();
  services.gbif.addFault({ type: 'networkFailure' });

  await restartApp(services, { elapsedMs: 3 * DAY_MS });
  await openTab('species');

  expect(getItemLabels('species-item')).toEqual(Object.values(TRIP_LABELS));
});

test('a species page shows what was saved', async () => {
  await restartOffline(await renderWithSavedArea());

  await pressControl(TRIP_LABELS.tit);

  for (const text of [
    'Paridae',
    '4 records within 1 km',
    'Tit photographer · CC BY 4.0',
    SAVED_AREA_NOTICE,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(getPhotoUri(screen.getByRole('button', { name: /^Photo 1 of 1/ }))).toMatch(/^file:/);
});

test('a species page says what needs a connection', async () => {
  await restartOffline(await renderWithSavedArea());

  await pressControl(TRIP_LABELS.tit);

  expect(screen.getByText('Records by month need a connection.')).toBeOnTheScreen();
  expect(
    screen.getByText('The latest records and more photos need a connection.'),
  ).toBeOnTheScreen();
});

test('a gallery record opens with its photo, name and dataset', async () => {
  await restartOffline(await renderWithSavedArea());
  await openTab('gallery');

  await pressControl('Parus major, 2 Jan 2027');

  for (const text of ['Great Tit', 'Sample observer', 'Sample observations']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(getPhotoUri(screen.getByRole('button', { name: /^Photo 1 of 1/ }))).toMatch(/^file:/);
});

test('the datasets have their titles and publishers', async () => {
  await restartOffline(await renderWithSavedArea());

  await openTab('datasets');

  expect(getItemLabels('dataset-item')).toEqual([
    expect.stringContaining('Sample observations, Sample publisher'),
    expect.stringContaining('Herbarium, Sample publisher'),
  ]);
});

test('an area stored in version 1 shows its species and its image file', async () => {
  const directory = `saved-areas/${manifest.id}`;
  const files = new Map([[`${directory}/manifest-1.json`, JSON.stringify(manifest)]]);

  await renderSpeciesTab({
    fileStorage: createFakeFileStorage(files),
    network: createFakeNetworkService({ isOnline: false }),
  });

  const row = screen.getByRole('button', { name: /^Hermann's Tortoise, .*7 records$/ });
  expect(getPhotoUri(row)).toBe(
    `file:///data/${directory}/images/6000000001-0123456789abcdef0123456789abcdef.jpg`,
  );
});
