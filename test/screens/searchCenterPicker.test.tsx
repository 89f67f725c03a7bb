import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeLocationService } from '../fakeServices';
import { moveMap } from '../support/mapActions';
import { renderApp } from '../support/renderApp';
import { createSmallAreaServices } from '../support/renderTab';
import { listRankingCircles } from '../support/requestLog';
import { pressControl } from '../support/userActions';

const PLACE = { latitude: 42.6593, longitude: 20.2887 };
const PLACE_CIRCLE = '42.6593,20.2887,1000m';

const getField = () => screen.getByLabelText('Latitude and longitude');

async function openPicker(services = createSmallAreaServices()) {
  await renderApp(services);
  await pressControl(/Choose a place/);
  return services;
}

async function submitCoordinates(text: string) {
  fireEvent.changeText(getField(), text);
  await pressControl('Search here');
}

test('the field starts with the current search center', async () => {
  await openPicker();

  expect(getField()).toHaveDisplayValue('43.7696, 11.2558');
});

test('"Search here" searches under the crosshair after a pan', async () => {
  const { gbif } = await openPicker();
  await moveMap(12, PLACE);
  await pressControl('Search here');

  expect(listRankingCircles(gbif).at(-1)).toBe(PLACE_CIRCLE);
});

test('typed text survives the camera move that it causes', async () => {
  await openPicker();
  fireEvent.changeText(getField(), '42,6593; 20,2887');
  await moveMap(12, PLACE, { isGesture: false });

  expect(getField()).toHaveDisplayValue('42,6593; 20,2887');
});

test('typed coordinates work without the location permission', async () => {
  const location = createFakeLocationService({ permission: 'denied' });
  const { gbif } = await openPicker(createSmallAreaServices({ location }));
  await submitCoordinates('42.6593 N 20.2887 E');

  expect(listRankingCircles(gbif)).toEqual([PLACE_CIRCLE]);
});

test('typed coordinates work without a map', async () => {
  const { gbif } = await openPicker({ ...createSmallAreaServices(), MapView: null });
  await submitCoordinates('42.6593, 20.2887');

  expect(listRankingCircles(gbif).at(-1)).toBe(PLACE_CIRCLE);
});

test.each([
  ['', /^Enter a latitude and a longitude/],
  ['42,66', /more than one way/],
  ['42.66', /longitude is missing/],
  ['95, 20', /latitude must be between/],
  ['42, 200', /longitude must be between/],
  [`42°61'N 21°09'E`, /less than 60/],
  ['Pristina', /aren’t coordinates/],
])('the input "%s" gets a message that names the cause', async (text, expectedMessage) => {
  await openPicker();
  await submitCoordinates(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('"Use my location" returns to the device position', async () => {
  await openPicker();
  await submitCoordinates('42.6593, 20.2887');
  await pressControl(/Choose a place/);
  await pressControl('Use my location');

  expect(screen.getByText('located ±12 m')).toBeOnTheScreen();
});
