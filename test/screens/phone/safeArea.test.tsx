import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findExposedViews, getClosestStyle } from '../../support/hostElements';
import { advanceTime } from '../../support/renderApp';
import { SCREEN_ROUTES } from '../../support/screenRoutes';
import { pressControl } from '../../support/userActions';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD_HEIGHT = 300;

beforeAll(() => {
  jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS);
});

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

async function emitKeyboardEvent(change: 'Show' | 'Hide') {
  const eventName = Platform.OS === 'ios' ? `keyboardWill${change}` : `keyboardDid${change}`;
  const endCoordinates = { screenY: WINDOW.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  await advanceTime();
}

describe('safe area', () => {
  test.each([
    ['species', 'Refresh'],
    ['findSpecies', 'Back'],
    ['speciesDetail', 'Back'],
  ])('the bar of %s starts below the status bar', async (screenName, buttonName) => {
    await SCREEN_ROUTES[screenName]();

    expect(getClosestStyle(getButton(buttonName), 'paddingTop')).toBe(INSETS.top);
  });

  test('the About header starts below the status bar', async () => {
    await SCREEN_ROUTES.about();

    expect(getClosestStyle(screen.getByText('Nearwild'), 'paddingTop')).toBe(INSETS.top);
  });

  test("the viewer's close button is below the status bar", async () => {
    await SCREEN_ROUTES.photoViewer();

    expect(getClosestStyle(getButton('Close'), 'top')).toBeGreaterThan(INSETS.top);
  });

  test('a toast appears below the status bar', async () => {
    await SCREEN_ROUTES.about();
    await pressControl(/^Clear cached results/);

    const toast = screen.getByText('Cached results cleared');
    expect(getClosestStyle(toast, 'top')).toBeGreaterThan(INSETS.top);
  });

  test('the tab bar grows by the home bar', async () => {
    await SCREEN_ROUTES.species();

    expect(getClosestStyle(screen.getByTestId('tab-map'), 'height')).toBe(56 + INSETS.bottom);
  });

  test.each([
    ['permission', 'Choose a place instead', 'contentContainerStyle'],
    ['recordDetail', 'Copy citation', 'contentContainerStyle'],
    ['searchCenterPicker', 'Use my location', 'style'],
    ['radiusSheet', 'Done', 'style'],
  ])('the last button of %s ends above the home bar', async (screenName, buttonName, styleProp) => {
    await SCREEN_ROUTES[screenName]();

    const padding = getClosestStyle(getButton(buttonName), 'paddingBottom', styleProp);
    expect(padding).toBeGreaterThanOrEqual(INSETS.bottom);
  });
});

describe.each(['findSpecies', 'searchCenterPicker', 'saveArea'])(
  'keyboard over %s',
  (screenName) => {
    beforeEach(async () => {
      await SCREEN_ROUTES[screenName]();
      fireEvent(screen.getByTestId('stack-screen'), 'layout', {
        persist() {},
        nativeEvent: { layout: WINDOW },
      });
      await emitKeyboardEvent('Show');
    });

    test("the content, with its home bar padding, ends at the keyboard's top edge", () => {
      expect(screen.getByTestId('stack-screen')).toHaveStyle({
        paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom,
      });
    });

    test('the content restores its height when the keyboard hides', async () => {
      await emitKeyboardEvent('Hide');

      expect(screen.getByTestId('stack-screen')).toHaveStyle({ paddingBottom: 0 });
    });

    test('the first tap reaches a control instead of only dismissing the keyboard', () => {
      const scrollViews = findExposedViews((props) => props.keyboardShouldPersistTaps);

      expect(scrollViews.at(-1).props.keyboardShouldPersistTaps).toBe('handled');
    });
  },
);
