import { buildDensityTileUrl, listIgnoredTileFilters } from '~/gbif/densityTiles';
import { buildRecordSelection, type RecordSelection } from '~/lib/map/pins';
import { EMPTY_FILTERS, type Group, type SearchFilters } from '~/lib/searchQuery';

const BASE_URL = 'https://api.gbif.org';

function buildSelection(
  group: Group,
  filters: Partial<SearchFilters> = {},
  speciesKey: string | null = null,
): RecordSelection {
  return buildRecordSelection(group, { ...EMPTY_FILTERS, ...filters }, speciesKey);
}

function getParameters(selection: RecordSelection) {
  return new URL(buildDensityTileUrl(BASE_URL, selection, 'hexagons')).searchParams;
}

describe('buildDensityTileUrl', () => {
  test('leaves the tile placeholders unescaped', () => {
    expect(buildDensityTileUrl(BASE_URL, buildSelection('all'), 'hexagons')).toContain(
      `${BASE_URL}/v2/map/occurrence/density/{z}/{x}/{y}@1x.png?`,
    );
  });

  test.each([
    ['all life', buildSelection('all'), []],
    ['plants', buildSelection('plants'), ['6']],
    ['birds', buildSelection('animals', { animalGroup: 'birds' }), ['212']],
    ['reptiles', buildSelection('animals', { animalGroup: 'reptiles' }), ['1']],
    ['a focused species', buildSelection('animals', {}, '5231190'), ['5231190']],
  ])('sends at most one taxonKey for %s', (_name, selection, expectedKeys) => {
    expect(getParameters(selection).getAll('taxonKey')).toEqual(expectedKeys);
  });

  test('sends the year range', () => {
    const selection = buildSelection('all', { yearRange: { from: 2000, to: 2010 } });
    expect(getParameters(selection).get('year')).toBe('2000,2010');
  });

  test('sends each basis of record', () => {
    const basisOfRecord = ['HUMAN_OBSERVATION', 'OBSERVATION'];
    const parameters = getParameters(buildSelection('all', { basisOfRecord }));
    expect(parameters.getAll('basisOfRecord')).toEqual(basisOfRecord);
  });
});

describe('listIgnoredTileFilters', () => {
  const filters = { animalGroup: 'reptiles' as const, months: [5], redListCategories: ['VU'] };

  test('lists a group of several taxa, months and Red List categories', () => {
    expect(listIgnoredTileFilters(buildSelection('animals', filters))).toEqual([
      'animalGroup',
      'months',
      'redListCategories',
    ]);
  });

  test('lists only months for a focused species', () => {
    expect(listIgnoredTileFilters(buildSelection('animals', filters, '1'))).toEqual(['months']);
  });

  test('is empty for birds in a year range', () => {
    const yearRange = { from: 2000, to: 2010 };
    const selection = buildSelection('animals', { animalGroup: 'birds', yearRange });
    expect(listIgnoredTileFilters(selection)).toEqual([]);
  });
});
