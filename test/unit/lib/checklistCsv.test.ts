import Papa from 'papaparse';

import { buildChecklistRow } from './checklistRow';

import { serializeChecklistCsv } from '~/lib/checklistCsv';

const COLUMN_TITLES = {
  rank: 'Rank',
  commonName: 'Name',
  scientificName: 'Species',
  family: 'Family',
  redListCategory: 'IUCN',
  count: 'Records',
  sourceUrl: 'Source',
};

function exportCommonName(commonName: string): string | undefined {
  const csv = serializeChecklistCsv([buildChecklistRow({ commonName })], COLUMN_TITLES);
  return Papa.parse<Record<string, string>>(csv, { header: true, delimiter: ',' }).data[0]?.Name;
}

describe('serializeChecklistCsv', () => {
  test('writes a byte order mark, a header and one CRLF line per species', () => {
    const rows = [
      buildChecklistRow(),
      buildChecklistRow({ commonName: null, family: null, redListCategory: null, count: 2 }),
    ];
    expect(serializeChecklistCsv(rows, COLUMN_TITLES).split('\r\n')).toEqual([
      '\ufeffRank,Name,Species,Family,IUCN,Records,Source',
      '1,Great Tit,Parus major,Paridae,LC,1234,https://www.gbif.org/species/9515886',
      '2,,Parus major,,,2,https://www.gbif.org/species/9515886',
    ]);
  });

  test('preserves commas, quotes and accents', () => {
    expect(exportCommonName('Mésange, "charbonnière"')).toBe('Mésange, "charbonnière"');
  });

  test('replaces a line break with a space', () => {
    expect(exportCommonName('Great\r\nTit')).toBe('Great Tit');
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['\t =1\n+1', "'=1 +1"],
    ['Tit;=1+1', "Tit;'=1+1"],
  ])('escapes the formula %j', (commonName, expectedCell) => {
    expect(exportCommonName(commonName)).toBe(expectedCell);
  });
});
