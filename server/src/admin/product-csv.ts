import { randomUUID } from 'node:crypto';
import type { CsvTable } from '@tonelle/engine/admin/csv/header-row';
import type { ImportReport, ImportRequest } from '@tonelle/engine/admin/csv/import-api';
import { suggestMapping } from '@tonelle/engine/admin/csv/import-fields';
import { planImport } from '@tonelle/engine/admin/csv/import-plan';
import { createExportRows } from '@tonelle/engine/admin/csv/product-export';
import type { Product } from '@tonelle/engine/schemas/product';
import { stringify } from 'csv-stringify/sync';
import { readCsvTable } from './read-csv-table';

const SAMPLE_ROW_COUNT = 10;
const SAMPLE_CELL_COUNT = 3;
const SAMPLE_CELL_LENGTH = 80;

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
export function prepareImport({ csv, options }: ImportRequest, existingProducts: Product[]): PreparedImport {
  const table = readCsvTable(csv, options.headerRowNumber);
  const mapping = options.mapping ?? suggestMapping(table.header.cells);
  const { plannedRows, rejectedRows } = planImport({
    table,
    mapping,
    options,
    existingProducts,
    createId: randomUUID,
  });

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
export function exportProducts(products: Product[]): string {
  return stringify(createExportRows(products), { bom: true, quoted: true, record_delimiter: 'windows' });
}
