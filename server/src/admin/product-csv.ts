import { hash, randomUUID } from 'node:crypto';
import type { CsvTable } from '@tonelle/engine/admin/csv/header-row';
import type { ImportReport, ImportRequest } from '@tonelle/engine/admin/csv/import-api';
import { suggestMapping } from '@tonelle/engine/admin/csv/import-fields';
import { attachNaturalKey, createRowPlanner, partitionOutcomes } from '@tonelle/engine/admin/csv/import-plan';
import {
  createExportRow,
  EXPORT_HEADER,
  formatProductCells,
  normalizeCell,
} from '@tonelle/engine/admin/csv/product-export';
import type { Product } from '@tonelle/engine/schemas/product';
import { stringify } from 'csv-stringify/sync';
import { mapInBatches } from '../map-in-batches';
import { readCsvTable } from './read-csv-table';

const SAMPLE_ROW_COUNT = 10;
const SAMPLE_CELL_COUNT = 3;
const SAMPLE_CELL_LENGTH = 80;
const EXPORT_OPTIONS = { quoted: true, record_delimiter: 'windows' };
const VERSION_DIGIT_COUNT = 12;

/**
 * Returns a digest of the exported fields. Unlike the record's version number, it ignores publishing and
 * shows whether a row was edited. The prefix keeps a spreadsheet from reading it as a number.
 */
function computeVersion(product: Product): string {
  const cells = Object.values(formatProductCells(product)).map(normalizeCell);
  return `v${hash('sha256', JSON.stringify(cells)).slice(0, VERSION_DIGIT_COUNT)}`;
}

function describeColumns({ header, rows }: CsvTable): ImportReport['columns'] {
  return header.cells.map((heading, columnIndex) => {
    const samples = new Set<string>();
    for (const { cells } of rows) {
      const cell = cells[columnIndex] ?? '';
      if (cell !== '') samples.add(cell.slice(0, SAMPLE_CELL_LENGTH));
      if (samples.size === SAMPLE_CELL_COUNT) break;
    }
    return { header: heading.slice(0, SAMPLE_CELL_LENGTH), samples: [...samples] };
  });
}

interface PreparedImport {
  report: ImportReport;
  changedProducts: Product[];
}

/** Returns the products to write and the report for the editor. A preview and an import both run this. */
export async function prepareImport(
  { csv, options }: ImportRequest,
  products: Product[],
): Promise<PreparedImport> {
  const table = await readCsvTable(csv, options.headerRowNumber);
  const mapping = options.mapping ?? suggestMapping(table.header.cells);
  const planRow = createRowPlanner({
    header: table.header,
    mapping,
    options,
    existingProducts: await mapInBatches(products, attachNaturalKey),
    createId: randomUUID,
    computeVersion,
  });
  const { plannedRows, rejectedRows } = partitionOutcomes(await mapInBatches(table.rows, planRow));
  const createdRows = plannedRows.filter((row) => row.action === 'create');
  const updatedRows = plannedRows.filter((row) => row.action === 'update');
  const keptRows = plannedRows.filter((row) => row.action === 'keep');
  const report = {
    headerRowNumber: table.header.rowNumber,
    columns: describeColumns(table),
    mapping,
    counts: { create: createdRows.length, update: updatedRows.length, keep: keptRows.length },
    sampleRows: [createdRows, updatedRows, keptRows].flatMap((rows) => rows.slice(0, SAMPLE_ROW_COUNT)),
    rejectedRows,
  };
  return { report, changedProducts: [...createdRows, ...updatedRows].map((row) => row.product) };
}

/** The byte-order mark makes Excel read the file as UTF-8. */
export async function exportProducts(products: Product[]): Promise<string> {
  const lines = await mapInBatches(products, (product) =>
    stringify([createExportRow(product, computeVersion(product))], EXPORT_OPTIONS),
  );
  return stringify([EXPORT_HEADER], { ...EXPORT_OPTIONS, bom: true }) + lines.join('');
}
