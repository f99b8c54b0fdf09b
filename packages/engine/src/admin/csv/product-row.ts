import { contentIdSchema, isPhotoKey, mediaKeySchema, webUrlSchema } from '../../schemas/primitives';
import type { Product } from '../../schemas/product';
import { CellError, cleanCell, splitList } from './cell-text';
import type { ImportOptions } from './import-api';
import { IMPORT_FIELD_LABELS, type ColumnMapping, type ImportField } from './import-fields';
import { appendActives, listDescribedActives, parseActiveIngredients } from './ingredient-cells';
import {
  parseBoolean,
  parseCategory,
  parseConcerns,
  parseHexColor,
  parseSkinTypes,
  parseUndertones,
} from './keyword-cells';
import { parseCurrency, parsePrice } from './price-cell';

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0|ERROR)!)$/;
/** What suppliers write in place of an empty cell. */
const PLACEHOLDER_PATTERN = /^(n\/a|n\.a\.|tb[acd]|[-–—]+)$/i;
/** Longer than any valid field; it bounds the work that the cell parsers do. */
const MAX_CELL_LENGTH = 6000;

export interface ParsedRow {
  /** Only the fields whose cells are filled and readable. */
  values: Partial<Product>;
  /** The stored product that the row names. */
  existing: Product | undefined;
  /** The version that the product had when the row was exported. */
  exportedVersion: string | undefined;
  messages: string[];
}

function joinLines(cell: string): string {
  return cell.replace(/\s+/g, ' ');
}

/** Returns an invalid link unchanged; validating the product reports it. */
function parseLink(cell: string): string {
  return webUrlSchema.safeParse(cell).data ?? cell;
}

function parseId(cell: string): string {
  const id = cell.toLowerCase();
  if (contentIdSchema.safeParse(id).success) return id;
  throw new CellError(cell, 'didn’t come from a Tonelle export. Leave it empty for a new product.');
}

function parseImageKey(cell: string): string {
  if (mediaKeySchema.safeParse(cell).success && !isPhotoKey(cell)) return cell;
  throw new CellError(cell, 'didn’t come from a Tonelle export. Add images on the product’s page.');
}

function omitUndefined(values: Partial<Product>): Partial<Product> {
  return Object.fromEntries(Object.entries<unknown>(values).filter(([, value]) => value !== undefined));
}

/** Reads the mapped cells of one row, and collects a message for each cell that cannot be read. */
export function parseProductRow(
  cells: string[],
  mapping: ColumnMapping,
  options: ImportOptions,
  findExisting: (identity: Partial<Product>) => Product | undefined,
): ParsedRow {
  const messages: string[] = [];
  const getCell = (field: ImportField): string => cleanCell(cells[mapping.indexOf(field)] ?? '');
  const isExportedRow = getCell('id') !== '';

  function readField<Value>(field: ImportField, parse: (cell: string) => Value): Value | undefined {
    const cell = getCell(field);
    if (cell === '' || (!isExportedRow && PLACEHOLDER_PATTERN.test(cell))) return undefined;
    try {
      if (cell.length > MAX_CELL_LENGTH) throw new CellError(cell, 'is too long.');
      if (SPREADSHEET_ERROR_PATTERN.test(cell)) throw new CellError(cell, 'is a spreadsheet error.');
      return parse(cell);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      messages.push(`${IMPORT_FIELD_LABELS[field]}: ${error.message}`);
      return undefined;
    }
  }

  const name = readField('name', joinLines);
  const shadeName = readField('shadeName', joinLines);
  const identity = omitUndefined({
    id: readField('id', parseId),
    name: name !== undefined && shadeName !== undefined ? `${name}, ${shadeName}` : name,
    brand: readField('brand', joinLines),
    shadeHex: readField('shadeHex', parseHexColor),
  });
  const existing = findExisting(identity);

  const currency = readField('currency', parseCurrency);
  const price = readField('price', (cell) => {
    const expectedCurrency = currency ?? existing?.currency ?? options.defaults.currency;
    const parsed = parsePrice(cell, expectedCurrency, options.decimalSeparator);
    if (currency === undefined || (parsed.currency ?? currency) === currency) return parsed;
    throw new CellError(cell, `doesn’t agree with the currency ${currency}.`);
  });

  const values = omitUndefined({
    ...identity,
    category: readField('category', parseCategory),
    description: readField('description', (cell) => cell),
    currency,
    ...price,
    linkUrl: readField('linkUrl', parseLink),
    suitsSkinTypes: readField('suitsSkinTypes', parseSkinTypes),
    suitsUndertones: readField('suitsUndertones', parseUndertones),
    targetConcerns: readField('targetConcerns', parseConcerns),
    keyIngredients: readField('keyIngredients', splitList),
    isAntiAging: readField('isAntiAging', parseBoolean),
    imageKey: readField('imageKey', parseImageKey),
  });

  // The routine rules find harsh actives in the key ingredients. An exported row has those already.
  const activeIngredients = [
    ...(readField('ingredients', parseActiveIngredients) ?? []),
    ...(isExportedRow ? [] : listDescribedActives(values.description ?? '')),
  ];
  if (activeIngredients.length > 0) {
    values.keyIngredients = appendActives(
      values.keyIngredients ?? existing?.keyIngredients ?? [],
      activeIngredients,
    );
  }
  return { values, existing, exportedVersion: readField('version', (cell) => cell.toLowerCase()), messages };
}
