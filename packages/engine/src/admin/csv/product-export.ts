import {
  CONCERN_LABELS,
  PRODUCT_CATEGORY_LABELS,
  SKIN_TYPE_LABELS,
  UNDERTONE_LABELS,
} from '../../schemas/labels';
import type { Product } from '../../schemas/product';
import { cleanCell, escapeFormula, joinList } from './cell-text';
import { EXPORT_FIELDS, IMPORT_FIELD_LABELS, type ExportField } from './import-fields';

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** A fourth decimal keeps 1.250 from being read as a thousands group. */
function formatPriceCell(price: number): string {
  return String(price).replace(/\.\d{3}$/, '$&0');
}

/** Returns the text of each of a product's cells, before formula escaping. */
export function formatProductCells(product: Product): Record<ExportField, string> {
  return {
    name: product.name,
    brand: product.brand,
    category: PRODUCT_CATEGORY_LABELS[product.category],
    description: product.description,
    shadeHex: product.shadeHex?.toUpperCase() ?? '',
    price: product.price === null ? '' : formatPriceCell(product.price),
    currency: product.currency,
    linkUrl: product.linkUrl,
    suitsSkinTypes: joinList(product.suitsSkinTypes.map((skinType) => SKIN_TYPE_LABELS[skinType])),
    suitsUndertones: joinList(product.suitsUndertones.map((undertone) => UNDERTONE_LABELS[undertone])),
    targetConcerns: joinList(product.targetConcerns.map((concern) => CONCERN_LABELS[concern])),
    keyIngredients: joinList(product.keyIngredients),
    isAntiAging: product.isAntiAging === null ? '' : formatBoolean(product.isAntiAging),
    imageKey: product.imageKey ?? '',
    id: product.id,
  };
}

/** Removes the differences that reading a cell removes, such as doubled spaces. */
export function normalizeCell(cell: string): string {
  return cleanCell(escapeFormula(cell)).replace(/\s+/g, ' ');
}

/** An import ignores the "Published" column. */
export const EXPORT_HEADER = [
  ...EXPORT_FIELDS.map((field) => IMPORT_FIELD_LABELS[field]),
  'Published',
  IMPORT_FIELD_LABELS.version,
];

export function createExportRow(product: Product, version: string): string[] {
  const cells = formatProductCells(product);
  return [
    ...EXPORT_FIELDS.map((field) => escapeFormula(cells[field])),
    formatBoolean(product.published),
    version,
  ];
}
