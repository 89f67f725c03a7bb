import Papa from 'papaparse';

import type { ChecklistRow } from './checklist';

const COLUMNS = [
  'rank',
  'commonName',
  'scientificName',
  'family',
  'redListCategory',
  'count',
  'sourceUrl',
] as const;
type Column = (typeof COLUMNS)[number];
type CellValue = string | number | null;

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Excel splits at semicolons in locales with a decimal comma, so a cell can also start there. */
const FORMULA_AFTER_SEMICOLON = /;(?=[\s"]*[=+\-@])/g;

function sanitizeCell(value: CellValue): CellValue {
  if (typeof value !== 'string') return value;
  return value.replace(/\s+/g, ' ').trim().replace(FORMULA_AFTER_SEMICOLON, ";'");
}

function buildCells(values: Record<Column, CellValue>): CellValue[] {
  return COLUMNS.map((column) => sanitizeCell(values[column]));
}

/** Returns one header line and one line per species. Text that resembles a formula is escaped. */
export function serializeChecklistCsv(
  rows: ChecklistRow[],
  columnTitles: Record<Column, string>,
): string {
  const lines = [columnTitles, ...rows.map((row, index) => ({ ...row, rank: index + 1 }))];
  const csv = Papa.unparse(lines.map(buildCells), { newline: '\r\n', escapeFormulae: true });
  return BYTE_ORDER_MARK + csv;
}
