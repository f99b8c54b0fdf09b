import { createDraftProduct, createDraftTip } from '@tonelle/engine/admin/testing/content-fixtures';
import type { AdminBrowser } from '../support/admin-browser';
import { test } from '../support/admin-fixtures';
import { expect } from '../support/fixtures';
import { expectHeading, pressButton } from '../support/page-steps';
import { inspectScreen } from '../support/screen-inspection';

const NARROW_VIEWPORT = { width: 375, height: 800 };
const SECTION_NAMES = ['lessons', 'massages', 'articles', 'looks', 'archetypes', 'products', 'tips'];

const RANGE_CSV = [
  'Product,Shade,Hex,Undertone,Price,Stock',
  'Skin tint,Ivory,#F1DAC4,cool,24.50,12',
  'Skin tint,Honey,#C99A6B,warm,24.50,8',
  'Skin tint,Walnut,#7B5138,golden,24.50,5',
  'Skin tint,Espresso,#4A2F22,neutral,"2,450",9',
].join('\n');

/** Inspects the page once `text` is visible and no skeleton is left. */
async function inspectPage(admin: AdminBrowser, name: string, text: string): Promise<void> {
  await admin.expectText(text);
  await expect(admin.page.locator('.mantine-Skeleton-root')).toHaveCount(0);
  await inspectScreen(admin.page, `admin-${name}`);
}

test('admin sign-in, overview and coverage', async ({ admin }) => {
  const ids = await admin.api.listIds('products', 'category=sunscreen&skinType=oily');
  await admin.api.post('products/update', { ids, changes: { published: false } });
  await admin.openPath('');
  await inspectPage(admin, 'sign-in', 'Welcome back');
  await admin.signIn('member@example.com');
  await inspectPage(admin, 'sign-in-refused', 'isn’t an editor');

  await admin.openAsEditor('');
  await inspectPage(admin, 'overview', 'Recently edited');
  await admin.openPath('/coverage');
  await inspectPage(admin, 'coverage', 'By archetype');
});

for (const sectionName of SECTION_NAMES) {
  test(`admin ${sectionName}`, async ({ admin }) => {
    await admin.openAsEditor(`/${sectionName}`);
    await inspectPage(admin, sectionName, 'Newest first');

    await admin.page.getByRole('listitem').getByRole('link').first().click();
    await inspectPage(admin, `${sectionName}-form`, 'Unpublish');
  });
}

test('admin form problems', async ({ admin }) => {
  const { page } = admin;
  await admin.openAsEditor('/lessons/new');
  await pressButton(page, 'Publish');
  await admin.chooseVideo('hevc.mp4');
  await inspectPage(admin, 'form-errors', 'HEVC');

  await page.route('**/api/videos', () => undefined);
  await admin.chooseVideo('h264.mp4');
  await inspectPage(admin, 'uploading', 'h264.mp4');
  await page.getByRole('link', { name: 'Tips' }).click();
  await inspectPage(admin, 'leave', 'Leave without saving?');
  await pressButton(page, 'Leave');
  await expectHeading(page, 'Tips');

  await admin.api.saveItem('tips', createDraftTip());
  await admin.openPath('/tips/pat-dry');
  await page.getByLabel('Title').fill('Pat your skin dry');
  await admin.api.saveItem('tips', createDraftTip({ title: 'Pat gently' }), 1);
  await pressButton(page, 'Save draft');
  await inspectPage(admin, 'conflict', 'There’s a newer version');
});

test('admin product notices', async ({ admin }) => {
  const product = createDraftProduct({
    id: 'night-cream',
    name: 'Overnight renewal cream',
    category: 'moisturizer',
    description: 'A night cream with retinol and glycolic acid.',
    keyIngredients: ['Retinol', 'Squalane'],
  });
  await admin.api.saveItem('products', product);
  await admin.openAsEditor('/products/night-cream');
  await inspectPage(admin, 'product-actives', 'Contains a retinoid');

  await admin.openPath('/products/import');
  await admin.chooseCsvFile('Name,Price,Tonelle ID\nOvernight renewal cream,32,night-cream');
  await inspectPage(admin, 'import-unversioned', 'has no “Tonelle version” column');
});

test('admin list states', async ({ admin }) => {
  const { page } = admin;
  await admin.openAsEditor('/products?category=cleanser');
  await page.getByLabel('Select this page').check();
  await inspectPage(admin, 'selection', 'selected');
  await pressButton(page, 'Delete');
  await inspectPage(admin, 'delete', 'In use.');

  await admin.openPath('/products?search=zzz');
  await inspectPage(admin, 'no-matches', 'No matches');
  await admin.openPath('/products/absent');
  await inspectPage(admin, 'not-found', 'Nothing here');
  await page.route('**/api/tips*', (route) => route.abort());
  await admin.openPath('/tips');
  await inspectPage(admin, 'offline', 'We can’t reach the server');
});

test('admin import', async ({ admin }) => {
  await admin.openAsEditor('/products/import');
  await admin.chooseCsvFile('name\nCrème', 'latin1');
  await inspectPage(admin, 'import-refused', 'isn’t a UTF-8 CSV file');

  await admin.chooseCsvFile(RANGE_CSV);
  await admin.chooseOption('Category', 'Foundation');
  await inspectPage(admin, 'import-preview', 'Import 2 products');
  await pressButton(admin.page, 'Import 2 products');
  await inspectPage(admin, 'import-done', 'Your products are in');
});

test('admin on a narrow screen', async ({ admin }) => {
  await admin.page.setViewportSize(NARROW_VIEWPORT);
  await admin.openAsEditor('/massages');
  await inspectPage(admin, 'narrow-list', 'Newest first');
  await admin.openPath('/looks/new');
  await inspectPage(admin, 'narrow-form', 'Save draft');
  await pressButton(admin.page, 'Open the menu');
  await inspectScreen(admin.page, 'admin-narrow-menu');
});
