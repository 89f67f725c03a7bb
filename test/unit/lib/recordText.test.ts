import type { OccurrenceRecord } from '~/lib/occurrence';
import { buildCitation, formatEnumValue, formatRecordedBy } from '~/lib/recordText';

const RECORD: OccurrenceRecord = {
  key: 6552396932,
  scientificName: 'Parus major Linnaeus, 1758',
  speciesName: 'Parus major',
  speciesKey: '9515886',
  kingdom: 'Animalia',
  coordinates: { latitude: 52.3731, longitude: 4.8922 },
  coordinateUncertaintyMeters: null,
  eventDate: '2024-05-12',
  year: 2024,
  month: 5,
  day: 12,
  basisOfRecord: 'HUMAN_OBSERVATION',
  recordedBy: null,
  datasetKey: '50c9509d-22c7-4a22-a47d-8c48425ef4a7',
  license: null,
  photos: [],
  fetchedAt: new Date(2026, 2, 4, 23, 30).getTime(),
};

test.each([
  ['Ana Berisha|Jan Novák', 'Ana Berisha, Jan Novák'],
  [' Ana Berisha | | Jan Novák|', 'Ana Berisha, Jan Novák'],
  [' | ', null],
  [null, null],
])('formatRecordedBy converts %j to %j', (recordedBy, expectedText) => {
  expect(formatRecordedBy(recordedBy)).toBe(expectedText);
});

test('formatEnumValue makes an unknown basis of record readable', () => {
  expect(formatEnumValue('ACOUSTIC_SENSOR_READING')).toBe('Acoustic sensor reading');
});

describe('buildCitation', () => {
  test('returns the specified sentence with the local fetch date', () => {
    expect(buildCitation(RECORD, 'Garden Birds')).toBe(
      'Parus major Linnaeus, 1758. Occurrence 6552396932, dataset Garden Birds, accessed 2026-03-04 via the open biodiversity database.',
    );
  });

  test.each([
    ['Parus major', 'Parus major'],
    ['Unidentified organism', null],
  ])(
    'starts with "%s" without scientificName when speciesName is %j',
    (expectedName, speciesName) => {
      const citation = buildCitation(
        { ...RECORD, scientificName: null, speciesName },
        'Garden Birds',
      );
      expect(citation).toMatch(new RegExp(`^${expectedName}\\. Occurrence`));
    },
  );
});
