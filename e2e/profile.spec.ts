import { expect, test } from './support/fixtures';
import { expectHeading, pressButton } from './support/scan-steps';

test('the profile shows the scan photo and the rendered moodboard', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 1 }] }, '/profile');

  const photo = page.getByRole('img', { name: 'Your scan photo with the outline of your face' });
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 720);
  await expect(
    page.getByRole('img', { name: 'A moodboard in Soft Autumn colors' }).locator('img'),
  ).toHaveCount(7);
});

test('a face shape corrected offline survives a restart and steers the looks', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 1 }] }, '/profile');
  await expectHeading(page, 'Moodboard');
  await phone.goOffline();

  await pressButton(page, 'Face shape, Oval');
  await page.getByRole('radio', { name: 'Diamond' }).click();
  await expectHeading(page, 'Diamond');
  await page.goto('/looks');

  await expect(page.getByText('Soft Autumn · Diamond face')).toBeVisible();
});
