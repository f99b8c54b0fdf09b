import { productSchema, type Product } from '../../schemas/product';
import { foldText } from '../../text/fold-text';
import { createSearchUrl } from '../../text/search-url';
import { cleanCell, foldKeyword } from './cell-text';
import type { CsvRow } from './header-row';
import type { ImportDefaults, ImportOptions, PlannedRow, RejectedRow } from './import-api';
import { EXPORT_FIELDS, IMPORT_FIELD_LABELS, type ColumnMapping, type ExportField } from './import-fields';
import { formatProductCells, normalizeCell } from './product-export';
import { parseProductRow } from './product-row';

const MAX_REPORTED_NAME_LENGTH = 80;
const TOTAL_KEYWORDS = ['total', 'totals', 'subtotal', 'grandtotal', 'sum'];
const STALE_ROW_MESSAGE =
  'This product has changed since the file was exported. Export it again and repeat your edit there.';
const UNVERSIONED_AGE_CHANGE_MESSAGE =
  'Anti-aging: This would show the product to under-18s, and the file may be out of date. Change it in a new export.';

const EMPTY_VALUES = {
  brand: '',
  description: '',
  shadeHex: null,
  price: null,
  suitsSkinTypes: [],
  suitsUndertones: [],
  targetConcerns: [],
  keyIngredients: [],
  isAntiAging: null,
  imageKey: null,
} satisfies Partial<Product>;

/** A stored product with its natural key computed once. */
interface KeyedProduct {
  product: Product;
  naturalKey: string;
}

interface ImportContext {
  header: CsvRow;
  mapping: ColumnMapping;
  options: ImportOptions;
  existingProducts: KeyedProduct[];
  createId: () => string;
  /** Returns a lowercase text that changes whenever one of the product's exported fields does. */
  computeVersion: (product: Product) => string;
}

type RowOutcome = PlannedRow | RejectedRow;

/** Two rows or products with the same brand, name and shade are the same product. */
function getNaturalKey({ brand = '', name = '', shadeHex }: Partial<Product>): string {
  // foldText drops punctuation, but "SPF 50+" is not "SPF 50".
  return [brand, name, shadeHex ?? ''].map((text) => foldText(text.replaceAll('+', ' plus '))).join('\n');
}

export function attachNaturalKey(product: Product): KeyedProduct {
  return { product, naturalKey: getNaturalKey(product) };
}

function pickFields(values: Partial<Product>, fields: readonly (string | null)[]): Partial<Product> {
  return Object.fromEntries(Object.entries(values).filter(([field]) => fields.includes(field)));
}

function findShapeError({ cells }: CsvRow, header: CsvRow): string | null {
  if (cells.slice(header.cells.length).some((cell) => cell !== '')) {
    return `This row has ${cells.length} cells and the header has ${header.cells.length}. Put quotes around text that contains the separator.`;
  }
  if (cells.length === 1 && header.cells.length > 1)
    return 'This row has a single cell, so it looks like a note.';
  const [label = '', ...otherCells] = cells.filter((cell) => cell !== '');
  const isTotal = TOTAL_KEYWORDS.includes(foldKeyword(label)) && otherCells.every((cell) => /\d/.test(cell));
  return isTotal ? 'This row looks like a total, not a product.' : null;
}

function createDraft(values: Partial<Product>, defaults: ImportDefaults, id: string): unknown {
  const linkUrl =
    defaults.linkUrl ?? createSearchUrl(`${values.brand ?? defaults.brand} ${values.name ?? ''}`);
  return { ...EMPTY_VALUES, ...defaults, id, linkUrl, ...values, published: false };
}

function listChangedFields(existing: Product, updated: Product): ExportField[] {
  const existingCells = formatProductCells(existing);
  const updatedCells = formatProductCells(updated);
  return EXPORT_FIELDS.filter(
    (field) =>
      existingCells[field] !== updatedCells[field] &&
      normalizeCell(existingCells[field]) !== normalizeCell(updatedCells[field]),
  );
}

/** An empty cell clears its field only in an exported row; in any other file it means "not stated". */
function getChanges(existing: Product, values: Partial<Product>, mapping: ColumnMapping): Partial<Product> {
  const clearedValues = values.id === existing.id ? pickFields(EMPTY_VALUES, mapping) : {};
  const updated = { ...existing, ...clearedValues, ...values, id: existing.id };
  return pickFields(updated, listChangedFields(existing, updated));
}

function describeIssue(issue: { path: PropertyKey[]; message: string }, values: Partial<Product>): string {
  const field = EXPORT_FIELDS.find((candidate) => candidate === issue.path[0]) ?? 'name';
  if (field === 'name' && values.name === undefined) return 'Name: This is empty.';
  if (field === 'category') return 'Category: This is empty. Fill it in, or choose a default category.';
  return `${IMPORT_FIELD_LABELS[field]}: ${issue.message}.`;
}

/**
 * Returns a function that decides whether a row creates, updates or keeps a product, or is rejected. It
 * writes nothing. Call it once per row in file order: it rejects a row that repeats an earlier one.
 */
export function createRowPlanner(context: ImportContext): (row: CsvRow) => RowOutcome {
  const { header, mapping, options, existingProducts, createId, computeVersion } = context;
  const productsById = new Map(existingProducts.map(({ product }) => [product.id, product]));
  const productsByKey = new Map(existingProducts.map(({ product, naturalKey }) => [naturalKey, product]));
  /** The row that first used each product id and natural key. */
  const rowNumbersByIdentity = new Map<string, number>();

  function getRowKey(values: Partial<Product>): string {
    return getNaturalKey({ brand: options.defaults.brand, ...values });
  }

  function findExisting(identity: Partial<Product>): Product | undefined {
    return productsById.get(identity.id ?? '') ?? productsByKey.get(getRowKey(identity));
  }

  function planRow({ rowNumber, cells }: CsvRow): PlannedRow | string[] {
    const { values, existing, exportedVersion, messages } = parseProductRow(
      cells,
      mapping,
      options,
      findExisting,
    );
    if (messages.length > 0) return messages;

    const naturalKey = getRowKey(values);
    const earlierRowNumber = rowNumbersByIdentity.get(existing?.id ?? values.id ?? naturalKey);
    if (earlierRowNumber !== undefined) {
      return values.id === undefined
        ? [`Row ${earlierRowNumber} has the same brand, name and shade color.`]
        : [
            `Row ${earlierRowNumber} is the same product. Empty the Tonelle ID and rename it to add a new one.`,
          ];
    }

    let changes = existing && options.shouldUpdateExisting ? getChanges(existing, values, mapping) : {};
    const isStale = existing && exportedVersion !== undefined && exportedVersion !== computeVersion(existing);
    if (isStale && Object.keys(changes).length > 0) {
      const isRowEdited = computeVersion({ ...existing, ...changes }) !== exportedVersion;
      if (isRowEdited) return [STALE_ROW_MESSAGE];
      changes = {};
    }
    const isUnversionedExport = values.id !== undefined && exportedVersion === undefined;
    if (isUnversionedExport && existing?.isAntiAging && changes.isAntiAging === false) {
      return [UNVERSIONED_AGE_CHANGE_MESSAGE];
    }

    const result = productSchema.safeParse(
      existing ? { ...existing, ...changes } : createDraft(values, options.defaults, createId()),
    );
    if (!result.success)
      return [...new Set(result.error.issues.map((issue) => describeIssue(issue, values)))];

    rowNumbersByIdentity.set(result.data.id, rowNumber).set(naturalKey, rowNumber);
    const changedFields = EXPORT_FIELDS.filter((field) => field in changes);
    const existingAction = changedFields.length > 0 ? 'update' : 'keep';
    return { rowNumber, action: existing ? existingAction : 'create', product: result.data, changedFields };
  }

  return (row) => {
    const shapeError = findShapeError(row, header);
    const result = shapeError === null ? planRow(row) : [shapeError];
    if (!Array.isArray(result)) return result;
    const name = cleanCell(row.cells[mapping.indexOf('name')] ?? '').slice(0, MAX_REPORTED_NAME_LENGTH);
    return { rowNumber: row.rowNumber, name, messages: result };
  };
}

export function partitionOutcomes(outcomes: RowOutcome[]): {
  plannedRows: PlannedRow[];
  rejectedRows: RejectedRow[];
} {
  return {
    plannedRows: outcomes.filter((outcome) => 'action' in outcome),
    rejectedRows: outcomes.filter((outcome) => 'messages' in outcome),
  };
}
