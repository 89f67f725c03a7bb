import {
  countActiveFilters,
  EMPTY_FILTERS,
  getNextRadiusStep,
  radiusMetersSchema,
  searchFiltersSchema,
} from '~/lib/searchQuery';

describe('countActiveFilters', () => {
  test('returns 0 for EMPTY_FILTERS', () => {
    expect(countActiveFilters(EMPTY_FILTERS)).toBe(0);
  });

  test('counts each filter once, whatever its number of values', () => {
    const filterCount = countActiveFilters({
      animalGroup: 'birds',
      months: [5, 6],
      yearRange: { from: 2020, to: 2024 },
      redListCategories: ['CR', 'EN'],
      basisOfRecord: ['OBSERVATION'],
    });
    expect(filterCount).toBe(5);
  });
});

describe('getNextRadiusStep', () => {
  test('returns the next larger step', () => {
    expect(getNextRadiusStep(100)).toBe(250);
  });

  test('returns undefined at 100 km', () => {
    expect(getNextRadiusStep(100_000)).toBeUndefined();
  });
});

test('radiusMetersSchema rejects a radius between steps', () => {
  expect(radiusMetersSchema.safeParse(300).success).toBe(false);
});

describe('searchFiltersSchema', () => {
  test('accepts EMPTY_FILTERS', () => {
    expect(searchFiltersSchema.parse(EMPTY_FILTERS)).toEqual(EMPTY_FILTERS);
  });

  test.each([{ months: [0] }, { months: [13] }, { yearRange: { from: 2024, to: 2020 } }])(
    'rejects %j',
    (overrides) => {
      expect(searchFiltersSchema.safeParse({ ...EMPTY_FILTERS, ...overrides }).success).toBe(false);
    },
  );
});
