import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from './propertyOptions';

import { rankCommonNames } from '~/lib/commonNames';

function buildEntries(names: string[], language = 'eng') {
  return names.map((vernacularName) => ({ vernacularName, language }));
}

function rankNames(names: string[], language = 'eng'): string[] {
  return rankCommonNames(buildEntries(names, language))[language] ?? [];
}

describe('rankCommonNames', () => {
  test('ranks the most frequent name first', () => {
    const names = ['Avefría', 'Northern Lapwing', 'Northern Lapwing', 'Northern Lapwing'];
    expect(rankNames(names)).toEqual(['Northern Lapwing', 'Avefría']);
  });

  test("breaks a tie by GBIF's order", () => {
    expect(rankNames(['Peewit', 'Lapwing', '88'])).toEqual(['Peewit', 'Lapwing', '88']);
  });

  test('finds the only Spanish name at entry 31', () => {
    const entries = [
      ...buildEntries(Array(30).fill('Sparrow')),
      ...buildEntries(['Gorrión'], 'spa'),
    ];
    expect(rankCommonNames(entries).spa).toEqual(['Gorrión']);
  });

  test('splits an entry that lists several names', () => {
    expect(rankNames(['Mésange bleue, Mésange à tête bleue'], 'fra')).toEqual([
      'Mésange bleue',
      'Mésange à tête bleue',
    ]);
  });

  test('does not split inside parentheses', () => {
    expect(rankNames(['Elk (Europe, Asia)'])).toEqual(['Elk (Europe, Asia)']);
  });

  test('counts a name once per entry', () => {
    expect(rankNames(['Lapwing', 'Peewit, peewit'])[0]).toBe('Lapwing');
  });

  test('prefers a spelling that is not all capitals', () => {
    expect(rankNames(['AMRO', 'AMERICAN ROBIN', 'American Robin'])[0]).toBe('American Robin');
  });

  test('ranks a name in all capitals last in a tie', () => {
    expect(rankNames(['AMRO', 'Robin'])).toEqual(['Robin', 'AMRO']);
  });

  test('displays the most frequent spelling', () => {
    expect(rankNames(['great tit', 'Great Tit', 'Great Tit'])).toEqual(['Great Tit']);
  });

  test.each([
    ['house sparrow', 'eng', 'House sparrow'],
    ["common McCown's Longspur", 'eng', "Common McCown's Longspur"],
    ['ijsvogel', 'nld', 'IJsvogel'],
    ['ibibik', 'tur', 'İbibik'],
  ])('capitalizes "%s" in %s as "%s"', (name, language, expectedName) => {
    expect(rankNames([name], language)).toEqual([expectedName]);
  });

  test('counts nor as nob', () => {
    const entries = [
      ...buildEntries(['Spurv', 'Gråspurv'], 'nob'),
      ...buildEntries(['Gråspurv'], 'nor'),
    ];
    expect(rankCommonNames(entries)).toEqual({ nob: ['Gråspurv', 'Spurv'] });
  });

  test.each(['', 'lat', 'ger'])('drops the unsupported language "%s"', (language) => {
    expect(rankCommonNames(buildEntries(['Passer'], language))).toEqual({});
  });

  test('omits a language whose names are blank', () => {
    expect(rankCommonNames(buildEntries(['', ' , ']))).toEqual({});
  });

  test('keeps the first five names', () => {
    expect(rankNames(['Aa', 'Bb', 'Cc', 'Dd', 'Ee', 'Ff'])).toEqual(['Aa', 'Bb', 'Cc', 'Dd', 'Ee']);
  });

  test('returns distinct, trimmed, non-empty names for any input', () => {
    const nameArbitrary = fc.string({ unit: fc.constantFrom(...'aAßé ,;()\n'), maxLength: 5 });
    const property = fc.property(fc.array(nameArbitrary), (names) => {
      const rankedNames = rankNames(names);
      const keys = rankedNames.map((name) => name.toLowerCase());
      expect(new Set(keys).size).toBe(keys.length);
      rankedNames.forEach((name) => expect(name).toMatch(/^\S(.*\S)?$/));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('ranks the majority name first in any order of entries', () => {
    const names = ['Robin', 'ROBIN', 'robin', 'Redbreast', 'Redbreast', 'Ruddock', 'EURO'];
    const property = fc.property(
      fc.shuffledSubarray(names, { minLength: names.length }),
      (shuffledNames) => {
        expect(rankNames(shuffledNames)[0]).toBe('Robin');
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
