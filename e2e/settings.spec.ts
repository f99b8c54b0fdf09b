import { readFile } from 'node:fs/promises';
import { createDemoHistory } from '../dev/demo/demo-history';
import { expect, test } from './support/fixtures';
import { completeOnboarding } from './support/onboarding-steps';
import { expectHeading, pressButton } from './support/page-steps';
import { SUMMER_DATE } from './support/summer-day';

const EMAIL = 'member@example.com';

test('acceptance 12: after deleting the account, signing in again starts onboarding with no prior data', async ({
  page,
  phone,
}) => {
  await phone.openAsMember({ ...createDemoHistory(70, SUMMER_DATE), email: EMAIL }, '/profile');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await phone.signIn(EMAIL);

  await expectHeading(page, 'A little about you');
  await completeOnboarding(page);
  await pressButton(page, 'Close');
  for (const name of ['Tracker', 'Profile']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('button', { name: 'Start your scan' })).toBeVisible();
  }
});

test('the export reaches the share sheet as a ZIP with the photos', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 1 }] }, '/settings');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export my data');

  const archive = await readFile(await (await download).path(), 'latin1');
  expect(/^PK.*\.jpg/s.test(archive)).toBe(true);
});

test('the theme override survives a restart', async ({ page, phone }) => {
  await phone.openAsMember({}, '/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(242, 237, 227)');
});
