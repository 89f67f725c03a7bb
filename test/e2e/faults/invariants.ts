import { screen } from '@testing-library/react-native';

import { isListRefreshing } from '../../support/listActions';
import { getItemLabels } from '../../support/userActions';

import { CENTERS_METERS, getExpectedNumbers, RADIUS_LABELS } from './faultArea';
import { SAVED_AREA_NAME, SAVED_SEARCH } from './faultSession';

import { countMissingPhotos } from '~/lib/savedArea';
import { createSavedAreaFiles } from '~/savedAreas/savedAreaFiles';

const COUNT_PATTERN = /(\d+)\srecords?/;
const ITEM_READERS = {
  map: {
    listLabels: () =>
      screen.queryAllByLabelText(/ nearby$/).map(({ props }) => props.accessibilityLabel),
    pattern: COUNT_PATTERN,
  },
  species: { listLabels: () => getItemLabels('species-item'), pattern: COUNT_PATTERN },
  gallery: { listLabels: () => getItemLabels('gallery-item'), pattern: /(\d+)\sMay/ },
  datasets: { listLabels: () => getItemLabels('dataset-item'), pattern: COUNT_PATTERN },
};

/** Returns the record counts, or the gallery's days, in descending order. */
function readDisplayedNumbers(tab: string): number[] {
  const { listLabels, pattern } = ITEM_READERS[tab];
  return listLabels()
    .map((label) => Number(pattern.exec(label)[1]))
    .sort((first, second) => second - first);
}

/** Lists the searches whose results may be on screen, given the fallback label. */
function listPermittedSearches({ settings, centerMeters }) {
  if (screen.queryByText(/Saved area “/)) {
    return [SAVED_SEARCH];
  }
  const isNearbySearch = screen.queryByText(/From a search .* away/) !== null;
  const isPermittedCenter = (candidate: number) =>
    centerMeters === null ||
    Math.abs(candidate - centerMeters) <= (isNearbySearch ? settings.radiusMeters : 0);
  return CENTERS_METERS.filter(isPermittedCenter).map((center) => ({
    ...settings,
    centerMeters: center,
  }));
}

export function expectHeaderShowsSettings({ settings }) {
  const radiusLabel = `Search radius, ${RADIUS_LABELS[settings.radiusMeters]}`;
  expect(screen.getByLabelText(radiusLabel)).toBeOnTheScreen();
  expect(screen.getByLabelText(settings.group)).toBeChecked();
}

export function expectResultsMatchHeader(model) {
  // No search in the area is empty.
  expect(screen.queryAllByText(/^No (records|photos) of/)).toHaveLength(0);
  const displayedNumbers = readDisplayedNumbers(model.tab);
  if (displayedNumbers.length === 0) return;
  const permittedNumbers = listPermittedSearches(model).map((search) =>
    getExpectedNumbers(model.tab, search),
  );
  expect(permittedNumbers).toContainEqual(displayedNumbers);
}

export function expectNoLoadingIndicator() {
  const indicators = [
    ...screen.queryAllByRole('progressbar'),
    ...screen.queryAllByRole('button', { busy: true }),
    ...screen.queryAllByLabelText(/^(Loading|locating)/),
    ...screen.queryAllByTestId(/-list$/).filter(({ props }) => isListRefreshing(props.testID)),
  ];
  expect(indicators.map(({ props }) => props.accessibilityLabel ?? props.testID)).toEqual([]);
}

export function expectExactResults({ tab, settings, centerMeters }) {
  expect(readDisplayedNumbers(tab)).toEqual(getExpectedNumbers(tab, { ...settings, centerMeters }));
  const notices = screen.queryAllByText(/saved results|From a search|not available/);
  expect(notices.map(({ props }) => props.children)).toEqual([]);
}

export async function expectSavedAreaIntact({ fileStorage }) {
  const savedAreaFiles = createSavedAreaFiles(fileStorage);
  const areas = await savedAreaFiles.loadAreas();
  expect(areas.map(({ name }) => name)).toEqual([SAVED_AREA_NAME]);

  const [area] = areas;
  const counts = area.ranking.species.map(({ count }) => count);
  expect(counts).toEqual(getExpectedNumbers('species', SAVED_SEARCH));
  expect(countMissingPhotos(area)).toBe(0);
  for (const [photoId, byteCount] of Object.entries(area.imageByteCounts)) {
    const image = Buffer.from(await savedAreaFiles.readImageBase64(area.id, photoId), 'base64');
    expect(image).toHaveLength(byteCount);
  }
}
