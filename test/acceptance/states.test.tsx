import { screen } from '@testing-library/react-native';

import { createFakeLocationService } from '../fakeServices';
import { changeNetworkStatus } from '../support/deviceEvents';
import { renderApp } from '../support/renderApp';
import { createSmallAreaServices, renderTab } from '../support/renderTab';
import { SMALL_AREA_LABELS } from '../support/smallArea';
import { getItemLabels, openTab, pressControl, selectRadius } from '../support/userActions';

test('check 1: denying location shows "Location is off" and sends no request', async () => {
  const location = createFakeLocationService({
    permission: 'undetermined',
    promptAnswer: 'denied',
  });
  const { gbif, actionLog } = await renderApp(createSmallAreaServices({ location }));

  await pressControl('Use my location');

  expect(screen.getByText('Location is off')).toBeOnTheScreen();
  await pressControl('Open settings');
  expect(actionLog.systemSettingsOpenCount).toBe(1);
  expect(gbif.requests).toEqual([]);
});

test('check 10: offline, Species shows the saved list with its fetch time', async () => {
  const services = await renderTab('species');
  await openTab('about');
  jest.setSystemTime(Date.now() + 5 * 60_000);

  await changeNetworkStatus(services, { isOnline: false });
  await openTab('species');

  expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  expect(screen.getByText(/^Offline — showing saved results from 0?9:30/)).toBeOnTheScreen();
});

test('check 11: mid-ocean at 100 m shows the empty message and suggests a wider radius', async () => {
  const fix = { latitude: 30, longitude: -40, accuracyMeters: 12 };
  await renderTab(
    'species',
    createSmallAreaServices({ location: createFakeLocationService({ fix }) }),
  );

  await selectRadius(100);

  expect(screen.getByText('No records of all life within 100 m')).toBeOnTheScreen();
  expect(screen.getByText(/Try a wider radius/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Widen to 250 m' })).toBeOnTheScreen();
});

test('check 12: after clearing the cache, offline shows Retry and no saved data', async () => {
  const services = await renderTab('species');

  await openTab('about');
  await pressControl(/^Clear cached results/);
  await changeNetworkStatus(services, { isOnline: false });
  await openTab('species');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(getItemLabels('species-item')).toEqual([]);
});
