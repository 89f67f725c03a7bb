import { screen } from '@testing-library/react-native';

import { buildOccurrence, buildOccurrences } from '../fakeGbif';
import { getRecordMarkers, moveMap, pressMarker, renderMap } from '../support/mapActions';
import { createTestServices } from '../support/renderApp';
import { offsetNorth } from '../support/smallArea';
import { getItemLabels, pressControl } from '../support/userActions';

async function renderPins(occurrences) {
  await renderMap(createTestServices({ data: { occurrences } }));
  await moveMap(15);
}

function pressCluster() {
  const cluster = getRecordMarkers().find(({ identifier }) => identifier.startsWith('cluster'));
  return pressMarker(cluster.identifier);
}

test('a pin is an image that does not track view changes', async () => {
  await renderPins([buildOccurrence()]);

  const [pin] = getRecordMarkers();
  expect(pin.image ?? pin.icon).toBeDefined();
  expect(pin.tracksViewChanges).toBe(false);
});

test('a pin outside the circle is dimmed', async () => {
  await renderPins([900, 1_100].map((meters) => buildOccurrence(offsetNorth(meters))));
  await moveMap(16, offsetNorth(1_000));

  expect(getRecordMarkers().map(({ opacity }) => opacity)).toEqual([1, 0.5]);
});

test('a new marker is appended after the existing ones', async () => {
  const [older, newer] = [
    buildOccurrence({ ...offsetNorth(300), eventDate: '2020-01-01' }),
    buildOccurrence({ ...offsetNorth(1_000), eventDate: '2024-01-01' }),
  ];
  await renderPins([older, newer]);
  await moveMap(15, offsetNorth(600));

  const identifiers = getRecordMarkers().map(({ identifier }) => identifier);
  expect(identifiers).toEqual([`record-${older.key}`, `record-${newer.key}`]);
});

test('pressing a cluster zooms in until it splits', async () => {
  await renderPins([0, 40].map((meters) => buildOccurrence(offsetNorth(meters))));
  await pressCluster();

  expect(getRecordMarkers()).toHaveLength(2);
});

describe('records at one coordinate', () => {
  beforeEach(async () => {
    await renderPins([...buildOccurrences(3), buildOccurrence(offsetNorth(400))]);
    await pressCluster();
  });

  test('open as a list in the expanded sheet', () => {
    const header = screen.getByRole('button', { name: '3 records at this spot' });
    expect(header).toBeExpanded();
    expect(getItemLabels('record-item')).toHaveLength(3);
  });

  test('are replaced by all records after "Show all"', async () => {
    await pressControl('Show all');
    expect(getItemLabels('record-item')).toHaveLength(4);
  });
});

test('the sheet lists the records in view, nearest first', async () => {
  await renderPins([400, 100].map((meters) => buildOccurrence(offsetNorth(meters))));

  expect(getItemLabels('record-item')).toEqual([
    'House Sparrow, 12 May 2024 · Human observation, 100 m',
    'House Sparrow, 12 May 2024 · Human observation, 400 m',
  ]);
});

test('a view without records offers the heatmap', async () => {
  await renderPins([buildOccurrence(offsetNorth(5_000))]);
  await pressControl('Show the heatmap');

  expect(screen.getByText('Zoom in to see individual records')).toBeOnTheScreen();
});
