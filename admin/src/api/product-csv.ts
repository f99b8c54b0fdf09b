import type { ContentFilter } from '@tonelle/engine/admin/api';
import {
  importReportSchema,
  MAX_IMPORT_MEGABYTES,
  type ImportReport,
  type ImportRequest,
} from '@tonelle/engine/admin/csv/import-api';
import { assertFileSize } from './media';
import { FileError, postJson, sendRequest, toQueryString } from './request';

export async function readCsvFile(file: File): Promise<string> {
  assertFileSize(file, MAX_IMPORT_MEGABYTES);
  const bytes = await file.arrayBuffer();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new FileError(
      'This isn’t a UTF-8 CSV file. In your spreadsheet, choose Save As, then “CSV UTF-8”.',
      { cause: error },
    );
  }
}

export function previewImport(request: ImportRequest): Promise<ImportReport> {
  return postJson('/admin/api/products/import-preview', request, importReportSchema);
}

export function importProducts(request: ImportRequest): Promise<ImportReport> {
  return postJson('/admin/api/products/import', request, importReportSchema);
}

export async function downloadProducts(filter: ContentFilter): Promise<void> {
  const response = await sendRequest('GET', `/admin/api/products/export?${toQueryString(filter)}`);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = 'tonelle-products.csv';
  link.click();
  URL.revokeObjectURL(link.href);
}
