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

test('deleting a selection spares the products that left the filter', async ({ admin }) => {
  const { page, api } = admin;
  for (const id of ['zircon-tint', 'zircon-balm', 'zircon-mist']) {
    await api.saveItem('products', createDraftProduct({ id, name: id, isAntiAging: false }));
  }
  await admin.openAsEditor('/products?status=draft');
  await page.getByLabel('Select zircon-tint').check();
  await pressButton(page, 'Publish');
  await expect(page.getByLabel('Select zircon-tint')).toBeHidden();

  await page.getByLabel('Select zircon-balm').check();
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await admin.expectText('Deleted');
  expect(await api.listIds('products', 'search=zircon&sort=title')).toEqual(['zircon-mist', 'zircon-tint']);
});

test('an ambiguous price is an unsaved change with an error', async ({ admin }) => {
  await admin.api.saveItem('products', createDraftProduct({ id: 'zircon-tint' }));
  await admin.openAsEditor('/products/zircon-tint');

  await admin.page.getByLabel('Price').fill('1,250');
  await admin.page.keyboard.press('Tab');

  await admin.expectText('Unsaved changes');
  await admin.expectText('Use a plain amount such as 1250 or 12.50');
});

test('saving completes a bare link', async ({ admin }) => {
  await admin.openAsEditor('/products/new');
  await admin.page.getByLabel('Name').fill('Zircon tint');
  await admin.page.getByLabel('Link').fill('shop.example/tint');

  await pressButton(admin.page, 'Save draft');

  await expect(admin.page.getByLabel('Link')).toHaveValue('https://shop.example/tint');
});

test('the product form names the active that it detects', async ({ admin }) => {
  await admin.openAsEditor('/products/new');

  await admin.page.getByRole('combobox', { name: 'Key ingredients' }).fill('Retinol');
  await admin.page.keyboard.press('Enter');

  await admin.expectText('Contains a retinoid');
});

test('the product form warns of an active that only the description names', async ({ admin }) => {
  await admin.openAsEditor('/products/new');

  await admin.page.getByLabel('Description').fill('Night cream with retinol');

  await admin.expectText('The description mentions a retinoid');
});

test('the save shortcut includes an ingredient that is still being typed', async ({ admin }) => {
  await admin.api.saveItem('products', createDraftProduct({ id: 'zircon-tint' }));
  await admin.openAsEditor('/products/zircon-tint');
  await admin.page.getByRole('combobox', { name: 'Key ingredients' }).fill('Retinol');

  await admin.page.keyboard.press('ControlOrMeta+s');

  await admin.expectText('Saved.');
  const { item } = await admin.api.readRecord('products', 'zircon-tint');
  expect(item).toMatchObject({ keyIngredients: ['Retinol'] });
});

test('emptying the last page shows the page before it', async ({ admin }) => {
  for (const id of ['zircon-balm', 'zircon-tint']) {
    await admin.api.saveItem('products', createDraftProduct({ id, name: id, isAntiAging: false }));
  }
  await admin.openAsEditor('/products?status=draft&sort=title&pageSize=1&page=2');
  await admin.page.getByLabel('Select zircon-tint').check();

  await pressButton(admin.page, 'Publish');

  await expect(admin.page.getByRole('link', { name: 'zircon-balm' })).toBeVisible();
});
