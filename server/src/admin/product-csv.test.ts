import { importOptionsSchema, type ImportOptions } from '@tonelle/engine/admin/csv/import-api';
import { createDraftProduct } from '@tonelle/engine/admin/testing/content-fixtures';
import { productSchema, type Product } from '@tonelle/engine/schemas/product';
import {
  CONCERN_TYPES,
  PRODUCT_CATEGORIES,
  SKIN_TYPES,
  UNDERTONES,
} from '@tonelle/engine/schemas/vocabulary';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { exportProducts, prepareImport } from './product-csv';

const PLAIN_CSV = 'name,brand,category,price\n"Gel, mild",Oak,cleanser,12.50\nCrème,Ash,moisturizer,8\n';
const SEMICOLON_CSV = 'name;brand;category;price\nGel, mild;Oak;cleanser;12,50\nCrème;Ash;moisturizer;8\n';

function importCsv(csv: string, existingProducts: Product[] = [], options: Partial<ImportOptions> = {}) {
  return prepareImport({ csv, options: importOptionsSchema.parse(options) }, existingProducts);
}

describe('prepareImport', () => {
  it.each([
    ['commas', PLAIN_CSV],
    ['semicolons and decimal commas', SEMICOLON_CSV],
    ['tabs', SEMICOLON_CSV.replaceAll(';', '\t')],
    ['a separator hint', `sep=;\n${SEMICOLON_CSV}`],
    ['a byte-order mark', `\uFEFF${PLAIN_CSV}`],
    ['Windows line ends', PLAIN_CSV.replaceAll('\n', '\r\n')],
    ['mixed line ends', PLAIN_CSV.replace('\n', '\r\n')],
    ['title rows', `Spring range, final\nBrand,Oak\n\n${PLAIN_CSV}`],
    ['empty rows', `${PLAIN_CSV.replaceAll('\n', '\n\n')},,,\n  \n`],
    ['other letter case', PLAIN_CSV.replace('name,brand', 'NAME, Brand ').replace('cleanser', 'CLEANSER')],
    ['a repeated header', PLAIN_CSV.replace('Crème', 'name,brand,category,price\nCrème')],
    ['trailing separators', PLAIN_CSV.replaceAll('\n', ',\n')],
  ])('reads a file with %s', async (_description, csv) => {
    expect(await importCsv(csv)).toMatchObject({
      changedProducts: [
        { name: 'Gel, mild', brand: 'Oak', category: 'cleanser', price: 12.5, published: false },
        { name: 'Crème', brand: 'Ash', category: 'moisturizer', price: 8, published: false },
      ],
      report: { rejectedRows: [] },
    });
  });

  it('reads unknown headings through an explicit mapping', async () => {
    const csv = 'Preisliste\nArtikel;Gruppe\nGel, mild, 200 ml;cleanser\nCreme;mask\nTonic;toner\n';

    const { changedProducts } = await importCsv(csv, [], { mapping: ['name', 'category'] });

    expect(changedProducts.map((product) => product.name)).toEqual(['Gel, mild, 200 ml', 'Creme', 'Tonic']);
  });

  it('reads multibyte characters across the chunks of a large file', async () => {
    const rows = Array.from({ length: 1000 }, (_, index) => `Gel ${index},cleanser,涼しいジェル洗顔料`);

    const { changedProducts } = await importCsv(`name,category,description\r\n${rows.join('\r\n')}`);

    expect(changedProducts.filter((product) => product.description === '涼しいジェル洗顔料')).toHaveLength(
      1000,
    );
  });

  it('runs a pending callback while it parses', async () => {
    const callback = vi.fn();
    setImmediate(callback);

    await importCsv(PLAIN_CSV);

    expect(callback).toHaveBeenCalledOnce();
  });

  it('numbers rejected rows as a spreadsheet does', async () => {
    const { report } = await importCsv('Range\n\nname,category\n"Two\nlines",mask\nMist,perfume\n');

    expect(report.rejectedRows).toMatchObject([{ rowNumber: 5, name: 'Mist' }]);
  });

  it.each([
    ['This file is empty.', '\n\n'],
    ['There are no products below the header in row 1.', 'name,brand\n'],
    ['A quotation mark in row 3 isn’t closed', 'name,brand\nGel,Oak\n"Mist,Ash\n'],
    ['Row 2 is too long.', `name,brand\n${'a'.repeat(200_000)},Oak\n`],
    ['more than 20,000 rows', `name,brand\n${'Gel,Oak\n'.repeat(20_001)}`],
    ['more than 250 columns', `name,brand${',extra'.repeat(300)}\nGel,Oak\n`],
  ])('refuses a file with the message "%s"', async (expectedMessage, csv) => {
    await expect(importCsv(csv)).rejects.toThrow(expectedMessage);
  });
});

describe('prepareImport of an export', () => {
  const exported = createDraftProduct({ price: 10, isAntiAging: false });
  const changed = {
    ...exported,
    description: 'Newer text',
    imageKey: 'uploads/tube.webp',
    isAntiAging: true,
  };

  async function createEditedExport(): Promise<string> {
    return (await exportProducts([exported])).replace('"10"', '"12"');
  }

  it('keeps a product that changed after the export when its row is unedited', async () => {
    const { report } = await importCsv(await exportProducts([exported]), [changed]);

    expect(report).toMatchObject({ counts: { update: 0, keep: 1 }, rejectedRows: [] });
  });

  it('rejects an edited row of a product that changed after the export', async () => {
    expect(await importCsv(await createEditedExport(), [changed])).toMatchObject({
      changedProducts: [],
      report: { rejectedRows: [{ rowNumber: 2, messages: [expect.stringContaining('Export it again')] }] },
    });
  });

  it('applies an edited row to a product that was only published after the export', async () => {
    const { changedProducts } = await importCsv(await createEditedExport(), [
      { ...exported, published: true },
    ]);

    expect(changedProducts).toEqual([{ ...exported, price: 12, published: true }]);
  });

  it('keeps a product that already has the row’s edit', async () => {
    const { report } = await importCsv(await createEditedExport(), [{ ...exported, price: 12 }]);

    expect(report).toMatchObject({ counts: { keep: 1 }, rejectedRows: [] });
  });

  it('rejects a row without a version that would show an anti-aging product to minors', async () => {
    const { report } = await importCsv('Anti-aging,Tonelle ID\nNo,gel-cleanser\n', [changed]);

    expect(report.rejectedRows[0]?.messages[0]).toContain('would show the product to under-18s');
  });

  it('applies a row that has an id and no version', async () => {
    const { changedProducts } = await importCsv('Name,Price,Tonelle ID\nFoam,,gel-cleanser\n', [exported]);

    expect(changedProducts).toEqual([{ ...exported, name: 'Foam', price: null }]);
  });
});

describe('exportProducts', () => {
  const wordArbitrary = fc.string({
    unit: fc.constantFrom(...'aé涼1=+-@\'",;|<>'.split('')),
    minLength: 1,
    maxLength: 6,
  });
  const textArbitrary = fc
    .array(wordArbitrary, { minLength: 1, maxLength: 3 })
    .map((words) => words.join(' '));
  const productArbitrary = fc
    .record({
      id: fc.uuid(),
      name: fc.oneof(textArbitrary, fc.constantFrom('Total', 'Same name')),
      brand: textArbitrary,
      category: fc.constantFrom(...PRODUCT_CATEGORIES),
      description: fc.array(textArbitrary, { maxLength: 3 }).map((lines) => lines.join('\n')),
      keyIngredients: fc.array(textArbitrary, { maxLength: 3 }),
      shadeHex: fc.constantFrom(null, '#A06F4A'),
      price: fc.option(fc.nat(10_000_000).map((thousandths) => thousandths / 1000)),
      currency: fc.constantFrom('USD', 'KWD'),
      imageKey: fc.constantFrom(null, 'uploads/tube.webp'),
      suitsSkinTypes: fc.subarray([...SKIN_TYPES]),
      suitsUndertones: fc.subarray([...UNDERTONES]),
      targetConcerns: fc.subarray([...CONCERN_TYPES]),
      isAntiAging: fc.option(fc.boolean()),
    })
    .map((values) => productSchema.parse(createDraftProduct(values)));
  const catalogArbitrary = fc.uniqueArray(productArbitrary, {
    selector: (product) => product.id,
    minLength: 1,
  });

  it('imports into an empty catalog without loss', async () => {
    await fc.assert(
      fc.asyncProperty(catalogArbitrary, async (products) => {
        const { changedProducts } = await importCsv(await exportProducts(products));
        expect(changedProducts).toEqual(products);
      }),
      { seed: 8 },
    );
  });

  it('imports into the same catalog without changes', async () => {
    await fc.assert(
      fc.asyncProperty(catalogArbitrary, async (products) => {
        const { report } = await importCsv(await exportProducts(products), products);

        expect(report.counts).toEqual({ create: 0, update: 0, keep: products.length });
      }),
      { seed: 8 },
    );
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('writes the formula %s as text', async (name) => {
    expect(await exportProducts([createDraftProduct({ name })])).toContain(`\r\n"'${name}",`);
  });
});
