import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Platform } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';

import { createFakeLocationService, createFakeNetworkService } from '../fakeServices';
import {
  dispatchMapEvent,
  getCircle,
  getTileParameters,
  layOutMapTab,
  moveMap,
  renderMap,
} from '../support/mapActions';
import { advanceTime, createTestServices, renderApp } from '../support/renderApp';
import { createSmallAreaServices } from '../support/renderTab';
import { getLookupSpeciesKey, listRankingCircles } from '../support/requestLog';
import { createRankedArea, SMALL_AREA_LABELS, SPECIES_KEYS } from '../support/smallArea';
import {
  getItemLabels,
  openTab,
  pressControl,
  selectGroup,
  selectRadius,
} from '../support/userActions';

const getImageUrls = () =>
  screen
    .getAllByTestId('photo', { includeHiddenElements: true })
    .map(({ props }) => props.source[0].uri);

describe('camera', () => {
  const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
  const getLastZoom = () => animateCamera.mock.lastCall[0].zoom;

  test('zooms out one level when the radius doubles', async () => {
    await renderMap();
    const initialZoom = getLastZoom();
    await selectRadius(2_000);

    expect(getCircle().radius).toBe(2_000);
    expect(getLastZoom()).toBeCloseTo(initialZoom - 1);
  });

  test('zooms from where the user left the map', async () => {
    await renderMap();
    await moveMap(12);
    await pressControl('Zoom in');

    expect(getLastZoom()).toBe(13);
  });

  test('returns to the circle on recenter', async () => {
    await renderMap();
    const initialZoom = getLastZoom();
    await moveMap(8);
    await pressControl('Show the whole search area');

    expect(getLastZoom()).toBe(initialZoom);
  });
});

test('the base map switches to satellite', async () => {
  await renderMap();
  await pressControl('Show satellite view');

  expect(screen.getByTestId('map-view').props.mapType).toBe('hybrid');
});

test('a long press offers to search at that point', async () => {
  const { gbif } = await renderMap();
  await dispatchMapEvent('longPress', { coordinate: { latitude: 42.65934, longitude: 20.28871 } });
  await pressControl('Search here');

  expect(listRankingCircles(gbif).at(-1)).toBe('42.6593,20.2887,1000m');
});

describe('heatmap', () => {
  test('uses translucent circles on iOS and hexagons elsewhere', async () => {
    await renderMap();

    const expectedStyle = Platform.OS === 'ios' ? 'scaled.circles' : 'classic-noborder.poly';
    expect(getTileParameters().get('style')).toBe(expectedStyle);
  });

  test('is filtered by group', async () => {
    await renderMap();
    await selectGroup('Fungi');

    expect(getTileParameters().get('taxonKey')).toBe('5');
  });

  test('is not changed while another tab is open', async () => {
    await renderMap();
    await openTab('species');
    await selectGroup('Fungi');

    expect(getTileParameters().has('taxonKey')).toBe(false);
  });

  test('is removed beyond zoom 16', async () => {
    await renderMap();
    await moveMap(17);

    expect(screen.UNSAFE_queryByType(UrlTile)).toBeNull();
  });

  test('has a legend that names a filter it cannot apply', async () => {
    await renderMap();
    await pressControl('Filters');
    await pressControl('This month', 'radio');
    await pressControl('Done');

    expect(screen.getByText('Heatmap shows all months')).toBeOnTheScreen();
  });
});

describe('focused species', () => {
  async function focusDaisy() {
    const services = await renderMap();
    await pressControl(/^Daisy/);
    await pressControl('Show on map');
    await dispatchMapEvent('mapReady');
    return services;
  }

  test('restricts the heatmap', async () => {
    await focusDaisy();

    expect(getTileParameters().get('taxonKey')).toBe(`${SPECIES_KEYS.daisy}`);
  });

  test('restricts the pins', async () => {
    await focusDaisy();
    await moveMap(15);

    expect(screen.getByText('2 records in view')).toBeOnTheScreen();
  });

  test('is removed by its chip', async () => {
    await focusDaisy();
    await pressControl('Showing only Daisy. Show all species');

    expect(getTileParameters().has('taxonKey')).toBe(false);
  });
});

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
  test('the tab lists the records with a message', async () => {
    await renderApp({ ...createSmallAreaServices(), MapView: null });

    expect(screen.getByText(/has no map/)).toBeOnTheScreen();
    expect(screen.getByText('10 records within 1 km')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-view')).not.toBeOnTheScreen();
  });
});
