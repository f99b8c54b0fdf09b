import { readFile } from 'node:fs/promises';
import { createDraftProduct } from '@tonelle/engine/admin/testing/content-fixtures';
import { test } from './support/admin-fixtures';
import { expect } from './support/fixtures';
import { pressButton } from './support/page-steps';

test('an editor imports a product range as drafts', async ({ admin }) => {
  const { page } = admin;
  await admin.openAsEditor('/products/import');
  await admin.chooseCsvFile(
    '\uFEFFSpring range\r\n\r\nArtikel;Brand;PRICE\r\n=1+1;Quartz Co;12,50\r\n<b>Tint</b>;Quartz Co;9\r\n',
  );
  await admin.chooseOption('Use Artikel as', 'Name');
  await admin.chooseOption('Category', 'Cleanser');

  await pressButton(page, 'Import 2 products');
  await page.getByRole('link', { name: 'Review and publish' }).click();

  await expect(page.getByRole('list', { name: 'Products' }).getByRole('link')).toHaveText([
    '<b>Tint</b>',
    '=1+1',
  ]);
});

test('a selection is published once it has the anti-aging answer', async ({ admin }) => {
  const { page, api } = admin;
  for (const id of ['quartz-tint', 'quartz-balm']) {
    await api.saveItem('products', createDraftProduct({ id, name: id, isAntiAging: null }));
  }
  await admin.openAsEditor('/products?status=draft');
  await page.getByLabel('Select this page').check();

  await pressButton(page, 'Anti-aging');
  await page.getByRole('menuitem', { name: 'No, for all ages' }).click();
  await admin.expectText('Updated 2 products');
  await pressButton(page, 'Publish');

  await expect
    .poll(() => api.listIds('products', 'search=quartz+tint&status=published'))
    .toEqual(['quartz-tint']);
});

test('the export holds the products that match the search', async ({ admin }) => {
  const { page, api } = admin;
  await api.saveItem('products', createDraftProduct({ name: 'Tint', brand: 'Zircon' }));
  await admin.openAsEditor('/products');
  await page.getByRole('searchbox').fill('zircon');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export matches');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n').slice(1)).toEqual([expect.stringMatching(/^"Tint","Zircon",/)]);
});
