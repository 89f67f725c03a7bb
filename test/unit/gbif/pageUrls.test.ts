import {
  buildDatasetPageUrl,
  buildDoiUrl,
  buildOccurrencePageUrl,
  buildSpeciesPageUrl,
} from '~/gbif/pageUrls';

test('buildOccurrencePageUrl writes a key above 2^32 in full', () => {
  expect(buildOccurrencePageUrl(6_552_396_932)).toBe('https://www.gbif.org/occurrence/6552396932');
});

test.each([
  ['4DXXM', 'https://www.gbif.org/taxon/4DXXM'],
  [null, 'https://www.gbif.org/species/5231190'],
])('buildSpeciesPageUrl with colTaxonKey %s returns %s', (colTaxonKey, expectedUrl) => {
  expect(buildSpeciesPageUrl({ speciesKey: '5231190', colTaxonKey })).toBe(expectedUrl);
});

test('buildDatasetPageUrl escapes URL syntax in the key', () => {
  expect(buildDatasetPageUrl('a/b?c#d')).toBe('https://www.gbif.org/dataset/a%2Fb%3Fc%23d');
});

test('buildDoiUrl keeps slashes and escapes other URL syntax', () => {
  expect(buildDoiUrl('10.15468/a#b?c')).toBe('https://doi.org/10.15468/a%23b%3Fc');
});
