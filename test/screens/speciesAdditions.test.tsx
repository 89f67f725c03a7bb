import { screen, within } from '@testing-library/react-native';

import { restartApp } from '../support/renderApp';
import { renderSpeciesTab, selectFilters } from '../support/tripActions';
import { TRIP_LABELS, TRIP_SPECIES_KEYS } from '../support/tripArea';
import { getItemLabels, openTab, pressControl } from '../support/userActions';

describe('species detail', () => {
  test('charts the records by month', async () => {
    await renderSpeciesTab();

    await pressControl(TRIP_LABELS.tit);

    const name = /^Most often recorded in May, January 1, February 0, March 0, April 0, May 3,/;
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('charts the whole year while the count follows the month filter', async () => {
    await renderSpeciesTab();
    await selectFilters(['This month', 'radio']);

    await pressControl(/^Great Tit/);

    expect(screen.getByText('1 record within 1 km')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /May 3/ })).toBeOnTheScreen();
  });

  test('shows the family and the Red List category', async () => {
    await renderSpeciesTab();

    await pressControl(TRIP_LABELS.tortoise);

    expect(screen.getByText('Testudinidae')).toBeOnTheScreen();
    expect(screen.getByText('Red List: Vulnerable')).toBeOnTheScreen();
  });

  test('lists the other names in the chosen language', async () => {
    await renderSpeciesTab();

    await pressControl(TRIP_LABELS.tit);

    expect(screen.getByText('Also called Oxeye')).toBeOnTheScreen();
  });

  test('shares both names and the source URL', async () => {
    const { actionLog } = await renderSpeciesTab();
    await pressControl(TRIP_LABELS.tit);

    await pressControl('Share');

    expect(actionLog.sharedTexts).toEqual([
      `Great Tit\nParus major\nhttps://www.gbif.org/species/${TRIP_SPECIES_KEYS.tit}`,
    ]);
  });
});

test('a record is shared with its source URL', async () => {
  const { actionLog } = await renderSpeciesTab();
  await openTab('gallery');
  await pressControl('Parus major, 2 Jan 2027');

  await pressControl('Share');

  expect(actionLog.sharedTexts).toEqual([
    expect.stringMatching(
      /^Parus major.* Occurrence (\d+),.*\nhttps:\/\/www.gbif.org\/occurrence\/\1\n/,
    ),
  ]);
});

test('dataset detail lists the species that this dataset contributes here', async () => {
  await renderSpeciesTab();
  await openTab('datasets');

  await pressControl(/Herbarium/);

  expect(getItemLabels('species-item')).toEqual([TRIP_LABELS.oak]);
});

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
