import { fireEvent, screen } from '@testing-library/react-native';

import { dispatchMapEvent, layOutMapTab } from '../support/mapActions';
import { restartApp } from '../support/renderApp';
import { renderSpeciesTab, selectFilters } from '../support/tripActions';
import { TRIP_LABELS } from '../support/tripArea';
import { getItemLabels, openTab, pressControl, selectGroup } from '../support/userActions';

const { tit, robin, jay, tortoise } = TRIP_LABELS;
const THREATENED_ONLY: [string, string] = ['Threatened species only', 'switch'];

test.each([
  ['Birds', 'checkbox', [tit, robin, jay]],
  ['Reptiles', 'checkbox', [tortoise]],
  ['This month', 'radio', ['Great Tit, Parus major, 1 record']],
  ['Last 2 years', 'radio', [tit, jay]],
  ['Threatened species only', 'switch', [tortoise]],
  ['Observations only', 'switch', [tit, robin, jay, tortoise]],
])('"%s" restricts the species list', async (name, role, expectedLabels) => {
  await renderSpeciesTab();

  await selectFilters([name, role]);

  expect(getItemLabels('species-item')).toEqual(expectedLabels);
});

test('chosen months combine', async () => {
  await renderSpeciesTab();

  await selectFilters(['Choose months', 'radio'], ['October', 'checkbox'], ['July', 'checkbox']);

  expect(getItemLabels('species-item')).toEqual([jay, TRIP_LABELS.oak]);
});

test('the slider and its buttons select an exact year range', async () => {
  await renderSpeciesTab();
  await pressControl('Filters');
  await pressControl('Choose years', 'radio');

  const sliders = screen.getAllByTestId('stepped-slider', { includeHiddenElements: true });
  fireEvent(sliders[0], 'valueChange', 2010);
  fireEvent(sliders[1], 'valueChange', 2021);
  await pressControl('From year, one year later');
  await pressControl('To year, one year earlier');
  await pressControl('Done');

  expect(getItemLabels('species-item')).toEqual([tortoise]);
});

test('a filter also applies to Gallery, Datasets and Map', async () => {
  await renderSpeciesTab();
  await selectFilters(THREATENED_ONLY);

  await openTab('gallery');
  expect(getItemLabels('gallery-item')).toHaveLength(2);
  await openTab('datasets');
  expect(getItemLabels('dataset-item')).toEqual([expect.stringContaining('2 records')]);
  await openTab('map');
  layOutMapTab();
  await dispatchMapEvent('mapReady');
  expect(screen.getByText('2 records nearby')).toBeOnTheScreen();
});

test('the header counts the active filters, also after a restart', async () => {
  const services = await renderSpeciesTab();
  await selectFilters(['Birds', 'checkbox'], ['This month', 'radio']);

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Filters, 2 active' })).toBeOnTheScreen();
});

test('a kind of animal selects Animals', async () => {
  await renderSpeciesTab();

  await selectFilters(['Birds', 'checkbox']);

  expect(screen.getByRole('radio', { name: 'Animals' })).toBeChecked();
});

test('another group removes the kind of animal', async () => {
  await renderSpeciesTab();
  await selectFilters(['Birds', 'checkbox']);

  await selectGroup('Plants');

  expect(screen.getByRole('button', { name: 'Filters' })).toBeOnTheScreen();
});

test('Reset in the sheet removes every filter', async () => {
  await renderSpeciesTab();

  await selectFilters(THREATENED_ONLY, ['Choose years', 'radio'], ['Reset', 'button']);

  expect(getItemLabels('species-item')).toEqual(Object.values(TRIP_LABELS));
});

test('an empty result offers to reset the filters', async () => {
  await renderSpeciesTab();
  await selectFilters(THREATENED_ONLY, ['This month', 'radio']);

  await pressControl('Reset filters');

  expect(getItemLabels('species-item')).toEqual(Object.values(TRIP_LABELS));
});
