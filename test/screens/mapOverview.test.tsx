import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';

import {
  dispatchMapEvent,
  getCircle,
  getTileParameters,
  layOutMapTab,
  moveMap,
  renderMap,
} from '../support/mapActions';
import { listRankingCircles } from '../support/requestLog';
import { SPECIES_KEYS } from '../support/smallArea';
import { openTab, pressControl, selectGroup, selectRadius } from '../support/userActions';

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

  test('refits the circle when a banner shortens the map', async () => {
    await renderMap();
    const initialZoom = getLastZoom();
    layOutMapTab({ height: 500 });

    expect(getLastZoom()).toBeLessThan(initialZoom);
  });

  test('stays where the user moved it when a banner shortens the map', async () => {
    await renderMap();
    await moveMap(12);
    animateCamera.mockClear();
    layOutMapTab({ height: 500 });

    expect(animateCamera).not.toHaveBeenCalled();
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

  test('restricts the record count of the sheet', async () => {
    await focusDaisy();

    expect(screen.getByText('2 records nearby')).toBeOnTheScreen();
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

test('"Clear cached results" replaces the map, which discards its tiles', async () => {
  await renderMap();
  const previousMap = screen.UNSAFE_getByType(MapView).instance;
  await openTab('about');

  await pressControl(/^Clear cached results/);
  await openTab('map');

  expect(screen.UNSAFE_getByType(MapView).instance === previousMap).toBe(false);
});
