import { screen, within } from '@testing-library/react-native';

import { restartApp } from '../support/renderApp';
import { renderSpeciesTab } from '../support/tripActions';
import { TRIP_LABELS } from '../support/tripArea';
import { openTab, pressControl } from '../support/userActions';

describe('the species layouts', () => {
  function listBadgedLabels() {
    return screen
      .getAllByTestId('species-item')
      .filter((item) => within(item).queryByText('VU'))
      .map((item) => item.props.accessibilityLabel);
  }

  test('the list badges only the threatened species', async () => {
    await renderSpeciesTab();

    expect(listBadgedLabels()).toEqual([TRIP_LABELS.tortoise]);
  });

  test('the cards badge only the threatened species', async () => {
    await renderSpeciesTab();

    await pressControl('Show as cards');

    expect(listBadgedLabels()).toEqual([TRIP_LABELS.tortoise]);
  });

  test('the card view survives a restart', async () => {
    const services = await renderSpeciesTab();
    await pressControl('Show as cards');

    await restartApp(services);
    await openTab('species');

    expect(screen.getByRole('button', { name: 'Show as list' })).toBeOnTheScreen();
  });
});
