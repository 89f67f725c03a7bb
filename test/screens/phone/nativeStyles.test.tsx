import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getClosestStyle } from '../../support/hostElements';
import { enableNativeStyles } from '../../support/nativeStyles';
import { renderTab } from '../../support/renderTab';
import { SCREEN_ROUTES } from '../../support/screenRoutes';
import { openTab, pressControl } from '../../support/userActions';

import palettes from '~/theme/palettes.json';

beforeAll(enableNativeStyles);

describe.each([
  ['Light', palettes.light],
  ['Dark', palettes.dark],
])('with the %s appearance', (appearance, colors) => {
  beforeEach(async () => {
    await SCREEN_ROUTES.appearanceSheet();
    await pressControl(appearance, 'radio');
    await openTab('species');
  });

  test('a title has the bundled serif font', () => {
    expect(screen.getByRole('heading', { name: 'Species' })).toHaveStyle({
      fontFamily: 'SourceSerif4_600SemiBold',
      fontSize: 28,
      lineHeight: 34,
      color: colors.foreground,
    });
  });

  test('a species row is 80 pt high above a hairline', () => {
    expect(screen.getAllByTestId('species-item')[0]).toHaveStyle({
      flexDirection: 'row',
      minHeight: 80,
      borderBottomWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    });
  });

  test('a pressed row takes the fill color', () => {
    fireEvent(screen.getAllByTestId('species-item')[0], 'pressIn');

    expect(screen.getAllByTestId('species-item')[0]).toHaveStyle({ backgroundColor: colors.fill });
  });

  test('the selected segment is filled with the accent', () => {
    const label = screen.getByText('All life');

    expect(label).toHaveStyle({ color: colors['on-accent'] });
    expect(getClosestStyle(label, 'backgroundColor')).toBe(colors.accent);
  });

  test('a button in a sheet gets its colors through the portal', async () => {
    await pressControl(/^Search radius/);

    expect(screen.getByRole('button', { name: 'Done' })).toHaveStyle({
      minHeight: 50,
      borderRadius: 9999,
      backgroundColor: colors.accent,
    });
  });

  test('the keyboard-avoiding view of a pushed screen fills it', async () => {
    await pressControl('Find a species');

    expect(screen.getByTestId('stack-screen')).toHaveStyle({
      flexGrow: 1,
      backgroundColor: colors.background,
    });
  });

  test('a text field has the interface font and a 44 pt height', async () => {
    await pressControl('Find a species');

    expect(screen.getByRole('searchbox')).toHaveStyle({
      fontFamily: 'Inter_400Regular',
      minHeight: 44,
      color: colors.foreground,
    });
  });
});

test('a scientific name is set in the italic font', async () => {
  await renderTab('species');

  expect(screen.getByText('Passer domesticus')).toHaveStyle({
    fontFamily: 'SourceSerif4_400Regular_Italic',
  });
});

test('a count has its classes and its inline style together', async () => {
  await renderTab('species');

  expect(screen.getByText('4')).toHaveStyle({ fontSize: 16, fontVariant: ['tabular-nums'] });
});

test.each([
  [320, 4],
  [390, 6],
])('at a width of %i pt, a segment has %i pt of padding', async (width, expectedPadding) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
  await renderTab('species');

  expect(getClosestStyle(screen.getByText('All life'), 'paddingLeft')).toBe(expectedPadding);
});

test('the toast lets touches through', async () => {
  await renderTab('about');
  await pressControl(/^Clear cached results/);

  expect(getClosestStyle(screen.getByText('Cached results cleared'), 'pointerEvents')).toBe('none');
});
