import { test } from '../support/fixtures';
import { expectHeading, pressButton } from '../support/page-steps';
import { inspectScreen } from '../support/screen-inspection';

test('color guide, palette card and draping', async ({ page, phone }) => {
  await phone.openAsMember({ skinDepth: 'deep', scans: [{ ageDays: 3 }] }, '/colors');
  await expectHeading(page, 'Foundation');
  await inspectScreen(page, 'colors-picks');

  await page.getByRole('radio', { name: 'Full palette' }).click();
  await inspectScreen(page, 'colors-palette');

  await pressButton(page, 'Share palette');
  await inspectScreen(page, 'colors-share');
  await pressButton(page, 'Close');

  await pressButton(page, 'Try colors on');
  await expectHeading(page, 'Try colors on');
  await inspectScreen(page, 'colors-draping');
});

test('color guide before the server has matched foundations', async ({ page, phone }) => {
  await page.route('**/picks?*', (route) => route.abort());
  await phone.openAsMember({ skinDepth: 'very_fair', scans: [{ ageDays: 3 }] }, '/colors');
  await expectHeading(page, 'Foundation');
  await inspectScreen(page, 'colors-provisional');
});
