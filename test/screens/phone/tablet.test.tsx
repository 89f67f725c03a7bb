import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getClosestStyle } from '../../support/hostElements';
import { SCREEN_ROUTES } from '../../support/screenRoutes';

const TABLET = { width: 1_180, height: 820, scale: 2, fontScale: 1 };
const COLUMN_WIDTH = 768;

beforeAll(() => Dimensions.set({ window: TABLET, screen: TABLET }));

test.each([
  ['species', 'House Sparrow'],
  ['about', 'Units'],
  ['speciesDetail', 'Show on map'],
  ['datasetDetail', 'View dataset page'],
])('%s keeps its content in a column', async (screenName, text) => {
  await SCREEN_ROUTES[screenName]();

  expect(getClosestStyle(screen.getByText(text), 'maxWidth')).toBe(COLUMN_WIDTH);
});

test('a sheet is as wide as the column', async () => {
  await SCREEN_ROUTES.radiusSheet();

  const margin = getClosestStyle(screen.getByText('Done'), 'marginHorizontal');
  expect(TABLET.width - 2 * margin).toBe(COLUMN_WIDTH);
});

test('the card view has four columns', async () => {
  await SCREEN_ROUTES.speciesCards();

  expect(screen.UNSAFE_getAllByProps({ testID: 'species-list' })[0].props.numColumns).toBe(4);
});

test("a detail screen's photo leaves more than half of the window to the text", async () => {
  await SCREEN_ROUTES.speciesDetail();

  const photo = screen.getAllByTestId('carousel-photo')[0];
  expect(getClosestStyle(photo, 'height')).toBeLessThan(TABLET.height / 2);
});
