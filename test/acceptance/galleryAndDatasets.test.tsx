import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildDataset } from '../fakeGbif';
import { scrollToRow } from '../support/listActions';
import { createTestServices } from '../support/renderApp';
import { renderTab } from '../support/renderTab';
import { createPhotoArea } from '../support/smallArea';
import { getItemLabels, pressControl, pressElement } from '../support/userActions';

test('check 8: scrolling to the bottom loads the next 30 photos without duplicates', async () => {
  const { gbif } = await renderTab('gallery', createTestServices({ data: createPhotoArea(60) }));
  const firstPageRequestCount = gbif.requests.length;
  const seenLabels = new Set<string>();

  // The list recycles its cells, so the photos are collected on the way down.
  for (const rowIndex of range(0, 36, 7)) {
    await scrollToRow('gallery-list', rowIndex);
    const mountedLabels = getItemLabels('gallery-item');
    expect(new Set(mountedLabels).size).toBe(mountedLabels.length);
    mountedLabels.forEach((label) => seenLabels.add(label));
  }

  expect(seenLabels.size).toBe(60);
  expect(gbif.requests.length).toBeGreaterThan(firstPageRequestCount);
});

test('check 9: a dataset shows its title and license, and opens its page', async () => {
  const { actionLog } = await renderTab('datasets');

  await pressElement(screen.getByTestId('dataset-item'));
  await pressControl('View dataset page', 'link');

  expect(screen.getByRole('heading', { name: 'Sample observations' })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'License, CC BY 4.0' })).toBeOnTheScreen();
  expect(actionLog.openedUrls).toEqual([`https://www.gbif.org/dataset/${buildDataset().key}`]);
});
