import { foldKeyword } from './cell-text';

/** The product properties that an export writes, in column order. */
export const EXPORT_FIELDS = [
  'name',
  'brand',
  'category',
  'description',
  'shadeHex',
  'price',
  'currency',
  'linkUrl',
  'suitsSkinTypes',
  'suitsUndertones',
  'targetConcerns',
  'keyIngredients',
  'isAntiAging',
  'imageKey',
  'id',
] as const;
export type ExportField = (typeof EXPORT_FIELDS)[number];

/**
 * Three columns are not product properties: `shadeName` is appended to the name, the harsh actives of
 * `ingredients` to the key ingredients, and `version` identifies the state in which a product was exported.
 */
export const IMPORT_FIELDS = [...EXPORT_FIELDS, 'shadeName', 'ingredients', 'version'] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The field that each column fills, by column index. */
export type ColumnMapping = (ImportField | null)[];

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  brand: 'Brand',
  category: 'Category',
  description: 'Description',
  shadeName: 'Shade name',
  shadeHex: 'Shade color',
  price: 'Price',
  currency: 'Currency',
  linkUrl: 'Link',
  suitsSkinTypes: 'Skin types',
  suitsUndertones: 'Undertones',
  targetConcerns: 'Concerns',
  keyIngredients: 'Key ingredients',
  ingredients: 'Full ingredient list',
  isAntiAging: 'Anti-aging',
  imageKey: 'Tonelle image',
  id: 'Tonelle ID',
  version: 'Tonelle version',
};

/** Other headings of each field, best first. "ID" is absent because suppliers number their own rows. */
const HEADER_ALIASES: Record<ImportField, string[]> = {
  name: ['product name', 'product', 'product title', 'title', 'item name', 'item'],
  brand: ['brand name', 'brands', 'vendor', 'manufacturer'],
  category: ['product category', 'product type', 'type'],
  description: ['product description', 'details', 'summary'],
  shadeName: ['shade', 'color name', 'colour name'],
  shadeHex: ['shade hex', 'shade colour', 'hex', 'hex code', 'hex color', 'color hex', 'color', 'colour'],
  price: ['retail price', 'unit price', 'rrp', 'msrp'],
  currency: ['currency code'],
  linkUrl: ['link url', 'url', 'product link', 'product url', 'website'],
  suitsSkinTypes: ['suits skin types', 'skin type', 'skin types in name'],
  suitsUndertones: ['suits undertones', 'undertone'],
  targetConcerns: ['target concerns', 'skin concerns', 'concern'],
  keyIngredients: ['key ingredient', 'active ingredients', 'actives'],
  ingredients: [
    'ingredients',
    'ingredient list',
    'ingredients list',
    'full ingredients',
    'inci',
    'inci list',
  ],
  isAntiAging: ['is anti-aging', 'anti-ageing', 'is labelled anti-aging', 'is labeled anti-aging'],
  imageKey: [],
  id: [],
  version: [],
};

/** Maps the columns whose headings name a field; a field takes at most one column. */
export function suggestMapping(headers: string[]): ColumnMapping {
  const foldedHeaders = headers.map(foldKeyword);
  const mapping: ColumnMapping = headers.map(() => null);
  for (const field of IMPORT_FIELDS) {
    const columnIndex = [IMPORT_FIELD_LABELS[field], ...HEADER_ALIASES[field]]
      .map((alias) => foldedHeaders.indexOf(foldKeyword(alias)))
      .find((index) => index >= 0);
    if (columnIndex !== undefined) mapping[columnIndex] = field;
  }
  return mapping;
}
