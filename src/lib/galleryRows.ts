import { chunk, groupBy, uniqBy } from 'es-toolkit';

import type { OccurrenceRecord } from './occurrence';

export const GALLERY_COLUMN_COUNT = 3;

export type GalleryRow =
  | { type: 'heading'; key: string; year: number | null; month: number | null }
  | { type: 'photos'; key: string; records: OccurrenceRecord[] };

/**
 * Lays out records, newest first, as month headings and rows of three. A record that two pages
 * share, because GBIF indexed new data between them, appears once.
 */
export function buildGalleryRows(records: OccurrenceRecord[]): GalleryRow[] {
  const recordsByMonth = groupBy(
    uniqBy(records, ({ key }) => key),
    ({ year, month }) => `${year}-${month}`,
  );
  return Object.entries(recordsByMonth).flatMap(([monthKey, monthRecords]): GalleryRow[] => [
    {
      type: 'heading',
      key: monthKey,
      year: monthRecords[0]?.year ?? null,
      month: monthRecords[0]?.month ?? null,
    },
    ...chunk(monthRecords, GALLERY_COLUMN_COUNT).map((rowRecords, index) => ({
      type: 'photos' as const,
      key: `${monthKey}-${index}`,
      records: rowRecords,
    })),
  ]);
}
