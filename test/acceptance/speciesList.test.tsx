import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { getItemLabels, openTab, selectRadius } from '../support/userActions';

function getRowCounts() {
  return getItemLabels('species-item').map((label) =>
    Number(/([\d,]+) records?$/.exec(label)[1].replaceAll(',', '')),
  );
}

test('check 2: the default species list is sorted by count descending within 1 km', async () => {
  await renderApp();
  await openTab('species');

  const counts = getRowCounts();
  expect(counts.length).toBeGreaterThan(5);
  expect(counts).toEqual([...counts].sort((first, second) => second - first));
  expect(screen.getByRole('button', { name: 'Search radius, 1 km' })).toBeOnTheScreen();
});

test('check 4: a 100 km radius is requested as 100000 m and lowers no count', async () => {
  const { gbif } = await renderApp();
  await openTab('species');
  const previousCounts = getRowCounts();

  await selectRadius(100_000);

  const areaRequest = gbif.requests.findLast(({ url }) => url.searchParams.has('geoDistance'));
  expect(areaRequest.url.searchParams.get('geoDistance')).toBe('43.7696,11.2558,100000m');
  const counts = getRowCounts();
  previousCounts.forEach((count, index) => expect(counts[index]).toBeGreaterThanOrEqual(count));
});
