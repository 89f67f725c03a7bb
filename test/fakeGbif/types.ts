import type { Coordinates } from '~/lib/coordinates';

export interface FakeTaxon {
  /** With authorship. */
  scientificName?: string;
  kingdom?: string;
  phylum?: string;
  class?: string;
  order?: string;
  family?: string;
  genus?: string;
  /** Backbone keys that `taxonKey` matches besides the kingdom, such as 212 for birds. */
  higherTaxonKeys?: number[];
  /** A two-letter IUCN code. Missing means not evaluated. */
  iucnRedListCategory?: string;
}

export interface FakeVernacularName {
  vernacularName: string;
  /** An ISO 639-2/T code, or '' when unknown. */
  language: string;
  source?: string;
  preferred?: boolean;
}

export interface FakeSpecies extends FakeTaxon {
  speciesKey: number;
  canonicalName: string;
  scientificName: string;
  /** When missing, the records of this species have no Catalogue of Life classification. */
  colKey?: string;
  vernacularNames: FakeVernacularName[];
}

export interface FakeMedia {
  type?: string;
  format?: string;
  identifier?: string;
  references?: string;
  creator?: string;
  rightsHolder?: string;
  license?: string;
}

export interface FakeOccurrence extends Coordinates {
  key: number;
  /** Missing for a record identified above species rank. */
  speciesKey?: number;
  /** Overrides the species' taxonomy: a synonym, a subspecies or a higher taxon. */
  identification?: FakeTaxon & { taxonKey?: number; taxonRank?: string };
  /** Determines year, month, day and startDayOfYear. Missing for an undated record. */
  eventDate?: string;
  coordinateUncertaintyInMeters?: number;
  hasGeospatialIssue?: boolean;
  occurrenceStatus: 'PRESENT' | 'ABSENT' | 'DETECTED' | 'NOT_DETECTED';
  basisOfRecord: string;
  recordedBy?: string;
  datasetKey: string;
  /** A license URL. */
  license?: string;
  media: FakeMedia[];
}

export interface FakeDataset {
  key: string;
  title: string;
  description?: string;
  doi?: string;
  /** A license URL. */
  license?: string;
  publishingOrganizationKey: string;
  publishingOrganizationTitle: string;
}

export interface FakeGbifData {
  occurrences: FakeOccurrence[];
  species: FakeSpecies[];
  datasets: FakeDataset[];
}

export interface SampleData extends FakeGbifData {
  defaultLocation: Coordinates;
}

export interface ImageRequest {
  media: FakeMedia;
  width?: number;
  height?: number;
  /** True for Thumbor's `fit-in`, which scales without cropping. */
  isFitIn: boolean;
}

export interface TileRequest {
  /** Record positions in tile widths from the top left corner, including a margin around it. */
  points: [x: number, y: number][];
  sizePixels: number;
  style: string;
  binsPerTile: number;
}

export interface Renderers {
  /** Returns JPEG bytes. */
  renderImage(request: ImageRequest): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns PNG bytes. */
  renderTile(request: TileRequest): Promise<Uint8Array<ArrayBuffer>>;
}
