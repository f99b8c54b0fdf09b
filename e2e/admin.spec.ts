import { readFile } from 'node:fs/promises';
import {
  createDraftArchetype,
  createDraftLesson,
  createDraftProduct,
  createDraftTip,
} from '@tonelle/engine/admin/testing/content-fixtures';
import { revokeSession } from '@tonelle/server/auth/sessions';
import { renderPortrait } from '../dev/portraits/render-portrait';
import { test } from './support/admin-fixtures';
import { expect } from './support/fixtures';
import { expectHeading, pressButton } from './support/page-steps';

test('a member sees a lesson while it is published, and keeps their progress', async ({
  admin,
  phone,
  page,
}) => {
  const title = 'Cloud <b>blush</b>';
  await admin.openAsEditor('/lessons/new');
  await admin.page.getByLabel('Title').fill(title);
  await admin.page.getByLabel('Author’s role').fill('Makeup artist');
  await admin.chooseVideo('h264.mp4');
  await admin.writeSteps(['Tap it on', 'Blend it up']);
  await admin.page.getByRole('button', { name: 'Use the video’s position' }).first().click();
  await admin.page.getByLabel('Chapter starts at').last().fill('0:04');
  await pressButton(admin.page, 'Publish');
  await admin.expectText('Members can see it now');

  const [lessonId = ''] = await admin.api.listIds('lessons');
  const lessonPath = `/lesson/${lessonId}`;
  await phone.openAsMember({}, lessonPath);
  await expectHeading(page, title);
  await pressButton(page, 'Start lesson');
  await expect(page.locator('video')).toHaveJSProperty('duration', 8);
  await pressButton(page, 'Next step');

  await pressButton(admin.page, 'Unpublish');
  await admin.expectText('Members no longer see it');
  await page.goto(lessonPath);
  await expectHeading(page, 'This lesson isn’t available');

  await admin.openPath('/lessons');
  const publishSwitch = admin.page.getByRole('switch', { name: `Publish ${title}` });
  await admin.page.locator('label', { has: publishSwitch }).click();
  await expect(publishSwitch).toBeChecked();
  await page.goto(lessonPath);
  await expect(page.getByRole('button', { name: 'Finish lesson' })).toBeVisible();
});

test('a member cannot sign in to the admin page', async ({ admin }) => {
  await admin.openPath('');

  await admin.signIn('member@example.com');

  await admin.expectText('This account isn’t an editor');
});

test('leaving a changed form asks first', async ({ admin }) => {
  await admin.openAsEditor('/tips/new');
  await admin.page.getByLabel('Title').fill('Half a thought');

  await admin.page.getByRole('link', { name: 'Products' }).click();
  await pressButton(admin.page, 'Keep editing');

  await expect(admin.page.getByLabel('Title')).toHaveValue('Half a thought');
});

test('a save over a newer version is refused, and both changes can be combined', async ({ admin }) => {
  await admin.api.saveItem('tips', createDraftTip());
  await admin.openAsEditor('/tips/pat-dry');
  await admin.page.getByLabel('Title').fill('Local title');
  await admin.api.saveItem('tips', createDraftTip({ text: 'Remote text' }), 1);

  await pressButton(admin.page, 'Save draft');
  await pressButton(admin.page, 'Combine and review');
  await pressButton(admin.page, 'Save draft');

  await admin.expectText('Saved.');
  expect((await admin.api.readRecord('tips', 'pat-dry')).item).toMatchObject({
    title: 'Local title',
    text: 'Remote text',
  });
});

test('a form survives the end of the session', async ({ admin, server }) => {
  await admin.api.saveItem('tips', createDraftTip());
  await admin.openAsEditor('/tips/pat-dry');
  await admin.page.getByLabel('Title').fill('Still here');
  await admin.page.getByRole('combobox', { name: 'Linked lesson' }).click();
  // Once the options show, the page has no request in flight that could notice the revocation early.
  await expect(admin.page.getByRole('option').first()).toBeVisible();
  const token = await admin.page.evaluate(() => localStorage.getItem('tonelle.editor-token') ?? '');
  await revokeSession(server.database, token);

  await pressButton(admin.page, 'Save draft');
  await admin.signIn();
  await pressButton(admin.page, 'Save draft');

  await admin.expectText('Saved.');
  expect((await admin.api.readRecord('tips', 'pat-dry')).item).toMatchObject({ title: 'Still here' });
});

test('deleting a product in use names the lesson that uses it', async ({ admin }) => {
  await admin.api.saveItem('products', createDraftProduct({ id: 'in-use' }));
  await admin.api.saveItem('lessons', createDraftLesson({ productIds: ['in-use'] }));
  await admin.openAsEditor('/products/in-use');

  await pressButton(admin.page, 'More actions');
  await admin.page.getByRole('menuitem', { name: 'Delete' }).click();

  await expect(admin.page.getByRole('dialog').getByRole('listitem')).toHaveText(['Soft blush (lesson)']);
});

test('an editor publishes a look with reordered steps', async ({ admin }) => {
  const { page } = admin;
  await admin.openAsEditor('/looks/new');
  await page.getByLabel('Title').fill('Quartz evening');
  await admin.chooseOption('Zone', 'Lips');
  await admin.writeSteps(['Color the lips', 'Even the skin']);

  await pressButton(page, 'Move step 2 up');
  await pressButton(page, 'Publish');

  await admin.expectText('Members can see it now');
  const [id = ''] = await admin.api.listIds('looks', 'search=quartz+evening&status=published');
  expect((await admin.api.readRecord('looks', id)).item).toMatchObject({
    steps: [
      { title: 'Even the skin', zone: 'base' },
      { title: 'Color the lips', zone: 'lips' },
    ],
  });
});

test('an editor adds two moodboard images at once', async ({ admin }) => {
  await admin.api.saveItem('archetypes', createDraftArchetype());
  await admin.openAsEditor('/archetypes/dusk');
  const { jpeg } = await renderPortrait();
  const files = ['first.jpg', 'second.jpg'].map((name) => ({ name, mimeType: 'image/jpeg', buffer: jpeg }));

  await admin.getCard('Moodboard').locator('input[type=file]').setInputFiles(files);

  await expect(admin.page.getByRole('img', { name: 'moodboard image 2' })).toHaveJSProperty(
    'naturalWidth',
    720,
  );
});

test('the look preview redraws when a step changes', async ({ admin }) => {
  await admin.openAsEditor('/looks/new');
  await expect(admin.page.getByPlaceholder('Soft Autumn')).toBeVisible();
  const chart = admin.getCard('Preview').getByRole('img', { name: 'Very deep skin' });
  const bareChartUrl = await chart.getAttribute('src');

  await admin.chooseOption('Zone', 'Lips');

  await expect.poll(async () => (await chart.getAttribute('src')) === bareChartUrl).toBe(false);
});

test('an editor imports, publishes and exports a product range', async ({ admin }) => {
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
  await page.getByLabel('Select this page').check();
  await pressButton(page, 'Anti-aging');
  await page.getByRole('menuitem', { name: 'No, for all ages' }).click();
  await admin.expectText('Updated 2 products');
  await pressButton(page, 'Publish');
  await expectHeading(page, 'No matches');

  await pressButton(page, 'Show all products');
  await page.getByRole('searchbox').fill('quartz co');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export matches');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /\r\n"'=1\+1","Quartz Co","Cleanser",,,"12.5",.*"Yes"\r\n/,
  );
});
