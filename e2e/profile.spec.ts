import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { expectHeading, pressButton } from './support/page-steps';

async function expectScanPhoto(page: Page): Promise<void> {
  const photo = page.getByRole('img', { name: 'Your scan photo with the outline of your face' });
  await photo.scrollIntoViewIfNeeded();
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 720);
}

test('the profile shows the rendered moodboard', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 1 }] }, '/profile');

  await expect(
    page.getByRole('img', { name: 'A moodboard in Soft Autumn colors' }).locator('img'),
  ).toHaveCount(7);
});

test('the scan photo is cached across an offline restart', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 1 }] }, '/profile');
  await expectScanPhoto(page);
  await phone.goOffline();

  await page.goto('/profile');

  await expectScanPhoto(page);
});

test('a face shape corrected offline filters the looks after a restart', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 1 }] }, '/profile');
  await expectHeading(page, 'Moodboard');
  await phone.goOffline();

  await pressButton(page, 'Face shape, Oval');
  await page.getByRole('radio', { name: 'Diamond' }).click();
  await expectHeading(page, 'Diamond');
  await page.goto('/looks');

  await expect(page.getByText('Soft Autumn · Diamond face')).toBeVisible();
});
