import { getDefaultNameLanguage, NAME_LANGUAGES } from '~/lib/nameLanguages';

describe('NAME_LANGUAGES', () => {
  const codes = NAME_LANGUAGES.map(({ code }) => code);

  test('has at least 30 distinct languages', () => {
    expect(new Set(codes).size).toBeGreaterThanOrEqual(30);
  });

  test('uses the terminology codes of ISO 639-2', () => {
    expect(codes).toEqual(expect.arrayContaining(['deu', 'fra', 'nld', 'zho', 'ces', 'ell']));
  });

  test('has an endonym and an English name', () => {
    expect(NAME_LANGUAGES).toContainEqual({
      code: 'spa',
      endonym: 'Español',
      englishName: 'Spanish',
    });
  });

  test('sorts an accented endonym with its base letter', () => {
    const sampleCodes = ['spa', 'deu', 'ces', 'cat'];
    expect(codes.filter((code) => sampleCodes.includes(code))).toEqual([
      'cat',
      'ces',
      'deu',
      'spa',
    ]);
  });
});

test.each([
  [['nb-NO'], 'nob'],
  [['no'], 'nob'],
  [['pt-BR'], 'por'],
  [['zh-Hant-TW'], 'zho'],
  [['iw-IL'], 'heb'],
  [['de-CH'], 'deu'],
  [['FR_ca'], 'fra'],
  [['xx-XX', 'es-MX', 'de'], 'spa'],
  [['xx-XX'], 'eng'],
  [[], 'eng'],
])('getDefaultNameLanguage maps %j to %s', (languageTags, expectedCode) => {
  expect(getDefaultNameLanguage(languageTags)).toBe(expectedCode);
});
