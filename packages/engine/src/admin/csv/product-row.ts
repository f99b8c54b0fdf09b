import { contentIdSchema, isPhotoKey, mediaKeySchema } from '../../schemas/primitives';
import type { Product } from '../../schemas/product';
import { CellError, cleanCell, splitList } from './cell-text';
import type { ImportOptions } from './import-api';
import { IMPORT_FIELD_LABELS, type ColumnMapping, type ImportField } from './import-fields';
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
/** Longer than any valid field; it bounds the work that the cell parsers do. */
const MAX_CELL_LENGTH = 6000;

export interface ParsedRow {
  /** Only the fields whose cells are filled and readable. */
  values: Partial<Product>;
  messages: string[];
}

function joinLines(cell: string): string {
  return cell.replace(/\s+/g, ' ');
}

function parseLink(cell: string): string {
  return /^www\./i.test(cell) ? `https://${cell}` : cell;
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

/** Reads the mapped cells of one row, and collects a message for each cell that cannot be read. */
export function parseProductRow(cells: string[], mapping: ColumnMapping, options: ImportOptions): ParsedRow {
  const messages: string[] = [];

  function readField<Value>(field: ImportField, parse: (cell: string) => Value): Value | undefined {
    const cell = cleanCell(cells[mapping.indexOf(field)] ?? '');
    if (cell === '') return undefined;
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
  const currency = readField('currency', parseCurrency);
  const price = readField('price', (cell) => {
    const parsed = parsePrice(cell, currency ?? options.defaults.currency, options.decimalSeparator);
    if (currency === undefined || (parsed.currency ?? currency) === currency) return parsed;
    throw new CellError(cell, `doesn’t agree with the currency ${currency}.`);
  });

  const values: Partial<Product> = {
    id: readField('id', parseId),
    name: name !== undefined && shadeName !== undefined ? `${name}, ${shadeName}` : name,
    brand: readField('brand', joinLines),
    category: readField('category', parseCategory),
    description: readField('description', (cell) => cell),
    shadeHex: readField('shadeHex', parseHexColor),
    currency,
    ...price,
    linkUrl: readField('linkUrl', parseLink),
    suitsSkinTypes: readField('suitsSkinTypes', parseSkinTypes),
    suitsUndertones: readField('suitsUndertones', parseUndertones),
    targetConcerns: readField('targetConcerns', parseConcerns),
    keyIngredients: readField('keyIngredients', splitList),
    isAntiAging: readField('isAntiAging', parseBoolean),
    imageKey: readField('imageKey', parseImageKey),
  };
  const filledEntries = Object.entries<unknown>(values).filter(([, value]) => value !== undefined);
  return { values: Object.fromEntries(filledEntries), messages };
}
