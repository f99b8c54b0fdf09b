import { suggestMapping } from './import-fields';

/** A row that has at least one non-empty cell. `rowNumber` is the one that a spreadsheet shows. */
export interface CsvRow {
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  header: CsvRow;
  rows: CsvRow[];
}

/** One match can be coincidental, as in a "Brand, Acme" line above the table. */
const MIN_KNOWN_HEADING_COUNT = 2;
const KNOWN_HEADING_WEIGHT = 1000;

/** Returns how much `row` looks like a header: known headings count first, then filled cells. */
export function scoreHeaderRow(row: CsvRow): number {
  const knownCount = suggestMapping(row.cells).filter((field) => field !== null).length;
  const filledCount = row.cells.filter((cell) => cell !== '').length;
  return knownCount >= MIN_KNOWN_HEADING_COUNT ? knownCount * KNOWN_HEADING_WEIGHT : knownCount + filledCount;
}

/** Returns the first row with the highest header score. */
export function findHeaderRow(rows: CsvRow[]): CsvRow | undefined {
  const scores = rows.map(scoreHeaderRow);
  return rows[scores.indexOf(Math.max(...scores))];
}
