import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView } from 'react-native';

import { advanceTime } from '../../support/renderApp';
import { renderTab } from '../../support/renderTab';
import { SCREEN_ROUTES } from '../../support/screenRoutes';
import { openTab } from '../../support/userActions';

const backHandlers = new Set<() => boolean>();

// Android's behavior, under both presets: the newest handler that returns true takes the press.
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
});

async function pressBackButton() {
  act(() => void [...backHandlers].reverse().some((handler) => handler()));
  await advanceTime();
}

describe("Android's back button", () => {
  test.each([
    ['radiusSheet', 'Species'],
    ['filterSheet', 'Species'],
    ['exportSheet', 'Species'],
    ['appearanceSheet', 'Nearwild'],
    ['savedAreaSheet', 'Saved areas'],
  ])('closes %s and stays on %s', async (sheetName, expectedHeading) => {
    await SCREEN_ROUTES[sheetName]();
    expect(screen.queryByRole('heading', { name: expectedHeading })).toBeNull();

    await pressBackButton();

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('closes the viewer and stays on the species', async () => {
    await SCREEN_ROUTES.photoViewer();

    await pressBackButton();

    expect(screen.queryByTestId('photo-viewer')).toBeNull();
    expect(screen.getByRole('button', { name: 'Show on map' })).toBeOnTheScreen();
  });

  test('leaves the tab once its sheet is closed', async () => {
    await SCREEN_ROUTES.radiusSheet();
    await pressBackButton();

    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Map' })).toBeOnTheScreen();
  });
});

describe("VoiceOver's escape gesture", () => {
  test.each([
    ['radiusSheet', 'Done'],
    ['photoViewer', 'Next photo'],
  ])('closes %s', async (screenName, buttonName) => {
    await SCREEN_ROUTES[screenName]();

    fireEvent(screen.getByRole('button', { name: buttonName }), 'accessibilityEscape');
    await advanceTime();

    expect(screen.queryByRole('button', { name: buttonName })).toBeNull();
  });
});

describe('a tap on the active tab', () => {
  test.each(['species', 'gallery', 'datasets', 'about'] as const)(
    'scrolls %s to the top',
    async (tab) => {
      await renderTab(tab);
      const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

      await openTab(tab);

      expect(scrollTo.mock.calls).toEqual([[expect.objectContaining({ y: 0 })]]);
    },
  );
});
