import { screen } from '@testing-library/react-native';

import { buildOccurrence, buildOccurrences } from '../fakeGbif';
import { changeNetworkStatus } from '../support/deviceEvents';
import {
  dispatchMapEvent,
  getRecordMarkers,
  isPinUrl,
  moveMap,
  renderMap,
} from '../support/mapActions';
import { advanceTime, createTestServices, restartApp } from '../support/renderApp';
import { clearRequestLog, listRequests } from '../support/requestLog';
import { offsetNorth } from '../support/smallArea';
import { openTab, pressControl, selectGroup } from '../support/userActions';

function renderRecords(recordCount: number) {
  return renderMap(createTestServices({ data: { occurrences: buildOccurrences(recordCount) } }));
}

function listPinParameter(gbif, name: string) {
  return listRequests(gbif, isPinUrl).map(({ url }) => url.searchParams.get(name));
}

function isSecondPageUrl(url: URL) {
  return isPinUrl(url) && url.searchParams.get('offset') === '30';
}

test('the first 30 records are drawn while the second page is pending', async () => {
  const { gbif } = await renderRecords(400);
  gbif.addFault({ type: 'hang' }, { matches: isSecondPageUrl });
  await moveMap(15);

  expect(getRecordMarkers()).toMatchObject([{ accessibilityLabel: '30 records' }]);
  expect(listPinParameter(gbif, 'offset')).toEqual(['0', '30']);
});

test('a dense area stops at 300 records and states its total', async () => {
  await renderRecords(2_400);
  await moveMap(15);

  expect(screen.getByText('300 of 2,400 records in view')).toBeOnTheScreen();
});

test('panning inside a completely loaded area makes no request', async () => {
  const { gbif } = await renderMap();
  await moveMap(15);
  clearRequestLog(gbif);
  await moveMap(17, offsetNorth(150));

  expect(listRequests(gbif, isPinUrl)).toEqual([]);
  expect(screen.getByText('10 records in view')).toBeOnTheScreen();
});

test('zooming into a capped area requests the smaller area', async () => {
  const { gbif } = await renderRecords(400);
  await moveMap(15);
  clearRequestLog(gbif);
  await moveMap(17);

  expect(listPinParameter(gbif, 'offset')[0]).toBe('0');
});

test('pins stay on the map while an overlapping area loads', async () => {
  const { gbif } = await renderMap();
  await moveMap(15);
  gbif.addFault({ type: 'hang' }, { matches: isPinUrl });
  await moveMap(15, offsetNorth(400));

  expect(getRecordMarkers()).toHaveLength(1);
});

test('moving the map aborts the request for the previous area', async () => {
  const { gbif } = await renderMap();
  gbif.addFault({ type: 'hang' }, { matches: isPinUrl, count: 1 });
  await moveMap(15);
  await moveMap(15, offsetNorth(3_000));

  expect(listRequests(gbif, isPinUrl).map(({ isAborted }) => isAborted)).toEqual([true, false]);
});

test('a viewport across the antimeridian loads the records on both sides', async () => {
  const occurrences = [179.997, -179.997].map((longitude) =>
    buildOccurrence({ latitude: 0, longitude }),
  );
  await renderMap(createTestServices({ data: { occurrences } }));
  // Android reports the span as east minus west.
  const region = { latitude: 0, longitude: 180, latitudeDelta: 0.01, longitudeDelta: -359.99 };
  await dispatchMapEvent('regionChangeComplete', { region });

  expect(getRecordMarkers()).toHaveLength(2);
});

test('the group applies to the pins', async () => {
  await renderMap();
  await moveMap(15);
  await selectGroup('Plants');

  expect(screen.getByText('2 records in view')).toBeOnTheScreen();
});

test('a header change on another tab loads no pins', async () => {
  const { gbif } = await renderMap();
  await moveMap(15);
  await openTab('species');
  clearRequestLog(gbif);
  await selectGroup('Plants');

  expect(listRequests(gbif, isPinUrl)).toEqual([]);
});

test('Refresh requests the pins again', async () => {
  const { gbif } = await renderMap();
  await moveMap(15);
  clearRequestLog(gbif);
  await pressControl('Refresh');

  expect(listRequests(gbif, isPinUrl)).toHaveLength(1);
});

test('Retry after a failed page continues at that page', async () => {
  const { gbif } = await renderRecords(100);
  gbif.addFault({ type: 'status', status: 503 }, { matches: isSecondPageUrl, count: 2 });
  await moveMap(15);
  await advanceTime(2_500);
  expect(screen.getByText('The data service is busy, try again')).toBeOnTheScreen();

  clearRequestLog(gbif);
  await pressControl('Retry');

  expect(listPinParameter(gbif, 'offset')).toEqual(['30']);
  expect(screen.getByText('100 records in view')).toBeOnTheScreen();
});

test('cached pins are shown offline after a restart', async () => {
  const services = await renderMap();
  await moveMap(15);
  await changeNetworkStatus(services, { isOnline: false });
  await restartApp(services);
  await moveMap(16);

  expect(screen.getByText('10 records in view')).toBeOnTheScreen();
});

test('reconnecting loads the pins that failed offline', async () => {
  const services = await renderMap();
  await changeNetworkStatus(services, { isOnline: false });
  await moveMap(15);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await changeNetworkStatus(services, { isOnline: true });

  expect(screen.getByText('10 records in view')).toBeOnTheScreen();
});
