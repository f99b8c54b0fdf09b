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

test('a member plays a lesson that an editor has published', async ({ admin, phone, page }) => {
  const title = 'Cloud <b>blush</b>';
  await admin.openAsEditor('/lessons/new');
  await admin.page.getByLabel('Title').fill(title);
  await admin.page.getByLabel('Author’s role').fill('Makeup artist');
  await admin.chooseVideo('h264.mp4');
  await admin.writeSteps(['Tap it on', 'Blend it up']);
  await admin.page.getByRole('button', { name: 'Use the video’s position' }).first().click();
  await admin.page.getByLabel('Chapter starts at').last().fill('0:04');
  await admin.chooseChip('No, for all ages');
  await pressButton(admin.page, 'Publish');
  await admin.expectText('Members can see it now');

  const [lessonId = ''] = await admin.api.listIds('lessons');
  await phone.openAsMember({}, `/lesson/${lessonId}`);
  await expectHeading(page, title);
  await pressButton(page, 'Start lesson');

  await expect(page.locator('video')).toHaveJSProperty('duration', 8);
});

test('unpublishing a lesson removes it from a phone that has it cached', async ({ admin, phone, page }) => {
  await phone.openAsMember({}, '/lesson/blush-that-lifts');
  await expectHeading(page, 'Blush that lifts');
  await admin.openAsEditor('/lessons/blush-that-lifts');

  await pressButton(admin.page, 'Unpublish');
  await admin.expectText('Members no longer see it');
  await page.reload();

  await expectHeading(page, 'This lesson isn’t available');
});

test('a member’s progress survives while a lesson is unpublished', async ({ admin, phone, page }) => {
  const ids = ['blush-that-lifts'];
  await phone.openAsMember({}, '/lesson/blush-that-lifts');
  await pressButton(page, 'Start lesson');
  await page.getByRole('button', { name: /^Go to step 5/ }).click();

  await admin.api.post('lessons/update', { ids, changes: { published: false } });
  await page.reload();
  await expectHeading(page, 'This lesson isn’t available');
  await admin.api.post('lessons/update', { ids, changes: { published: true } });
  await page.reload();

  await expectHeading(page, 'Build the high point');
});

test('the switch in a list publishes a draft', async ({ admin }) => {
  await admin.api.saveItem('lessons', createDraftLesson());
  await admin.openAsEditor('/lessons');
  const publishSwitch = admin.page.getByRole('switch', { name: 'Publish Soft blush' });

  await admin.page.locator('label', { has: publishSwitch }).click();

  await expect.poll(() => admin.api.listIds('lessons', 'status=published')).toContain('soft-blush');
});

test('the length of a massage follows its steps', async ({ admin }) => {
  await admin.openAsEditor('/massages/new');

  await admin.page.getByLabel('Duration').fill('3:00');
  await admin.page.getByLabel('Duration').blur();

  await expect(admin.page.getByLabel('Length in minutes')).toHaveValue('3');
});

test('a length that the editor typed stays when the steps change', async ({ admin }) => {
  await admin.openAsEditor('/massages/new');
  await admin.page.getByLabel('Length in minutes').fill('7');

  await admin.page.getByLabel('Duration').fill('3:00');
  await admin.page.getByLabel('Duration').blur();

  await expect(admin.page.getByLabel('Length in minutes')).toHaveValue('7');
});

test('a new lesson is not published without the anti-aging answer', async ({ admin }) => {
  await admin.openAsEditor('/lessons/new');
  await admin.page.getByLabel('Title').fill('Soften fine lines');
  await admin.page.getByLabel('Author’s role').fill('Facialist');
  await admin.writeSteps(['Pat it in']);

  await pressButton(admin.page, 'Publish');

  await expect(admin.page.getByText('Say whether it’s anti-aging')).toBeInViewport();
});

test('removed steps can be restored after further removals and additions', async ({ admin }) => {
  const { page } = admin;
  await admin.openAsEditor('/lessons/new');
  await admin.writeSteps(['Cleanse', 'Tone']);
  await pressButton(page, 'Remove step 2');
  await pressButton(page, 'Remove step 1');
  await pressButton(page, 'Add step');

  await pressButton(page, 'Restore step 1');
  await pressButton(page, 'Restore step 2');

  await expect(page.getByLabel('Heading').nth(0)).toHaveValue('Cleanse');
  await expect(page.getByLabel('Heading').nth(1)).toHaveValue('Tone');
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
