import { fireEvent, screen, within } from '@testing-library/react-native';
import { range, uniq } from 'es-toolkit';

import { buildOccurrences, DEFAULT_LOCATION } from '../fakeGbif';
import { createFakeLocationService } from '../fakeServices';
import { pullToRefresh, scrollToRow } from '../support/listActions';
import { advanceTime, createTestServices } from '../support/renderApp';
import { createSmallAreaServices, renderTab } from '../support/renderTab';
import { getLookupSpeciesKey } from '../support/requestLog';
import { createRankedArea, SMALL_AREA_LABELS, SPECIES_KEYS } from '../support/smallArea';
import { getItemLabels, pressControl, selectRadius } from '../support/userActions';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
/** GBIF orders a tie by key, which here is the reverse of the name order. */
const TIED_ENTRIES = [
  ['Corvus corax', 2],
  ['Buteo buteo', 2],
  ['Apus apus', 2],
];

/** Species 1001, 1002, ... with counts descending from `speciesCount` + 1 to 2. */
function buildDistinctEntries(speciesCount: number) {
  return range(speciesCount).map((index) => [`Genus s${index}`, speciesCount + 1 - index]);
}

function createServices(entries) {
  return createTestServices({ data: createRankedArea(entries) });
}

/** Recycled cells are mounted in any order, so the rows are read by their vertical offset. */
function getRowNames() {
  const getTop = (element) => element.props.style?.top ?? getTop(element.parent);
  return screen
    .getAllByTestId('species-item')
    .sort((first, second) => getTop(first) - getTop(second))
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

function listLookupKeys(gbif): number[] {
  return uniq(gbif.requests.flatMap(({ url }) => getLookupSpeciesKey(url) ?? [])).sort();
}

function matchLookupsOf(speciesKey: number) {
  return { matches: (url) => getLookupSpeciesKey(url) === speciesKey };
}

describe('ties', () => {
  test('are sorted A-Z by scientific name below a larger count', async () => {
    await renderTab('species', createServices([...TIED_ENTRIES, ['Turdus merula', 3]]));

    expect(getRowNames()).toEqual(['Turdus merula', 'Apus apus', 'Buteo buteo', 'Corvus corax']);
  });

  test('show no name until every look-up has settled', async () => {
    const services = createServices(TIED_ENTRIES);
    services.gbif.addFault({ type: 'delay', delayMs: 5_000 }, matchLookupsOf(1_003));

    await renderTab('species', services);

    expect(getRowNames()).toEqual(['Loading', 'Loading', 'Loading']);
  });

  describe('with a failed look-up', () => {
    async function renderWithFailedLookup() {
      const services = createServices(TIED_ENTRIES);
      services.gbif.addFault({ type: 'networkFailure' }, matchLookupsOf(1_003));
      await renderTab('species', services);
      services.gbif.clearFaults();
    }

    test('put its row last', async () => {
      await renderWithFailedLookup();

      expect(getRowNames()).toEqual(['Buteo buteo', 'Corvus corax', 'Name not available']);
    });

    test('keep their order when the name arrives later', async () => {
      await renderWithFailedLookup();

      await advanceTime(31_000);

      expect(getRowNames()).toEqual(['Buteo buteo', 'Corvus corax', 'Apus apus']);
    });

    test('are sorted again by a refresh', async () => {
      await renderWithFailedLookup();

      await pullToRefresh('species-list');

      expect(getRowNames()).toEqual(['Apus apus', 'Buteo buteo', 'Corvus corax']);
    });
  });

  test('are looked up only once they reach the viewport', async () => {
    const entries = [...buildDistinctEntries(20), ['Buteo buteo', 1], ['Apus apus', 1]];
    const { gbif } = await renderTab('species', createServices(entries));
    expect(listLookupKeys(gbif)).not.toContain(1_021);

    await scrollToRow('species-list', 15);

    expect(getRowNames().slice(-2)).toEqual(['Apus apus', 'Buteo buteo']);
  });
});

describe('lazy loading', () => {
  test('only the seven visible rows are looked up', async () => {
    const { gbif } = await renderTab('species', createServices(buildDistinctEntries(30)));

    expect(listLookupKeys(gbif)).toEqual(range(1_001, 1_008));
  });

  test('scrolling looks up the rows that appear, and none that were skipped', async () => {
    const { gbif } = await renderTab('species', createServices(buildDistinctEntries(30)));

    await scrollToRow('species-list', 20);

    expect(getRowNames()).toContain('Genus s20');
    expect(listLookupKeys(gbif).filter((key) => key > 1_007 && key < 1_020)).toEqual([]);
  });

  test('the requests of rows that were scrolled away are aborted', async () => {
    const services = createServices(buildDistinctEntries(30));
    const { matches } = matchLookupsOf(1_001);
    services.gbif.addFault({ type: 'hang' }, { matches });
    await renderTab('species', services);

    await scrollToRow('species-list', 20);

    const requests = services.gbif.requests.filter(({ url }) => matches(url));
    expect(uniq(requests.map(({ isAborted }) => isAborted))).toEqual([true]);
  });

  test('rows that a refresh adds to a short list load without scrolling', async () => {
    const { gbif } = await renderTab('species', createServices(buildDistinctEntries(1)));
    gbif.setData(createRankedArea(buildDistinctEntries(3)));

    await pullToRefresh('species-list');

    expect(getRowNames()).toEqual(['Genus s0', 'Genus s1', 'Genus s2']);
  });
});

describe('rows', () => {
  test('a row whose name request failed stays, and gets its name later', async () => {
    const services = createSmallAreaServices();
    const matchesUrl = (url) => url.pathname.endsWith(`/${SPECIES_KEYS.sparrow}/vernacularNames`);
    services.gbif.addFault({ type: 'htmlBody' }, { matches: matchesUrl });
    await renderTab('species', services);
    expect(getItemLabels('species-item')[0]).toBe('Passer domesticus, 4 records');
    services.gbif.clearFaults();

    await advanceTime(31_000);

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });

  test('a thumbnail comes from the image service at the displayed size', async () => {
    await renderTab('species');

    const [row] = screen.getAllByTestId('species-item');
    const [{ uri }] = [within(row).getByTestId('photo', INCLUDE_HIDDEN).props.source].flat();
    // 60 pt at the test renderer's pixel ratio of 2.
    expect(uri).toMatch(/^https:\/\/api\.gbif\.test\/v1\/image\/cache\/120x120\//);
  });

  test('a thumbnail that fails to load becomes a placeholder, and the row stays', async () => {
    await renderTab('species');
    const row = within(screen.getAllByTestId('species-item')[0]);

    fireEvent(row.getByTestId('photo', INCLUDE_HIDDEN), 'error', { nativeEvent: {} });

    expect(row.getByTestId('photo-placeholder', INCLUDE_HIDDEN)).toBeOnTheScreen();
    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });

  test('pull to refresh requests a failed thumbnail again', async () => {
    await renderTab('species');
    const row = within(screen.getAllByTestId('species-item')[0]);
    fireEvent(row.getByTestId('photo', INCLUDE_HIDDEN), 'error', { nativeEvent: {} });

    await pullToRefresh('species-list');

    expect(row.getByTestId('photo', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});

describe('empty results', () => {
  test('records without a species are not reported as "No records"', async () => {
    const occurrences = buildOccurrences(5, { speciesKey: undefined });
    await renderTab('species', createTestServices({ data: { occurrences } }));

    expect(screen.getByText(/are not identified to species$/)).toBeOnTheScreen();
    expect(screen.queryByText(/^No records/)).toBeNull();
  });

  test('the suggestion widens the radius by one step', async () => {
    await renderTab('species');
    await selectRadius(100);

    await pressControl('Widen to 250 m');

    expect(getItemLabels('species-item')).toEqual(SMALL_AREA_LABELS);
  });

  test('100 km has no suggestion to widen', async () => {
    const fix = { ...DEFAULT_LOCATION, longitude: -40, accuracyMeters: 12 };
    const location = createFakeLocationService({ fix });
    await renderTab('species', createSmallAreaServices({ location }));

    await selectRadius(100_000);

    expect(screen.getByText('No records of all life within 100 km')).toBeOnTheScreen();
    expect(screen.queryByText(/wide/i)).toBeNull();
  });
});
