import { screen } from '@testing-library/react-native';

import { renderSpeciesTab, selectFilters } from '../support/tripActions';
import { TRIP_LABELS, TRIP_SPECIES_KEYS } from '../support/tripArea';
import { pressControl } from '../support/userActions';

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
