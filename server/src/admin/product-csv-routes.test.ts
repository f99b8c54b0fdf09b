import { expect } from 'vitest';
import { it } from './testing/admin-test';

const csv = 'name,category\nGel,cleanser\nMist,toner\n';

it('writes nothing for a preview', async ({ editor }) => {
  const response = await editor.post('products/import-preview', { csv });

  expect(response.json()).toMatchObject({ counts: { create: 2 } });
  expect(await editor.listIds('products')).toEqual([]);
});

it('imports rows as drafts', async ({ editor }) => {
  await editor.post('products/import', { csv });

  expect(await editor.listIds('products', 'status=draft')).toHaveLength(2);
});

it('imports the valid rows of a file that has an invalid one', async ({ editor }) => {
  const response = await editor.post('products/import', { csv: `${csv}Scent,perfume\n` });

  expect(response.json()).toMatchObject({ counts: { create: 2 }, rejectedRows: [{ rowNumber: 4 }] });
});

it('creates no duplicates when the same file is imported twice at once', async ({ editor }) => {
  await Promise.all([editor.post('products/import', { csv }), editor.post('products/import', { csv })]);

  expect(await editor.listIds('products')).toHaveLength(2);
});

it('exports only the products that match the filter', async ({ editor }) => {
  await editor.post('products/import', { csv });

  const { body } = await editor.get('products/export?category=toner');

  expect(body.trimEnd().split('\r\n').slice(1)).toEqual([expect.stringMatching(/^"Mist",,"Toner",/)]);
});
