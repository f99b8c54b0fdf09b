import {
  findHeaderRow,
  scoreHeaderRow,
  type CsvRow,
  type CsvTable,
} from '@tonelle/engine/admin/csv/header-row';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from '@tonelle/engine/admin/csv/import-api';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { ApiError } from '../http/api-error';

const DELIMITERS = [',', ';', '\t'];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
const MAX_ROW_LENGTH = 100_000;

const PARSER_OPTIONS = {
  bom: true,
  max_record_size: MAX_ROW_LENGTH,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
  // Bounds a row's cell count: delimiters after this many cells are read as text.
  ignore_last_delimiters: MAX_IMPORT_COLUMN_COUNT + 1,
} satisfies Options;

/** Editors see `message`. */
function createFileError(message: string): ApiError {
  return new ApiError(422, 'unreadable_csv', message);
}

function parseRows(text: string, options: Options): CsvRow[] {
  const records: string[][] = parse(text, { ...PARSER_OPTIONS, ...options });
  return records.map((cells, index) => ({ rowNumber: index + 1, cells }));
}

function isFilled(row: CsvRow): boolean {
  return row.cells.some((cell) => cell !== '');
}

/** Returns the delimiter that yields the best header, weighted by the rows that have as many cells as it. */
function findDelimiter(text: string): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const options = { delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true };
    const rows = parseRows(text.slice(0, DELIMITER_SAMPLE_LENGTH), options);
    const header = findHeaderRow(rows);
    if (header === undefined || header.cells.length === 1) return 0;
    return scoreHeaderRow(header) + rows.filter((row) => row.cells.length === header.cells.length).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function parseFile(text: string): CsvRow[] {
  try {
    return parseRows(text, {
      delimiter: findDelimiter(text),
      to: HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + 1;
    if (error.code === 'CSV_MAX_RECORD_SIZE') {
      throw createFileError(`Row ${rowNumber} is too long. Check it for a quotation mark that isn’t closed.`);
    }
    throw createFileError(`A quotation mark in row ${rowNumber} isn’t closed, or has text after it.`);
  }
}

/** Splits `text` into its header and the filled rows below it. A null `headerRowNumber` finds the header. */
export function readCsvTable(text: string, headerRowNumber: number | null): CsvTable {
  const rows = parseFile(text);
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT).filter(isFilled);
  if (topRows.some((row) => row.cells.length > MAX_IMPORT_COLUMN_COUNT)) {
    throw createFileError(
      `This file has more than ${MAX_IMPORT_COLUMN_COUNT} columns. Remove the ones you don’t need.`,
    );
  }

  const header = headerRowNumber === null ? findHeaderRow(topRows) : rows[headerRowNumber - 1];
  if (header === undefined || !isFilled(header)) {
    throw createFileError(
      headerRowNumber === null ? 'This file is empty.' : `Row ${headerRowNumber} is empty.`,
    );
  }

  const dataRows = rows.slice(header.rowNumber);
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
    throw createFileError(
      `This file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en-US')} rows. Split it into smaller files.`,
    );
  }
  const isRepeatedHeader = (row: CsvRow): boolean =>
    row.cells.every((cell, index) => cell === header.cells[index]);
  const productRows = dataRows.filter((row) => isFilled(row) && !isRepeatedHeader(row));
  if (productRows.length === 0)
    throw createFileError(`There are no products below the header in row ${header.rowNumber}.`);
  return { header, rows: productRows };
}
