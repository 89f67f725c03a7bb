import { range } from 'es-toolkit';

import { DEFAULT_LOCATION } from '../../test/fakeGbif/builders';
import type { FakeOccurrence, SampleData } from '../../test/fakeGbif/types';

import { SAMPLE_SOURCES, type SampleSource } from './datasets';
import { createSamplePhoto, PHOTO_VARIANT_COUNT } from './photos';
import { createRandom, type Random } from './random';
import { createSites, offsetCoordinates, type SampleSite } from './sites';
import { createSampleSpecies, type SampleSpecies } from './species';

const SEED = 20;
const OCCURRENCE_COUNT = 4000;
const FIRST_OCCURRENCE_KEY = 9_000_000_001;
/** How much less likely a species is outside its habitat. */
const OTHER_HABITAT_FACTOR = 0.2;

/** Recent years and the middle of the season are the most likely. */
function drawEventDate({ months }: SampleSpecies, source: SampleSource, random: Random): string {
  const [firstYear, lastYear] = source.years;
  const year = random.drawItem(range(firstYear, lastYear + 1), (item) => item - firstYear + 1);
  const month = random.drawItem(months, (item) => {
    const seasonIndex = months.indexOf(item);
    return 2 + Math.min(seasonIndex, months.length - 1 - seasonIndex);
  });
  const date = new Date(Date.UTC(year, month - 1, random.drawInteger(1, 28)));
  const hasMonthPrecision =
    source.basisOfRecord === 'PRESERVED_SPECIMEN' && random.drawBoolean(0.3);
  return date.toISOString().slice(0, hasMonthPrecision ? 7 : 10);
}

function drawPosition({ center, spreadMeters }: SampleSite, source: SampleSource, random: Random) {
  if (source.usesSiteCoordinate) return { ...center, coordinateUncertaintyInMeters: 100 };
  return {
    ...offsetCoordinates(center, random.drawNormal(spreadMeters), random.drawNormal(spreadMeters)),
    coordinateUncertaintyInMeters: random.drawItem([4, 8, 15, 30, undefined]),
  };
}

function drawOccurrence(
  key: number,
  sites: SampleSite[],
  allSpecies: SampleSpecies[],
  random: Random,
): FakeOccurrence {
  const site = random.drawItem(sites, ({ weight }) => weight);
  const species = random.drawItem(
    allSpecies,
    ({ abundance, habitat }) => abundance * (habitat === site.habitat ? 1 : OTHER_HABITAT_FACTOR),
  );
  const source = random.drawItem(SAMPLE_SOURCES, ({ coversSpecies, weight }) =>
    coversSpecies(species.taxon) ? weight : 0,
  );
  const photo = random.drawBoolean(source.photoProbability)
    ? createSamplePhoto(species.taxon.canonicalName, key % PHOTO_VARIANT_COUNT)
    : undefined;
  return {
    key,
    speciesKey: species.taxon.speciesKey,
    ...drawPosition(site, source, random),
    eventDate: drawEventDate(species, source, random),
    occurrenceStatus: 'PRESENT',
    basisOfRecord: source.basisOfRecord,
    recordedBy: source.recordedBy,
    datasetKey: source.dataset.key,
    license: source.dataset.license,
    media: photo ? [photo] : [],
  };
}

/** Generates fictional records of real species. Every call returns equal data. */
export function createSampleData(): SampleData {
  const random = createRandom(SEED);
  const sites = createSites(DEFAULT_LOCATION, random);
  const allSpecies = createSampleSpecies();
  return {
    defaultLocation: DEFAULT_LOCATION,
    occurrences: range(OCCURRENCE_COUNT).map((index) =>
      drawOccurrence(FIRST_OCCURRENCE_KEY + index, sites, allSpecies, random),
    ),
    species: allSpecies.map(({ taxon }) => taxon),
    datasets: SAMPLE_SOURCES.map(({ dataset }) => dataset),
  };
}
