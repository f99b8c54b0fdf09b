import { expect, test } from '../support/fixtures';
import { expectHeading } from '../support/page-steps';
import { inspectScreen } from '../support/screen-inspection';

const SCANS = [{ ageDays: 3 }];

test('content is loading', async ({ page, phone, server }) => {
  // A route that is neither fulfilled nor aborted leaves the request pending.
  await page.route(`${server.url}/content`, () => undefined);
  await phone.openAsMember({ scans: SCANS }, '/learn');
  await expect(page.getByRole('progressbar', { name: 'Loading your lessons' })).toBeVisible();
  await inspectScreen(page, 'learn-loading');

  await page.getByRole('tab', { name: 'Looks' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading your looks' })).toBeVisible();
  await inspectScreen(page, 'looks-loading');
});

test('content is unavailable', async ({ page, phone, server }) => {
  await page.route(`${server.url}/content`, (route) => route.abort());
  await phone.openAsMember({ scans: SCANS }, '/looks');
  await expectHeading(page, 'We couldn’t load your looks');
  await inspectScreen(page, 'looks-content-unavailable');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expectHeading(page, 'We couldn’t load your palette');
  await inspectScreen(page, 'profile-content-unavailable');
});

test('a lesson link without content', async ({ page, phone, server }) => {
  await page.route(`${server.url}/content`, (route) => route.abort());
  await phone.openAsMember({ scans: SCANS }, '/lesson/morning-de-puff');
  await expectHeading(page, 'We couldn’t load this lesson');
  await inspectScreen(page, 'lesson-content-unavailable');
});
