import { matchesSearchText, normalizeText } from '~/lib/textSearch';

describe('matchesSearchText', () => {
  test.each([
    ['House Sparrow', 'SPARR'],
    ['House Sparrow', '  sparrow   house '],
    ['Mésange bleue', 'mesange'],
    ['Mesange bleue', 'me\u0301sange'],
    ['Weiß-Tanne', 'weisstanne'],
    ['Long-tailed Tit', 'long tailed'],
    ['Long tailed Tit', 'long\u2011tailed'],
    ["Hermann's tortoise", 'hermann’s'],
    ['Hermann’s tortoise', 'hermanns'],
    ['Kızılgerdan', 'KIZIL'],
    ['Κότσυφας', 'ΚΟΤΣ'],
    ['Чёрный дрозд', 'черный'],
    ['참새', '참새'],
    ['House Sparrow', ' '],
  ])('matches "%s" with "%s"', (candidate, searchText) => {
    expect(matchesSearchText(candidate, searchText)).toBe(true);
  });

  test.each([
    ['House Sparrow', 'tree sparrow'],
    ['House Sparrow', '.*'],
    ['Yellow Loosestrife', 'owl'],
  ])('does not match "%s" with "%s"', (candidate, searchText) => {
    expect(matchesSearchText(candidate, searchText)).toBe(false);
  });
});

describe('normalizeText', () => {
  test('trims and collapses whitespace', () => {
    expect(normalizeText(' Parus \u00a0 major\n')).toBe('Parus major');
  });

  test('composes accents', () => {
    expect(normalizeText('Me\u0301sange')).toBe('M\u00e9sange');
  });
});
