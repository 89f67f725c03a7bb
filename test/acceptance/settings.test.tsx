import { screen } from '@testing-library/react-native';

import { restartApp } from '../support/renderApp';
import { renderTab } from '../support/renderTab';
import {
  getItemLabels,
  openTab,
  pressControl,
  pressElement,
  selectGroup,
} from '../support/userActions';

test('check 3: Plants lists only plants and stays selected after a restart', async () => {
  const plantLabels = ['Daisy, Bellis perennis, 2 records'];
  const services = await renderTab('species');

  await selectGroup('Plants');
  expect(getItemLabels('species-item')).toEqual(plantLabels);

  await restartApp(services);
  await openTab('species');
  expect(screen.getByRole('radio', { name: 'Plants' })).toBeChecked();
  expect(getItemLabels('species-item')).toEqual(plantLabels);
});

test('check 5: Imperial shows the radius as 0.6 mi and record distances in miles', async () => {
  await renderTab('about');

  await pressControl('Imperial', 'radio');

  await openTab('gallery');
  expect(screen.getByRole('button', { name: 'Search radius, 0.6 mi' })).toBeOnTheScreen();
  await pressElement(screen.getAllByTestId('gallery-item')[0]);
  expect(screen.getByLabelText('Distance from you, 0.1 mi')).toBeOnTheScreen();
});

test('check 6: Spanish shows the Spanish name, or else the scientific name alone', async () => {
  await renderTab('species');

  await openTab('about');
  await pressControl('Species names, English');
  await pressControl(/^Español/, 'radio');

  await openTab('species');
  expect(getItemLabels('species-item')).toEqual([
    'Gorrión común, Passer domesticus, 4 records',
    'Turdus merula, 3 records',
    'Margarita, Bellis perennis, 2 records',
    'Amanita muscaria, 1 record',
  ]);
});
