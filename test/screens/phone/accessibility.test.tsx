import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { findExposedViews } from '../../support/hostElements';
import { advanceTime } from '../../support/renderApp';
import { SCREEN_ROUTES } from '../../support/screenRoutes';
import { pressControl } from '../../support/userActions';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
beforeEach(() => announce.mockClear());

const getRole = (props) => props.role ?? props.accessibilityRole;
const getLabel = (props) => props['aria-label'] ?? props.accessibilityLabel;
const getRadiusSlider = () => screen.getByRole('adjustable', { name: 'Search radius' });

async function adjustRadius(actionName: 'increment' | 'decrement') {
  fireEvent(getRadiusSlider(), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

test.each(Object.entries(SCREEN_ROUTES))(
  'every pressable of %s has a role and a name',
  async (_name, openScreen) => {
    await openScreen();

    const pressables = findExposedViews((props) => props.onClick).map(({ props }) => ({
      role: getRole(props),
      label: getLabel(props),
    }));
    expect(pressables).not.toEqual([]);
    expect(pressables.filter(({ role, label }) => !role || !label)).toEqual([]);
  },
);

describe('rows', () => {
  test.each([
    ['species', 'species-item', /^House Sparrow, Passer domesticus, 4 records$/],
    ['speciesCards', 'species-item', /^House Sparrow, Passer domesticus, 4 records$/],
    ['datasets', 'dataset-item', /^.+, .+, 10 records$/],
    ['gallery', 'gallery-item', /^\w+ \w+, .*\d{4}$/],
    ['speciesDetail', 'record-item', /\d{4}, Human observation, 200 m$/],
  ])('a row of %s is one stop with one label', async (screenName, testId, expectedLabel) => {
    await SCREEN_ROUTES[screenName]();

    const [row] = screen.getAllByTestId(testId);
    expect(row).toHaveAccessibleName(expectedLabel);
    expect(row.findAll(({ type, props }) => type === 'View' && props.accessible)).toEqual([row]);
  });
});

describe('states', () => {
  test('only the active tab is selected', async () => {
    await SCREEN_ROUTES.species();

    expect(screen.getByTestId('tab-species')).toBeSelected();
    expect(screen.getByTestId('tab-map')).not.toBeSelected();
  });

  test('only the chosen group is checked', async () => {
    await SCREEN_ROUTES.species();

    await pressControl('Plants', 'radio');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Plants');
  });

  test.each([
    ['checkbox', 'Birds'],
    ['switch', 'Observations only'],
  ])('a pressed %s is checked', async (role, name) => {
    await SCREEN_ROUTES.filterSheet();

    await pressControl(name, role);

    expect(screen.getByRole(role, { name })).toBeChecked();
  });

  test('Refresh is busy while a search loads', async () => {
    const { gbif } = await SCREEN_ROUTES.species();
    gbif.addFault({ type: 'hang' });

    await pressControl('Plants', 'radio');

    expect(screen.getByRole('button', { name: 'Refresh' })).toBeBusy();
  });
});

describe('the radius sheet', () => {
  test('offers a screen reader its own controls and nothing else', async () => {
    await SCREEN_ROUTES.radiusSheet();

    const stops = findExposedViews((props) => props.accessible && getLabel(props));
    expect(stops.map(({ props }) => getLabel(props))).toEqual(['Close', 'Search radius', 'Done']);
  });

  test.each([
    ['increment', '2 km'],
    ['decrement', '500 m'],
  ] as const)('speaks the radius after an %s action', async (actionName, expectedText) => {
    await SCREEN_ROUTES.radiusSheet();

    await adjustRadius(actionName);

    expect(getRadiusSlider()).toHaveAccessibilityValue({ text: expectedText });
  });

  test('stops at the smallest radius', async () => {
    await SCREEN_ROUTES.radiusSheet();

    for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) await adjustRadius('decrement');

    expect(getRadiusSlider()).toHaveAccessibilityValue({ now: 0, text: '100 m' });
  });
});

describe('announcements', () => {
  test.each([
    ['species', /^4 species, 10 records$/],
    ['offline', /^You’re offline/],
    ['deniedPermission', /^Location is off$/],
    ['photoViewer', /^Photo 1 of \d+$/],
  ])('%s announces itself', async (screenName, expectedMessage) => {
    await SCREEN_ROUTES[screenName]();

    expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(expectedMessage));
  });

  test('a failed search is announced', async () => {
    const { gbif } = await SCREEN_ROUTES.species();
    gbif.addFault({ type: 'status', status: 429 });

    await pressControl('Plants', 'radio');
    await advanceTime(5_000);

    expect(announce).toHaveBeenLastCalledWith(expect.stringContaining('The data service is busy'));
  });

  test("a field's error is announced", async () => {
    await SCREEN_ROUTES.saveArea();

    await pressControl('Save area');

    expect(announce).toHaveBeenLastCalledWith('Give this area a name');
  });

  test('a toast is announced', async () => {
    await SCREEN_ROUTES.recordDetail();

    await pressControl('Copy citation');

    expect(announce).toHaveBeenLastCalledWith('Citation copied');
  });
});

test('the month chart reads as its peak and twelve counts', async () => {
  await SCREEN_ROUTES.speciesDetail();

  const chart = screen.getByRole('img', { name: /^Most often recorded in/ });
  expect(chart).toHaveAccessibleName(/^Most often recorded in (\w+)(, \w+ \d){12}$/);
});
