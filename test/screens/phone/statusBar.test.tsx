import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { SCREEN_ROUTES } from '../../support/screenRoutes';
import { pressControl } from '../../support/userActions';

/** React Native applies the style of the StatusBar that mounted last. */
function getBarStyle() {
  return StatusBar._propsStack.at(-1).barStyle.value;
}

test('the status bar is dark on a light tab', async () => {
  await SCREEN_ROUTES.species();

  expect(getBarStyle()).toBe('dark-content');
});

test('the status bar is light with the dark appearance', async () => {
  await SCREEN_ROUTES.appearanceSheet();
  await pressControl('Dark', 'radio');

  expect(getBarStyle()).toBe('light-content');
});

test.each(['speciesDetail', 'recordDetail', 'photoViewer'])(
  'the status bar is light over the photo of %s',
  async (screenName) => {
    await SCREEN_ROUTES[screenName]();

    expect(getBarStyle()).toBe('light-content');
  },
);

test('the status bar turns dark once the photo has scrolled away', async () => {
  await SCREEN_ROUTES.speciesDetail();

  fireEvent.scroll(screen.getByText('Show on map'), { nativeEvent: { contentOffset: { y: 900 } } });

  expect(getBarStyle()).toBe('dark-content');
});

test('the status bar turns dark on a screen that covers the photo', async () => {
  await SCREEN_ROUTES.recordDetail();

  await pressControl(/^Dataset,/);

  expect(getBarStyle()).toBe('dark-content');
});
