import { screen } from '@testing-library/react-native';

import { createFakeLocationService, DEFAULT_FIX } from '../fakeServices';
import { resolveFix, returnToForeground } from '../support/deviceEvents';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import { createSmallAreaServices, renderTab } from '../support/renderTab';
import { clearRequestLog, listRankingCircles } from '../support/requestLog';
import { offsetNorth, SMALL_AREA_LABELS } from '../support/smallArea';
import {
  getItemLabels,
  openTab,
  pressControl,
  pressElement,
  selectGroup,
  selectRadius,
} from '../support/userActions';

import { GoogleMapView } from '~/services/map/GoogleMapView';

const TIMEOUT_MESSAGE = /Finding your position took too long/;
const ACCURACY_WARNING = 'Your position is only approximate';

function createServices(locationState) {
  return createSmallAreaServices({ location: createFakeLocationService(locationState) });
}

function renderWithAccuracy(accuracyMeters: number | null) {
  return renderTab('species', createServices({ fix: { ...DEFAULT_FIX, accuracyMeters } }));
}

/** Loads Species, then starts the app again and opens Species while the fix is pending. */
async function relaunchWithoutFix() {
  const services = await renderTab('species');
  services.location.setState({ fixMode: 'deferred' });
  clearRequestLog(services.gbif);
  await restartApp(services);
  await openTab('species');
  return services;
}

describe('permission', () => {
  test('the system prompt waits for the button, and allowing it starts the search', async () => {
    const { location, gbif } = await renderApp(createServices({ permission: 'undetermined' }));
    expect(location.callCounts.requestPermission).toBe(0);

    await pressControl('Use my location');

    expect(listRankingCircles(gbif)).toEqual(['43.7696,11.2558,1000m']);
  });

  test('while denied, no data tab sends a request or mounts the map', async () => {
    const { gbif } = await renderApp(createServices({ permission: 'denied' }));

    for (const tab of ['species', 'gallery', 'datasets', 'map'] as const) {
      await openTab(tab);
      expect(screen.getByText('Location is off')).toBeOnTheScreen();
    }

    expect(gbif.requests).toEqual([]);
    expect(screen.UNSAFE_queryByType(GoogleMapView)).toBeNull();
  });

  test('About stays reachable while denied', async () => {
    await renderTab('about', createServices({ permission: 'denied' }));

    expect(screen.getByRole('heading', { name: 'Nearwild' })).toBeOnTheScreen();
  });

  test('a permission granted in the system settings applies on return', async () => {
    const { location } = await renderTab('species', createServices({ permission: 'denied' }));
    location.setState({ permission: 'granted' });

    await returnToForeground();

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });

  test('a revoked permission closes the detail screen and shows the permission screen', async () => {
    const { location } = await renderTab('species');
    await pressElement(screen.getAllByTestId('species-item')[0]);
    location.setState({ permission: 'denied' });

    await returnToForeground();

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
    expect(screen.queryByText('House Sparrow', { includeHiddenElements: true })).toBeNull();
  });

  test('an expired "Allow once" tries the prompt, then offers only the system settings', async () => {
    const services = createServices({ permission: 'denied', promptAnswer: 'denied' });
    await renderApp(services);

    await pressControl('Use my location');

    expect(services.location.callCounts.requestPermission).toBe(1);
    expect(screen.queryByRole('button', { name: 'Use my location' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('an "Allow once" that expires while the app runs offers the prompt again', async () => {
    const { location } = await renderApp(createServices({ permission: 'undetermined' }));
    await pressControl('Use my location');
    location.setState({ permission: 'denied' });

    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
  });
});

describe('fix', () => {
  test('location services that are switched off have their own message', async () => {
    await renderTab('species', createServices({ isEnabled: false }));

    expect(screen.getByText(/^Location services are switched off/)).toBeOnTheScreen();
  });

  test('a position that never resolves shows the error state with Retry at 20 s', async () => {
    await renderTab('species', createServices({ fixMode: 'deferred' }));
    await advanceTime(18_000);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await advanceTime(1_500);

    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('a fix that resolves at 25 s, after a newer one, is ignored', async () => {
    const services = await renderTab('species', createServices({ fixMode: 'deferred' }));
    await advanceTime(20_000);
    await pressControl('Retry');
    await resolveFix(services, 1);
    await advanceTime(2_600);

    await resolveFix(services, 0, offsetNorth(3_000));

    expect(listRankingCircles(services.gbif)).toEqual(['43.7696,11.2558,1000m']);
  });

  test('after a failed new fix, a header change loads around the previous fix', async () => {
    const { location, gbif } = await renderTab('species');
    location.setState({ fixMode: 'failing' });
    await pressControl('Refresh');
    gbif.addFault({ type: 'delay', delayMs: 1_000 });

    await selectGroup('Plants');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('returning to the app after an hour searches around a new fix', async () => {
    const { location } = await renderTab('species');
    location.setState({ fix: { ...DEFAULT_FIX, ...offsetNorth(3_000) } });

    await returnToForeground({ elapsedMs: 3_600_000 });

    expect(getItemLabels('species-item')).toEqual(['Oak, Quercus robur, 5 records']);
  });
});

describe('accuracy', () => {
  test('3,000 m shows the warning and still searches', async () => {
    await renderWithAccuracy(3_000);

    expect(screen.getByText(ACCURACY_WARNING)).toBeOnTheScreen();
    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });

  test('900 m shows no warning at a 1 km radius', async () => {
    await renderWithAccuracy(900);

    expect(screen.getByText('located ±900 m')).toBeOnTheScreen();
    expect(screen.queryByText(ACCURACY_WARNING)).toBeNull();
  });

  test('900 m shows the warning at a 100 m radius, and still searches', async () => {
    const { gbif } = await renderWithAccuracy(900);

    await selectRadius(100);

    expect(screen.getByText(ACCURACY_WARNING)).toBeOnTheScreen();
    expect(listRankingCircles(gbif)).toContain('43.7696,11.2558,100m');
  });

  test('null shows no "±" text', async () => {
    await renderWithAccuracy(null);

    expect(screen.getByText('located')).toBeOnTheScreen();
    expect(screen.queryByText(/±/)).toBeNull();
  });
});

describe('relaunch', () => {
  test('the last search shows before the fix, labelled as locating', async () => {
    await relaunchWithoutFix();

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
    expect(screen.getByText('locating…')).toBeOnTheScreen();
  });

  test('the same rounded fix sends no request', async () => {
    const services = await relaunchWithoutFix();

    await resolveFix(services, 0, offsetNorth(2));

    expect(screen.getByText('located ±12 m')).toBeOnTheScreen();
    expect(services.gbif.requests).toEqual([]);
  });

  test('a fix inside the circle keeps the rows, labelled, until its own arrive', async () => {
    const services = await relaunchWithoutFix();
    services.gbif.addFault({ type: 'hang' });

    await resolveFix(services, 0, offsetNorth(300));

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
    expect(screen.getByText('From a search 300 m away')).toBeOnTheScreen();
  });

  test('a fix outside the circle drops the rows at once', async () => {
    const services = await relaunchWithoutFix();
    services.gbif.addFault({ type: 'hang' });

    await resolveFix(services, 0, offsetNorth(3_000));

    expect(getItemLabels('species-item')).toEqual([]);
  });

  test('a fix timeout keeps the cached rows under its message', async () => {
    await relaunchWithoutFix();

    await advanceTime(20_000);

    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });
});
