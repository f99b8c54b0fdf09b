import { describe, expect, it } from 'vitest';
import type { z } from 'zod';
import type { Product } from '../../schemas/product';
import { createDraftProduct } from '../testing/content-fixtures';
import { importOptionsSchema } from './import-api';
import { suggestMapping } from './import-fields';
import { attachNaturalKey, createRowPlanner, partitionOutcomes } from './import-plan';
import { createExportRow, EXPORT_HEADER } from './product-export';

const VERSION = 'v1';

function createExportRows(products: Product[]): string[][] {
  return [EXPORT_HEADER, ...products.map((product) => createExportRow(product, VERSION))];
}

function planRows(
  [headers = [], ...rows]: string[][],
  existingProducts: Product[] = [],
  options: z.input<typeof importOptionsSchema> = { defaults: { category: 'serum' } },
) {
  let idCount = 0;
  const planRow = createRowPlanner({
    header: { rowNumber: 1, cells: headers },
    mapping: suggestMapping(headers),
    options: importOptionsSchema.parse(options),
    existingProducts: existingProducts.map(attachNaturalKey),
    createId: () => `new-${(idCount += 1)}`,
    computeVersion: () => VERSION,
  });
  return partitionOutcomes(rows.map((cells, index) => planRow({ rowNumber: index + 2, cells })));
}

function planCell(header: string, cell: string, existingProducts: Product[] = []) {
  return planRows(
    [
      ['Name', header],
      ['Gel cleanser', cell],
    ],
    existingProducts,
  );
}

describe('createRowPlanner for new products', () => {
  it.each([
    ['CATEGORY', 'Lip_Balm', { category: 'lip_care' }],
    ['Product type', 'moisturisers.', { category: 'moisturizer' }],
    ['hex', 'a06f4a', { shadeHex: '#A06F4A' }],
    ['Colour', '#fa0', { shadeHex: '#FFAA00' }],
    ['skin_types', 'Oily|combination', { suitsSkinTypes: ['oily', 'combination'] }],
    ['Skin type', 'Dry and sensitive skin', { suitsSkinTypes: ['dry', 'sensitive'] }],
    ['Skin type', 'Normal to dry', { suitsSkinTypes: ['normal', 'dry'] }],
    ['Skin type', 'Combination to oily skin', { suitsSkinTypes: ['combination', 'oily'] }],
    ['Skin type', 'Normal-to-oily', { suitsSkinTypes: ['normal', 'oily', 'combination'] }],
    ['Skin type', 'All skin types', { suitsSkinTypes: [] }],
    ['Concerns', 'acne; pores', { targetConcerns: ['breakouts', 'visible_pores'] }],
    ['Actives', 'Zinc, 1,2-Hexanediol', { keyIngredients: ['Zinc', '1,2-Hexanediol'] }],
    ['Ingredients', 'Aqua, Glycerin, Retinol', { keyIngredients: ['Retinol'] }],
    ['Description', 'Night cream with 0.5% retinol', { keyIngredients: ['0.5% retinol'] }],
    ['Anti-aging', 'TRUE', { isAntiAging: true }],
    ['Price', '12,50 €', { price: 12.5, currency: 'EUR' }],
    ['URL', 'www.shop.example/gel', { linkUrl: 'https://www.shop.example/gel' }],
    ['URL', 'shop.example/gel', { linkUrl: 'https://shop.example/gel' }],
    ['Shade', '120W', { name: 'Gel cleanser, 120W' }],
    ['Shade', 'N/A', { name: 'Gel cleanser' }],
    ['Price', '–', { price: null }],
    ['Currency', 'eur.', { currency: 'EUR' }],
    ['Published', 'Yes', { published: false }],
  ])('reads column %s with %j', (header, cell, expectedValues) => {
    expect(planCell(header, cell).plannedRows[0]?.product).toMatchObject(expectedValues);
  });

  it.each([
    ['Category', 'perfume', 'Category: “perfume” isn’t one of Tonelle’s categories'],
    ['Hex', '120', 'Shade color: “120” isn’t a color'],
    ['Undertone', 'warm, peach', 'Undertones: “peach” isn’t one of Warm, Cool, Neutral, Olive.'],
    ['Anti-aging', 'maybe', 'Anti-aging: “maybe” isn’t Yes or No.'],
    ['Link', 'javascript:alert(1)', 'Link: Enter a web address'],
    ['Brand', '#REF!', 'Brand: “#REF!” is a spreadsheet error.'],
    ['Brand', 'b'.repeat(121), 'Brand: Use at most 120 characters.'],
    [
      'Tonelle image',
      'photos/member.jpg',
      'Tonelle image: “photos/member.jpg” didn’t come from a Tonelle export.',
    ],
  ])('rejects column %s with %j', (header, cell, expectedMessage) => {
    expect(planCell(header, cell).rejectedRows).toEqual([
      { rowNumber: 2, name: 'Gel cleanser', messages: [expect.stringContaining(expectedMessage)] },
    ]);
  });

  it('composes accents and removes control characters', () => {
    const { plannedRows } = planCell('Brand', 'Cre\u0300me\u00A0Co\0');

    expect(plannedRows[0]?.product.brand).toBe('Crème Co');
  });

  it('links to a web search when the file has no link', () => {
    const { plannedRows } = planCell('Brand', 'Oak & Ash');

    expect(plannedRows[0]?.product.linkUrl).toBe(
      'https://duckduckgo.com/?q=Oak%20%26%20Ash%20Gel%20cleanser',
    );
  });

  it('asks for a category when there is neither a column nor a default', () => {
    const { rejectedRows } = planRows([['Name'], ['Toner']], [], {});

    expect(rejectedRows[0]?.messages).toEqual([
      'Category: This is empty. Fill it in, or choose a default category.',
    ]);
  });

  it('rejects the second of two rows for the same product', () => {
    const { rejectedRows } = planRows([['Name'], ['L’Eau Rosée'], ["l'eau  rosee"]]);

    expect(rejectedRows).toMatchObject([
      { rowNumber: 3, messages: ['Row 2 has the same brand, name and shade color.'] },
    ]);
  });

  it('creates one product for each shade', () => {
    const { plannedRows } = planRows([
      ['Name', 'Hex'],
      ['Tint', '#111111'],
      ['Tint', '#222222'],
    ]);

    expect(plannedRows.map((row) => row.action)).toEqual(['create', 'create']);
  });

  it.each([
    [['Total', '240'], 'looks like a total'],
    [['Prices include tax'], 'looks like a note'],
    [['Toner', '12', '50'], 'has 3 cells and the header has 2'],
  ])('rejects the row %j', (cells, expectedMessage) => {
    expect(planRows([['Name', 'Price'], cells]).rejectedRows[0]?.messages[0]).toContain(expectedMessage);
  });
});

describe('createRowPlanner for existing products', () => {
  const existing = createDraftProduct({
    price: 10,
    description: 'Mild.',
    isAntiAging: false,
    published: true,
  });

  it('changes only the field that the file states', () => {
    expect(planCell('Price', '12', [existing]).plannedRows).toEqual([
      { rowNumber: 2, action: 'update', product: { ...existing, price: 12 }, changedFields: ['price'] },
    ]);
  });

  it('keeps the currency when a price names none', () => {
    const { plannedRows } = planCell('Price', '12', [{ ...existing, currency: 'EUR' }]);

    expect(plannedRows[0]?.product.currency).toBe('EUR');
  });

  it('reads a dollar sign as the product’s own currency', () => {
    const { plannedRows } = planCell('Price', '$12', [{ ...existing, currency: 'CAD' }]);

    expect(plannedRows[0]?.product).toMatchObject({ price: 12, currency: 'CAD' });
  });

  it('rejects a dollar sign for a product that is priced in euros', () => {
    const { rejectedRows } = planCell('Price', '$12', [{ ...existing, currency: 'EUR' }]);

    expect(rejectedRows[0]?.messages[0]).toContain('“$12” isn’t in EUR');
  });

  it('adds the actives of an ingredient list to the stored key ingredients', () => {
    const { plannedRows } = planCell('INCI', 'Aqua, Retinol', [
      { ...existing, keyIngredients: ['Squalane'] },
    ]);

    expect(plannedRows[0]?.product.keyIngredients).toEqual(['Squalane', 'Retinol']);
  });

  it('keeps a value whose cell is empty', () => {
    expect(planCell('Description', '', [existing]).plannedRows[0]?.action).toBe('keep');
  });

  it('clears a value whose cell was emptied in an export', () => {
    const { plannedRows } = planRows(createExportRows([{ ...existing, price: null }]), [existing]);

    expect(plannedRows[0]?.product).toEqual({ ...existing, price: null });
  });

  it('renames a product that an export identifies by id', () => {
    const { plannedRows } = planRows(createExportRows([{ ...existing, name: 'Foam cleanser' }]), [existing]);

    expect(plannedRows[0]).toMatchObject({ action: 'update', changedFields: ['name'] });
  });

  it('rejects an exported row that was copied with its id', () => {
    const { rejectedRows } = planRows(createExportRows([existing, { ...existing, name: 'Copy' }]), [
      existing,
    ]);

    expect(rejectedRows[0]?.messages[0]).toContain('Empty the Tonelle ID');
  });

  it('refuses to clear the anti-aging answer of a published product', () => {
    const { rejectedRows } = planRows(createExportRows([{ ...existing, isAntiAging: null }]), [existing]);

    expect(rejectedRows[0]?.messages[0]).toContain('Anti-aging: Say whether');
  });

  it('changes nothing when shouldUpdateExisting is false', () => {
    const rows = createExportRows([{ ...existing, price: 99 }]);

    const { plannedRows } = planRows(rows, [existing], { shouldUpdateExisting: false });

    expect(plannedRows[0]).toMatchObject({ action: 'keep', product: existing });
  });
});
