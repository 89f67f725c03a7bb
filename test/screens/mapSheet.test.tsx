import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildOccurrences, DEFAULT_LOCATION } from '../fakeGbif';
import { createFakeLocationService, createFakeNetworkService } from '../fakeServices';
import { getCircle, layOutMapTab, renderMap } from '../support/mapActions';
import { advanceTime, createTestServices, renderApp } from '../support/renderApp';
import { createSmallAreaServices } from '../support/renderTab';
import { getLookupSpeciesKey } from '../support/requestLog';
import { createRankedArea, SMALL_AREA_LABELS } from '../support/smallArea';
import { getItemLabels, openTab, pressControl } from '../support/userActions';

const getImageUrls = () =>
  screen
    .getAllByTestId('photo', { includeHiddenElements: true })
    .map(({ props }) => props.source[0].uri);

describe('sheet while zoomed out', () => {
  test('shows the record count and the top species', async () => {
    await renderMap();

    expect(screen.getByText('10 records nearby')).toBeOnTheScreen();
    expect(getItemLabels('map-species-item')).toEqual(SMALL_AREA_LABELS);
  });

  test('uses the thumbnail URLs of the Species rows', async () => {
    await renderMap();
    const tileUrls = getImageUrls();
    await openTab('species');

    expect(new Set(getImageUrls())).toEqual(new Set(tileUrls));
  });

  test('loads only the species of the first screen of Species', async () => {
    const data = createRankedArea(range(20).map((index) => [`Genus species${index}`, 20 - index]));
    const location = createFakeLocationService({ fixMode: 'deferred' });
    const { gbif } = await renderApp(createTestServices({ data, location }));
    layOutMapTab();
    location.deferredFixes[0].resolve();
    await advanceTime();

    const loadedKeys = gbif.requests.flatMap(({ url }) => getLookupSpeciesKey(url) ?? []);
    expect(new Set(loadedKeys)).toEqual(new Set(range(1_001, 1_008)));
  });

  test('offers a wider radius when the circle is empty', async () => {
    await renderMap(createTestServices({ data: {} }));
    await pressControl('Widen to 2 km');

    expect(getCircle().radius).toBe(2_000);
  });

  test('offers Retry when offline without a cached result', async () => {
    await renderMap(
      createSmallAreaServices({ network: createFakeNetworkService({ isOnline: false }) }),
    );

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('without a map key', () => {
  test('300 records just outside the circle do not displace one inside it', async () => {
    const corner = {
      latitude: DEFAULT_LOCATION.latitude + 0.008,
      longitude: DEFAULT_LOCATION.longitude + 0.011,
    };
    const occurrences = [...buildOccurrences(300, corner), ...buildOccurrences(1)];

    await renderApp({ ...createTestServices({ data: { occurrences } }), MapView: null });

    expect(screen.getByText('1 record within 1 km')).toBeOnTheScreen();
  });

  test('the tab lists the records with a message', async () => {
    await renderApp({ ...createSmallAreaServices(), MapView: null });

    expect(screen.getByText(/has no map/)).toBeOnTheScreen();
    expect(screen.getByText('10 records within 1 km')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-view')).not.toBeOnTheScreen();
  });
});
