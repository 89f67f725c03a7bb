import { screen } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';

import { buildOccurrences } from '../fakeGbif';
import { createFakeLocationService, DEFAULT_FIX } from '../fakeServices';
import {
  dispatchMapEvent,
  getRecordMarkers,
  getTileParameters,
  isPinUrl,
  moveMap,
  renderMap,
} from '../support/mapActions';
import { createTestServices, renderApp } from '../support/renderApp';
import { listRequests } from '../support/requestLog';
import { offsetNorth } from '../support/smallArea';
import {
  DAY_MS,
  enterText,
  exportList,
  getPhotoUri,
  parseCsv,
  renderSpeciesTab,
  restartOffline,
  saveArea,
  selectFilters,
} from '../support/tripActions';
import { createTripArea, TRIP_LABELS, TRIP_SPECIES_KEYS } from '../support/tripArea';
import {
  getItemLabels,
  openTab,
  pressControl,
  selectGroup,
  selectRadius,
} from '../support/userActions';

const { tit, robin, tortoise } = TRIP_SPECIES_KEYS;

test('with location denied, the birds of May at a typed place are exported', async () => {
  // 20 km north of the typed place: inside 25 km, and outside every smaller radius.
  const site = { latitude: 42.8393, longitude: 20.2887 };
  const data = createTripArea();
  data.occurrences = [
    ...data.occurrences.map((occurrence) => ({ ...occurrence, ...site })),
    ...buildOccurrences(9, { speciesKey: robin, eventDate: '2026-05-01' }),
  ];
  const location = createFakeLocationService({ permission: 'denied', promptAnswer: 'denied' });
  const { gbif, actionLog } = await renderApp(createTestServices({ data, location }));
  expect(gbif.requests).toEqual([]);

  await pressControl('Choose a place instead');
  await enterText('Latitude and longitude', '42.6593, 20.2887');
  await pressControl('Search here');
  await openTab('species');
  await selectRadius(25_000);
  await selectGroup('Animals');
  await selectFilters(['Birds', 'checkbox'], ['Choose months', 'radio'], ['May', 'checkbox']);
  expect(screen.getByText('2 species · 6 records')).toBeOnTheScreen();

  await exportList('Spreadsheet');
  expect(parseCsv(actionLog.sharedFiles[0])).toMatchObject([
    { 'Common name': 'European Robin', 'Scientific name': 'Erithacus rubecula', Records: '3' },
    { 'Common name': 'Great Tit', 'Scientific name': 'Parus major', Records: '3' },
  ]);

  await exportList('Photo checklist');
  const [html] = actionLog.printedPages;
  expect(html).toContain('42.6593, 20.2887 · 25 km · Birds · May');
  expect(html.match(/<div class="tick-box">/g)).toHaveLength(2);
  expect(location.callCounts.getFix).toBe(0);
});

test('a saved area works offline three days later and 300 m away', async () => {
  const services = await renderSpeciesTab();
  await saveArea('Field trip');

  services.location.setState({ fix: { ...DEFAULT_FIX, ...offsetNorth(300) } });
  await restartOffline(services, { elapsedMs: 3 * DAY_MS });

  expect(screen.getByText('Saved area “Field trip” · 1 km · All life')).toBeOnTheScreen();
  expect(getItemLabels('species-item')).toEqual(Object.values(TRIP_LABELS));
  const { files, getUri } = services.fileStorage;
  const fileUris = [...files.keys()].map(getUri);
  const hasPhotoBySpecies = mapValues(TRIP_LABELS, (name) =>
    fileUris.includes(getPhotoUri(screen.getByRole('button', { name }))),
  );
  expect(hasPhotoBySpecies).toEqual({
    tit: true,
    robin: true,
    jay: true,
    tortoise: true,
    oak: false,
  });

  await pressControl(TRIP_LABELS.tit);
  expect(screen.getByRole('heading', { name: /Great Tit/ })).toBeOnTheScreen();
  expect(screen.getByText('4 records within 1 km')).toBeOnTheScreen();
});

test('"Threatened only" lists the tortoise, and "Show on map" requests it alone', async () => {
  const data = createTripArea();
  data.species.find(({ speciesKey }) => speciesKey === tit).iucnRedListCategory = 'EN';
  const { gbif } = await renderMap(createTestServices({ data }));
  await openTab('species');
  await selectRadius(10_000);
  await selectFilters(['Threatened species only', 'switch']);
  expect(getItemLabels('species-item')).toEqual([
    'Great Tit, Parus major, Endangered, 4 records',
    TRIP_LABELS.tortoise,
  ]);

  await pressControl(TRIP_LABELS.tortoise);
  await pressControl('Show on map');
  await dispatchMapEvent('mapReady');
  expect(getTileParameters().getAll('taxonKey')).toEqual([String(tortoise)]);

  await moveMap(15);
  const pinRequests = listRequests(gbif, isPinUrl);
  expect(pinRequests.map(({ url }) => url.searchParams.getAll('speciesKey'))).toEqual([
    [String(tortoise)],
  ]);
  expect(getRecordMarkers()).toMatchObject([{ accessibilityLabel: '2 records' }]);

  await pressControl("Showing only Hermann's Tortoise. Show all species");
  expect(getRecordMarkers()).toMatchObject([{ accessibilityLabel: '6 records' }]);
});
