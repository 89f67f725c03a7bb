import { LICENSE_URLS } from '../../test/fakeGbif/constants';
import type { FakeDataset, FakeSpecies } from '../../test/fakeGbif/types';

/** A fictional dataset with the attributes of the records that it contributes. */
export interface SampleSource {
  dataset: FakeDataset;
  /** The relative share of the records of the species that it covers. */
  weight: number;
  coversSpecies(species: FakeSpecies): boolean;
  basisOfRecord: string;
  recordedBy?: string;
  years: [first: number, last: number];
  photoProbability: number;
  /** True when all records of a site have the site's coordinate, as in a point count. */
  usesSiteCoordinate?: boolean;
}

function createDataset(
  datasetNumber: number,
  fields: Omit<FakeDataset, 'key' | 'doi' | 'publishingOrganizationKey'>,
): FakeDataset {
  return {
    key: `5a3b1e00-0000-4000-8000-00000000000${datasetNumber}`,
    // 10.5072 is a test prefix, so these DOIs resolve to nothing.
    doi: `10.5072/sample.${datasetNumber}`,
    publishingOrganizationKey: `5a3b1e00-0000-4000-9000-00000000000${datasetNumber}`,
    ...fields,
  };
}

export const SAMPLE_SOURCES: SampleSource[] = [
  {
    dataset: createDataset(1, {
      title: 'Sample Community Nature Observations',
      publishingOrganizationTitle: 'Sample Naturalists’ Network',
      license: LICENSE_URLS.CC_BY_NC_4_0,
      description:
        '<p>Everyday sightings of animals, plants &amp; fungi from parks, riverbanks and footpaths, many of them with a picture.</p><p>This dataset is <i>fictional</i>. The species are real, but the records are generated and the pictures are illustrations.</p>',
    }),
    weight: 10,
    coversSpecies: () => true,
    basisOfRecord: 'HUMAN_OBSERVATION',
    recordedBy: 'Sample observer',
    years: [2016, 2026],
    photoProbability: 0.5,
  },
  {
    dataset: createDataset(2, {
      title: 'Sample Bird Point Counts',
      publishingOrganizationTitle: 'Sample Ornithological Society',
      license: LICENSE_URLS.CC_BY_4_0,
      description:
        '<p>Ten-minute counts of all birds seen or heard from fixed points, repeated through the year.</p><p>This dataset is fictional.</p>',
    }),
    weight: 6,
    coversSpecies: (species) => species.class === 'Aves',
    basisOfRecord: 'HUMAN_OBSERVATION',
    recordedBy: 'Sample counter|Sample assistant',
    years: [2010, 2025],
    photoProbability: 0,
    usesSiteCoordinate: true,
  },
  {
    dataset: createDataset(3, {
      title: 'Sample Butterfly and Pollinator Monitoring Scheme',
      publishingOrganizationTitle: 'Sample Institute of Entomology',
      license: LICENSE_URLS.CC_BY_4_0,
      description: 'Weekly transect walks from spring to autumn. This dataset is fictional.',
    }),
    weight: 6,
    coversSpecies: (species) => species.class === 'Insecta',
    basisOfRecord: 'HUMAN_OBSERVATION',
    recordedBy: 'Sample volunteer',
    years: [2014, 2026],
    photoProbability: 0.1,
  },
  {
    dataset: createDataset(4, {
      title: 'Sample Herbarium and Fungarium',
      publishingOrganizationTitle: 'Sample Museum of Natural History',
      license: LICENSE_URLS.CC0_1_0,
      description:
        '<p>Pressed plants and dried fungi, georeferenced from their labels.</p><p>This dataset is fictional.</p>',
    }),
    weight: 3,
    coversSpecies: (species) => species.kingdom !== 'Animalia',
    basisOfRecord: 'PRESERVED_SPECIMEN',
    recordedBy: 'Sample collector',
    years: [1952, 2008],
    photoProbability: 0,
  },
  {
    dataset: createDataset(5, {
      title: 'Sample Camera Trap and Acoustic Survey',
      publishingOrganizationTitle: 'Sample Regional Park Authority',
      license: LICENSE_URLS.CC0_1_0,
    }),
    weight: 8,
    coversSpecies: (species) => species.class === 'Mammalia',
    basisOfRecord: 'MACHINE_OBSERVATION',
    years: [2020, 2026],
    photoProbability: 0.2,
    usesSiteCoordinate: true,
  },
];
