import { ApiClient } from '../server/src/testing/api-client';
import { expect, test } from './support/fixtures';
import { waitForVideoPosition } from './support/lesson-steps';

test('a lesson is left, resumed from Today and completed', async ({ page, phone, server }) => {
  const { token } = await phone.openAsMember({ scans: [{ ageDays: 1 }] }, '/learn');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('textbox').fill('blush');
  await page.getByRole('button', { name: /^Blush that lifts/ }).click();
  await page.getByRole('button', { name: 'Start lesson' }).click();
  await waitForVideoPosition(page, 0.5, 8);
  await page.getByRole('button', { name: /^Go to step 5/ }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('button', { name: /step 5 of 6/i }).click();
  await expect(page.getByRole('heading', { name: 'Build the high point' })).toBeVisible();
  await waitForVideoPosition(page, 32.5, 40);
  await page.getByRole('button', { name: 'Next step' }).click();
  await page.getByRole('button', { name: 'Finish lesson' }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect(page.getByRole('button', { name: /step \d of 6/i })).toBeHidden();
  await expect
    .poll(() => new ApiClient(server.url, token).pullData('lessonProgress'))
    .toMatchObject([{ completedAt: expect.any(String) }]);
});

test('a downloaded lesson plays after an offline restart', async ({ page, phone }) => {
  await phone.openAsMember({}, '/lesson/evening-cleanse');
  await page.getByRole('button', { name: /^Download/ }).click();
  await expect(page.getByRole('button', { name: /^Remove download/ })).toBeVisible();

  await phone.goOffline();
  await page.goto('/downloads');
  await page.getByRole('button', { name: /^The evening double cleanse, \d+ KB · Plays offline/ }).click();
  await page.getByRole('button', { name: 'Start lesson' }).click();

  await waitForVideoPosition(page, 1, 8);
  await expect(page.locator('video')).toHaveAttribute('src', /^blob:/);
});

test('a seek selects the step of its chapter, which then loops', async ({ page, phone }) => {
  await phone.openAsMember({}, '/lesson/blush-that-lifts');
  await page.getByRole('button', { name: 'Start lesson' }).click();
  const seekBar = page.getByRole('slider', { name: 'Video position' });
  const width = await seekBar.evaluate((element) => element.clientWidth);
  await waitForVideoPosition(page, 0.5, 8);

  await seekBar.click({ position: { x: (width * 21) / 48, y: 22 } });

  await waitForVideoPosition(page, 20, 24);
  await waitForVideoPosition(page, 16, 20);
  await expect(page.getByRole('heading', { name: 'Blend up and out' })).toBeVisible();
});
