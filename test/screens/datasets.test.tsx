import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildDataset, buildOccurrences, LICENSE_URLS } from '../fakeGbif';
import { changeNetworkStatus } from '../support/deviceEvents';
import { scrollToRow } from '../support/listActions';
import { createTestServices } from '../support/renderApp';
import { renderTab } from '../support/renderTab';
import { isRankingUrl, listRequests } from '../support/requestLog';
import { createTripArea, TRIP_LABELS } from '../support/tripArea';
import { getItemLabels, openTab, pressControl, pressElement } from '../support/userActions';

const getDatasetKey = (rank: number) => `00000000-0000-4000-8000-${String(rank).padStart(12, '0')}`;

/** "Dataset 1" has the most records and the last dataset has one. */
function createServices(datasetCount: number, overrides = {}) {
  const datasets = range(1, datasetCount + 1).map((rank) =>
    buildDataset({
      key: getDatasetKey(rank),
      title: `Dataset ${rank}`,
      publishingOrganizationTitle: `Publisher ${rank}`,
      ...overrides,
    }),
  );
  const occurrences = datasets.flatMap(({ key }, index) =>
    buildOccurrences(datasetCount - index, { datasetKey: key }),
  );
  return createTestServices({ data: { datasets, occurrences } });
}

const matchDataset = (rank: number) => (url: URL) =>
  url.pathname === `/v1/dataset/${getDatasetKey(rank)}`;

function openFirstDataset() {
  return pressElement(screen.getAllByTestId('dataset-item')[0]);
}

describe('Datasets', () => {
  test('rows show title, publisher and count, largest count first', async () => {
    await renderTab('datasets', createServices(2));

    expect(getItemLabels('dataset-item')).toEqual([
      'Dataset 1, Publisher 1, 2 records',
      'Dataset 2, Publisher 2, 1 record',
    ]);
  });

  test('Map, Species and Datasets share one ranking request', async () => {
    const { gbif } = await renderTab('species');

    await openTab('datasets');

    expect(listRequests(gbif, isRankingUrl)).toHaveLength(1);
  });

  test('a dataset is looked up once its row is visible', async () => {
    const { gbif } = await renderTab('datasets', createServices(20));
    expect(listRequests(gbif, matchDataset(9))).toEqual([]);

    await scrollToRow('dataset-list', 6);

    expect(getItemLabels('dataset-item')).toContain('Dataset 9, Publisher 9, 12 records');
  });

  test('a row whose look-up returns 404 stays, with a fallback title', async () => {
    const services = createServices(2);
    services.gbif.addFault({ type: 'status', status: 404 }, { matches: matchDataset(1) });

    await renderTab('datasets', services);

    expect(getItemLabels('dataset-item')).toEqual([
      'Dataset title not available, 2 records',
      'Dataset 2, Publisher 2, 1 record',
    ]);
  });

  test('an area without records shows the empty state', async () => {
    await renderTab('datasets', createServices(0));

    expect(screen.getByText('No records of all life within 1 km')).toBeOnTheScreen();
  });
});

describe('Dataset detail', () => {
  test('shows an HTML description as plain paragraphs', async () => {
    const description = '<p>Moths &amp; <i>bats</i></p><p>Annual.</p>';
    await renderTab('datasets', createServices(1, { description }));

    await openFirstDataset();

    expect(screen.getByText(/^Moths/).props.children).toBe('Moths & bats\n\nAnnual.');
  });

  test('shows the publisher, the license and the count', async () => {
    await renderTab('datasets', createServices(2, { license: LICENSE_URLS.CC0_1_0 }));

    await openFirstDataset();

    expect(screen.getByText('Publisher 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('License, CC0 1.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Within 1 km, 2 records')).toBeOnTheScreen();
  });

  test('the DOI opens doi.org', async () => {
    const { actionLog } = await renderTab('datasets', createServices(1, { doi: '10.15468/abc' }));
    await openFirstDataset();

    await pressControl('DOI, 10.15468/abc', 'link');

    expect(actionLog.openedUrls).toEqual(['https://doi.org/10.15468/abc']);
  });

  test('lists only the species that this dataset contributes here', async () => {
    await renderTab('datasets', createTestServices({ data: createTripArea() }));

    await pressControl(/Herbarium/);

    expect(getItemLabels('species-item')).toEqual([TRIP_LABELS.oak]);
  });

  test('keeps the source button when the look-up fails', async () => {
    const services = createServices(1);
    services.gbif.addFault({ type: 'status', status: 404 }, { matches: matchDataset(1) });
    await renderTab('datasets', services);

    await openFirstDataset();

    expect(screen.getByText(/details of this dataset could not be loaded/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'View dataset page' })).toBeOnTheScreen();
  });

  test('offline, shows the cached details and says what needs a connection', async () => {
    const services = await renderTab('datasets', createServices(1));
    await changeNetworkStatus(services, { isOnline: false });

    await openFirstDataset();

    expect(screen.getByRole('heading', { name: 'Dataset 1' })).toBeOnTheScreen();
    expect(screen.getByText('The top species need a connection.')).toBeOnTheScreen();
  });
});
