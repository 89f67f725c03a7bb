import type { RedListCategory } from './species';

/** One species of an exported list. Its rank is its position in the list. */
export interface ChecklistRow {
  commonName: string | null;
  scientificName: string;
  family: string | null;
  redListCategory: RedListCategory | null;
  count: number;
  sourceUrl: string;
  photo: { dataUri: string; credit: string } | null;
}
