import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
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
import { CsvError, parse, type Options } from 'csv-parse';
import { ApiError } from '../http/api-error';

const DELIMITERS = [',', ';', '\t'];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
const MAX_ROW_LENGTH = 100_000;
/** Parsing this much takes a few milliseconds. */
const CHUNK_BYTES = 8 * 1024;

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

/** Yields to the event loop before each chunk, so that other requests are served while a file is parsed. */
async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await setImmediate();
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
}

async function parseRows(text: string, maxRowCount: number, options: Options): Promise<CsvRow[]> {
  const chunks = Readable.from(splitIntoChunks(Buffer.from(text)));
  const records: AsyncIterable<string[]> = chunks.pipe(parse({ ...PARSER_OPTIONS, ...options }));
  const rows: CsvRow[] = [];
  for await (const cells of records) {
    rows.push({ rowNumber: rows.length + 1, cells });
    if (rows.length === maxRowCount) break;
  }
  return rows;
}

function isFilled(row: CsvRow): boolean {
  return row.cells.some((cell) => cell !== '');
}

/** Returns the score of the header that `delimiter` yields, plus the number of rows with as many cells. */
async function scoreDelimiter(sampleText: string, delimiter: string): Promise<number> {
  const options = { delimiter, skip_records_with_error: true };
  const rows = await parseRows(sampleText, HEADER_SEARCH_ROW_COUNT, options);
  const header = findHeaderRow(rows);
  if (header === undefined || header.cells.length === 1) return 0;
  return scoreHeaderRow(header) + rows.filter((row) => row.cells.length === header.cells.length).length;
}

async function findDelimiter(text: string): Promise<string | undefined> {
  const sampleText = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = await Promise.all(DELIMITERS.map((delimiter) => scoreDelimiter(sampleText, delimiter)));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

async function parseFile(text: string): Promise<CsvRow[]> {
  try {
    const delimiter = await findDelimiter(text);
    return await parseRows(text, HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1, { delimiter });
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
export async function readCsvTable(text: string, headerRowNumber: number | null): Promise<CsvTable> {
  const rows = await parseFile(text);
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
      `This file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en-US')} rows, counting empty ones. Delete those, or split it into smaller files.`,
    );
  }
  const isRepeatedHeader = (row: CsvRow): boolean =>
    row.cells.every((cell, index) => cell === header.cells[index]);
  const productRows = dataRows.filter((row) => isFilled(row) && !isRepeatedHeader(row));
  if (productRows.length === 0)
    throw createFileError(`There are no products below the header in row ${header.rowNumber}.`);
  return { header, rows: productRows };
}
